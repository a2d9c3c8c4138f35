import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '~/services/settingsStorage';

const STORAGE_KEY = 'settings';

export const settingsStorage: SettingsStorage = {
  readJson: () => AsyncStorage.getItem(STORAGE_KEY),
  writeJson: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
};
