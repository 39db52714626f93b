import { readdirSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { SkyScreen } from '@/screens/SkyScreen';

import { createFakeServices } from '../createFakeServices';
import { createMemoryStorage, type MemoryStorage } from '../createMemoryStorage';
import { createFileTextures } from '../gl/createFileTextures';
import { createNativeGlContext } from '../gl/createNativeGlContext';
import { readDataAsset } from '../nodeAssets';
import { parseScenario, type ScenarioQuery } from '../scenario';
import { BRITISH_CLOCK_PREFERENCES, DEFAULT_SCENE } from './defaultScene';

export interface AppOptions extends ScenarioQuery {
  /** Pass the storage of an earlier launch to restart the app. */
  storage?: MemoryStorage;
}

const FRAME_INTERVAL_MS = 16;

const appStateListeners = new Set<(appState: string) => void>();

/** Advances Jest's fake timers. A visible sky runs its real render loop meanwhile. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const setAppState = (appState: 'active' | 'inactive' | 'background') =>
  act(async () => {
    AppState.currentState = appState;
    [...appStateListeners].forEach((listener) => listener(appState));
  });

const setWindowSize = (width: number, height: number) => {
  const metrics = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
};

export const layOutSky = async (width: number, height: number) => {
  await act(async () => setWindowSize(width, height));
  const [skyRoot] = screen.UNSAFE_getByType(SkyScreen).children;
  fireEvent(skyRoot, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
};

/** Gives the GL view a new context, as the platform does. */
export const createGlContext = async () => {
  const gl = createNativeGlContext();
  await act(async () => screen.UNSAFE_getByType('GLView').props.onContextCreate(gl));
  return gl;
};

const resetStores = () => {
  for (const fileName of readdirSync('src/stores').filter((name) => name.endsWith('.store.ts'))) {
    for (const store of Object.values(jest.requireActual(`@/stores/${fileName}`))) {
      store.setState?.(store.getInitialState(), true);
    }
  }
};

export const createTestServices = async ({
  storage = createMemoryStorage(),
  ...query
}: AppOptions = {}) => {
  const textures = await createFileTextures();
  return createFakeServices(parseScenario({ ...DEFAULT_SCENE, ...query }), {
    assets: {
      readText: jest.fn(readDataAsset),
      loadTexture: jest.fn(async (name) => textures[name]),
    },
    clock: { getPreferences: () => BRITISH_CLOCK_PREFERENCES },
    GlView: 'GLView',
    screenReader: { moveFocus: jest.fn() },
    storage,
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
  });
};

/** Mounts the real routes, as a new process would, and stops before the sky has a layout. */
export const mountApp = async (services) => {
  if (!screen.isDetached) screen.unmount();
  resetStores();
  setWindowSize(400, 800);
  global.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  renderRouter('./app', {
    wrapper: ({ children }) => (
      <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>
    ),
  });
  await advanceTime(0);
};

/** Launches the app with fakes, by default in Madrid at 2027-01-15T22:00Z, to its first frames. */
export const renderApp = async (options?: AppOptions) => {
  const services = await createTestServices(options);
  await mountApp(services);
  await layOutSky(400, 800);
  const gl = await createGlContext();
  await advanceTime(50);
  await advanceTime(400);
  return { ...services, gl };
};
