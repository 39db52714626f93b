import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';

import { expoScreenRotationSource } from './expoScreenRotationSource';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const onRotation = jest.fn();

const subscribeInOrientation = async (orientation) => {
  getOrientationAsync.mockResolvedValue(orientation);
  expoScreenRotationSource.subscribe(onRotation);
  await jest.advanceTimersByTimeAsync(0);
};

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.clearAllTimers());

it.each([
  ['PORTRAIT_UP', 0],
  ['LANDSCAPE_RIGHT', 90],
  ['PORTRAIT_DOWN', 180],
  ['LANDSCAPE_LEFT', 270],
])('reports an initial %s as %d°', async (name, expectedDeg) => {
  await subscribeInOrientation(Orientation[name]);
  expect(onRotation).toHaveBeenLastCalledWith(expectedDeg);
});

it('reports a change event at once', async () => {
  await subscribeInOrientation(Orientation.PORTRAIT_UP);
  const [listener] = addOrientationChangeListener.mock.lastCall;
  listener({ orientationInfo: { orientation: Orientation.LANDSCAPE_LEFT } });
  expect(onRotation).toHaveBeenLastCalledWith(270);
});

it('detects a half turn between the landscapes, for which Android sends no event', async () => {
  await subscribeInOrientation(Orientation.LANDSCAPE_LEFT);
  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
  await jest.advanceTimersByTimeAsync(500);
  expect(onRotation).toHaveBeenLastCalledWith(90);
});

it('keeps the last rotation while the query fails', async () => {
  await subscribeInOrientation(Orientation.LANDSCAPE_LEFT);
  getOrientationAsync.mockRejectedValue(new Error('MissingActivity'));
  await jest.advanceTimersByTimeAsync(500);
  expect(onRotation.mock.calls).toEqual([[270]]);
});

it('reports nothing after unsubscribe, not even a pending query', async () => {
  getOrientationAsync.mockResolvedValue(Orientation.PORTRAIT_UP);
  expoScreenRotationSource.subscribe(onRotation)();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onRotation).not.toHaveBeenCalled();
  expect(getOrientationAsync).toHaveBeenCalledTimes(1);
});
