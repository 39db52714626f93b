import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { expoLocationSource } from './expoLocationSource';

// The responses follow expo-location's LocationUtils.swift and LocationResults.kt, and
// expo-modules-core's EXPermissionsService.m and PermissionsService.kt.
jest.mock('expo-location');

const createNativeLocation = (coords) => ({
  coords: { latitude: 40.42, longitude: -3.7, altitude: 657, altitudeAccuracy: 10, ...coords },
});

describe('getAccess', () => {
  it.each([
    ['granted', { status: 'granted', canAskAgain: true }, true],
    ['undetermined', { status: 'undetermined', canAskAgain: true }, true],
    ['denied', { status: 'denied', canAskAgain: true }, true],
    ['blocked', { status: 'denied', canAskAgain: false }, true],
    ['servicesOff', { status: 'denied', canAskAgain: false }, false],
    ['servicesOff', { status: 'granted', canAskAgain: true }, false],
  ])(
    'resolves %s for %j with services enabled: %s',
    async (expectedAccess, permission, isEnabled) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
      Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
      expect(await expoLocationSource.getAccess()).toBe(expectedAccess);
    },
  );
});

it('accepts an approximate location from the system prompt', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) },
  });
  expect(await expoLocationSource.requestAccess()).toBe('granted');
});

it('converts a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createNativeLocation());
  expect(await expoLocationSource.getCurrentPosition('balanced')).toEqual({
    latitudeDeg: 40.42,
    longitudeDeg: -3.7,
    elevationM: 657,
  });
});

it.each([
  ['balanced', 3],
  ['high', 4],
])('requests %s accuracy as %d, without the settings dialog', async (accuracy, nativeAccuracy) => {
  Location.getCurrentPositionAsync.mockResolvedValue(createNativeLocation());
  await expoLocationSource.getCurrentPosition(accuracy);
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: nativeAccuracy,
    mayShowUserSettingsDialog: false,
  });
});

it('uses sea level for an altitude with a negative accuracy', async () => {
  const location = createNativeLocation({ altitudeAccuracy: -1 });
  Location.getLastKnownPositionAsync.mockResolvedValue(location);
  expect(await expoLocationSource.getLastKnownPosition()).toMatchObject({ elevationM: 0 });
});

it('resolves null without a last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await expoLocationSource.getLastKnownPosition()).toBeNull();
});

it.each([
  ['blocked', 'app'],
  [
    'servicesOff',
    Platform.select({ ios: 'app', android: 'android.settings.LOCATION_SOURCE_SETTINGS' }),
  ],
])('opens for %s the settings page %s', async (access, expectedPage) => {
  const openPage = jest.fn();
  jest.spyOn(Linking, 'openSettings').mockImplementation(() => openPage('app'));
  jest.spyOn(Linking, 'sendIntent').mockImplementation(openPage);
  await expoLocationSource.openSystemSettings(access);
  expect(openPage.mock.calls).toEqual([[expectedPage]]);
});
