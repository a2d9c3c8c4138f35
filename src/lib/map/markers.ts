import type { Coordinates } from '../entities';
import { getDistanceM } from '../position/geodesy';
import {
  DEFAULT_CAMERA,
  DETAIL_ZOOM,
  fitBounds,
  getBounds,
  type MapBounds,
  type MapCamera,
  type MapPadding,
  type MapSize,
  MAX_ZOOM,
} from './camera';
import { normalizeCoordinates } from './projection';

/** Keeps fitted markers clear of the banner, the buttons and the scale bar. */
const FIT_PADDING: MapPadding = { top: 124, right: 88, bottom: 64, left: 40 };

/** Positions this close differ by no more than the error of a satellite fix. */
const SAME_POSITION_DISTANCE_M = 5;

const MIN_EXPANSION_ZOOM_DELTA = 0.5;

export interface FindMarker extends Coordinates {
  id: string;
  /** An absence is a find with count 0. */
  kind: 'presence' | 'absence';
  /** Identifies the colour of the find's template. It can exceed the size of the palette. */
  colorIndex: number;
}

export interface SiteMarker extends Coordinates {
  id: string;
  kind: 'site';
}

export type MapMarker = FindMarker | SiteMarker;

function isSinglePosition({ southWest, northEast }: MapBounds): boolean {
  return getDistanceM(southWest, normalizeCoordinates(northEast)) <= SAME_POSITION_DISTANCE_M;
}

/** Returns the camera that shows all `markers`, or `DEFAULT_CAMERA` if there are none. */
export function fitMarkers(markers: readonly Coordinates[], size: MapSize): MapCamera {
  if (markers.length === 0) return DEFAULT_CAMERA;
  const bounds = getBounds(markers);
  return fitBounds(bounds, size, FIT_PADDING, isSinglePosition(bounds) ? DETAIL_ZOOM : MAX_ZOOM);
}

/** Returns the camera that separates the `markers` of a cluster, or null if zooming cannot. */
export function getExpansionCamera(
  markers: readonly Coordinates[],
  size: MapSize,
  currentZoom: number,
): MapCamera | null {
  const bounds = getBounds(markers);
  if (isSinglePosition(bounds)) return null;
  const camera = fitBounds(bounds, size, FIT_PADDING, MAX_ZOOM);
  return camera.zoom - currentZoom >= MIN_EXPANSION_ZOOM_DELTA ? camera : null;
}

export function selectMarkers(markers: readonly MapMarker[], ids: readonly string[]): MapMarker[] {
  const idSet = new Set(ids);
  return markers.filter(({ id }) => idSet.has(id));
}
