import placesFixture from '@/storage/fixtures/places-1.0.json';
import { useLocationStore } from '@/stores/location.store';
import { usePlacesStore } from '@/stores/places.store';
import { useSheetStore } from '@/stores/sheet.store';

import { createFakeLocation } from '../../dev/createFakeLocation';
import { acceptLocationExplanation, startLocationUpdates } from './location';
import { closeSheet } from './sheets';

const MADRID = { latitudeDeg: 40.42, longitudeDeg: -3.7, elevationM: 657 };
const LUXOR = { latitudeDeg: 25.69, longitudeDeg: 32.64, elevationM: 76 };
const TEN_MINUTES_MS = 600_000;

const startWith = async (locationStatus, overrides = {}) => {
  const location = { ...createFakeLocation({ position: MADRID, locationStatus }), ...overrides };
  const stopUpdates = startLocationUpdates(location);
  await jest.advanceTimersByTimeAsync(0);
  return { location, stopUpdates };
};

const getFix = () => useLocationStore.getState().fix;
const getOpenSheetName = () => useSheetStore.getState().openSheetName;

beforeEach(() => {
  jest.useFakeTimers();
  [useLocationStore, usePlacesStore, useSheetStore].forEach((store) =>
    store.setState(store.getInitialState()),
  );
});

afterEach(() => jest.useRealTimers());

describe('fixes', () => {
  it('uses the last known position while the request is pending', async () => {
    await startWith('pending', { getLastKnownPosition: async () => LUXOR });
    expect(getFix()).toEqual(LUXOR);
  });

  it('ignores a last known position that arrives after the fix', async () => {
    const getLastKnownPosition = () => new Promise((resolve) => setTimeout(resolve, 50, LUXOR));
    await startWith('granted', { getLastKnownPosition });
    await jest.advanceTimersByTimeAsync(50);
    expect(getFix()).toEqual(MADRID);
  });

  it('times out after 10 s', async () => {
    await startWith('pending');
    await jest.advanceTimersByTimeAsync(9_999);
    expect(useLocationStore.getState().hasFixFailed).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(useLocationStore.getState().hasFixFailed).toBe(true);
  });

  it('accepts a fix that arrives after the timeout', async () => {
    const { location } = await startWith('pending');
    await jest.advanceTimersByTimeAsync(60_000);
    location.deliverFix(MADRID);
    await jest.advanceTimersByTimeAsync(0);
    expect(useLocationStore.getState()).toMatchObject({ fix: MADRID, hasFixFailed: false });
  });

  it('retries with satellites when the balanced request fails', async () => {
    const getCurrentPosition = (accuracy) =>
      accuracy === 'high' ? Promise.resolve(LUXOR) : Promise.reject(new Error('No network'));
    await startWith('failing', { getCurrentPosition });
    expect(getFix()).toEqual(LUXOR);
  });

  it('refreshes after 10 minutes, and not before', async () => {
    const { location } = await startWith('granted');
    location.deliverFix(LUXOR);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS - 1);
    expect(getFix()).toEqual(MADRID);
    await jest.advanceTimersByTimeAsync(1);
    expect(getFix()).toEqual(LUXOR);
  });

  it('keeps the same object when a refresh finds the same position', async () => {
    await startWith('granted');
    const firstFix = getFix();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(getFix()).toBe(firstFix);
  });

  it('starts neither a retry nor a refresh once it is stopped', async () => {
    const { location, stopUpdates } = await startWith('pending');
    stopUpdates();
    await jest.advanceTimersByTimeAsync(3 * TEN_MINUTES_MS);
    expect(location.requestCounts.position).toBe(1);
  });

  it.each([
    ['discards a fix with a NaN latitude', { latitudeDeg: NaN }, null],
    [
      'uses sea level for an implausible elevation',
      { elevationM: 1e6 },
      { ...LUXOR, elevationM: 0 },
    ],
  ])('%s', async (_description, changes, expectedFix) => {
    await startWith('pending', { getCurrentPosition: async () => ({ ...LUXOR, ...changes }) });
    expect(getFix()).toEqual(expectedFix);
  });

  it.each([
    ['forgets the fix when the permission is withdrawn', 'blocked', null],
    ['keeps the fix when the services are turned off', 'servicesOff', MADRID],
  ])('%s', async (_description, locationStatus, expectedFix) => {
    const { location } = await startWith('granted');
    location.setStatus(locationStatus);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(getFix()).toEqual(expectedFix);
  });
});

describe('prompts', () => {
  it.each([
    ['granted', null],
    ['undetermined', 'locationPermission'],
    ['denied', 'placePicker'],
    ['blocked', 'placePicker'],
    ['servicesOff', 'placePicker'],
  ])('at a launch with access %s opens the sheet %s', async (locationStatus, expectedSheetName) => {
    await startWith(locationStatus);
    expect(getOpenSheetName()).toBe(expectedSheetName);
  });

  it.each(['undetermined', 'denied'])(
    'opens no sheet over an active place when %s',
    async (status) => {
      usePlacesStore.setState({ places: placesFixture });
      await startWith(status);
      expect(getOpenSheetName()).toBeNull();
    },
  );

  it('does not reopen a closed sheet at a refresh', async () => {
    await startWith('denied');
    closeSheet('placePicker');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(getOpenSheetName()).toBeNull();
  });

  it('opens the picker when the system prompt fails', async () => {
    const requestAccess = () => Promise.reject(new Error('No activity'));
    const { location } = await startWith('undetermined', { requestAccess });
    await acceptLocationExplanation(location);
    expect(getOpenSheetName()).toBe('placePicker');
  });
});
