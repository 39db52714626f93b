import {
  type BufferGeometry,
  CustomBlending,
  DoubleSide,
  GLSL3,
  type IUniform,
  type Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  type Points,
  RawShaderMaterial,
} from 'three';

import type { Catalog } from '@/types/catalog';

import { NIGHT_MODE_CHUNK } from '../shaders/nightModeChunk';
import { PROJECTION_CHUNK } from '../shaders/projectionChunk';
import type { SharedUniforms } from '../shaders/sharedUniforms';
import type { SkyView } from '../skyView';
import type { SkyTextures } from '../types';

export interface LayerContext {
  catalog: Catalog;
  /** The renderer's own copies, so a layer may set their filters. */
  textures: SkyTextures;
  sharedUniforms: SharedUniforms;
}

/** One draw call. */
export interface Layer {
  object: Mesh<BufferGeometry, RawShaderMaterial> | Points<BufferGeometry, RawShaderMaterial>;
  update(view: SkyView): void;
}

export interface LayerShaders {
  vertexShader: string;
  fragmentShader: string;
}

/** On phones mediump is a 16-bit float, too coarse for directions and texture coordinates. */
const PRECISION_HEADER =
  'precision highp float;\nprecision highp int;\nprecision mediump sampler2D;\n';

/** Layers are drawn in order with premultiplied alpha, which leaves the framebuffer opaque. */
export const createLayerMaterial = (
  { vertexShader, fragmentShader }: LayerShaders,
  sharedUniforms: SharedUniforms,
  uniforms: Record<string, IUniform>,
): RawShaderMaterial =>
  new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: PRECISION_HEADER + PROJECTION_CHUNK + vertexShader,
    fragmentShader: PRECISION_HEADER + NIGHT_MODE_CHUNK + fragmentShader,
    uniforms: { ...sharedUniforms, ...uniforms },
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneMinusSrcAlphaFactor,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
  });
