import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { useEffect, useMemo, useReducer, useState } from 'react';
import {
  createLoadState,
  getMapPresentation,
  getScheduledEvent,
  type MapPresentation,
  reduceLoadState,
} from '~/lib/map/loadState';

const ACCESS_TOKEN: string = Constants.expoConfig?.extra?.mapboxAccessToken ?? '';

export interface MapboxLoadHandlers {
  onDidFinishLoadingStyle: () => void;
  onMapLoadingError: () => void;
  onMapIdle: () => void;
}

let configuration: Promise<void> | undefined;

/** Android crashes if a map is created without a token, and `setTelemetryEnabled` creates one. */
async function configureMapbox(): Promise<void> {
  await setAccessToken(ACCESS_TOKEN);
  setTelemetryEnabled(false);
}

/** Connects the load state machine to Mapbox's events, the network state and a timer. */
export function useMapLoadState(
  isFocused: boolean,
): MapPresentation & { loadHandlers: MapboxLoadHandlers } {
  const { isConnected = false } = useNetworkState();
  const [isConfigured, setIsConfigured] = useState(false);
  const [state, dispatch] = useReducer(reduceLoadState, ACCESS_TOKEN, createLoadState);
  const { isMapboxMounted, ...presentation } = getMapPresentation(state);
  const { event, delayMs } = getScheduledEvent(state, isFocused && isConnected) ?? {};

  useEffect(() => {
    if (!isMapboxMounted) return;
    configuration ??= configureMapbox();
    configuration.then(
      () => setIsConfigured(true),
      () => dispatch('loadError'),
    );
  }, [isMapboxMounted]);

  useEffect(() => {
    if (!event) return;
    const timer = setTimeout(() => dispatch(event), delayMs);
    return () => clearTimeout(timer);
  }, [event, delayMs]);

  const loadHandlers = useMemo<MapboxLoadHandlers>(
    () => ({
      onDidFinishLoadingStyle: () => dispatch('styleLoaded'),
      onMapLoadingError: () => dispatch('loadError'),
      onMapIdle: () => isConnected && dispatch('idleOnline'),
    }),
    [isConnected],
  );
  return { ...presentation, isMapboxMounted: isMapboxMounted && isConfigured, loadHandlers };
}
