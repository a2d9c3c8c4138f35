import type { AltitudeDatum, Coordinates, Position } from '../entities';

export const MAX_FIX_AGE_MS = 5_000;

/** How far the intervals of the fix clock and the phone clock may differ between two fixes. */
const MAX_INTERVAL_DIFFERENCE_MS = 2_000;

/** Fixes that follow each other more quickly than this are replayed from a cache or a queue. */
const MIN_LIVE_INTERVAL_MS = 500;

/** A fix as the platform reports it. */
export interface LocationFix extends Coordinates {
  /** Zero or negative if unknown. */
  accuracyM: number;
  altitudeM: number;
  /** Zero or negative if `altitudeM` is unknown. */
  altitudeAccuracyM: number;
  altitudeDatum: AltitudeDatum;
  timestampMs: number;
}

export interface ReceivedFix {
  fix: LocationFix;
  receivedAtMs: number;
}

export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'disabled';

export const NO_POSITION: Position = {
  lat: null,
  lon: null,
  accuracyM: null,
  altitudeM: null,
  altitudeDatum: null,
  positionSource: 'none',
};

export function isLocationBlocked(status: string | null): status is 'denied' | 'disabled' {
  return status === 'denied' || status === 'disabled';
}

/**
 * Returns the fix with its timestamp on the phone clock, or null if it is cached or has no valid
 * accuracy. Android's fix clock can differ from the phone clock, so a fix also counts as current
 * if both clocks advanced alike since the `previous` fix of the same watch.
 */
export function getUsableFix(
  { fix, receivedAtMs }: ReceivedFix,
  previous: ReceivedFix | null,
): LocationFix | null {
  if (!(fix.accuracyM > 0)) return null;
  if (Math.abs(receivedAtMs - fix.timestampMs) <= MAX_FIX_AGE_MS) {
    return { ...fix, timestampMs: Math.min(fix.timestampMs, receivedAtMs) };
  }
  if (!previous) return null;
  const fixIntervalMs = fix.timestampMs - previous.fix.timestampMs;
  const phoneIntervalMs = receivedAtMs - previous.receivedAtMs;
  const isCurrent =
    Math.min(fixIntervalMs, phoneIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(fixIntervalMs - phoneIntervalMs) <= MAX_INTERVAL_DIFFERENCE_MS;
  return isCurrent ? { ...fix, timestampMs: receivedAtMs } : null;
}

/** Returns `fix` if it is at most `MAX_FIX_AGE_MS` old. */
export function getFreshFix(fix: LocationFix | null, nowMs: number): LocationFix | null {
  return fix && Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS ? fix : null;
}

export function toGpsPosition(fix: LocationFix): Position {
  const hasAltitude = fix.altitudeAccuracyM > 0;
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    altitudeM: hasAltitude ? fix.altitudeM : null,
    altitudeDatum: hasAltitude ? fix.altitudeDatum : null,
    positionSource: 'gps',
  };
}

export function toManualPosition({ lat, lon }: Coordinates): Position {
  return { ...NO_POSITION, lat, lon, positionSource: 'manual' };
}

export function getCoordinates({ lat, lon }: Pick<Position, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
