import { useEffect, useRef } from 'react';
import type { MapContent } from '~/db/mapMarkers';
import type { MapSize } from '~/lib/map/camera';
import { fitMarkers } from '~/lib/map/markers';
import type { MapCameraStore } from '~/services/mapView';
import { useCameraStore } from './useCameraStore';

/** Fits the first markers, and those of each new species filter. Other changes keep the view. */
export function useContentCamera(content: MapContent, size: MapSize): MapCameraStore {
  const cameraStore = useCameraStore(() => fitMarkers(content.markers, size));
  const previousContentRef = useRef(content);

  useEffect(() => {
    const { markers, filter } = previousContentRef.current;
    previousContentRef.current = content;
    const needsFit =
      markers.length === 0 || JSON.stringify(filter) !== JSON.stringify(content.filter);
    if (needsFit && content.markers.length > 0)
      cameraStore.setState({ targetCamera: fitMarkers(content.markers, size) });
  }, [cameraStore, content, size]);

  return cameraStore;
}
