import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/IconButton';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { clampZoom } from '~/lib/map/camera';
import { fitMarkers } from '~/lib/map/markers';
import type { MapViewProps } from '~/services/mapView';

const MAP_STYLES = ['outdoors', 'satellite'] as const;

function MapStyleButton(): ReactElement {
  const { t } = useTranslation();
  const selectedStyle = useSetting('mapStyle');
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('map.style')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('map.style')}
          options={MAP_STYLES.map((value) => ({
            value,
            label: t(`map.styles.${value}.label`),
            description: t(`map.styles.${value}.description`),
          }))}
          selectedValue={selectedStyle}
          onSelect={(mapStyle) => updateSettings({ mapStyle })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface MapControlsProps extends Pick<MapViewProps, 'cameraStore' | 'markers' | 'size'> {
  onLocate: () => void;
}

/** The column of buttons at the right edge. */
export function MapControls({
  cameraStore,
  markers,
  size,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();

  function changeZoom(zoomDelta: number): void {
    cameraStore.setState(({ camera }) => ({
      targetCamera: { ...camera, zoom: clampZoom(camera.zoom + zoomDelta) },
    }));
  }

  return (
    <View pointerEvents="box-none" className="gap-2 pt-1">
      <MapStyleButton />
      {markers.length > 0 && (
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={t('map.fitAll')}
          onPress={() => cameraStore.setState({ targetCamera: fitMarkers(markers, size) })}
        />
      )}
      <IconButton variant="floating" icon="locate" label={t('map.locate')} onPress={onLocate} />
      <View pointerEvents="none" className="flex-1" />
      <IconButton
        variant="floating"
        icon="add"
        label={t('map.zoomIn')}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        variant="floating"
        icon="remove"
        label={t('map.zoomOut')}
        onPress={() => changeZoom(-1)}
      />
    </View>
  );
}
