import { MathUtils } from 'three';

import type { ExtraLayerName, LayerName } from '@/types/settings';

import type { SkyState } from '../types';

export const FADE_DURATION_MS = 250;

export type LayerOpacities = Record<LayerName | ExtraLayerName, number>;

/** Returns 1 for each layer that is switched on, and 0 for the others. */
export const getTargetOpacities = ({ layers, extraLayers }: SkyState): LayerOpacities =>
  Object.fromEntries(
    Object.entries({ ...layers, ...extraLayers }).map(([name, isOn]) => [name, Number(isOn)]),
  ) as LayerOpacities;

export const advanceFade = (opacity: number, targetOpacity: number, elapsedMs: number): number => {
  const maxStep = elapsedMs / FADE_DURATION_MS;
  return MathUtils.clamp(targetOpacity, opacity - maxStep, opacity + maxStep);
};

export interface LayerFader {
  setState(state: SkyState): void;
  isFading(): boolean;
  /** Returns the opacities for a drawn frame. A fade starts at the first frame after its cause. */
  advance(frameTimeMs: number): LayerOpacities;
}

export const createLayerFader = (initialState: SkyState): LayerFader => {
  const opacities = getTargetOpacities(initialState);
  const names = Object.keys(opacities) as (keyof LayerOpacities)[];
  let targets = getTargetOpacities(initialState);
  let isFading = false;
  let lastFadeTimeMs: number | null = null;

  const updateFadeStatus = (): void => {
    isFading = names.some((name) => opacities[name] !== targets[name]);
    if (!isFading) lastFadeTimeMs = null;
  };

  return {
    setState(state) {
      targets = getTargetOpacities(state);
      if (state.isMotionReduced) Object.assign(opacities, targets);
      updateFadeStatus();
    },
    isFading: () => isFading,
    advance(frameTimeMs) {
      if (!isFading) return opacities;

      const elapsedMs = frameTimeMs - (lastFadeTimeMs ?? frameTimeMs);
      for (const name of names)
        opacities[name] = advanceFade(opacities[name], targets[name], elapsedMs);
      lastFadeTimeMs = frameTimeMs;
      updateFadeStatus();
      return opacities;
    },
  };
};
