import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLocation, useLocationWatch } from '~/hooks/useLocation';
import { isLocationBlocked, type LocationFix } from '~/lib/position/location';

interface UserFix {
  /** The latest fix. It outlasts a loss of signal, so that lists keep their order. */
  fix: LocationFix | null;
  status: 'live' | 'stale' | 'locating' | 'blocked';
}

/** Follows the user's position while the screen is focused. */
export function useUserFix(): UserFix {
  const isFocused = useIsFocused();
  const { fix, access } = useLocation();
  const [latestFix, setLatestFix] = useState(fix);
  useLocationWatch(isFocused);
  if (isFocused && fix && fix !== latestFix) setLatestFix(fix);

  if (isLocationBlocked(access)) return { fix: null, status: 'blocked' };
  if (!latestFix) return { fix: null, status: 'locating' };
  return { fix: latestFix, status: fix ? 'live' : 'stale' };
}
