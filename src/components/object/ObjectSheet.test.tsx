import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectObject } from '@/actions/selection';
import { startPlayback } from '@/actions/time';
import { findObjectByKey } from '@/catalog/skyObjects';
import { useSkyDataStore } from '@/stores/skyData.store';
import { useTimeStore } from '@/stores/time.store';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

let services;
beforeEach(async () => {
  services = await renderApp();
});

const openObjectSheet = (key) =>
  act(async () => selectObject(findObjectByKey(useSkyDataStore.getState().catalog, key)));

it("shows Jupiter's coordinates, rise and set, and their source", async () => {
  await openObjectSheet('body:jupiter');
  for (const label of [
    'Magnitude, −2.5',
    'Altitude, 27.0°',
    'Azimuth, 94.3°',
    'Right ascension (J2000), 9h 49m 51s',
    /^Declination \(J2000\), \+14° 10′/,
    'Rise, 20:33, E',
    'Set, 10:16, 16 Jan · W',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Source: computed')).toBeOnTheScreen();
});

it('gives a screen reader the name, type, altitude and azimuth', async () => {
  await openObjectSheet('body:jupiter');
  expect(screen.getByLabelText(/^Jupiter, Planet, altitude 27°, azimuth 94°/)).toBeOnTheScreen();
});

it('notes that Vega is below the horizon', async () => {
  await openObjectSheet('star:91262');
  expect(screen.getByText('Below horizon')).toBeOnTheScreen();
});

it('goes to a time that is pressed', async () => {
  await openObjectSheet('constellation:Ori');
  fireEvent.press(screen.getByText('Set'));
  expect(screen.getByLabelText(/^Time: 05:\d\d, 16 Jan 2027, Manual time/)).toBeOnTheScreen();
});

it('draws the altitude curve once it has a width', async () => {
  await openObjectSheet('deepSky:M31');
  const chart = screen.getByLabelText(/^Altitude chart/);
  const [lineContainer] = chart.findAll((node) => node.props.onLayout !== undefined);
  fireEvent(lineContainer, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const paths = chart.findAll((node) => node.type === 'RNSVGPath');
  expect(paths.map((path) => path.props.d).join()).toMatch(/^M\s?0[ ,].* 300,/);
});

it('stores a favorite', async () => {
  await openObjectSheet('deepSky:M31');
  fireEvent.press(screen.getByLabelText('Favorite'));
  await advanceTime(0);
  expect(JSON.parse(await services.storage.getItem('settings')).favorites).toEqual(['deepSky:M31']);
});

it('pauses playback', async () => {
  act(() => startPlayback(services.clock, 1, 'Europe/Madrid'));
  await openObjectSheet('body:sun');
  expect(useTimeStore.getState().playback).toBeNull();
});
