import type { Language } from '~/i18n/languages';
import type { Position, Site } from '../entities';
import { formatCount, formatDecimal } from '../numbers';
import { getBearingDegrees, getDistanceM } from '../position/geodesy';
import {
  getCoordinates,
  type LocationFix,
  NO_POSITION,
  toManualPosition,
} from '../position/location';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;
const METRES_PER_KM = 1000;
const MAX_FRACTIONAL_DISTANCE_KM = 100;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The straight line from the user to a site. */
export interface Course {
  distanceM: number;
  /** Null if the site is inside the accuracy circle of the fix, where a bearing is noise. */
  bearingDegrees: number | null;
}

export interface SiteWithCourse<Item extends Site> {
  site: Item;
  course: Course | null;
}

/** Returns null if `fix` is null or `site` has no position. */
export function getCourse(fix: LocationFix | null, site: Site): Course | null {
  const coordinates = getCoordinates(site);
  if (!fix || !coordinates) return null;
  const distanceM = getDistanceM(fix, coordinates);
  const hasBearing = distanceM > fix.accuracyM;
  return {
    distanceM,
    bearingDegrees: hasBearing ? Math.round(getBearingDegrees(fix, coordinates)) % 360 : null,
  };
}

/** Sorts nearest first. Sites without a course come last and keep their order. */
export function sortByDistance<Item extends Site>(
  sites: readonly Item[],
  fix: LocationFix | null,
): SiteWithCourse<Item>[] {
  const getSortKey = ({ course }: SiteWithCourse<Item>): number =>
    course?.distanceM ?? Number.MAX_VALUE;
  return sites
    .map((site) => ({ site, course: getCourse(fix, site) }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / DEGREES_PER_COMPASS_POINT)] ?? 'n';
}

export function formatDistance(distanceM: number, language: Language): string {
  if (Math.round(distanceM) < METRES_PER_KM) return `${Math.round(distanceM)}\u00a0m`;
  const distanceKm = distanceM / METRES_PER_KM;
  return distanceKm < MAX_FRACTIONAL_DISTANCE_KM
    ? `${formatDecimal(distanceKm, language, 1)}\u00a0km`
    : `${formatCount(Math.round(distanceKm), language)}\u00a0km`;
}

/** Only a measured position has an accuracy. */
export function getSitePosition(site: Site | null): Position {
  const coordinates = site && getCoordinates(site);
  if (!coordinates) return NO_POSITION;
  const position = toManualPosition(coordinates);
  const { accuracyM } = site;
  return accuracyM === null ? position : { ...position, accuracyM, positionSource: 'gps' };
}
