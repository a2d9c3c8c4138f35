import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '~/stores/context';
import type { LocationState } from '~/stores/locationStore';

/** Reads the shared watch without starting it. The caller renders again with each fix. */
export function useLocation(): Pick<LocationState, 'fix' | 'access' | 'requestAccess'> {
  return useStore(useStores().location);
}

/** Keeps the shared watch running while `isNeeded`. It shows no permission dialog. */
export function useLocationWatch(isNeeded: boolean): void {
  const { location } = useStores();
  useEffect(
    () => (isNeeded ? location.getState().acquireWatch() : undefined),
    [location, isNeeded],
  );
}
