import { createStore, type StoreApi } from 'zustand';
import { createTaskQueue } from '~/lib/async/taskQueue';
import { parseSettings, type Settings } from '~/lib/settings';
import type { SettingsStorage } from '~/services/settingsStorage';

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(storage: SettingsStorage): StoreApi<SettingsState> {
  const enqueueTask = createTaskQueue();
  return createStore<SettingsState>((set, get) => ({
    settings: parseSettings(null),
    isLoaded: false,

    async loadSettings() {
      // Unreadable settings must not keep the user from their records.
      const settings = await storage
        .readJson()
        .then(parseSettings)
        .catch(() => get().settings);
      set({ settings, isLoaded: true });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return enqueueTask(() => storage.writeJson(JSON.stringify(settings)));
    },
  }));
}
