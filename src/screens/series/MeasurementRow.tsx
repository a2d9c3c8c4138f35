import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Quantity } from '~/components/series/Quantity';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import type { Measurement } from '~/lib/entities';
import { getSampleTime } from '~/lib/monitoring/measurementValue';
import { formatDateTime } from '~/lib/time/formatTime';

interface MeasurementRowProps {
  measurement: Measurement;
  unit: string;
}

export function MeasurementRow({ measurement, unit }: MeasurementRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id: measurementId, seriesId, value, note } = measurement;
  return (
    <Pressable
      role="button"
      testID="measurement"
      accessibilityHint={t('measurements.edit')}
      onPress={() => navigation.navigate('MeasurementForm', { seriesId, measurementId })}
      className="min-h-12 flex-row items-center gap-3 border-b border-inset bg-surface px-4 py-2.5 active:bg-inset"
    >
      <View className="flex-1">
        <Text variant="label">{formatDateTime(getSampleTime(measurement), language)}</Text>
        {note ? (
          <Text variant="metadata" color="secondary" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
      </View>
      <Quantity value={value} unit={unit} className="max-w-[50%] text-right" />
    </Pressable>
  );
}
