import type { Catalog } from '@/types/catalog';

import type { SkyView } from '../skyView';
import { FADE_DURATION_MS } from '../timing/layerFades';
import type { SkyStrings } from '../types';
import { createLabelSelector } from './labelSelector';
import { type DrawnLabel, transitionLabels } from './labelTransitions';

const LAYOUT_INTERVAL_MS = 100;

/** Decides when labels are laid out, and holds the result. */
export interface LabelController {
  /** Call when the view or the state has changed. */
  invalidateLayout(): void;
  /** Returns whether a fade or a postponed layout needs another frame. */
  needsFrame(frameTimeMs: number): boolean;
  /** Call for each drawn frame. Without `isAnimated`, changes apply at once. */
  update(view: SkyView, frameTimeMs: number, isAnimated: boolean): void;
  /** Returns the same array until the next layout. */
  getDrawnLabels(): DrawnLabel[];
  /** Returns the time from the last layout to the last update. */
  getLayoutAgeMs(): number;
}

export const createLabelController = (catalog: Catalog, strings: SkyStrings): LabelController => {
  const selectLabels = createLabelSelector(catalog, strings);
  let drawnLabels: DrawnLabel[] = [];
  let layoutTimeMs = -Infinity;
  let layoutAgeMs = 0;
  let isLayoutStale = false;
  let hasFades = false;

  return {
    needsFrame: (frameTimeMs) =>
      (hasFades && layoutAgeMs < FADE_DURATION_MS) ||
      (isLayoutStale && frameTimeMs - layoutTimeMs >= LAYOUT_INTERVAL_MS),

    update(view, frameTimeMs, isAnimated) {
      layoutAgeMs = frameTimeMs - layoutTimeMs;
      if (!isLayoutStale || layoutAgeMs < LAYOUT_INTERVAL_MS) return;

      drawnLabels = transitionLabels(
        selectLabels(view),
        drawnLabels,
        view,
        layoutAgeMs,
        isAnimated,
      );
      hasFades = drawnLabels.some(({ opacity, targetOpacity }) => opacity !== targetOpacity);
      layoutTimeMs = frameTimeMs;
      layoutAgeMs = 0;
      isLayoutStale = false;
    },

    invalidateLayout() {
      isLayoutStale = true;
    },
    getDrawnLabels: () => drawnLabels,
    getLayoutAgeMs: () => layoutAgeMs,
  };
};
