/** The atmosphere's color. It is smooth, so vertex shaders evaluate it. */
export const SKY_COLOR_CHUNK = /* glsl */ `
uniform vec3 zenithColor;
uniform vec3 horizonColor;
uniform vec3 upperGlowColor;
uniform vec3 lowerGlowColor;
uniform float glowStrength;
uniform float skyBrightness;
uniform float groundOpacity;
uniform vec3 sunDirection;
uniform float sunlightRatio;

vec3 computeSkyColor(vec3 direction) {
  float height = abs(direction.z);
  vec2 sunBearing = sunDirection.xy / max(length(sunDirection.xy), 0.2);
  float sunSide = 0.5 + 0.5 * dot(direction.xy, sunBearing);
  float wideGlow = glowStrength * sunSide * sunSide * sunSide;
  float narrowGlow = wideGlow * sunSide * sunSide * sunSide;

  float haze = 0.6 * exp(-3.2 * height) + 0.4 * exp(-13.0 * height);
  vec3 color = mix(zenithColor, horizonColor, haze);
  color += zenithColor * 0.9 * wideGlow * exp(-2.2 * height) * (1.0 - color.b);
  color = mix(color, upperGlowColor, wideGlow * exp(-height * (3.0 + 9.0 * height)));
  color = mix(color, lowerGlowColor, narrowGlow * exp(-height * (7.0 + 60.0 * height)));

  float sunDistance = 1.0 - dot(direction, sunDirection);
  float aureole = 0.2 * exp(-9.0 * sunDistance) + 0.16 * exp(-45.0 * sunDistance);
  float sunlight = sunlightRatio * smoothstep(-0.05, 0.05, sunDirection.z);
  color = mix(color, upperGlowColor, aureole * sunlight);
  return color * skyBrightness;
}

// The share of the sky's light that shows at an altitude: none under the ground, and without a
// ground a dim mirror image.
float computeSkyWeight(float sinAltitude) {
  float withoutGround = mix(0.35, 1.0, smoothstep(-0.2, 0.0, sinAltitude));
  // 0.0348 is just under sin(2 degrees): behind the ground, the dome ends at an altitude of -2.
  float withGround = clamp(1.0 + sinAltitude / 0.0348, 0.0, 1.0);
  return mix(withoutGround, withGround, groundOpacity);
}
`;
