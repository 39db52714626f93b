import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { loadPlaces } from '@/actions/places';
import { loadSettings } from '@/actions/settings';
import { dismissToast } from '@/actions/toast';
import { ToastHost } from '@/components/ToastHost';
import { useLocationUpdates } from '@/hooks/useLocationUpdates';
import { ServicesContext } from '@/hooks/useServices';
import { useLocationStore } from '@/stores/location.store';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { createMemoryStorage } from '../createMemoryStorage';
import { advanceTime, createTestServices } from './renderApp';

const LayoutWithoutLoading = () => {
  useLocationUpdates(true);
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <Stack />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

/** Mounts the routes at `initialUrl` without the catalog and the sky: faster than `renderApp`. */
export const renderWithoutSky = async (
  initialUrl,
  { places = [], settings = {}, ...query } = {},
) => {
  const storage = createMemoryStorage({
    places: JSON.stringify(places),
    settings: JSON.stringify(settings),
  });
  const services = await createTestServices({ storage, ...query });
  useLocationStore.setState(useLocationStore.getInitialState());
  dismissToast();
  await Promise.all([loadPlaces(storage), loadSettings(storage)]);
  renderRouter(
    {
      appDir: './app',
      overrides: { _layout: LayoutWithoutLoading, '(tabs)/_layout': () => <Stack /> },
    },
    {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
  await advanceTime(0);
  return services;
};
