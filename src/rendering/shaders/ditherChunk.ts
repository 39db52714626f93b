/** Hides the bands of a smooth gradient. It only subtracts, so a channel at zero stays zero. */
export const DITHER_CHUNK = /* glsl */ `
vec3 applyDither(vec3 color) {
  return color - fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) * (1.0 / 255.0);
}
`;
