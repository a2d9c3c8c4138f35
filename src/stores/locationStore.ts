import { createStore, type StoreApi } from 'zustand';
import { createTaskQueue } from '~/lib/async/taskQueue';
import {
  getUsableFix,
  isLocationBlocked,
  type LocationAccess,
  type LocationFix,
  MAX_FIX_AGE_MS,
  type ReceivedFix,
} from '~/lib/position/location';
import type { LocationService } from '~/services/location';

const RESTART_DELAY_MS = 3_000;

export interface LocationState {
  /** Null until the first watch has read it. */
  access: LocationAccess | null;
  /** The latest usable fix. It becomes null after `MAX_FIX_AGE_MS` without another. */
  fix: LocationFix | null;
  /** Keeps the one shared watch running. Returns the function that releases it. */
  acquireWatch(): () => void;
  /** Shows the permission dialog if the system still offers it. */
  requestAccess(): Promise<LocationAccess>;
  setForeground(isForeground: boolean): void;
}

export function createLocationStore(location: LocationService): StoreApi<LocationState> {
  return createStore<LocationState>((set) => {
    // Starting a watch is asynchronous; the queue keeps a release from overtaking it.
    const enqueueTask = createTaskQueue();
    let consumerCount = 0;
    let isForeground = true;
    // No permission dialog appears while location is off, so the request waits until it is on.
    let isRequestDeferred = false;
    let stopWatch: (() => void) | null = null;
    let previousFix: ReceivedFix | null = null;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;

    function receiveFix(fix: LocationFix): void {
      const receivedFix = { fix, receivedAtMs: Date.now() };
      const usableFix = getUsableFix(receivedFix, previousFix);
      previousFix = receivedFix;
      if (!usableFix) return;
      set({ fix: usableFix });
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(expireFix, MAX_FIX_AGE_MS);
    }

    // Android reports no error when location is switched off, so silence re-reads the access.
    function expireFix(): void {
      set({ fix: null });
      scheduleUpdate();
    }

    function endWatch(): void {
      stopWatch?.();
      stopWatch = null;
      previousFix = null;
      clearTimeout(expiryTimer);
      clearTimeout(restartTimer);
      set({ fix: null });
    }

    // Android's quick settings switch location on without the app leaving the foreground.
    function restartLater(): void {
      endWatch();
      restartTimer = setTimeout(scheduleUpdate, RESTART_DELAY_MS);
    }

    async function updateWatch(): Promise<void> {
      if (consumerCount === 0 || !isForeground) return endWatch();
      const access = await (isRequestDeferred ? requestMissingAccess() : location.getAccess());
      set({ access });
      if (isLocationBlocked(access)) return restartLater();
      stopWatch ??= await location.watchFixes(receiveFix, handleWatchError);
    }

    // Queued, because iOS can report the error before `watchFixes` has resolved.
    function handleWatchError(): void {
      void enqueueTask(async () => restartLater());
    }

    // A request pauses the app on Android even if no dialog appears, which would end the watch.
    async function requestMissingAccess(): Promise<LocationAccess> {
      const access = await location.getAccess();
      isRequestDeferred = access === 'disabled';
      return access === 'denied' ? location.requestAccess() : access;
    }

    function scheduleUpdate(): void {
      enqueueTask(updateWatch).catch(restartLater);
    }

    return {
      access: null,
      fix: null,

      acquireWatch() {
        consumerCount += 1;
        scheduleUpdate();
        return () => {
          consumerCount -= 1;
          scheduleUpdate();
        };
      },

      async requestAccess() {
        const access = await enqueueTask(requestMissingAccess).catch(() => 'denied' as const);
        set({ access });
        scheduleUpdate();
        return access;
      },

      setForeground(value) {
        isForeground = value;
        scheduleUpdate();
      },
    };
  });
}
