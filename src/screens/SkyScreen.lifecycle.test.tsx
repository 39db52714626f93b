import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  advanceTime,
  createGlContext,
  layOutSky,
  renderApp,
  setAppState,
} from '../../dev/testing/renderApp';

const TURNING_PHONE = { yawRateDegPerS: 30 };
const TEN_FRAMES_MS = 160;

const matchSubscriptionCount = (count) => ({
  gyroscope: count,
  accelerometer: count,
  magnetometer: count,
});

const countGlWork = async (gl, durationMs) => {
  gl.takeCounts();
  await advanceTime(durationMs);
  return gl.takeCounts();
};

const openRoute = async (path) => {
  act(() => router.navigate(path));
  await advanceTime(20);
};

/** Returns, for each view around the GL view, the styles whose change detaches native views. */
const listMountingStyles = () =>
  screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.findAllByType('GLView').length > 0,
  )
    .map(({ props }) => StyleSheet.flatten([props.style]))
    .map(({ display, zIndex }) => ({ display, zIndex }));

it('waits for the next context if a shader is compiled on a destroyed one', async () => {
  const { gl } = await renderApp();
  for (const [name, member] of Object.entries(gl)) {
    if (typeof member === 'function') gl[name] = () => undefined;
  }
  fireEvent.press(screen.getByRole('switch', { name: 'Illustrations' }));
  await advanceTime(TEN_FRAMES_MS);

  const newGl = await createGlContext();
  expect((await countGlWork(newGl, 50)).presentedFrameCount).toBeGreaterThan(0);
});

it('keeps the GL view attached on another tab', async () => {
  await renderApp();
  const expectedStyles = listMountingStyles();
  await openRoute('/places');
  expect(listMountingStyles()).toEqual(expectedStyles);
});

it('draws only to the new context after Android recreates it', async () => {
  const { gl: oldGl } = await renderApp(TURNING_PHONE);
  const newGl = await createGlContext();
  expect((await countGlWork(oldGl, TEN_FRAMES_MS)).callCount).toBe(0);
  expect(newGl.takeCounts().presentedFrameCount).toBe(10);
});

it('replaces the GL view on rotation, and frees the resources of the old one', async () => {
  const { gl: portraitGl } = await renderApp();
  const portraitView = screen.UNSAFE_getByType('GLView');
  await layOutSky(800, 400);
  await createGlContext();
  expect(screen.UNSAFE_getByType('GLView') === portraitView).toBe(false);
  expect(
    [...portraitGl.record.liveObjects].filter(
      ({ kind, localUri }) => kind === 'Buffer' || localUri,
    ),
  ).toEqual([]);
});

it.each(['inactive', 'background'])(
  'makes no GL call and reads no sensor while %s',
  async (appState) => {
    const { gl, sensors } = await renderApp(TURNING_PHONE);
    await setAppState(appState);
    expect((await countGlWork(gl, 60_000)).callCount).toBe(0);
    expect(sensors.getSubscriptionCounts()).toEqual(matchSubscriptionCount(0));
  },
);

it('requests no position during 30 minutes in the background', async () => {
  const { location } = await renderApp();
  await setAppState('background');
  await advanceTime(30 * 60_000);
  expect(location.requestCounts.position).toBe(1);
});

it('leaves a context untouched until the app is active', async () => {
  await renderApp();
  await setAppState('inactive');
  const gl = await createGlContext();
  await advanceTime(1000);
  expect(gl.takeCounts().callCount).toBe(0);

  await setAppState('active');
  expect((await countGlWork(gl, 50)).presentedFrameCount).toBeGreaterThan(0);
});

it('shows the present time and direction after two hours in the background', async () => {
  const { phone } = await renderApp({ azimuthDeg: 180 });
  await setAppState('background');
  phone.turnBy({ azimuthDeg: 90 });
  await advanceTime(2 * 3_600_000);
  await createGlContext();
  await setAppState('active');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Time: 01:00, 16 Jan 2027, Live' })).toBeOnTheScreen();
  expect(screen.getByLabelText('View direction')).toHaveTextContent(/270\.0° W/);
});

it('stops frames, sensors and the wake lock on another tab', async () => {
  const { gl, sensors, wakeLock } = await renderApp(TURNING_PHONE);
  await openRoute('/places');
  expect((await countGlWork(gl, 1000)).callCount).toBe(0);
  expect(sensors.getSubscriptionCounts()).toEqual(matchSubscriptionCount(0));
  expect(wakeLock.acquireLock.mock.results.at(-1).value).toHaveBeenCalled();
});

it('has one loop, one subscription per sensor and no more GPU resources after 100 tab changes', async () => {
  const { gl, sensors } = await renderApp();
  const resourceCount = gl.record.liveObjects.size;
  for (let changeIndex = 0; changeIndex < 100; changeIndex += 1) {
    await openRoute(changeIndex % 2 === 0 ? '/places' : '/');
  }
  await advanceTime(100);

  const requestFrame = jest.spyOn(global, 'requestAnimationFrame');
  await advanceTime(TEN_FRAMES_MS);
  expect(requestFrame).toHaveBeenCalledTimes(10);
  expect(sensors.getSubscriptionCounts()).toEqual(matchSubscriptionCount(1));
  expect(gl.record.liveObjects.size).toBe(resourceCount);
});

it('draws at most 12 frames in 10 s while the phone is still', async () => {
  const { gl } = await renderApp();
  await advanceTime(2000);
  expect((await countGlWork(gl, 10_000)).presentedFrameCount).toBeLessThanOrEqual(12);
});

it('offers Retry after a render error, and then draws again', async () => {
  const { gl } = await renderApp(TURNING_PHONE);
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  gl.endFrameEXP = () => {
    throw new Error('Injected GL failure');
  };
  await advanceTime(50);
  logError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(50);
  await layOutSky(400, 800);
  const newGl = await createGlContext();
  expect((await countGlWork(newGl, 50)).presentedFrameCount).toBeGreaterThan(0);
});
