import type { Find } from '~/lib/entities';
import { buildFind } from './builders';

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const MAX_RADIUS_DEGREES = 0.05;

/** Spreads `findCount` finds evenly over an area of about 7 by 11 km, each at its own position. */
export function buildScatteredFinds(findCount: number): Find[] {
  return Array.from({ length: findCount }, (_, index) => {
    const radiusDegrees = MAX_RADIUS_DEGREES * Math.sqrt(index / findCount);
    return buildFind({
      lat: 48.25 + radiusDegrees * Math.sin(index * GOLDEN_ANGLE_RADIANS),
      lon: 11.67 + radiusDegrees * Math.cos(index * GOLDEN_ANGLE_RADIANS),
    });
  });
}
