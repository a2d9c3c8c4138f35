import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { useSetting } from './useSettings';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Resolves the theme setting against the system's appearance. */
export function useColorScheme(): 'light' | 'dark' {
  const theme = useSetting('theme');
  const isSystemDark = useSyncExternalStore(
    subscribeToAppearance,
    () => Appearance.getColorScheme() === 'dark',
  );
  if (theme !== 'system') return theme;
  return isSystemDark ? 'dark' : 'light';
}
