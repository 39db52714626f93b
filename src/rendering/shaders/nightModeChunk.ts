import type { Matrix3 } from 'three';

import type { SkyState } from '../types';

/** Sets `target` to the identity, or in night mode to the map from luminance to pure red. */
export const computeColorTransform = (
  { nightMode, nightStrength }: SkyState,
  target: Matrix3,
): Matrix3 =>
  nightMode
    ? target.set(0.3, 0.59, 0.11, 0, 0, 0, 0, 0, 0).multiplyScalar(nightStrength)
    : target.identity();

/** Every color passes through this. Layers that cover many pixels call it for each vertex. */
export const NIGHT_MODE_CHUNK = /* glsl */ `
uniform mat3 colorTransform;

vec3 applyNightMode(vec3 color) {
  return colorTransform * min(color, 1.0);
}
`;
