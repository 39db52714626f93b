import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { GLView } from 'expo-gl';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';
import { expoAssetSource } from '@/services/adapters/expoAssetSource';
import { expoClock } from '@/services/adapters/expoClock';
import { expoWakeLock } from '@/services/adapters/expoWakeLock';
import { nativeScreenReader } from '@/services/adapters/nativeScreenReader';

import { bindArrowKeys } from './browser/arrowKeys';
import { browserServices } from './browser/browserServices';
import { readScenarioQuery } from './browser/scenarioQuery';
import { createFakeServices, type FakeServices, type HostServices } from './createFakeServices';
import { parseScenario } from './scenario';

const phoneServices: HostServices = {
  assets: expoAssetSource,
  clock: expoClock,
  GlView: GLView,
  screenReader: nativeScreenReader,
  storage: AsyncStorage,
  wakeLock: expoWakeLock,
};

const createBrowserFakes = (): FakeServices => {
  const fakeServices = createFakeServices(parseScenario(readScenarioQuery()), {
    ...phoneServices,
    ...browserServices,
  });
  bindArrowKeys(fakeServices.phone);
  // For the browser's console and the end-to-end tests.
  Object.assign(window, { fakeServices });
  return fakeServices;
};

registerRootComponent(
  createApp(
    Platform.OS === 'web'
      ? createBrowserFakes()
      : createFakeServices(parseScenario({}), phoneServices),
  ),
);
