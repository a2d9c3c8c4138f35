import { useStore } from 'zustand';
import type { Settings } from '~/lib/settings';
import { useStores } from '~/stores/context';
import { useFeedback } from './useFeedback';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (state) => state.settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useStore(useStores().settings, (state) => state.updateSettings);
  const { runWithRetry } = useFeedback();
  return (changes) => void runWithRetry(() => updateSettings(changes));
}
