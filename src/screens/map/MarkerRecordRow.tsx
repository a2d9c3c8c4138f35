import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { Text } from '~/components/ui/Text';
import type { MarkerRecord } from '~/db/mapLists';
import { useLanguage } from '~/hooks/useLanguage';
import type { Find, Site } from '~/lib/entities';
import { getObservedTime } from '~/lib/finds/findDraft';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { joinDetails } from '~/lib/text';
import { formatDateTime } from '~/lib/time/formatTime';

function FindDetails({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const dateText = formatDateTime(getObservedTime(find), useLanguage());
  return (
    <>
      <TaxonTile taxon={find} />
      <View className="flex-1">
        <IdentificationNames identification={toRepeatedIdentification(find)} />
        <Text variant="metadata" color="secondary">
          {joinDetails([dateText, find.count === 0 && t('finds.absent')])}
        </Text>
      </View>
    </>
  );
}

function SiteDetails({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="p-1">
        <IconTile icon="flag" />
      </View>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {site.name}
        </Text>
        <Text variant="metadata" color="secondary">
          {t('map.site')}
        </Text>
      </View>
    </>
  );
}

interface MarkerRecordRowProps {
  record: MarkerRecord;
  /** Padding and border classes. */
  className: string;
  onPress: (record: MarkerRecord) => void;
}

/** A find or a site, in a callout or in the list of one position. */
export function MarkerRecordRow({
  record,
  className,
  onPress,
}: MarkerRecordRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      testID="markerRecord"
      onPress={() => onPress(record)}
      className={`flex-row items-center gap-2.5 active:bg-inset ${className}`}
    >
      {'excursionId' in record ? <FindDetails find={record} /> : <SiteDetails site={record} />}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
