import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/Badge';
import { Chip } from '~/components/ui/Chip';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { getSpeciesTurnover } from '~/lib/monitoring/speciesHistory';
import { formatDate } from '~/lib/time/formatTime';
import type { SiteReport } from '~/operations/sites';
import { OCCURRENCE_MARKS } from './OccurrenceCell';
import type { ValueComparison } from './useValueComparison';

const LEGEND_STATUSES = ['present', 'new', 'absent', 'unrecorded'] as const;

function ValueSelector({ options, selectedKey, selectKey }: ValueComparison): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('speciesTable.value')}
      className="flex-row flex-wrap gap-x-2"
    >
      {options.map(({ value, label }) => (
        <Chip
          key={value ?? ''}
          role="radio"
          label={label}
          isSelected={value === selectedKey}
          numberOfLines={2}
          onPress={() => selectKey(value)}
        />
      ))}
    </View>
  );
}

interface SpeciesTableSummaryProps extends Pick<SiteReport, 'surveys' | 'histories'> {
  comparison: ValueComparison;
}

/** Precedes the species table: the changes of the latest survey, the legend and the selector. */
export function SpeciesTableSummary({
  surveys,
  histories,
  comparison,
}: SpeciesTableSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const latestIndex = surveys.length - 1;
  const latestSurvey = surveys[latestIndex];
  if (!latestSurvey) return null;

  const turnoverKey = isActiveExcursion(latestSurvey) ? 'turnoverSoFar' : 'turnover';
  return (
    <>
      <SectionCaption title={t('speciesTable.title')} />
      <View className="gap-2 bg-surface px-4 py-3">
        {latestIndex > 0 && (
          <Text weight="semibold">
            {t(`speciesTable.${turnoverKey}`, {
              date: formatDate(latestSurvey.date, language),
              ...getSpeciesTurnover(histories, latestIndex),
            })}
          </Text>
        )}
        <View aria-hidden className="flex-row flex-wrap gap-1.5">
          {LEGEND_STATUSES.map((status) => (
            <Badge
              key={status}
              label={t(`speciesTable.status.${status}`)}
              {...OCCURRENCE_MARKS[status]}
            />
          ))}
        </View>
        {comparison.options.length > 1 && <ValueSelector {...comparison} />}
      </View>
    </>
  );
}
