import { clampValue } from '../clampValue';
import type { Coordinates } from '../entities';
import { getRange } from '../range';
import { getDeltaX, getWorldSizePx, toCoordinates, toWorldPoint } from './projection';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 20;
/** Shows a few hundred metres, the surroundings of one position. */
export const DETAIL_ZOOM = 16;
export const CAMERA_ANIMATION_MS = 300;

/** The centre of a north-up map, and its Mapbox zoom level. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapBounds {
  southWest: Coordinates;
  /** Its `lon` exceeds 180 if the bounds cross the antimeridian. */
  northEast: Coordinates;
}

/** Central Europe, for a map with neither markers nor a location. */
export const DEFAULT_CAMERA: MapCamera = { lat: 51, lon: 10, zoom: 4 };

export function clampZoom(zoom: number): number {
  'worklet';
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Moves the centre of `camera` east by `deltaXPx` and south by `deltaYPx`. */
export function panCamera(camera: MapCamera, deltaXPx: number, deltaYPx: number): MapCamera {
  const { x, y } = toWorldPoint(camera);
  const worldSizePx = getWorldSizePx(camera.zoom);
  const center = toCoordinates({ x: x + deltaXPx / worldSizePx, y: y + deltaYPx / worldSizePx });
  return { ...center, zoom: camera.zoom };
}

/** Centres on the coordinates, at `currentZoom` or `DETAIL_ZOOM`, whichever is closer. */
export function getDetailCamera({ lat, lon }: Coordinates, currentZoom = MIN_ZOOM): MapCamera {
  return { lat, lon, zoom: Math.max(currentZoom, DETAIL_ZOOM) };
}

/** Returns the bounds of the non-empty `points`, across the antimeridian if those are narrower. */
export function getBounds(points: readonly Coordinates[]): MapBounds {
  const latRange = getRange(points.map(({ lat }) => lat));
  let lonRange = getRange(points.map(({ lon }) => lon));
  const lonSpan = lonRange.max - lonRange.min;
  if (lonSpan > 180) {
    const shiftedRange = getRange(points.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
    if (shiftedRange.max - shiftedRange.min < lonSpan) lonRange = shiftedRange;
  }
  return {
    southWest: { lat: latRange.min, lon: lonRange.min },
    northEast: { lat: latRange.max, lon: lonRange.max },
  };
}

/** Returns the closest camera, up to `maxZoom`, that shows `bounds` inside `padding`. */
export function fitBounds(
  bounds: MapBounds,
  size: MapSize,
  { top, right, bottom, left }: MapPadding,
  maxZoom: number,
): MapCamera {
  const southWest = toWorldPoint(bounds.southWest);
  const northEast = toWorldPoint(bounds.northEast);
  const worldSizePx = Math.min(
    Math.max(size.width - left - right, 1) / (northEast.x - southWest.x),
    Math.max(size.height - top - bottom, 1) / (southWest.y - northEast.y),
  );
  const zoom = clampValue(Math.log2(worldSizePx / getWorldSizePx(0)), MIN_ZOOM, maxZoom);
  const center = toCoordinates({
    x: (southWest.x + northEast.x) / 2,
    y: (southWest.y + northEast.y) / 2,
  });
  return panCamera({ ...center, zoom }, (right - left) / 2, (bottom - top) / 2);
}

/** Pans `camera` by the shortest distance that brings `coordinates` inside `padding`. */
export function panIntoView(
  camera: MapCamera,
  coordinates: Coordinates,
  { width, height }: MapSize,
  { top, right, bottom, left }: MapPadding,
): MapCamera {
  const center = toWorldPoint(camera);
  const point = toWorldPoint(coordinates);
  const worldSizePx = getWorldSizePx(camera.zoom);
  const xPx = width / 2 + getDeltaX(center.x, point.x) * worldSizePx;
  const yPx = height / 2 + (point.y - center.y) * worldSizePx;
  return panCamera(
    camera,
    xPx - clampValue(xPx, left, width - right),
    yPx - clampValue(yPx, top, height - bottom),
  );
}
