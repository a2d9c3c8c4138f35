import { memo, type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Chip } from '~/components/ui/Chip';
import type { SpeciesTotal } from '~/db/speciesTotals';
import { useLanguage } from '~/hooks/useLanguage';
import type { Identification } from '~/lib/entities';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { isJsonEqual } from '~/lib/json';
import { getDisplayName, getSpeciesKey } from '~/lib/taxa/identification';

interface SpeciesChipProps {
  total: SpeciesTotal;
  onSelect: (identification: Identification) => void;
}

const SpeciesChip = memo(
  function SpeciesChip({ total, onSelect }: SpeciesChipProps): ReactElement {
    const { t } = useTranslation();
    const name = getDisplayName(total, useLanguage());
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
  },
  (previous, next) =>
    previous.onSelect === next.onSelect && isJsonEqual(previous.total, next.total),
);

interface SpeciesChipsProps extends Pick<SpeciesChipProps, 'onSelect'> {
  /** In the order of their first find. */
  totals: SpeciesTotal[];
}

/** Sorts by the counts at mount, so that no chip moves under the thumb and new ones come last. */
export function SpeciesChips({ totals, onSelect }: SpeciesChipsProps): ReactElement {
  const [initialCounts] = useState(
    () => new Map(totals.map((total) => [getSpeciesKey(total), total.presenceCount])),
  );
  const getInitialCount = (total: SpeciesTotal): number =>
    initialCounts.get(getSpeciesKey(total)) ?? 0;

  // One identity for every render, so that a find renders only the chip whose count changed.
  const onSelectRef = useRef(onSelect);
  useLayoutEffect(() => {
    onSelectRef.current = onSelect;
  });
  const selectSpecies = useCallback(
    (identification: Identification) => onSelectRef.current(identification),
    [],
  );

  return (
    <FlatList
      horizontal
      data={[...totals].sort((first, second) => getInitialCount(second) - getInitialCount(first))}
      keyExtractor={getSpeciesKey}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-3"
      renderItem={({ item: total }) => <SpeciesChip total={total} onSelect={selectSpecies} />}
    />
  );
}
