import { Color, LinearSRGBColorSpace } from 'three';

/** Shaders work on display values, so `colorHex` is read without three's sRGB conversion. */
export const parseColor = (colorHex: string): Color =>
  new Color().setStyle(colorHex, LinearSRGBColorSpace);

export const SELECTION_COLOR = parseColor('#6ee7a0');
