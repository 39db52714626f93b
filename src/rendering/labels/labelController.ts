import type { Catalog } from '@/types/catalog';

import type { SkyView } from '../skyView';
import { FADE_DURATION_MS } from '../timing/layerFades';
import type { SkyStrings } from '../types';
import type { Label } from './label';
import { createLabelSelector } from './labelSelector';
import { type DrawnLabel, transitionLabels } from './labelTransitions';

const LAYOUT_INTERVAL_MS = 100;

/** Labels with their screen positions in `view`. */
interface LabelSelection {
  labels: Label[];
  view: SkyView;
}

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
  let pendingSelection: LabelSelection | null = null;

  const layOutSelection = (
    { labels, view }: LabelSelection,
    frameTimeMs: number,
    isAnimated: boolean,
  ): void => {
    drawnLabels = transitionLabels(labels, drawnLabels, view, layoutAgeMs, isAnimated);
    hasFades = drawnLabels.some(({ opacity, targetOpacity }) => opacity !== targetOpacity);
    layoutTimeMs = frameTimeMs;
    layoutAgeMs = 0;
    pendingSelection = null;
  };

  return {
    needsFrame: (frameTimeMs) =>
      pendingSelection !== null ||
      (hasFades && layoutAgeMs < FADE_DURATION_MS) ||
      (isLayoutStale && frameTimeMs - layoutTimeMs >= LAYOUT_INTERVAL_MS),

    update(view, frameTimeMs, isAnimated) {
      layoutAgeMs = frameTimeMs - layoutTimeMs;
      if (pendingSelection) {
        layOutSelection(pendingSelection, frameTimeMs, isAnimated);
      } else if (isLayoutStale && layoutAgeMs >= LAYOUT_INTERVAL_MS) {
        const selection = { labels: selectLabels(view), view };
        isLayoutStale = false;
        // Selection and layout cost about the same, so an animation spreads them over two frames.
        if (isAnimated) pendingSelection = selection;
        else layOutSelection(selection, frameTimeMs, false);
      }
    },

    invalidateLayout() {
      isLayoutStale = true;
    },
    getDrawnLabels: () => drawnLabels,
    getLayoutAgeMs: () => layoutAgeMs,
  };
};
