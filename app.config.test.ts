import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// Runs the config plugins as a prebuild would, without generating the native projects.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        MAPBOX_ACCESS_TOKEN: 'pk.test',
      },
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];

it('declares no iOS permission for background location or the photo library', () => {
  expect(
    Object.keys(infoPlist).filter((key) => /Always|PhotoLibrary|BackgroundModes/.test(key)),
  ).toEqual([]);
});

it.each(USAGE_DESCRIPTION_KEYS)('has its own English text for %s', (key) => {
  expect(infoPlist[key]).toMatch(/^Fundort /);
});

it('translates every iOS permission text into German', () => {
  expect(Object.keys(config.locales.de.ios).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
});

it('shares the iOS Documents directory', () => {
  expect(infoPlist).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
});

it('requests only the Android permissions that the app needs', () => {
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];

  const names = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(names.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('restricts the Android cloud backup', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it('takes the Mapbox token from the environment', () => {
  expect(config.extra.mapboxAccessToken).toBe('pk.test');
});

it('imports the random source before any other module', () => {
  const [firstImport] = readFileSync('index.ts', 'utf8').match(/^import .*$/m) ?? [];

  expect(firstImport).toBe("import 'react-native-get-random-values';");
});
