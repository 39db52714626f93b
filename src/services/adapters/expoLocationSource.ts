import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, LocationSource } from '@/services/locationSource';
import type { GeoPosition } from '@/types/place';

const EXPO_ACCURACIES = { balanced: Location.Accuracy.Balanced, high: Location.Accuracy.High };

const resolveAccess = async ({
  status,
  canAskAgain,
}: Location.LocationPermissionResponse): Promise<LocationAccess> => {
  // iOS also reports `denied` while the services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
};

const convertLocation = ({ coords }: Location.LocationObject): GeoPosition => ({
  latitudeDeg: coords.latitude,
  longitudeDeg: coords.longitude,
  // iOS marks an invalid altitude with a negative accuracy; Android reports an unknown one as 0.
  elevationM: (coords.altitudeAccuracy ?? 0) < 0 ? 0 : (coords.altitude ?? 0),
});

export const expoLocationSource: LocationSource = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(resolveAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(resolveAccess),
  getLastKnownPosition: async () => {
    const location = await Location.getLastKnownPositionAsync();
    return location ? convertLocation(location) : null;
  },
  getCurrentPosition: (accuracy) =>
    Location.getCurrentPositionAsync({
      accuracy: EXPO_ACCURACIES[accuracy],
      // With network location off, Android would show a bright dialog at every refresh.
      mayShowUserSettingsDialog: false,
    }).then(convertLocation),
  // iOS lets an app open only its own page of the settings.
  openSystemSettings: (access) =>
    access === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
