import { useEffect, useState } from 'react';
import type { MapCamera } from '~/lib/map/camera';
import type { MapCameraStore } from '~/services/mapView';

const THROTTLE_INTERVAL_MS = 80;

/** Returns the camera of `cameraStore`, and renders at most once per `THROTTLE_INTERVAL_MS`. */
export function useThrottledCamera(cameraStore: MapCameraStore): MapCamera {
  const [camera, setCamera] = useState(() => cameraStore.getState().camera);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = cameraStore.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setCamera(cameraStore.getState().camera);
      }, THROTTLE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [cameraStore]);

  return camera;
}
