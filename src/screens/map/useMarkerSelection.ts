import { useCallback, useMemo, useState } from 'react';
import type { MapSize } from '~/lib/map/camera';
import { getExpansionCamera, type MapMarker, selectMarkers } from '~/lib/map/markers';
import type { MapCameraStore } from '~/services/mapView';

interface MarkerSelection {
  /** One marker has a callout; several are at one position and open as a list. */
  selectedMarkers: MapMarker[];
  /** Zooms in if that separates the markers, and otherwise selects them. */
  pressMarkers: (markerIds: string[]) => void;
  clearSelection: () => void;
}

export function useMarkerSelection(
  markers: readonly MapMarker[],
  cameraStore: MapCameraStore,
  size: MapSize,
): MarkerSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  // Derived from `markers`, so that the selection follows a moved find and drops a deleted one.
  const selectedMarkers = useMemo(
    () => (selectedIds ? selectMarkers(markers, selectedIds) : []),
    [markers, selectedIds],
  );

  const pressMarkers = useCallback(
    (markerIds: string[]) => {
      const pressedMarkers = selectMarkers(markers, markerIds);
      if (pressedMarkers.length === 0) return;
      const { camera } = cameraStore.getState();
      const expansionCamera = getExpansionCamera(pressedMarkers, size, camera.zoom);
      setSelectedIds(expansionCamera ? null : markerIds);
      if (expansionCamera) cameraStore.setState({ targetCamera: expansionCamera });
    },
    [markers, cameraStore, size],
  );

  return { selectedMarkers, pressMarkers, clearSelection: () => setSelectedIds(null) };
}
