import colorTokens from './colorTokens.json';

export type ColorToken = keyof typeof colorTokens;
export type Palette = Record<ColorToken, string>;

/** Night strength from 0.5 to 1, or null for the normal palette. */
export type NightStrength = number | null;

const COLOR_TOKENS = Object.keys(colorTokens) as ColorToken[];

const getChannels = (token: ColorToken, nightStrength: NightStrength): number[] => {
  const { normal, nightRed } = colorTokens[token];
  return nightStrength === null ? normal : [Math.round(nightRed * nightStrength), 0, 0];
};

/** Returns each token as an `rgb()` color, for props that take no class name. */
export const createPalette = (nightStrength: NightStrength): Palette =>
  Object.fromEntries(
    COLOR_TOKENS.map((token) => [token, `rgb(${getChannels(token, nightStrength).join(', ')})`]),
  ) as Palette;

/** Returns the variables that the Tailwind colors read. */
export const createColorVariables = (nightStrength: NightStrength): Record<string, string> =>
  Object.fromEntries(
    COLOR_TOKENS.map((token) => [`--color-${token}`, getChannels(token, nightStrength).join(' ')]),
  );

/** Returns `paletteColor` with an `opacity` from 0 to 1. */
export const applyOpacity = (paletteColor: string, opacity: number): string =>
  paletteColor.replace('rgb(', 'rgba(').replace(')', `, ${opacity})`);
