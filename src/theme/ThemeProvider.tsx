import { NavigationBar } from 'expo-navigation-bar';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createNavigationTheme, createPaperTheme } from './libraryThemes';
import { createColorVariables } from './palette';
import { useNightStrength, usePalette } from './usePalette';

/** Feeds one palette to NativeWind, Paper and the navigator. */
export const ThemeProvider = ({ children }: PropsWithChildren): ReactElement => {
  const nightStrength = useNightStrength();
  const palette = usePalette();
  const colorVariables = useMemo(() => vars(createColorVariables(nightStrength)), [nightStrength]);
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  const navigationTheme = useMemo(() => createNavigationTheme(palette), [palette]);
  // System bars cannot be tinted red, so night mode hides them.
  const areSystemBarsHidden = nightStrength !== null;

  // The variables are set outside PaperProvider, so that its portals inherit them.
  return (
    <View className="flex-1" style={colorVariables}>
      <StatusBar style="light" hidden={areSystemBarsHidden} />
      {/* `style` is the color of the buttons: "dark" would make the bar white. */}
      <NavigationBar style="light" hidden={areSystemBarsHidden} />
      <PaperProvider theme={paperTheme}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </View>
  );
};
