/** Every color passes through this. Layers that cover many pixels call it for each vertex. */
export const NIGHT_MODE_CHUNK = /* glsl */ `
uniform float nightStrength; // 0 outside night mode.

// Luminance, raised because pure red looks much dimmer than the grey that it replaces.
const vec3 RED_WEIGHTS = 1.4 * vec3(0.3, 0.59, 0.11);

vec3 applyNightMode(vec3 color) {
  return nightStrength > 0.0
    ? vec3(nightStrength * min(dot(color, RED_WEIGHTS), 1.0), 0.0, 0.0)
    : color;
}
`;
