import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { Icon } from '~/components/ui/Icon';
import { QueryView } from '~/components/ui/QueryView';
import { Text } from '~/components/ui/Text';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import { listSpeciesTotals, type SpeciesTotal } from '~/db/speciesTotals';
import { useQuery } from '~/hooks/useQuery';
import type { Excursion } from '~/lib/entities';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { getSpeciesKey } from '~/lib/taxa/identification';
import { joinDetails } from '~/lib/text';
import { NoFinds } from './NoFinds';

function SpeciesTotalRow({
  total,
  onPress,
}: {
  total: SpeciesTotal;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { presenceCount, individualCount } = total;
  const details = [
    presenceCount === 0 ? t('finds.absent') : t('counts.finds', { count: presenceCount }),
    individualCount > 0 && t('counts.individuals', { count: individualCount }),
  ];
  return (
    <Pressable
      role="button"
      testID="speciesTotal"
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-inset bg-surface px-4 py-2.5 active:bg-inset"
    >
      <TaxonTile taxon={total} />
      <View className="flex-1">
        <IdentificationNames identification={toRepeatedIdentification(total)} />
        <Text variant="metadata" color="secondary">
          {joinDetails(details)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

interface SpeciesTotalListProps {
  excursion: Excursion;
  filterText: string;
  onSelect: (scientificName: string) => void;
}

export function SpeciesTotalList({
  excursion,
  filterText,
  onSelect,
}: SpeciesTotalListProps): ReactElement {
  const query = useQuery(listSpeciesTotals, excursion.id, filterText);
  return (
    <QueryView query={query}>
      {(totals) =>
        totals.length === 0 ? (
          <NoFinds excursion={excursion} isFiltered={filterText !== ''} />
        ) : (
          <FlashList
            {...TAB_LIST_PROPS}
            data={[...totals].sort((first, second) => second.presenceCount - first.presenceCount)}
            keyExtractor={getSpeciesKey}
            renderItem={({ item: total }) => (
              <SpeciesTotalRow total={total} onPress={() => onSelect(total.scientificName)} />
            )}
          />
        )
      }
    </QueryView>
  );
}
