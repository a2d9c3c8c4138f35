import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from '../entities';

const DISTANCE_PRECISION_M = 0.1;

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, DISTANCE_PRECISION_M);
}

/** Returns the initial bearing in degrees clockwise from true north. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing(from, to);
}
