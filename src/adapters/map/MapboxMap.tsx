import { LocationPuck, type MapState, MapView, MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { FILL_STYLE } from '~/components/ui/theme';
import { fromGeoJsonPosition, toGeoJsonPosition } from '~/lib/map/markerFeatures';
import type { MapViewProps } from '~/services/mapView';
import { MapboxCamera } from './MapboxCamera';
import { MarkerSource } from './MarkerSource';
import type { MapboxLoadHandlers } from './useMapLoadState';

const STYLE_URLS: Record<MapViewProps['mapStyle'], string> = {
  outdoors: 'mapbox://styles/mapbox/outdoors-v12',
  satellite: 'mapbox://styles/mapbox/satellite-streets-v12',
};

/** Mapbox's terms require a visible logo and attribution. No control covers the bottom edge. */
const ORNAMENT_PROPS = {
  logoPosition: { bottom: 8, left: 8 },
  attributionPosition: { bottom: 8, right: 8 },
  scaleBarPosition: { bottom: 40, left: 12 },
  scaleBarUnits: 'metric',
} as const;

const CALLOUT_ANCHOR = { x: 0.5, y: 1 };

interface MapboxMapProps extends MapViewProps {
  isStyleLoaded: boolean;
  loadHandlers: MapboxLoadHandlers;
}

export function MapboxMap({
  cameraStore,
  mapStyle,
  markers,
  callout,
  showsUserLocation,
  isStyleLoaded,
  loadHandlers,
  onMarkersPress,
  onBackgroundPress,
  onLongPress,
}: MapboxMapProps): ReactElement {
  function reportCamera({ properties: { center, zoom } }: MapState): void {
    // Until the style has loaded, the camera belongs to the grey map.
    if (isStyleLoaded) cameraStore.setState({ camera: { ...fromGeoJsonPosition(center), zoom } });
  }

  // Android drops a camera event within 10 ms of the previous one, also the last of a movement.
  function reportIdle(state: MapState): void {
    reportCamera(state);
    loadHandlers.onMapIdle();
  }

  return (
    <MapView
      style={FILL_STYLE}
      styleURL={STYLE_URLS[mapStyle]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      {...ORNAMENT_PROPS}
      {...loadHandlers}
      onCameraChanged={reportCamera}
      onMapIdle={reportIdle}
      onPress={() => onBackgroundPress?.()}
      onLongPress={({ geometry }) => onLongPress?.(fromGeoJsonPosition(geometry.coordinates))}
    >
      <MapboxCamera cameraStore={cameraStore} isStyleLoaded={isStyleLoaded} />
      <MarkerSource markers={markers} onMarkersPress={onMarkersPress} />
      {showsUserLocation && <LocationPuck />}
      {isStyleLoaded && callout && (
        <MarkerView
          key={callout.marker.id}
          coordinate={toGeoJsonPosition(callout.marker)}
          anchor={CALLOUT_ANCHOR}
          allowOverlap
          allowOverlapWithPuck
        >
          {callout.content}
        </MarkerView>
      )}
    </MapView>
  );
}
