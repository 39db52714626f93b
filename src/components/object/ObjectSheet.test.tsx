import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { setManualTime, startPlayback } from '@/actions/time';
import { TROMSO } from '@/astronomy/fixtures/scenes';
import { findObjectByKey } from '@/catalog/skyObjects';
import { useLocationStore } from '@/stores/location.store';
import { useSkyDataStore } from '@/stores/skyData.store';
import { useTimeStore } from '@/stores/time.store';

import { createComponentHost } from '../../../dev/testing/createComponentHost';
import { ObjectSheet } from './ObjectSheet';

let host;
beforeEach(async () => {
  host = await createComponentHost();
});

const renderSheet = (key) => {
  const object = findObjectByKey(useSkyDataStore.getState().catalog, key);
  render(<ObjectSheet object={object} />, { wrapper: host.wrapper });
};

it("shows Jupiter's coordinates, rise and set, and their source", () => {
  renderSheet('body:jupiter');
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

it('gives a screen reader the name, type, altitude and azimuth', () => {
  renderSheet('body:jupiter');
  expect(screen.getByLabelText(/^Jupiter, Planet, altitude 27°, azimuth 94°/)).toBeOnTheScreen();
});

it('notes that Vega is below the horizon', () => {
  renderSheet('star:91262');
  expect(screen.getByText('Below horizon')).toBeOnTheScreen();
});

it('goes to a time that is pressed', () => {
  renderSheet('constellation:Ori');
  fireEvent.press(screen.getByText('Set'));
  expect(useTimeStore.getState().utc).toMatch(/^2027-01-16T04:/);
});

it('draws the altitude curve once it has a width', () => {
  renderSheet('deepSky:M31');
  const chart = screen.getByLabelText(/^Altitude chart/);
  const [lineContainer] = chart.findAll((node) => node.props.onLayout !== undefined);
  fireEvent(lineContainer, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const paths = chart.findAll((node) => node.type === 'RNSVGPath');
  expect(paths.map((path) => path.props.d).join()).toMatch(/^M\s?0[ ,].* 300,/);
});

it('stores a favorite', async () => {
  renderSheet('deepSky:M31');
  fireEvent.press(screen.getByLabelText('Favorite'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(JSON.parse(await host.storage.getItem('settings')).favorites).toEqual(['deepSky:M31']);
});

it('pauses playback', () => {
  act(() => startPlayback(host.clock, 1, 'Europe/Madrid'));
  renderSheet('body:sun');
  expect(useTimeStore.getState().playback).toBeNull();
});

it.each([
  ['2027-06-21T22:00Z', 'Up all day'],
  ['2027-12-21T11:00Z', 'Does not rise'],
])('describes the Sun in Tromsø at %s as "%s"', (utc, expected) => {
  useLocationStore.setState({ fix: TROMSO });
  setManualTime(Date.parse(utc), 'Europe/Oslo');
  renderSheet('body:sun');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(['1900-01-01T00:00Z', '2100-12-31T23:59Z'])(
  "shows the Moon's rise at the limit %s",
  (utc) => {
    setManualTime(Date.parse(utc), 'UTC');
    renderSheet('body:moon');
    expect(screen.getByLabelText(/^Rise, \d\d:\d\d/)).toBeOnTheScreen();
  },
);
