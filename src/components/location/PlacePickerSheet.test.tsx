import { screen } from '@testing-library/react-native';

import savedPlaces from '@/storage/fixtures/places-1.0.json';

import { createMemoryStorage } from '../../../dev/createMemoryStorage';
import { fillFields, pressControl } from '../../../dev/testing/formActions';
import { advanceTime, renderApp, setAppState } from '../../../dev/testing/renderApp';

const [MADRID, CAPE_TOWN] = savedPlaces;

const getPlaceButton = (placeName) => screen.getByRole('button', { name: `Place: ${placeName}` });

it('shows the system prompt only after the explanation', async () => {
  const { location } = await renderApp({ locationStatus: 'undetermined' });
  expect(location.requestCounts.access).toBe(0);
  await pressControl('Continue');
  expect(getPlaceButton('Current location')).toBeVisible();
});

it('opens after a refusal, and shows the place and the time of the saved place picked', async () => {
  const storage = createMemoryStorage({ places: JSON.stringify([CAPE_TOWN]) });
  await renderApp({ locationStatus: 'refusing', storage });
  await pressControl('Continue');
  await pressControl(/Cape Town/, 'radio');
  expect(getPlaceButton('Cape Town')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Time: 00:00, 16 Jan 2027/ })).toBeVisible();
});

it('activates a place that is added from it', async () => {
  await renderApp();
  await pressControl('Place: Current location');
  await pressControl('Add place');
  await fillFields({ Name: 'North Pole', Latitude: ' 90 ', Longitude: '0' });
  await pressControl('Save');
  expect(getPlaceButton('North Pole')).toBeVisible();
});

it('offers the system settings when access is blocked, and locates on the return', async () => {
  const { location } = await renderApp({ locationStatus: 'blocked' });
  await pressControl('Open system settings');
  expect(location.requestCounts.systemSettings).toBe(1);
  await setAppState('background');
  location.setStatus('granted');
  await setAppState('active');
  expect(screen.getByRole('radio', { name: /40.42° N, 3.70° W/ })).toBeChecked();
});

it('prompts for a place from the timeout until a late fix arrives', async () => {
  const { location } = await renderApp({ locationStatus: 'pending', availableSensors: 'none' });
  expect(screen.queryByText('Location unknown')).toBeNull();
  await advanceTime(10_000);
  expect(screen.getByText('Location unknown')).toBeVisible();
  location.deliverFix(MADRID);
  await advanceTime(0);
  expect(screen.queryByText('Location unknown')).toBeNull();
});

it('keeps the active place when a fix arrives', async () => {
  const storage = createMemoryStorage({
    places: JSON.stringify([{ ...CAPE_TOWN, isActive: true }]),
  });
  const { location } = await renderApp({ locationStatus: 'pending', storage });
  location.deliverFix(MADRID);
  await advanceTime(0);
  expect(getPlaceButton('Cape Town')).toBeVisible();
});
