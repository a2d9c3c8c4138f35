import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '~/components/ui/OptionSheet';
import { getOccurrenceKey, getOccurrenceValues } from '~/db/visitValues';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import type { Attribute } from '~/lib/entities';
import { formatQuantity } from '~/lib/monitoring/measurementValue';
import type { SpeciesHistory } from '~/lib/monitoring/speciesHistory';
import type { VisitColumn } from './useVisitColumns';

/** The key of the Braun-Blanquet preset. A plot that records it is compared by cover at first. */
const COVER_KEY = 'cover';

const MAX_CELL_VALUE_COUNT = 3;

export interface ValueComparison {
  /** The count, whose value is null, and then each attribute key. */
  options: Option<string | null>[];
  selectedKey: string | null;
  selectKey(key: string | null): void;
  /** Returns null while counts are selected, and the empty string if no find has a value. */
  formatValues(history: SpeciesHistory, column: VisitColumn): string | null;
}

/** Selects what the cells of the species table show, and loads that for the visible `columns`. */
export function useValueComparison(
  attributes: readonly Attribute[],
  columns: readonly VisitColumn[],
): ValueComparison {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestedKey, selectKey] = useState<string | null>(COVER_KEY);
  const selectedKey = attributes.find(({ key }) => key === requestedKey)?.key ?? null;
  const visitIds = columns.map(({ visit }) => visit.id);
  const valuesByOccurrence = useQuery(getOccurrenceValues, visitIds, selectedKey).data;

  return {
    options: [
      { value: null, label: t('speciesTable.count') },
      ...attributes.map(({ key, label }) => ({ value: key, label })),
    ],
    selectedKey,
    selectKey,
    formatValues(history, { visit }) {
      if (selectedKey === null) return null;
      const values = valuesByOccurrence?.get(getOccurrenceKey(visit.id, history)) ?? [];
      const texts = values
        .slice(0, MAX_CELL_VALUE_COUNT)
        .map(({ value, unit }) =>
          typeof value === 'number' ? formatQuantity(value, unit ?? '', language) : value,
        );
      return texts.join(' / ') + (values.length > texts.length ? ' …' : '');
    },
  };
}
