import type { LocationAccess, LocationFix } from '~/lib/position/location';

export interface LocationService {
  /** Reads the current access without showing a dialog. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog if the system still offers it. */
  requestAccess(): Promise<LocationAccess>;
  /**
   * Reports fixes about once a second, cached and invalid ones included. `onError` means that the
   * watch has ended. Resolves with the function that stops the watch.
   */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Promise<() => void>;
}
