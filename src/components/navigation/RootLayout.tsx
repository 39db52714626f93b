import '@/locales/i18n';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ModalBackground } from '@/components/ModalPortal';
import { ToastHost } from '@/components/ToastHost';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useStartup } from '@/hooks/useStartup';
import { useSkyDataStore } from '@/stores/skyData.store';
import { ThemeProvider } from '@/theme/ThemeProvider';

const RootStack = (): ReactElement => {
  const isCatalogLoaded = useSkyDataStore((skyData) => skyData.catalog !== null);
  const stackOptions = useStackOptions();

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={isCatalogLoaded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
        <Stack.Screen name="place" />
        <Stack.Screen name="calibration" />
        <Stack.Screen name="about" />
      </Stack.Protected>
      <Stack.Protected guard={!isCatalogLoaded}>
        <Stack.Screen name="loading" />
      </Stack.Protected>
    </Stack>
  );
};

export const RootLayout = (): ReactElement | null => {
  const canDraw = useStartup();
  if (!canDraw) return null;

  return (
    <GestureHandlerRootView>
      {/* Preloading would show the system keyboard for a moment at launch. */}
      <KeyboardProvider preload={false}>
        <ThemeProvider>
          <ModalBackground>
            <RootStack />
          </ModalBackground>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
