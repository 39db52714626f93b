import { Color } from 'three';

import { createPalette } from './palette';

const computeLuminance = (cssColor) => {
  const { r, g, b } = new Color(cssColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};

const TEXT_PAIRS = [
  ...['foreground', 'muted', 'accent', 'warning', 'error'].map((token) => [token, 'raised']),
  ['foreground', 'primary'],
  ['foreground', 'destructive'],
];

it.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5 or more', (textToken, groundToken) => {
  const palette = createPalette(null);
  const contrast =
    (computeLuminance(palette[textToken]) + 0.05) / (computeLuminance(palette[groundToken]) + 0.05);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});

it.each([0.5, 1])('has no green or blue at night strength %d', (nightStrength) => {
  for (const color of Object.values(createPalette(nightStrength))) {
    expect(color).toMatch(/^rgb\(\d+, 0, 0\)$/);
  }
});

it('dims the red by the night strength', () => {
  expect(createPalette(0.5).foreground).toBe('rgb(128, 0, 0)');
});
