import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/Badge';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { getSpeciesTurnover } from '~/lib/monitoring/speciesHistory';
import { formatDate } from '~/lib/time/formatTime';
import type { SiteReport } from '~/operations/sites';
import { OCCURRENCE_MARKS } from './OccurrenceCell';

const LEGEND_STATUSES = ['present', 'new', 'absent', 'unrecorded'] as const;

/** The caption of the species table, the changes of the latest survey, and the legend. */
export function SpeciesTableSummary({
  surveys,
  histories,
}: Pick<SiteReport, 'surveys' | 'histories'>): ReactElement | null {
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
      </View>
    </>
  );
}
