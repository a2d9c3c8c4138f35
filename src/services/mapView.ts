import type { ComponentType, ReactElement } from 'react';
import type { StoreApi } from 'zustand';
import type { Coordinates } from '~/lib/entities';
import type { MapCamera, MapSize } from '~/lib/map/camera';
import type { MapMarker } from '~/lib/map/markers';
import type { Settings } from '~/lib/settings';

/** A store, because the camera changes on every frame of a gesture and must cause no render. */
export type MapCameraStore = StoreApi<{
  /** What the map shows. The map starts there, and is the only writer. */
  camera: MapCamera;
  /** The map animates to each new value. */
  targetCamera: MapCamera;
}>;

export interface MapCallout {
  marker: MapMarker;
  width: number;
  /** Drawn with the middle of its bottom edge at `marker`. */
  content: ReactElement;
}

export interface MapViewProps {
  size: MapSize;
  cameraStore: MapCameraStore;
  mapStyle: Settings['mapStyle'];
  /** Must be memoized, like `onMarkersPress`: a new value processes every marker again. */
  markers: readonly MapMarker[];
  callout?: MapCallout;
  /** False while another screen or tab covers the map. */
  isFocused: boolean;
  /** Requires the location permission. */
  showsUserLocation: boolean;
  /** Receives the ID of the pressed marker, or those of all markers in the pressed cluster. */
  onMarkersPress: (markerIds: string[]) => void;
  onBackgroundPress?: () => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onTilesUnavailableChange: (areTilesUnavailable: boolean) => void;
}

/** A north-up map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
