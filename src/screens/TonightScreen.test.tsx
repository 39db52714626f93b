import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { toggleFavorite } from '@/actions/settings';
import { setManualTime } from '@/actions/time';
import * as tonightModule from '@/components/tonight/computeTonight';

import { advanceTime, renderApp } from '../../dev/testing/renderApp';

const openRoute = async (path) => {
  await act(async () => router.navigate(path));
  await advanceTime(50);
};

const renderTonight = async (options) => {
  const services = await renderApp(options);
  await openRoute('/tonight');
  return services;
};

afterEach(() => jest.restoreAllMocks());

it('shows the night before it has searched for events', async () => {
  await renderApp();
  await act(async () => router.navigate('/tonight'));
  expect(screen.getByText('4 h 56 min of moonless darkness')).toBeOnTheScreen();
  expect(screen.getByText('Finding events…')).toBeOnTheScreen();
});

it("opens the sky on a planet at the planet's best time", async () => {
  await renderTonight();
  fireEvent.press(screen.getByText('Jupiter'));
  await advanceTime(50);
  expect(screen.getByLabelText('Time: 03:24, 16 Jan 2027, Manual time')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Marked object')).getByText('Jupiter')).toBeOnTheScreen();
});

it('says that a favorite which never rises is not visible', async () => {
  const { storage } = await renderTonight();
  await act(() => toggleFavorite(storage, 'star:30438'));
  await advanceTime(50);
  expect(screen.getByText('Canopus')).toBeOnTheScreen();
  expect(screen.getByText(/Not visible tonight/)).toBeOnTheScreen();
});

it('warns about eye safety at a solar eclipse', async () => {
  await renderTonight({ startUtc: '2027-08-01T20:00Z' });
  expect(screen.getByText('Partial solar eclipse')).toBeOnTheScreen();
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
});

it('computes another night only once the tab is shown again', async () => {
  await renderTonight();
  await openRoute('/');
  const computeTonight = jest.spyOn(tonightModule, 'computeTonight');
  act(() => setManualTime(Date.parse('2027-01-22T22:00Z'), 'Europe/Madrid'));
  await advanceTime(50);
  expect(computeTonight).not.toHaveBeenCalled();

  await openRoute('/tonight');
  expect(computeTonight).toHaveBeenCalledTimes(1);
});
