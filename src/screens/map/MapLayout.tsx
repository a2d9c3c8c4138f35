import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '~/components/ui/Notice';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '~/components/ui/Text';
import { useSetting } from '~/hooks/useSettings';
import { useServices } from '~/services/context';
import type { MapViewProps } from '~/services/mapView';
import { LocatingNotice } from './LocatingNotice';
import { MapAccessibilityActions } from './MapAccessibilityActions';
import { MapControls } from './MapControls';
import { useMapLocation } from './useMapLocation';

interface MapLayoutProps extends Omit<
  MapViewProps,
  'mapStyle' | 'isFocused' | 'showsUserLocation' | 'onTilesUnavailableChange'
> {
  /** Floats over the map, to the left of its buttons. */
  children?: ReactNode;
}

/** A full-bleed map with its banner, its buttons and the user's location. */
export function MapLayout({ children, ...mapProps }: MapLayoutProps): ReactElement {
  const { cameraStore, markers, size, onLongPress } = mapProps;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const mapStyle = useSetting('mapStyle');
  const [areTilesUnavailable, setAreTilesUnavailable] = useState(false);
  const { access, isLocating, startLocating, cancelLocating } = useMapLocation(
    cameraStore,
    isFocused,
  );

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View className="flex-1 overflow-hidden bg-map">
        <MapView
          {...mapProps}
          mapStyle={mapStyle}
          isFocused={isFocused}
          showsUserLocation={isFocused && (access === 'granted' || access === 'approximate')}
          onTilesUnavailableChange={setAreTilesUnavailable}
        />
        <MapAccessibilityActions cameraStore={cameraStore} onLongPress={onLongPress} />
        <View pointerEvents="box-none" className="absolute inset-0">
          {isLocating && <LocatingNotice access={access} onCancel={cancelLocating} />}
          {areTilesUnavailable && !isLocating && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t('map.tilesUnavailable')}
            />
          )}
          <View pointerEvents="box-none" className="flex-1 flex-row gap-2 px-3 pb-14 pt-2">
            <View pointerEvents="box-none" className="flex-1">
              {children}
            </View>
            <MapControls
              cameraStore={cameraStore}
              markers={markers}
              size={size}
              onLocate={startLocating}
            />
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
