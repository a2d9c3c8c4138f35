import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccess, LocationFix } from '~/lib/position/location';
import type { LocationService } from '~/services/location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter gives someone who stands still no better second fix.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Google's network location dialog would reject the watch even with GPS on.
  mayShowUserSettingsDialog: false,
};

async function readAccess(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // Checked first because iOS reports switched-off location services as a denied permission.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const { granted, android, ios } = await getPermission();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

// `mocked` is ignored: external GNSS receivers feed Android as mock providers.
function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    altitudeM: coords.altitude ?? 0,
    altitudeAccuracyM: coords.altitudeAccuracy ?? 0,
    altitudeDatum: Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid',
    timestampMs: Math.round(timestamp),
  };
}

export const location: LocationService = {
  getAccess: () => readAccess(Location.getForegroundPermissionsAsync),
  requestAccess: () => readAccess(Location.requestForegroundPermissionsAsync),
  async watchFixes(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (locationObject) => onFix(toLocationFix(locationObject)),
      onError,
    );
    return () => subscription.remove();
  },
};
