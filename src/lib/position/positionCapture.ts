import type { Coordinates, Position } from '../entities';
import { getDistanceM } from './geodesy';
import {
  getCoordinates,
  getFreshFix,
  isLocationBlocked,
  type LocationAccess,
  type LocationFix,
  NO_POSITION,
  toGpsPosition,
  toManualPosition,
} from './location';

export const CAPTURE_TIMEOUT_MS = 30_000;

/** Why a capture ended without a fix. `noSignal` is the timeout. */
export type CaptureFailure = 'noSignal' | 'denied' | 'disabled';

export type CaptureStatus =
  /** Waiting for a fix within the threshold; `position` is the best fix so far. */
  | 'acquiring'
  | 'fixed'
  | 'manual'
  /** Timed out with a fix that is less accurate than the threshold. */
  | 'inaccurate'
  | CaptureFailure
  /** No position, and no capture was requested. */
  | 'none'
  /** The user chose "no position". */
  | 'omitted';

export interface CaptureState {
  status: CaptureStatus;
  position: Position;
  /** Set while fixes may still change `position`. */
  startedAtMs: number | null;
  /** The position before a refresh, restored if the refresh yields no fix. */
  previousPosition: Position;
  /** Also set after a failed refresh, when `status` describes the restored position. */
  failure: CaptureFailure | null;
  accuracyWarnM: number;
}

export type CaptureEvent =
  | { type: 'start'; nowMs: number }
  | { type: 'fix'; fix: LocationFix; nowMs: number }
  | { type: 'access'; access: LocationAccess; nowMs: number }
  | { type: 'timeout' }
  | { type: 'manual'; coordinates: Coordinates }
  | { type: 'omit' };

function getSettledStatus(
  { positionSource, accuracyM }: Position,
  accuracyWarnM: number,
  statusWithoutPosition: CaptureStatus,
): CaptureStatus {
  if (positionSource === 'none') return statusWithoutPosition;
  if (positionSource === 'manual') return 'manual';
  return accuracyM !== null && accuracyM > accuracyWarnM ? 'inaccurate' : 'fixed';
}

/** Returns a state in which no fix changes `position`. */
export function createCaptureState(
  position: Position,
  accuracyWarnM: number,
  statusWithoutPosition: CaptureStatus = 'none',
): CaptureState {
  const status = getSettledStatus(position, accuracyWarnM, statusWithoutPosition);
  return {
    status,
    position,
    startedAtMs: null,
    previousPosition: NO_POSITION,
    failure: null,
    accuracyWarnM,
  };
}

/** Returns the position to save: the best fix so far, or else the one before the refresh. */
export function getCapturedPosition(state: CaptureState): Position {
  return state.position.positionSource === 'none' ? state.previousPosition : state.position;
}

function startCapture(state: CaptureState, nowMs: number): CaptureState {
  const previousPosition = getCapturedPosition(state);
  return {
    ...state,
    status: 'acquiring',
    position: NO_POSITION,
    startedAtMs: nowMs,
    previousPosition,
    failure: null,
  };
}

function failCapture(state: CaptureState, failure: CaptureFailure): CaptureState {
  return {
    ...createCaptureState(getCapturedPosition(state), state.accuracyWarnM, failure),
    failure,
  };
}

function endCapture(state: CaptureState, failure: CaptureFailure): CaptureState {
  if (state.startedAtMs === null) return state;
  const hasFix = state.position.positionSource !== 'none';
  return hasFix
    ? createCaptureState(state.position, state.accuracyWarnM)
    : failCapture(state, failure);
}

/** Once fixed, a fix outside the accuracy circle means that the user has walked on. */
function isBetterFix({ status, position }: CaptureState, fix: LocationFix): boolean {
  const coordinates = getCoordinates(position);
  if (!coordinates || position.accuracyM === null) return true;
  if (fix.accuracyM >= position.accuracyM) return false;
  return status !== 'fixed' || getDistanceM(coordinates, fix) <= position.accuracyM;
}

function applyFix(state: CaptureState, fix: LocationFix, nowMs: number): CaptureState {
  if (state.startedAtMs === null) return state;
  // Timers stop in the background, so the timeout is also checked against the clock.
  if (nowMs - state.startedAtMs > CAPTURE_TIMEOUT_MS) return endCapture(state, 'noSignal');
  if (!getFreshFix(fix, nowMs) || !isBetterFix(state, fix)) return state;
  const status = fix.accuracyM <= state.accuracyWarnM ? 'fixed' : 'acquiring';
  return { ...state, status, position: toGpsPosition(fix) };
}

function applyAccess(state: CaptureState, access: LocationAccess, nowMs: number): CaptureState {
  const wasBlocked = isLocationBlocked(state.failure);
  if (isLocationBlocked(access)) {
    return wasBlocked ? failCapture(state, access) : endCapture(state, access);
  }
  return wasBlocked ? startCapture(state, nowMs) : state;
}

export function reduceCapture(state: CaptureState, event: CaptureEvent): CaptureState {
  switch (event.type) {
    case 'start':
      return startCapture(state, event.nowMs);
    case 'fix':
      return applyFix(state, event.fix, event.nowMs);
    case 'access':
      return applyAccess(state, event.access, event.nowMs);
    case 'timeout':
      return endCapture(state, 'noSignal');
    case 'manual':
      return createCaptureState(toManualPosition(event.coordinates), state.accuracyWarnM);
    case 'omit':
      return createCaptureState(NO_POSITION, state.accuracyWarnM, 'omitted');
  }
}

/** A blocked capture keeps its watch, so that it resumes when the user returns from Settings. */
export function needsLocationWatch({ failure, startedAtMs }: CaptureState): boolean {
  return startedAtMs !== null || isLocationBlocked(failure);
}
