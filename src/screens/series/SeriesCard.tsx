import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Quantity } from '~/components/series/Quantity';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import type { Measurement } from '~/lib/entities';
import {
  formatMean,
  formatSampleDate,
  type SeriesStatistics,
} from '~/lib/monitoring/measurementValue';
import { formatDecimal } from '~/lib/numbers';
import { LineChart } from './LineChart';

function Statistic({ label, valueText }: { label: string; valueText: string }): ReactElement {
  return (
    <View accessible testID="statistic" className="items-end">
      <Text variant="metadata" color="secondary">
        {label}
      </Text>
      <Text weight="semibold">{valueText}</Text>
    </View>
  );
}

interface SeriesCardProps {
  unit: string;
  statistics: SeriesStatistics;
  /** Oldest first. */
  measurements: Measurement[];
}

/** The latest value, the statistics and the chart of a series. */
export function SeriesCard({
  unit,
  statistics: { min, mean, max },
  measurements,
}: SeriesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const latest = measurements.at(-1);
  if (!latest) return null;
  return (
    <View className="mx-3 mb-1 mt-3 gap-2 rounded-2xl border border-border bg-surface px-4 py-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
        <View accessible testID="latestValue" className="max-w-full">
          <Text variant="metadata" color="secondary">
            {t('series.latest', { date: formatSampleDate(latest, language) })}
          </Text>
          <Quantity value={latest.value} unit={unit} variant="title" weight="bold" />
        </View>
        <View className="max-w-full flex-row flex-wrap gap-x-4 pb-0.5">
          <Statistic label={t('series.min')} valueText={formatDecimal(min, language)} />
          <Statistic
            label={t('series.mean')}
            valueText={formatMean(mean, measurements, language)}
          />
          <Statistic label={t('series.max')} valueText={formatDecimal(max, language)} />
        </View>
      </View>
      <LineChart
        measurements={measurements}
        unit={unit}
        utcOffsetMinutes={latest.utcOffsetMinutes}
      />
    </View>
  );
}
