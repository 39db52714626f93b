import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Tabs } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { toggleFavorite } from '@/actions/settings';
import { setManualTime } from '@/actions/time';
import * as tonightModule from '@/components/tonight/computeTonight';
import { useSettingsStore } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

import { createComponentHost } from '../../dev/testing/createComponentHost';
import { TonightScreen } from './TonightScreen';

const ROUTES = { _layout: () => <Tabs />, index: () => null, tonight: TonightScreen };

const renderTonight = async (startUtc) => {
  const { storage, wrapper } = await createComponentHost(startUtc);
  const { getPathname } = renderRouter(ROUTES, { initialUrl: '/tonight', wrapper });
  return { storage, getPathname };
};

const runSlices = () => act(() => jest.advanceTimersByTimeAsync(50));

it('shows the night before it has searched for events', async () => {
  await renderTonight();
  expect(screen.getByText('4 h 56 min of moonless darkness')).toBeOnTheScreen();
  expect(screen.getByText('Finding events…')).toBeOnTheScreen();
});

it("opens the sky on a planet at the planet's best time", async () => {
  const { getPathname } = await renderTonight();
  fireEvent.press(screen.getByText('Jupiter'));
  expect(getPathname()).toBe('/');
  expect(useTimeStore.getState().utc).toMatch(/^2027-01-16T02:24/);
  expect(useViewStore.getState().slewTarget.name).toBe('Jupiter');
});

it('says that a favorite which never rises is not visible', async () => {
  const { storage } = await renderTonight();
  await act(() => toggleFavorite(storage, 'star:30438'));
  await runSlices();
  expect(screen.getByText('Canopus')).toBeOnTheScreen();
  expect(screen.getByText(/Not visible tonight/)).toBeOnTheScreen();
});

it('warns about eye safety at a solar eclipse', async () => {
  await renderTonight('2027-08-01T20:00Z');
  await runSlices();
  expect(screen.getByText('Partial solar eclipse')).toBeOnTheScreen();
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
});

it('zooms in on a solar eclipse', async () => {
  await renderTonight('2027-08-01T20:00Z');
  await runSlices();
  fireEvent.press(screen.getByText('Partial solar eclipse'));
  expect(useSettingsStore.getState().fovDeg).toBe(20);
});

it('computes another night only once the tab is shown again', async () => {
  await renderTonight();
  act(() => router.navigate('/'));
  const computeTonight = jest.spyOn(tonightModule, 'computeTonight');
  act(() => setManualTime(Date.parse('2027-01-22T22:00Z'), 'Europe/Madrid'));
  await runSlices();
  expect(computeTonight).not.toHaveBeenCalled();

  act(() => router.navigate('/tonight'));
  expect(computeTonight).toHaveBeenCalledTimes(1);
});
