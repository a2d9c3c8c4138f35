import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { FONT_ASSETS } from '~/components/ui/fonts';
import { useSetting } from '~/hooks/useSettings';
import { i18n } from '~/i18n';
import { selectLanguage } from '~/i18n/languages';
import { deleteExpiredExports } from '~/operations/export/deleteExpiredExports';
import { useStores } from '~/stores/context';

function useLanguageSync(): void {
  const setting = useSetting('language');
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = setting === 'system' ? systemLanguage : setting;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

/** Opens the app's storage. Returns true once text can be drawn in the right font and language. */
export function useStartup(): boolean {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useStore(stores.settings, (state) => state.isLoaded);
  const storage = useStore(stores.records, (state) => state.storage);
  const canDraw = areSettingsLoaded && (areFontsLoaded || fontError !== null);
  useLanguageSync();

  useEffect(() => {
    void stores.settings.getState().loadSettings();
    void stores.records.getState().openRecords();
  }, [stores]);

  // None of this blocks the first screen: the records stay usable if the names fail to install.
  useEffect(() => {
    if (!storage) return;
    void stores.taxa.getState().openTaxa();
    void stores.photoJobs.getState().resumeJobs(storage);
    void storage.deleteOrphanedFiles();
    void deleteExpiredExports(storage);
  }, [stores, storage]);

  useEffect(() => {
    if (canDraw) void hideSplashScreen();
  }, [canDraw]);

  return canDraw;
}
