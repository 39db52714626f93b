import Renderer from 'expo-three/build/Renderer';
import { Camera, Scene } from 'three';

import type { LabelController } from './labels/labelController';
import { createBodyLayer } from './layers/bodies';
import { createDeepSkyLayer } from './layers/deepSky';
import { createFigureLayer } from './layers/figures';
import { createLabelLayer } from './layers/labels';
import { createLandscapeLayers } from './layers/landscape';
import { createLineLayer } from './layers/lines';
import { HORIZON_LINE, SKY_LINE_SETS } from './layers/lineSets';
import { createRingLayer } from './layers/rings';
import { createSkyLayer } from './layers/sky';
import { createStarLayer } from './layers/stars';
import { createSharedUniforms, updateSharedUniforms } from './shaders/sharedUniforms';
import type { SkyView } from './skyView';
import { type SkyRendererOptions, type SkyTextures, TEXTURE_NAMES, type Viewport } from './types';

/** Owns every GPU resource. */
export interface SkyScene {
  /** The stars' J2000 directions as x, y, z triples. */
  starPositions: ArrayLike<number>;
  draw(view: SkyView): void;
  reduceMilkyWayResolution(): void;
  dispose(): void;
}

/** A clone shares its pixels with the original, which stays usable for the next context. */
const cloneTextures = (textures: SkyTextures): SkyTextures =>
  Object.fromEntries(TEXTURE_NAMES.map((name) => [name, textures[name].clone()])) as SkyTextures;

export const createSkyScene = (
  options: SkyRendererOptions,
  labelController: LabelController,
): SkyScene => {
  const sharedUniforms = createSharedUniforms();
  const textures = cloneTextures(options.textures);
  const context = { catalog: options.catalog, textures, sharedUniforms };
  const skyLayer = createSkyLayer(context);
  const starLayer = createStarLayer(context);
  const layersBackToFront = [
    skyLayer,
    createFigureLayer(context),
    ...SKY_LINE_SETS.map((lineSet) => createLineLayer(lineSet, context)),
    createDeepSkyLayer(context),
    starLayer,
    createBodyLayer(context),
    ...createLandscapeLayers(context),
    createLineLayer(HORIZON_LINE, context),
    createRingLayer(context),
    createLabelLayer(labelController, context),
  ];

  // The shaders do all projection, so three's camera, matrices, culling and sorting are unused.
  const renderer = new Renderer({ gl: options.gl });
  renderer.sortObjects = false;
  renderer.setClearColor(0x000000, 1);
  const camera = new Camera();
  camera.matrixWorldAutoUpdate = false;
  const scene = new Scene();
  scene.matrixWorldAutoUpdate = false;
  for (const { object } of layersBackToFront) {
    object.frustumCulled = false;
    scene.add(object);
  }
  let appliedViewport: Viewport | null = null;

  return {
    starPositions: starLayer.object.geometry.getAttribute('position').array,

    draw(view) {
      const { viewport } = view.camera;
      if (viewport !== appliedViewport) {
        const { widthPt, heightPt, pixelRatio } = viewport;
        renderer.setViewport(
          0,
          0,
          Math.round(widthPt * pixelRatio),
          Math.round(heightPt * pixelRatio),
        );
        appliedViewport = viewport;
      }
      updateSharedUniforms(sharedUniforms, view);
      for (const layer of layersBackToFront) layer.update(view);
      renderer.render(scene, camera);
    },

    reduceMilkyWayResolution: skyLayer.reduceResolution,

    dispose() {
      for (const { object } of layersBackToFront) {
        object.geometry.dispose();
        object.material.dispose();
      }
      for (const texture of Object.values(textures)) texture.dispose();
      renderer.dispose();
    },
  };
};
