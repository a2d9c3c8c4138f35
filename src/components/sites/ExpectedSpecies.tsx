import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { type ExpectedTaxon, listExpectedTaxa } from '~/db/visits';
import { useQuery } from '~/hooks/useQuery';
import { useQuickRecording } from '~/hooks/useQuickRecording';
import type { Excursion } from '~/lib/entities';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { getSpeciesKey } from '~/lib/taxa/identification';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ActionRow } from '../ui/ActionRow';
import { ExpectedSpeciesRow } from './ExpectedSpeciesRow';
import { useFrozenRows } from './useFrozenRows';

// A list header is not virtualized, so its rows are mounted on request.
const INITIAL_ROW_LIMIT = 5;
const ROW_LIMIT_INCREMENT = 25;

interface ExpectedSpeciesProps {
  excursion: Excursion;
  filterText: string;
}

function ExpectedSpeciesList({ excursion, filterText }: ExpectedSpeciesProps): ReactElement | null {
  const { t } = useTranslation();
  const recordFind = useQuickRecording(excursion);
  const taxa = useQuery(listExpectedTaxa, excursion.id, filterText).data ?? [];
  const { displayedRows, pressedRow, freezeRows } = useFrozenRows(taxa);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  if (displayedRows.length === 0) return null;

  function recordTaxon(taxon: ExpectedTaxon, count?: number): void {
    freezeRows(taxon);
    recordFind(toRepeatedIdentification(taxon), count);
  }

  const isExpanded = rowLimit > 0;
  const nextRowCount = Math.min(displayedRows.length - rowLimit, ROW_LIMIT_INCREMENT);
  return (
    <View className="border-b border-border pb-2">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setRowLimit(isExpanded ? 0 : INITIAL_ROW_LIMIT)}
        className="min-h-12 flex-row items-center gap-2 bg-accentTint px-4 py-2 active:opacity-70"
      >
        <Icon name="flag-outline" size={18} color="accent" />
        <Text variant="label" weight="semibold" color="accent" className="flex-1">
          {t('expectedSpecies.title', { count: displayedRows.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
      </Pressable>
      {displayedRows.slice(0, rowLimit).map((taxon) => (
        <ExpectedSpeciesRow
          key={getSpeciesKey(taxon)}
          taxon={taxon}
          isPressed={taxon === pressedRow}
          isDisabled={pressedRow !== null}
          onRecord={() => recordTaxon(taxon)}
          onMarkAbsent={() => recordTaxon(taxon, 0)}
        />
      ))}
      {isExpanded && nextRowCount > 0 && (
        <ActionRow
          icon="chevron-down"
          label={t('expectedSpecies.showMore', { count: nextRowCount })}
          onPress={() => setRowLimit(rowLimit + ROW_LIMIT_INCREMENT)}
        />
      )}
    </View>
  );
}

/**
 * During a visit, lists the site's earlier species that are not yet recorded. An ended visit has
 * no list, since a tap would record the current time and position.
 */
export function ExpectedSpecies(props: ExpectedSpeciesProps): ReactElement | null {
  const isActiveVisit = props.excursion.siteId !== null && isActiveExcursion(props.excursion);
  return isActiveVisit ? <ExpectedSpeciesList {...props} /> : null;
}
