import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { panCamera } from '~/lib/map/camera';
import type { MapViewProps } from '~/services/mapView';

const PAN_STEP_PX = 120;

/** Offers panning and the long press to screen readers, on an element at the map's centre. */
export function MapAccessibilityActions({
  cameraStore,
  onLongPress,
}: Pick<MapViewProps, 'cameraStore' | 'onLongPress'>): ReactElement {
  const { t } = useTranslation();

  function panMap(deltaXPx: number, deltaYPx: number): void {
    cameraStore.setState(({ camera }) => ({ targetCamera: panCamera(camera, deltaXPx, deltaYPx) }));
  }

  const actions: { label: string; onPress: () => void }[] = [
    { label: t('map.pan.north'), onPress: () => panMap(0, -PAN_STEP_PX) },
    { label: t('map.pan.east'), onPress: () => panMap(PAN_STEP_PX, 0) },
    { label: t('map.pan.south'), onPress: () => panMap(0, PAN_STEP_PX) },
    { label: t('map.pan.west'), onPress: () => panMap(-PAN_STEP_PX, 0) },
  ];
  if (onLongPress) {
    const onPress = (): void => onLongPress(cameraStore.getState().camera);
    actions.push({ label: t('map.addAtCenter'), onPress });
  }

  return (
    <View
      accessible
      aria-label={t('map.center')}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      pointerEvents="none"
      className="absolute left-1/2 top-1/2 -ml-6 -mt-6 h-12 w-12"
    />
  );
}
