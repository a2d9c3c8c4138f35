import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SeriesSummary } from '~/db/series';
import { useLanguage } from '~/hooks/useLanguage';
import { formatSampleDate } from '~/lib/monitoring/measurementValue';
import { joinDetails } from '~/lib/text';
import { IconButton } from '../ui/IconButton';
import { BAR_MAX_FONT_SCALE, Text } from '../ui/Text';
import { Quantity } from './Quantity';
import { Sparkline } from './Sparkline';

interface SeriesRowProps {
  series: SeriesSummary;
  /** The excursion whose tab shows the row, if any. */
  excursionId?: string;
}

export function SeriesRow({ series, excursionId }: SeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id: seriesId, name, parameter, unit, recentSamples } = series;
  const [latest] = recentSamples;
  const latestDate = latest ? formatSampleDate(latest, language) : t('measurements.emptyTitle');
  return (
    <View testID="series" className="flex-row items-center border-b border-inset bg-surface pr-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Series', { seriesId, excursionId })}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2 active:bg-inset"
      >
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata" color="secondary" numberOfLines={2}>
            {joinDetails([parameter, latestDate])}
          </Text>
        </View>
        {latest && (
          <View className="max-w-[45%] items-end">
            <Quantity
              value={latest.value}
              unit={unit}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              numberOfLines={2}
              className="max-w-full text-right"
            />
            <Sparkline samples={recentSamples} />
          </View>
        )}
      </Pressable>
      <IconButton
        icon="add"
        label={t('measurements.addTo', { name })}
        onPress={() => navigation.navigate('MeasurementForm', { seriesId })}
      />
    </View>
  );
}
