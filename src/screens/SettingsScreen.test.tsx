import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import settingsFixture from '@/storage/fixtures/settings-1.0.json';

import { pressControl } from '../../dev/testing/formActions';
import { advanceTime } from '../../dev/testing/renderApp';
import { renderWithoutSky } from '../../dev/testing/renderWithoutSky';

const readStoredSettings = (storage) => JSON.parse(storage.entries.get('settings'));

it.each([
  ['radio', 'All named stars', { labelDensity: 'all' }],
  ['radio', 'High', { smoothing: 'high' }],
  ['switch', 'Night mode', { nightMode: true }],
  ['switch', 'Finder circles', { extraLayers: { finderCircles: true } }],
])('checks and stores the %s "%s"', async (role, name, expectedSettings) => {
  const { storage } = await renderWithoutSky('/settings');
  await pressControl(name, role);
  expect(screen.getByRole(role, { name })).toBeChecked();
  expect(readStoredSettings(storage)).toMatchObject(expectedSettings);
});

it.each([
  ['Magnitude limit', 'decrement', { magLimit: 6.4 }],
  ['Night mode strength', 'increment', { nightStrength: 1 }],
])(
  'adjusts "%s" within its range on the accessibility action %s',
  async (name, actionName, expectedSettings) => {
    const { storage } = await renderWithoutSky('/settings');
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(0);
    expect(readStoredSettings(storage)).toMatchObject(expectedSettings);
  },
);

it('runs the gestures of both sliders on the JavaScript thread', async () => {
  await renderWithoutSky('/settings');
  const gestures = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray());
  expect(gestures.map(({ config }) => config.runOnJS)).toEqual([true, true, true, true]);
});

it.each([
  ['Cancel', settingsFixture.magLimit],
  ['Reset', 6.5],
])('after "%s" in the reset dialog stores the magnitude limit %d', async (answer, magLimit) => {
  const { storage } = await renderWithoutSky('/settings', { settings: settingsFixture });
  await pressControl('Reset settings');
  await pressControl(answer);
  expect(readStoredSettings(storage)).toMatchObject({ magLimit });
});

it('opens a license from About data sources', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderWithoutSky('/settings');
  await pressControl('About data sources');
  await pressControl('ODbL 1.0', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://opendatacommons.org/licenses/odbl/1-0/');
});
