import { test as baseTest } from '@playwright/test';
import { Vector2 } from 'three';

import { convertHorizontalToVector, type HorizontalCoordinates } from '@/astronomy/frames';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import { loadCatalog } from '@/catalog/loadCatalog';
import { projectToScreen } from '@/rendering/projection';
import type { EquatorialCoordinates, SkyObjectKey } from '@/types/catalog';

import { readDataAsset } from '../../../dev/nodeAssets';
import { getObject, resolveScene, type SceneOptions } from '../../../dev/testing/skyScene';
import { openRenderer } from './openRenderer';

export { expect } from '@playwright/test';

/** An object, a J2000 position or a horizontal direction. */
type Target = SkyObjectKey | EquatorialCoordinates | HorizontalCoordinates;

const openSky = async (browser) => {
  const [renderer, catalog] = await Promise.all([
    openRenderer(browser),
    loadCatalog(readDataAsset),
  ]);

  /** Returns the position that the object sheet would show. */
  const getCoordinates = (target: Target, scene: SceneOptions = {}): HorizontalCoordinates => {
    if (typeof target !== 'string' && 'altitudeDeg' in target) return target;
    const { state, frame } = resolveScene(catalog, scene);
    const object = typeof target === 'string' ? getObject(catalog, target) : target;
    const { altitudeDeg, azimuthDeg } = computeObjectPosition(object, frame.utcMs, state.observer);
    return { altitudeDeg, azimuthDeg };
  };

  return {
    ...renderer,
    catalog,
    getCoordinates,
    /** Returns the screen position of `target` by the TypeScript projection. */
    locate: (target: Target, scene: SceneOptions) => {
      const { frame, viewport } = resolveScene(catalog, scene);
      const direction = convertHorizontalToVector(getCoordinates(target, scene));
      direction.applyQuaternion(frame.viewToHorizontal.invert());
      return projectToScreen(direction, frame.fovDeg, viewport, new Vector2());
    },
    /** Returns what `changes` add to `scene`, which has no layer on unless it says so. */
    renderDifference: async (scene: SceneOptions, changes: SceneOptions) => {
      const basePicture = await renderer.render({ layers: [], ...scene });
      return (await renderer.render({ layers: [], ...scene, ...changes })).subtract(basePicture);
    },
  };
};

/** `sky` is one page with the renderer alone, which all tests of a worker share. */
export const test = baseTest.extend<object, { sky: Awaited<ReturnType<typeof openSky>> }>({
  sky: [
    async ({ browser }, runTests) => {
      const sky = await openSky(browser);
      await runTests(sky);
      await sky.close();
    },
    { scope: 'worker' },
  ],
});
