import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import type { SiteSummary } from '~/db/sites';
import { useLanguage } from '~/hooks/useLanguage';
import {
  type Course,
  formatDistance,
  getCompassPoint,
  type SiteWithCourse,
} from '~/lib/monitoring/siteDistance';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';
import { BearingArrow } from './BearingArrow';

function CourseLabel({ distanceM, bearingDegrees }: Course): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="items-end">
      <Text weight="semibold">{formatDistance(distanceM, language)}</Text>
      <Text variant="metadata" color="secondary">
        {bearingDegrees === null
          ? t('sites.nearby')
          : t(`compass.short.${getCompassPoint(bearingDegrees)}`)}
      </Text>
    </View>
  );
}

export function SiteRow({ site, course }: SiteWithCourse<SiteSummary>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id: siteId, name, lat, visitCount, lastVisitDate } = site;
  return (
    <View testID="site">
      <ListRow
        title={name}
        description={joinDetails([
          visitCount > 0 ? t('visits.count', { count: visitCount }) : t('visits.none'),
          lastVisitDate && formatDate(lastVisitDate, language),
          lat === null && t('position.status.none'),
        ])}
        leading={
          <View className="my-1 h-11 w-11 items-center justify-center rounded-full bg-accentTint">
            <BearingArrow course={course} size={22} />
          </View>
        }
        trailing={course && <CourseLabel {...course} />}
        onPress={() => navigation.navigate('Site', { siteId })}
      />
    </View>
  );
}
