import { AboutScreen } from '~/screens/menu/AboutScreen';
import { SettingsScreen } from '~/screens/menu/SettingsScreen';
import { Stack } from '../stack';

export type SettingsRoutes = {
  Settings: undefined;
  About: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
