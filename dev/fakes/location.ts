import type { LocationService } from '~/services/location';
import type { FakeEnvironment } from './simulation';

const FIX_INTERVAL_MS = 1000;

export function createFakeLocation({ simulation }: FakeEnvironment): LocationService {
  return {
    getAccess: async () => simulation.getState().locationAccess,
    requestAccess: async () => simulation.getState().locationAccess,
    async watchFixes(onFix, onError) {
      const initialAccess = simulation.getState().locationAccess;

      function emitFix(): void {
        const { lat, lon, accuracyM, hasLocationSignal, locationAccess } = simulation.getState();
        if (locationAccess !== initialAccess) return onError();
        if (!hasLocationSignal) return;
        onFix({
          lat,
          lon,
          accuracyM: locationAccess === 'approximate' ? 2000 : accuracyM,
          altitudeM: 472,
          altitudeAccuracyM: 6,
          altitudeDatum: 'seaLevel',
          timestampMs: Date.now(),
        });
      }

      const firstFixTimer = setTimeout(emitFix, 0);
      const interval = setInterval(emitFix, FIX_INTERVAL_MS);
      const unsubscribe = simulation.subscribe(emitFix);
      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(interval);
        unsubscribe();
      };
    },
  };
}
