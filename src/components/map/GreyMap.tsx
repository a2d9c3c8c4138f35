import { type ReactElement, useCallback, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clusterMarkers, selectVisibleClusters } from '~/lib/map/clusters';
import { getGraticuleLines } from '~/lib/map/mapScale';
import { toWorldPoint } from '~/lib/map/projection';
import type { MapViewProps } from '~/services/mapView';
import { ClusterButton } from './ClusterButton';
import { Graticule } from './Graticule';
import { MapAnchor } from './MapAnchor';
import { ScaleBar } from './ScaleBar';
import { useAnimatedCamera } from './useAnimatedCamera';
import { useMapGestures } from './useMapGestures';
import { UserLocationMarker } from './UserLocationMarker';
import { useThrottledCamera } from './useThrottledCamera';

/** Views are mounted this far outside the map, so that a pan finds them ready. */
const OVERSCAN_PX = 64;
const CLUSTER_ZOOM_STEP = 0.5;

/**
 * The map without tiles. Gestures move its views on the UI thread; React only decides, a few
 * times a second, which views exist.
 */
export function GreyMap({
  size,
  cameraStore,
  markers,
  callout,
  showsUserLocation,
  onMarkersPress,
  onBackgroundPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const animatedCamera = useAnimatedCamera(cameraStore);
  const camera = useThrottledCamera(cameraStore);
  const { gesture, isPressSuppressed } = useMapGestures(animatedCamera, size, onLongPress);
  const clusterZoom = Math.floor(camera.zoom / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP;
  const clusters = useMemo(() => clusterMarkers(markers, clusterZoom), [markers, clusterZoom]);
  const mountedSize = {
    width: size.width + 2 * OVERSCAN_PX,
    height: size.height + 2 * OVERSCAN_PX,
  };
  const pressCluster = useCallback(
    (markerIds: string[]) => {
      if (!isPressSuppressed()) onMarkersPress(markerIds);
    },
    [isPressSuppressed, onMarkersPress],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="greyMap"
        collapsable={false}
        className="absolute inset-0 overflow-hidden bg-map"
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onBackgroundPress} className="flex-1">
          <Graticule camera={animatedCamera} lines={getGraticuleLines(camera, mountedSize)} />
        </Pressable>
        {showsUserLocation && <UserLocationMarker camera={animatedCamera} />}
        {selectVisibleClusters(clusters, camera, mountedSize).map((cluster) => (
          <ClusterButton
            key={cluster.markerIds[0]}
            camera={animatedCamera}
            cluster={cluster}
            isSelected={cluster.markerIds[0] === callout?.marker.id}
            onPress={pressCluster}
          />
        ))}
        <ScaleBar camera={camera} />
        {callout && (
          <MapAnchor
            key={callout.marker.id}
            camera={animatedCamera}
            point={toWorldPoint(callout.marker)}
            width={callout.width}
          >
            {callout.content}
          </MapAnchor>
        )}
      </View>
    </GestureDetector>
  );
}
