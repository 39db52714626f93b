import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportFirstFrame } from '@/actions/skyData';
import { getSkyUtcMs } from '@/actions/time';
import type { Camera } from '@/camera/camera';
import { createSkyRenderer } from '@/rendering/createSkyRenderer';
import type { SkyGlContext, SkyRenderer, Viewport } from '@/rendering/types';
import { useSkyDataStore } from '@/stores/skyData.store';

import { useCatalog } from './useCatalog';
import { useServices } from './useServices';
import { useSkyState } from './useSkyState';

interface RendererControls extends Pick<SkyRenderer, 'pickObject'> {
  setContext: (gl: SkyGlContext) => void;
  drawFrame: (camera: Camera, frameTimeMs: number) => void;
}

/** expo-gl's `isContextLost` is always false, but every call on a destroyed context returns nothing. */
const isContextDestroyed = (gl: SkyGlContext): boolean => gl.getParameter(gl.VERSION) === undefined;

/**
 * Keeps one renderer for the newest GL context; Android replaces the context at any time.
 * The first `drawFrame` creates it, because creation blocks while an iOS app is inactive.
 */
export const useSkyRenderer = (viewport: Viewport, isVisible: boolean): RendererControls => {
  const { t } = useTranslation(['common', 'sky']);
  const { clock } = useServices();
  const catalog = useCatalog();
  const textures = useSkyDataStore((skyData) => skyData.textures);
  const state = useSkyState();
  const [gl, setContext] = useState<SkyGlContext | null>(null);
  const rendererRef = useRef<SkyRenderer | null>(null);

  useEffect(() => rendererRef.current?.setState(state), [state]);

  useEffect(() => rendererRef.current?.setViewport(viewport), [viewport]);

  useEffect(() => {
    if (isVisible) rendererRef.current?.resumeRendering();
  }, [isVisible]);

  useEffect(
    () => () => {
      rendererRef.current?.dispose();
      rendererRef.current = null;
    },
    [gl, catalog, textures],
  );

  const drawFrame = ({ viewToHorizontal, fovDeg }: Camera, frameTimeMs: number): void => {
    if (!gl || !textures) return;
    const isFirstFrame = rendererRef.current === null;
    try {
      rendererRef.current ??= createSkyRenderer({
        gl,
        viewport,
        catalog,
        textures,
        state,
        strings: {
          compassPoints: t('compassPoints', { returnObjects: true }),
          ecliptic: t('sky:ecliptic'),
        },
      });
      rendererRef.current.renderFrame({
        frameTimeMs,
        utcMs: getSkyUtcMs(clock),
        viewToHorizontal,
        fovDeg,
      });
      if (isFirstFrame) reportFirstFrame();
    } catch (error) {
      // three throws when it compiles a shader on a destroyed context. A new context will follow.
      if (!isContextDestroyed(gl)) throw error;
      setContext((newestGl) => (newestGl === gl ? null : newestGl));
    }
  };

  const pickObject = useCallback(
    (xPt: number, yPt: number) => rendererRef.current?.pickObject(xPt, yPt) ?? null,
    [],
  );

  return { setContext, drawFrame, pickObject };
};
