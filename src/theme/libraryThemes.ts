import { DarkTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, type Palette } from './palette';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: 'Inter_400Regular', fontWeight: 'normal', letterSpacing: 0 },
});

/** Sets every Paper color, so that no default hue remains in night mode. */
export const createPaperTheme = (palette: Palette): MD3Theme => ({
  ...MD3DarkTheme,
  roundness: 2,
  fonts: PAPER_FONTS,
  colors: {
    primary: palette.accent,
    onPrimary: palette.input,
    primaryContainer: palette.primary,
    onPrimaryContainer: palette.foreground,
    secondary: palette.accent,
    onSecondary: palette.input,
    secondaryContainer: palette.primary,
    onSecondaryContainer: palette.foreground,
    tertiary: palette.accent,
    onTertiary: palette.input,
    tertiaryContainer: palette.primary,
    onTertiaryContainer: palette.foreground,
    error: palette.error,
    onError: palette.input,
    errorContainer: palette.destructive,
    onErrorContainer: palette.foreground,
    background: palette.background,
    onBackground: palette.foreground,
    surface: palette.surface,
    onSurface: palette.foreground,
    surfaceVariant: palette.input,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: palette.raised,
    onSurfaceDisabled: palette.outline,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    inverseSurface: palette.foreground,
    inverseOnSurface: palette.surface,
    inversePrimary: palette.primary,
    shadow: palette.input,
    scrim: palette.input,
    backdrop: applyOpacity(palette.input, 0.6),
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
});

export const createNavigationTheme = (palette: Palette): NavigationTheme => ({
  ...DarkTheme,
  colors: {
    primary: palette.accent,
    background: palette.background,
    card: palette.surface,
    text: palette.foreground,
    border: palette.hairline,
    notification: palette.error,
  },
});
