import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useLocationWatch } from '~/hooks/useLocation';
import { DEFAULT_CAMERA, getDetailCamera } from '~/lib/map/camera';
import type { LocationAccess } from '~/lib/position/location';
import type { MapCameraStore } from '~/services/mapView';
import { useStores } from '~/stores/context';

interface MapLocation {
  access: LocationAccess | null;
  /** True from `startLocating` until a fix arrives. */
  isLocating: boolean;
  startLocating(): void;
  cancelLocating(): void;
}

/**
 * Watches the location while `isFocused`, and centres the map on it on request. A map that still
 * shows `DEFAULT_CAMERA` is centred without a request. A fix causes no render.
 */
export function useMapLocation(cameraStore: MapCameraStore, isFocused: boolean): MapLocation {
  const { location } = useStores();
  const access = useStore(location, (state) => state.access);
  const [isLocating, setIsLocating] = useState(false);
  useLocationWatch(isFocused);

  const centerOnFix = useCallback((): boolean => {
    const { fix } = location.getState();
    const { camera } = cameraStore.getState();
    if (fix) cameraStore.setState({ targetCamera: getDetailCamera(fix, camera.zoom) });
    return fix !== null;
  }, [location, cameraStore]);

  useEffect(() => {
    if (!isFocused) return;
    return location.subscribe(() => {
      const { camera, targetCamera } = cameraStore.getState();
      const isAtDefault =
        targetCamera === DEFAULT_CAMERA && Math.round(camera.zoom) === DEFAULT_CAMERA.zoom;
      if ((isLocating || isAtDefault) && centerOnFix()) setIsLocating(false);
    });
  }, [location, cameraStore, centerOnFix, isFocused, isLocating]);

  return {
    access,
    isLocating,
    startLocating() {
      if (centerOnFix()) return;
      setIsLocating(true);
      void location.getState().requestAccess();
    },
    cancelLocating: () => setIsLocating(false),
  };
}
