import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import type { Coordinates, Position } from '~/lib/entities';
import { getCoordinates, type LocationAccess } from '~/lib/position/location';
import {
  CAPTURE_TIMEOUT_MS,
  type CaptureFailure,
  type CaptureStatus,
  createCaptureState,
  getCapturedPosition,
  needsLocationWatch,
  reduceCapture,
} from '~/lib/position/positionCapture';
import { useStores } from '~/stores/context';
import { useLocationWatch } from './useLocation';
import { useSetting } from './useSettings';

export interface PositionCapture {
  status: CaptureStatus;
  failure: CaptureFailure | null;
  /** What a save would store now. */
  position: Position;
  access: LocationAccess | null;
  refreshPosition(): void;
  pickOnMap(): void;
  setCoordinates(coordinates: Coordinates): void;
  omitPosition(): void;
}

/** What happens if the initial position is missing: capture one, ask for one, or accept that. */
export type MissingPositionStatus = Extract<CaptureStatus, 'acquiring' | 'none' | 'omitted'>;

/** Connects the capture state machine to the shared location watch. */
export function usePositionCapture(
  initialPosition: Position,
  statusIfMissing: MissingPositionStatus,
): PositionCapture {
  const navigation = useNavigation();
  const { location, screenResults } = useStores();
  const accuracyWarnM = useSetting('accuracyWarnM');
  const access = useStore(location, (locationState) => locationState.access);
  const [state, dispatch] = useReducer(reduceCapture, null, () => {
    const initialState = createCaptureState(initialPosition, accuracyWarnM, statusIfMissing);
    return initialState.status === 'acquiring'
      ? reduceCapture(initialState, { type: 'start', nowMs: Date.now() })
      : initialState;
  });
  const { startedAtMs } = state;
  const isWatching = needsLocationWatch(state);
  const position = getCapturedPosition(state);

  useEffect(() => {
    if (!isWatching) return;
    return location.subscribe((current, previous) => {
      const nowMs = Date.now();
      if (current.access && current.access !== previous.access)
        dispatch({ type: 'access', access: current.access, nowMs });
      if (current.fix) dispatch({ type: 'fix', fix: current.fix, nowMs });
    });
  }, [location, isWatching]);

  useEffect(() => {
    if (startedAtMs === null) return;
    const { fix, requestAccess } = location.getState();
    if (fix) dispatch({ type: 'fix', fix, nowMs: Date.now() });
    void requestAccess().then((requestedAccess) =>
      dispatch({ type: 'access', access: requestedAccess, nowMs: Date.now() }),
    );
    const remainingMs = startedAtMs + CAPTURE_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => dispatch({ type: 'timeout' }), remainingMs);
    return () => clearTimeout(timer);
  }, [location, startedAtMs]);

  // Last, so that the permission dialog is answered before the watch reads the access.
  useLocationWatch(isWatching);

  function setCoordinates(coordinates: Coordinates): void {
    dispatch({ type: 'manual', coordinates });
  }

  return {
    status: state.status,
    failure: state.failure,
    position,
    access,
    setCoordinates,
    refreshPosition: () => dispatch({ type: 'start', nowMs: Date.now() }),
    omitPosition: () => dispatch({ type: 'omit' }),
    pickOnMap() {
      screenResults.expectResult('PositionPicker', setCoordinates);
      navigation.navigate('PositionPicker', { initialCoordinates: getCoordinates(position) });
    },
  };
}
