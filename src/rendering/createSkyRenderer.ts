import { Vector2 } from 'three';

import { createLabelController } from './labels/labelController';
import { pickObject } from './picking/pickObject';
import { createStarIndex } from './picking/starIndex';
import { createSkyScene } from './skyScene';
import type { SkyView } from './skyView';
import { createSkyViewBuilder } from './skyViewBuilder';
import { createFramePresenter } from './timing/framePresenter';
import { createLayerFader } from './timing/layerFades';
import { createMotionDetector } from './timing/motionDetector';
import { createSlowFrameMonitor } from './timing/slowFrameMonitor';
import type { SkyRenderer, SkyRendererOptions } from './types';

export const createSkyRenderer = (options: SkyRendererOptions): SkyRenderer => {
  const { gl, catalog, strings } = options;
  let { state, viewport } = options;

  const buildView = createSkyViewBuilder(catalog);
  const labelController = createLabelController(catalog, strings);
  const scene = createSkyScene(options, labelController);
  const starIndex = createStarIndex(scene.starPositions);
  const layerFader = createLayerFader(state);
  const motionDetector = createMotionDetector();
  const slowFrameMonitor = createSlowFrameMonitor();
  const presenter = createFramePresenter(gl);

  let drawnView: SkyView | null = null;
  let isRedrawRequested = true;

  return {
    setState(nextState) {
      state = nextState;
      layerFader.setState(nextState);
      isRedrawRequested = true;
    },

    setViewport(nextViewport) {
      viewport = nextViewport;
      isRedrawRequested = true;
    },

    renderFrame(frame) {
      const { frameTimeMs } = frame;
      if (presenter.isGpuBusy(frameTimeMs)) return false;

      const motion = motionDetector.detectMotion(frame, viewport);
      const hasChanged = isRedrawRequested || motion !== 'none';
      if (hasChanged) labelController.invalidateLayout();
      const isDrawn =
        hasChanged || layerFader.isFading() || labelController.needsFrame(frameTimeMs);
      if (slowFrameMonitor.recordTick(frameTimeMs, isDrawn)) scene.reduceMilkyWayResolution();
      if (!isDrawn) return false;

      // A fade takes many frames, which a view that only drifts with the clock must not spend.
      const isOnlyDrifting = motion === 'drift' && !isRedrawRequested;
      const areLabelsAnimated = drawnView !== null && !state.isMotionReduced && !isOnlyDrifting;
      const view = buildView(frame, state, viewport, layerFader.advance(frameTimeMs));
      labelController.update(view, frameTimeMs, areLabelsAnimated);
      presenter.presentFrame(frameTimeMs, () => scene.draw(view));
      drawnView = view;
      isRedrawRequested = false;
      return true;
    },

    resumeRendering() {
      slowFrameMonitor.reset();
      presenter.reset();
      isRedrawRequested = true;
    },

    pickObject(xPt, yPt) {
      if (!drawnView) return null;
      const drawnLabels = labelController.getDrawnLabels();
      return pickObject(new Vector2(xPt, yPt), {
        view: drawnView,
        catalog,
        starIndex,
        drawnLabels,
      });
    },

    dispose: scene.dispose,
  };
};
