import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Chip } from '~/components/ui/Chip';
import type { SpeciesTotal } from '~/db/speciesTotals';
import { useLanguage } from '~/hooks/useLanguage';
import type { Identification } from '~/lib/entities';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { getDisplayName, getSpeciesKey } from '~/lib/taxa/identification';

interface SpeciesChipsProps {
  /** In the order of their first find. */
  totals: SpeciesTotal[];
  onSelect: (identification: Identification) => void;
}

/** Sorts by the counts at mount, so that no chip moves under the thumb and new ones come last. */
export function SpeciesChips({ totals, onSelect }: SpeciesChipsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [initialCounts] = useState(
    () => new Map(totals.map((total) => [getSpeciesKey(total), total.presenceCount])),
  );
  const getInitialCount = (total: SpeciesTotal): number =>
    initialCounts.get(getSpeciesKey(total)) ?? 0;

  return (
    <FlatList
      horizontal
      data={[...totals].sort((first, second) => getInitialCount(second) - getInitialCount(first))}
      keyExtractor={getSpeciesKey}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-3"
      renderItem={({ item: total }) => {
        const name = getDisplayName(total, language);
        return (
          <View className="max-w-64">
            <Chip
              icon="add"
              label={name}
              detail={String(total.presenceCount)}
              accessibilityLabel={t('quickEntry.addAnother', { name })}
              onPress={() => onSelect(toRepeatedIdentification(total))}
            />
          </View>
        );
      }}
    />
  );
}
