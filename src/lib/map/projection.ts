import { clampValue } from '../clampValue';
import type { Coordinates } from '../entities';

/** The width of the world at zoom 0, as in Mapbox. */
const TILE_SIZE_PX = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_MERCATOR_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;
const PICKED_DECIMAL_PLACES = 6;

/** A Web Mercator position. Both axes run from 0 to 1, starting in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function getWorldSizePx(zoom: number): number {
  'worklet';
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns the signed distance from `fromX` to `toX`, across the antimeridian if that is shorter. */
export function getDeltaX(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function toWorldPoint({ lat, lon }: Coordinates): WorldPoint {
  const latitude = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function toCoordinates({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.asin(Math.tanh((0.5 - clampValue(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

/** Returns the length of the parallel at `lat`, which the map draws at the width of the world. */
export function getParallelLengthM(lat: number): number {
  return EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Prepares a point chosen on the map for storage: `lon` within ±180, both rounded to 0.1 m. */
export function normalizeCoordinates({ lat, lon }: Coordinates): Coordinates {
  // Adding 0 turns -0 into 0.
  const roundDegrees = (degrees: number): number =>
    Number(degrees.toFixed(PICKED_DECIMAL_PLACES)) + 0;
  return { lat: roundDegrees(lat), lon: roundDegrees(wrapLongitude(lon)) };
}
