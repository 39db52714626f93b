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

/** Every fragment shader ends in `writeColor`, so no layer can bypass night mode. */
export const NIGHT_MODE_CHUNK = /* glsl */ `
uniform mat3 colorTransform;
out vec4 fragmentColor;

// An alpha of 0 adds light without hiding what is behind it.
void writeColor(vec3 premultipliedColor, float alpha) {
  fragmentColor = vec4(colorTransform * min(premultipliedColor, 1.0), alpha);
}

// Returns noise of one 8-bit step, which hides the bands of a smooth gradient.
float computeDither() {
  return (fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5) / 255.0;
}
`;
