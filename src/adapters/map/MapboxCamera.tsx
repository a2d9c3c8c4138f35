import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { CAMERA_ANIMATION_MS, type MapCamera, MAX_ZOOM, MIN_ZOOM } from '~/lib/map/camera';
import { toGeoJsonPosition } from '~/lib/map/markerFeatures';
import type { MapCameraStore } from '~/services/mapView';

function toCameraStop(camera: MapCamera, animationDuration = 0): CameraStop {
  return {
    centerCoordinate: toGeoJsonPosition(camera),
    zoomLevel: camera.zoom,
    animationMode: animationDuration > 0 ? 'easeTo' : 'none',
    animationDuration,
  };
}

interface MapboxCameraProps {
  cameraStore: MapCameraStore;
  isStyleLoaded: boolean;
}

export function MapboxCamera({ cameraStore, isStyleLoaded }: MapboxCameraProps): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialStop] = useState(() => toCameraStop(cameraStore.getState().camera));

  useEffect(() => {
    if (!isStyleLoaded) return;
    // The user may have moved the grey map while the style was loading.
    cameraRef.current?.setCamera(toCameraStop(cameraStore.getState().camera));
    return cameraStore.subscribe(({ targetCamera }, previousState) => {
      if (targetCamera !== previousState.targetCamera)
        cameraRef.current?.setCamera(toCameraStop(targetCamera, CAMERA_ANIMATION_MS));
    });
  }, [cameraStore, isStyleLoaded]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
