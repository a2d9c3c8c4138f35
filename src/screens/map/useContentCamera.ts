import { useEffect, useRef } from 'react';
import type { MapContent } from '~/db/mapMarkers';
import type { MapSize } from '~/lib/map/camera';
import { fitMarkers } from '~/lib/map/markers';
import type { MapCameraStore } from '~/services/mapView';
import { useCameraStore } from './useCameraStore';

/** Fits the first markers, and again for a new filter or width. Other changes keep the view. */
export function useContentCamera({ markers, filter }: MapContent, size: MapSize): MapCameraStore {
  const cameraStore = useCameraStore(() => fitMarkers(markers, size));
  const fitKey = markers.length > 0 ? JSON.stringify([filter, size.width]) : null;
  const previousFitKeyRef = useRef(fitKey);

  useEffect(() => {
    if (fitKey !== null && fitKey !== previousFitKeyRef.current)
      cameraStore.setState({ targetCamera: fitMarkers(markers, size) });
    previousFitKeyRef.current = fitKey;
  }, [cameraStore, fitKey, markers, size]);

  return cameraStore;
}
