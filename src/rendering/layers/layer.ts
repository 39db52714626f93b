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
const COMMON_HEADER = /* glsl */ `
precision highp float;
precision highp int;
precision mediump sampler2D;
${NIGHT_MODE_CHUNK}
`;

/**
 * Layers are drawn in order with premultiplied alpha, which leaves the framebuffer opaque. An alpha
 * of 0 adds light without hiding what is behind it.
 */
export const createLayerMaterial = (
  { vertexShader, fragmentShader }: LayerShaders,
  sharedUniforms: SharedUniforms,
  uniforms: Record<string, IUniform>,
): RawShaderMaterial =>
  new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: COMMON_HEADER + PROJECTION_CHUNK + vertexShader,
    fragmentShader: `${COMMON_HEADER}out vec4 fragmentColor;${fragmentShader}`,
    uniforms: { ...sharedUniforms, ...uniforms },
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneMinusSrcAlphaFactor,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
  });
