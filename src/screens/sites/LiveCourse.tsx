import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/Badge';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { useSetting } from '~/hooks/useSettings';
import type { Site } from '~/lib/entities';
import {
  type Course,
  formatDistance,
  getCompassPoint,
  getCourse,
} from '~/lib/monitoring/siteDistance';
import { formatAccuracy } from '~/lib/position/formatCoordinates';
import { joinDetails } from '~/lib/text';
import { BearingArrow } from './BearingArrow';
import { useUserFix } from './useUserFix';

function describeBearing({ bearingDegrees }: Course, t: TFunction): string {
  if (bearingDegrees === null) return t('sites.withinAccuracy');
  return joinDetails([t(`compass.long.${getCompassPoint(bearingDegrees)}`), `${bearingDegrees}°`]);
}

function CompassDial({ course }: { course: Course | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="h-[88px] w-[88px] items-center justify-center rounded-full bg-accentTint"
    >
      <Text
        variant="small"
        weight="bold"
        color="accent"
        allowFontScaling={false}
        className="absolute top-0.5"
      >
        {t('compass.short.n')}
      </Text>
      <BearingArrow course={course} size={42} />
    </View>
  );
}

/** The distance and direction from the user to `site`. It renders again with each fix. */
export function LiveCourse({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const accuracyWarnM = useSetting('accuracyWarnM');
  const { fix, status } = useUserFix();
  if (status === 'blocked') return null;

  const course = getCourse(fix, site);
  const color = status === 'live' ? 'foreground' : 'secondary';
  return (
    <View
      accessible
      testID="course"
      className="flex-row items-center gap-4 border-b border-inset px-4 py-3"
    >
      <CompassDial course={course} />
      <View className="flex-1 items-start">
        {course && (
          <>
            <Text variant="title" color={color}>
              {formatDistance(course.distanceM, language)}
            </Text>
            <Text color={color} className="mb-1">
              {describeBearing(course, t)}
            </Text>
          </>
        )}
        {fix && status === 'live' ? (
          <Badge
            tone={fix.accuracyM <= accuracyWarnM ? 'success' : 'warning'}
            icon="locate"
            label={t('sites.userAccuracy', { accuracy: formatAccuracy(fix.accuracyM) })}
          />
        ) : (
          <Badge tone="info" icon="radio-outline" label={t('position.waiting')} />
        )}
      </View>
    </View>
  );
}
