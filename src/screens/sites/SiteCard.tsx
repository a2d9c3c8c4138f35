import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { useSetting } from '~/hooks/useSettings';
import type { Site } from '~/lib/entities';
import { formatAccuracy, formatCoordinates } from '~/lib/position/formatCoordinates';
import { getCoordinates } from '~/lib/position/location';
import { joinDetails } from '~/lib/text';
import { LiveCourse } from './LiveCourse';
import { LocationAccessNotice } from './LocationAccessNotice';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} />
      <Text selectable variant="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** What leads back to a site: distance, direction, coordinates and notes. */
export function SiteCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const coordFormat = useSetting('coordFormat');
  const coordinates = getCoordinates(site);
  const positionText = joinDetails([
    coordinates ? formatCoordinates(coordinates, coordFormat, language) : t('sites.noPosition'),
    site.accuracyM !== null && formatAccuracy(site.accuracyM),
  ]);
  return (
    <>
      {coordinates && <LocationAccessNotice />}
      <View className="mx-3 mt-3 rounded-2xl border border-border bg-surface">
        {coordinates && <LiveCourse site={site} />}
        <View className="gap-1.5 px-4 py-3">
          <DetailLine icon="location-outline" text={positionText} />
          {site.notes ? <DetailLine icon="document-text-outline" text={site.notes} /> : null}
        </View>
      </View>
    </>
  );
}
