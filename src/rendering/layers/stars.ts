import { Points } from 'three';

import { J2000_UTC_MS, JULIAN_YEAR_MS } from '@/astronomy/constants';
import { countStarsWithin } from '@/catalog/starCount';

import { STAR_APPEARANCE_CHUNK } from '../starAppearance';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';
import { createStarGeometry } from './starGeometry';

const vertexShader = /* glsl */ `
${STAR_APPEARANCE_CHUNK}
uniform float elapsedYears;
uniform float limitingMagnitude;
uniform float atmosphereOpacity;
uniform float zoomGainMag;
in vec3 position;
in vec4 starData;
flat out vec2 centerPx;
flat out vec3 tint;
flat out vec2 core; // Peak brightness, and the reciprocal of the radius in pixels.
flat out vec2 glow; // The same.

// A narrower core would twinkle as it crosses pixels.
const float MIN_RADIUS_PX = 1.3;

vec3 applyProperMotion(vec3 direction, vec2 masPerYear) {
  vec3 east = normalize(vec3(-direction.y, direction.x, 0.0));
  vec2 offsetRad = masPerYear * elapsedYears * radians(1.0 / 3.6e6);
  return direction + offsetRad.x * east + offsetRad.y * cross(direction, east);
}

vec3 computeTint(float bvColor) {
  vec3 color = mix(vec3(0.6, 0.73, 1.0), vec3(0.96, 0.96, 1.0), smoothstep(-0.3, 0.45, bvColor));
  color = mix(color, vec3(1.0, 0.87, 0.66), smoothstep(0.35, 1.1, bvColor));
  return mix(color, vec3(1.0, 0.64, 0.38), smoothstep(1.0, 1.9, bvColor));
}

void main() {
  vec3 direction = convertJ2000ToHorizontal(applyProperMotion(position, starData.zw));
  float magnitude = starData.x + computeExtinctionMag(direction.z, atmosphereOpacity);
  float contrastMag = limitingMagnitude - magnitude;
  float visibility = smoothstep(0.0, 1.5, contrastMag);
  float drawnMagnitude = magnitude - zoomGainMag;

  float trueRadiusPx = computeStarRadiusPt(magnitude, zoomGainMag) * pixelRatio;
  float radiusPx = max(trueRadiusPx, MIN_RADIUS_PX);
  float peak = min(exp(0.52 * (3.9 - drawnMagnitude)), 3.0) * trueRadiusPx / radiusPx;
  float glowWeight =
    (1.0 - smoothstep(-0.5, 4.0, drawnMagnitude)) * smoothstep(1.0, 5.0, contrastMag);
  float extentPx = radiusPx * mix(1.35, 4.5, sqrt(glowWeight));
  core = vec2(peak * visibility, 1.0 / radiusPx);
  glow = vec2(0.5 * glowWeight, 1.0 / extentPx);
  // The eye sees little color in faint stars.
  tint =
    mix(computeTint(starData.y), vec3(0.86, 0.9, 1.0), 0.5 * smoothstep(2.5, 6.0, drawnMagnitude));

  // Some GPUs drop a point whose center is off the screen, and they round its position
  // differently. So the point is kept on the screen, and the profile is measured from centerPx.
  vec2 halfViewportPx = halfViewportPt * pixelRatio;
  vec2 offsetPx = projectToPoints(horizontalToView * direction) * pixelRatio;
  vec2 pointOffsetPx = clamp(offsetPx, 0.5 - halfViewportPx, halfViewportPx - 0.5);
  centerPx = halfViewportPx + offsetPx;
  bool isVisible = visibility > 0.0 && distance(offsetPx, pointOffsetPx) < extentPx;
  gl_Position = isVisible ? vec4(pointOffsetPx / halfViewportPx, 0.0, 1.0) : CULLED_POSITION;
  gl_PointSize = 2.0 * extentPx + 1.0;
}
`;

const fragmentShader = /* glsl */ `
flat in vec2 centerPx;
flat in vec3 tint;
flat in vec2 core;
flat in vec2 glow;

void main() {
  float distancePx = distance(gl_FragCoord.xy, centerPx);
  float coreDistance = distancePx * core.y;
  float glowFalloff = max(1.0 - distancePx * glow.y, 0.0);
  float brightness = core.x * exp(-2.6 * coreDistance * coreDistance)
    + glow.x * glowFalloff * glowFalloff * glowFalloff;
  fragmentColor = vec4(applyNightMode(tint * brightness), 0.0);
}
`;

export const createStarLayer = ({ catalog, sharedUniforms }: LayerContext): Layer => {
  const uniforms = { elapsedYears: { value: 0 }, limitingMagnitude: { value: 0 } };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const geometry = createStarGeometry(catalog.stars);

  return {
    object: new Points(geometry, material),
    update({ utcMs, limitingMagnitude, state }) {
      uniforms.elapsedYears.value = (utcMs - J2000_UTC_MS) / JULIAN_YEAR_MS;
      uniforms.limitingMagnitude.value = limitingMagnitude;
      const magLimit = Math.min(state.magLimit, limitingMagnitude);
      geometry.setDrawRange(0, countStarsWithin(catalog.stars, magLimit));
    },
  };
};
