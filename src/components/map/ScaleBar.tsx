import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapCamera } from '~/lib/map/camera';
import { getScaleBarSize } from '~/lib/map/mapScale';
import { Text } from '../ui/Text';

const METERS_PER_KILOMETER = 1_000;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { t } = useTranslation();
  const { lengthM, widthPx } = getScaleBarSize(camera);
  return (
    <View testID="scaleBar" pointerEvents="none" className="absolute bottom-5 left-4 items-center">
      <Text variant="small" color="secondary">
        {lengthM < METERS_PER_KILOMETER
          ? t('map.meters', { length: lengthM })
          : t('map.kilometers', { length: lengthM / METERS_PER_KILOMETER })}
      </Text>
      <View
        className="-mt-0.5 h-2 border-2 border-t-0 border-secondary"
        style={{ width: widthPx }}
      />
    </View>
  );
}
