import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/Icon';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import { TINT_CLASSES, type Tone } from '~/components/ui/theme';
import { useLanguage } from '~/hooks/useLanguage';
import {
  getOccurrenceStatus,
  type OccurrenceStatus,
  type SpeciesHistory,
} from '~/lib/monitoring/speciesHistory';
import { formatCount } from '~/lib/numbers';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';
import type { VisitColumn } from './useVisitColumns';

export const OCCURRENCE_MARKS = {
  present: { icon: 'checkmark', tone: 'success' },
  new: { icon: 'star', tone: 'info' },
  absent: { icon: 'close', tone: 'error' },
  unrecorded: { icon: 'help', tone: 'warning' },
} satisfies Partial<Record<OccurrenceStatus, { icon: IconName; tone: Tone }>>;

interface OccurrenceCellProps {
  history: SpeciesHistory;
  column: VisitColumn;
  /** Replaces the count, unless it is null. */
  valueText: string | null;
}

export function OccurrenceCell({ history, column, valueText }: OccurrenceCellProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { visit, visitIndex, width } = column;
  const status = getOccurrenceStatus(history, visitIndex);
  const mark = status === 'unknown' ? null : OCCURRENCE_MARKS[status];
  const count = history.counts[visitIndex] ?? 0;
  const cellText = valueText ?? (count > 0 ? formatCount(count, language) : '');
  const label = joinDetails([
    formatDate(visit.date, language),
    t(`speciesTable.status.${status}`),
    valueText ?? (count > 0 && t('counts.individuals', { count })),
  ]);
  return (
    <View accessible role="img" aria-label={label} className="px-0.5" style={{ width }}>
      {mark && (
        <View
          className={`min-h-8 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-md ${TINT_CLASSES[mark.tone]}`}
        >
          <Icon name={mark.icon} size={cellText ? 14 : 18} color={mark.tone} />
          {cellText !== '' && (
            <Text
              variant="label"
              weight="semibold"
              color={mark.tone}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              className="max-w-full text-center"
            >
              {cellText}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
