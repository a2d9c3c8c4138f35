import { useState } from 'react';
import { createStore } from 'zustand';
import type { MapCamera } from '~/lib/map/camera';
import type { MapCameraStore } from '~/services/mapView';

export function useCameraStore(getInitialCamera: () => MapCamera): MapCameraStore {
  const [cameraStore] = useState<MapCameraStore>(() => {
    const camera = getInitialCamera();
    return createStore(() => ({ camera, targetCamera: camera }));
  });
  return cameraStore;
}
