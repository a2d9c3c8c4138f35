import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getSite } from '~/db/sites';
import { type ExpectedTaxon, listExpectedTaxa } from '~/db/visits';
import { useQuery } from '~/hooks/useQuery';
import { useQuickRecording } from '~/hooks/useQuickRecording';
import type { Excursion } from '~/lib/entities';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { getSitePosition } from '~/lib/monitoring/siteDistance';
import { getSpeciesKey } from '~/lib/taxa/identification';
import { ActionRow } from '../ui/ActionRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ExpectedSpeciesRow } from './ExpectedSpeciesRow';
import { useFrozenRows } from './useFrozenRows';

// A list header is not virtualized, so its rows are mounted on request.
const INITIAL_ROW_LIMIT = 5;
const ROW_LIMIT_INCREMENT = 25;

interface ExpectedSpeciesProps {
  excursion: Excursion;
  filterText: string;
}

function ExpectedSpeciesList({
  excursion,
  siteId,
  filterText,
}: ExpectedSpeciesProps & { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const recordFind = useQuickRecording(excursion);
  const site = useQuery(getSite, siteId).data ?? null;
  const taxa = useQuery(listExpectedTaxa, excursion.id, filterText).data ?? [];
  const { displayedRows, pressedRow, freezeRows } = useFrozenRows(taxa);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  if (displayedRows.length === 0) return null;

  function recordPresence(taxon: ExpectedTaxon): void {
    freezeRows(taxon);
    recordFind(toRepeatedIdentification(taxon));
  }

  /** An absence holds for the whole site, so the site's position can replace an inaccurate fix. */
  function recordAbsence(taxon: ExpectedTaxon): void {
    freezeRows(taxon);
    recordFind(toRepeatedIdentification(taxon), 0, getSitePosition(site));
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
          onRecord={() => recordPresence(taxon)}
          onMarkAbsent={() => recordAbsence(taxon)}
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
  const { siteId } = props.excursion;
  if (siteId === null || !isActiveExcursion(props.excursion)) return null;
  return <ExpectedSpeciesList {...props} siteId={siteId} />;
}
