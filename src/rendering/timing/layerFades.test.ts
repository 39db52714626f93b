import { DEFAULT_SETTINGS } from '@/types/settings';

import { createLayerFader, FADE_DURATION_MS } from './layerFades';

const WITH_GRID = { ...DEFAULT_SETTINGS, layers: { ...DEFAULT_SETTINGS.layers, grid: true } };

it('fades a layer in from the first frame after its switch', () => {
  const fader = createLayerFader(DEFAULT_SETTINGS);
  fader.advance(0);
  fader.setState(WITH_GRID);
  const opacities = [0, 0.5, 1].map(
    (progress) => fader.advance(9000 + progress * FADE_DURATION_MS).grid,
  );
  expect(opacities).toEqual([0, 0.5, 1]);
  expect(fader.isFading()).toBe(false);
});

it('switches at once when motion is reduced', () => {
  const fader = createLayerFader(DEFAULT_SETTINGS);
  fader.setState({ ...WITH_GRID, isMotionReduced: true });
  expect(fader.advance(0).grid).toBe(1);
});
