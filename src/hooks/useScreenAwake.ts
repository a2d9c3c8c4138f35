import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isNeeded`. */
export function useScreenAwake(isNeeded = true): void {
  const tag = useId();
  useEffect(() => {
    if (!isNeeded) return;
    // Both calls reject on Android once the activity is gone, and its lock with it.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [tag, isNeeded]);
}
