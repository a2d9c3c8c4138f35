import { Linking, Platform } from 'react-native';
import type { SystemSettingsService } from '~/services/systemSettings';

export const systemSettings: SystemSettingsService = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the device-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
