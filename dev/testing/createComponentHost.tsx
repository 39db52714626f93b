import '@/locales/i18n';

import { loadAsync as loadFonts } from 'expo-font';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadCatalog } from '@/catalog/loadCatalog';
import { ServicesContext } from '@/hooks/useServices';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useSkyDataStore } from '@/stores/skyData.store';
import { useTimeStore } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';
import { FONT_ASSETS } from '@/theme/fonts';

import { createMemoryStorage } from '../createMemoryStorage';
import { readDataAsset } from '../nodeAssets';
import { BRITISH_CLOCK_PREFERENCES, DEFAULT_SCENE } from './defaultScene';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 400, height: 800 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const catalogPromise = loadCatalog(readDataAsset);

/**
 * Sets up the stores, the fake timers and a provider `wrapper` for one component in Madrid. It is
 * several times faster than `renderApp`, because it mounts no routes and draws no sky.
 */
export const createComponentHost = async (startUtc = DEFAULT_SCENE.startUtc) => {
  await loadFonts(FONT_ASSETS);
  const { latitudeDeg, longitudeDeg } = DEFAULT_SCENE;
  useSkyDataStore.setState({ catalog: await catalogPromise });
  useLocationStore.setState({ fix: { latitudeDeg, longitudeDeg, elevationM: 0 } });
  for (const store of [useSettingsStore, useTimeStore, useViewStore]) {
    store.setState(store.getInitialState());
  }
  jest.useFakeTimers({ now: Date.parse(startUtc) });
  AppState.currentState = 'active';

  const services = {
    clock: {
      getNowMs: () => Date.now(),
      getTimeZone: () => 'Europe/Madrid',
      getPreferences: () => BRITISH_CLOCK_PREFERENCES,
    },
    screenReader: { moveFocus: jest.fn() },
    storage: createMemoryStorage(),
  };
  const Wrapper = ({ children }) => (
    <ServicesContext.Provider value={services}>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <GestureHandlerRootView>
          <Portal.Host>{children}</Portal.Host>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </ServicesContext.Provider>
  );
  return { ...services, wrapper: Wrapper };
};
