import { act, fireEvent, screen } from '@testing-library/react-native';

import { openSheet } from '@/actions/sheets';
import savedPlaces from '@/storage/fixtures/places-1.0.json';
import { useSettingsStore } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

import { createMemoryStorage } from '../../../dev/createMemoryStorage';
import { advanceTime, renderApp, setAppState } from '../../../dev/testing/renderApp';

const AIMED_AT_SIRIUS = { altitudeDeg: 29.9, azimuthDeg: 157.6 };
const CAPE_TOWN = { ...savedPlaces[1], isActive: true };

const createStorageWithActivePlace = () =>
  createMemoryStorage({ places: JSON.stringify([CAPE_TOWN]) });

const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
};

const alignOnSirius = async () => {
  await pressButton(/Sirius/);
  await advanceTime(700);
  await pressButton('Align now');
  await advanceTime(1200);
};

it('switches to manual mode within 3 s of silence, and tracks again after Retry', async () => {
  const { phone } = await renderApp({ silent: true, azimuthDeg: 90 });
  await advanceTime(2500);
  expect(screen.getByText(/not responding, so manual mode is on/)).toBeOnTheScreen();
  expect(useSettingsStore.getState().viewMode).toBe('sensor');

  phone.setFaults({ silent: false });
  await pressButton('Retry');
  await advanceTime(800);
  expect(screen.getByText(/90\.0° E/)).toBeOnTheScreen();
});

it('opens in manual mode with no magnetometer, and says why', async () => {
  await renderApp({ availableSensors: 'no-magnetometer' });
  expect(screen.getByRole('button', { name: /^Compass mode: manual/ })).toBeOnTheScreen();
  expect(screen.getByText(/^This device has no compass/)).toBeOnTheScreen();
});

it('shows a dismissed notice again when the compass button is pressed', async () => {
  await renderApp({ availableSensors: 'none' });
  await pressButton('Dismiss');
  expect(screen.queryByText(/no motion sensors/)).toBeNull();
  await pressButton(/Compass mode/);
  expect(screen.getByText(/no motion sensors/)).toBeOnTheScreen();
});

it('releases the sensors in manual mode', async () => {
  const { sensors } = await renderApp();
  await pressButton(/Compass mode/);
  expect(Object.values(sensors.getSubscriptionCounts())).toEqual([0, 0, 0]);
});

it('takes the declination from the fix and the real date, not from the sky shown', async () => {
  const seattle = { latitudeDeg: 47.61, longitudeDeg: -122.33 };
  await renderApp({ ...seattle, azimuthDeg: 14.8, storage: createStorageWithActivePlace() });
  act(() => useTimeStore.setState({ live: false, utc: '1950-01-15T22:00:00.000Z' }));
  await advanceTime(800);
  expect(screen.getByText(/14\.8° N/)).toBeOnTheScreen();
});

it('aligns on the real sky while another place and time are shown', async () => {
  await renderApp({
    ...AIMED_AT_SIRIUS,
    headingErrorDeg: 25,
    storage: createStorageWithActivePlace(),
  });
  act(() => useTimeStore.setState({ live: false, utc: '2027-06-01T12:00:00.000Z' }));
  act(() => openSheet('align'));
  await alignOnSirius();
  expect(screen.getByText(/157\.\d° S/)).toBeOnTheScreen();
});

it('says that the background cleared the alignment of a phone with no compass', async () => {
  await renderApp({ ...AIMED_AT_SIRIUS, availableSensors: 'no-magnetometer' });
  await pressButton('Align to track the sky');
  await alignOnSirius();
  expect(screen.getByText('Aligned')).toBeOnTheScreen();

  await setAppState('background');
  await setAppState('active');
  expect(screen.getByText(/The alignment was cleared/)).toBeOnTheScreen();
  expect(screen.queryByText('Aligned')).toBeNull();
});

it('refuses to align while the phone points at the ground', async () => {
  await renderApp({ altitudeDeg: -40 });
  act(() => openSheet('align'));
  await pressButton(/Sirius/);
  await pressButton('Align now');
  expect(screen.getByText(/Sirius is 30° above the horizon/)).toBeOnTheScreen();
  expect(screen.getByText('Align on Sirius')).toBeOnTheScreen();
});

it('asks for a place before aligning when the position is unknown', async () => {
  await renderApp({ locationStatus: 'pending' });
  act(() => openSheet('align'));
  expect(screen.getByText('Align needs to know where you are.')).toBeOnTheScreen();
});
