import type { ExpoConfig } from 'expo/config';
import de from './assets/permissions/de.json';
import en from './assets/permissions/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.fundort';
const ICON_BACKGROUND = '#F5EBD9';

const config: ExpoConfig = {
  name: 'Fundort',
  slug: 'fundort',
  scheme: 'fundort',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // The texts are nested under `ios`, because top-level keys fail Android's release lint.
  locales: { en, de },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: ICON_BACKGROUND,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    // The predictive gesture would bypass the question before a changed form closes.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: ICON_BACKGROUND,
        dark: { backgroundColor: '#030712' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    // App Store Connect demands the motion and microphone texts, since these modules link the APIs.
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: en.ios.NSMotionUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: en.ios.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    // Embedded natively: Android copies a Metro asset into the cache before the app can read it.
    ['expo-asset', { assets: ['./assets/reference/reference.db'] }],
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    './plugins/withAndroidBackupRules',
  ],
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? '' },
};

export default config;
