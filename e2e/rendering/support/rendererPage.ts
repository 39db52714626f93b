// Runs in the browser: the renderer alone, on a canvas.
import { LinearFilter, TextureLoader } from 'three';

import { loadCatalog } from '@/catalog/loadCatalog';
import { createSkyRenderer } from '@/rendering/createSkyRenderer';
import { TEXTURE_NAMES } from '@/rendering/types';

import { resolveScene, type SceneOptions, SKY_STRINGS } from '../../../dev/testing/skyScene';

/** Longer than any interval by which the renderer postpones work. */
const SCENE_INTERVAL_MS = 500;

const loadTexture = async (name: string) =>
  Object.assign(await new TextureLoader().loadAsync(`/textures/${name}`), {
    flipY: false,
    generateMipmaps: false,
    minFilter: LinearFilter,
  });

const catalog = await loadCatalog(async (name) => (await fetch(`/data/${name}`)).text());
const textures = Object.fromEntries(
  await Promise.all(TEXTURE_NAMES.map(async (name) => [name, await loadTexture(name)])),
);
const canvas = document.createElement('canvas');
const gl = Object.assign(canvas.getContext('webgl2', { antialias: false }), { endFrameEXP() {} });

export const shaderSources: string[] = [];
const setShaderSource = gl.shaderSource.bind(gl);
gl.shaderSource = (shader, source) => {
  shaderSources.push(source);
  setShaderSource(shader, source);
};

const renderer = createSkyRenderer({
  gl,
  catalog,
  textures,
  strings: SKY_STRINGS,
  ...resolveScene(catalog, {}),
});
let frameTimeMs = 0;

/** Returns the picture as base64 RGBA rows, bottom row first. */
export const renderScene = async (options: SceneOptions) => {
  const { state, frame, viewport } = resolveScene(catalog, options);
  const width = (canvas.width = Math.round(viewport.widthPt * viewport.pixelRatio));
  const height = (canvas.height = Math.round(viewport.heightPt * viewport.pixelRatio));
  frameTimeMs += SCENE_INTERVAL_MS;
  renderer.setViewport(viewport);
  renderer.setState(state);
  renderer.resumeRendering();
  renderer.renderFrame({ ...frame, frameTimeMs });

  const pixels = new Uint8Array(4 * width * height);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  const reader = new FileReader();
  reader.readAsDataURL(new Blob([pixels]));
  await new Promise((resolve) => reader.addEventListener('load', resolve));
  return {
    width,
    height,
    pixelRatio: viewport.pixelRatio,
    base64: reader.result.split(',')[1],
    glError: gl.getError(),
  };
};
