import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { expoLocationSource } from './expoLocationSource';

// The responses follow expo-location's LocationUtils.swift and LocationResults.kt, and
// expo-modules-core's EXPermissionsService.m and PermissionsService.kt.
const nativeModule = requireNativeModule('ExpoLocation');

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
      nativeModule.getForegroundPermissionsAsync.mockResolvedValue(permission);
      nativeModule.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
      expect(await expoLocationSource.getAccess()).toBe(expectedAccess);
    },
  );
});

it('accepts an approximate location from the system prompt', async () => {
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) },
  });
  expect(await expoLocationSource.requestAccess()).toBe('granted');
});

it('converts a fix', async () => {
  nativeModule.getCurrentPositionAsync.mockResolvedValue(createNativeLocation());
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
  nativeModule.getCurrentPositionAsync.mockResolvedValue(createNativeLocation());
  await expoLocationSource.getCurrentPosition(accuracy);
  expect(nativeModule.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: nativeAccuracy,
    mayShowUserSettingsDialog: false,
  });
});

it('uses sea level for an altitude with a negative accuracy', async () => {
  const location = createNativeLocation({ altitudeAccuracy: -1 });
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(location);
  expect(await expoLocationSource.getLastKnownPosition()).toMatchObject({ elevationM: 0 });
});

it('resolves null without a last known position', async () => {
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(null);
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
