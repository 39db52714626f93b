import { Color, Mesh } from 'three';

import { SKY_COLOR_CHUNK } from '../shaders/skyColorChunk';
import { createDomeGeometry } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

const AZIMUTH_STEP_DEG = 2;
/** The first ring is above the highest peak. */
const RING_ALTITUDES_DEG = [2.4, 1, 0, -2, -5, -9, -14, -20, -27, -40, -62, -90];

// Each vec4 holds one value for each of the four wooded ridges, from far to near. All profiles
// are sums of whole harmonics of the azimuth, so the landscape has no seam.
const vertexShader = /* glsl */ `
${SKY_COLOR_CHUNK}
in vec3 position;
in float azimuthRad;
out vec4 coordinates; // Azimuth, altitude, the mountains' altitude (all in degrees), pixels a degree.
out vec4 heightsDeg; // Above each ridge.
out vec4 forestDensities;
out vec4 haze; // Color, and the weight of the sky that is behind the ground.

const vec3 AIRLESS_HAZE_COLOR = vec3(0.1, 0.125, 0.17);

vec4 computeWaves(vec4 harmonics, vec4 phases) {
  return sin(harmonics * azimuthRad + phases);
}

void main() {
  vec4 peaks = 1.0 - abs(computeWaves(vec4(4.0, 9.0, 17.0, 29.0), vec4(0.6, 2.1, 0.3, 1.2)));
  float mountainsDeg = 0.1 + dot(peaks, vec4(1.0, 0.62, 0.36, 0.16));
  vec4 ridgesDeg = vec4(-0.9, -3.2, -8.0, -19.0)
    + vec4(0.4, 0.9, 1.9, 3.6) * computeWaves(vec4(7.0, 6.0, 5.0, 3.0), vec4(0.4, 2.6, 0.5, 3.6))
    + vec4(0.25, 0.5, 0.8, 1.5) * computeWaves(vec4(18.0, 13.0, 11.0, 7.0), vec4(1.7, 0.2, 4.1, 2.0));
  forestDensities = vec4(0.75, 0.5, 0.2, -0.2)
    + 0.6 * computeWaves(vec4(11.0, 9.0, 8.0, 5.0), vec4(2.0, 0.7, 4.4, 0.9))
    + 0.4 * computeWaves(vec4(29.0, 23.0, 19.0, 12.0), vec4(0.3, 3.3, 1.1, 5.0));

  vec3 viewDirection = horizontalToView * position;
  float altitudeDeg = degrees(asin(clamp(position.z, -1.0, 1.0)));
  float pixelsPerDeg = radians(computePointsPerRadian(viewDirection)) * pixelRatio;
  coordinates = vec4(degrees(azimuthRad), altitudeDeg, mountainsDeg, pixelsPerDeg);
  heightsDeg = altitudeDeg - ridgesDeg;

  vec3 horizonSkyColor = computeSkyColor(vec3(sin(azimuthRad), cos(azimuthRad), 0.01));
  haze = vec4(max(horizonSkyColor, AIRLESS_HAZE_COLOR), computeSkyWeight(position.z));
  gl_Position = computeClipPosition(viewDirection, vec2(0.0));
}
`;

const fragmentShader = /* glsl */ `
uniform vec3 groundColor;
uniform vec3 zenithColor;
uniform float skyBrightness;
uniform float groundOpacity;
in vec4 coordinates;
in vec4 heightsDeg;
in vec4 forestDensities;
in vec4 haze;

// The share of an object's light that shows through the ground.
const float TRANSMITTANCE = 0.2;
const vec3 HORIZON_LINE_COLOR = vec3(0.75, 0.85, 0.95);

// Returns the distance into the nearest tree of a row, in units of the trees' spacing.
float measureTreeRow(vec2 point, float density, float treeCount) {
  float cell = mod(floor(point.x), treeCount);
  vec3 random = fract(cell * vec3(0.1031, 0.1137, 0.0973));
  random = fract(random * (random.yzx + 33.33) * 7.7);
  float height = mix(0.75, 1.5, random.x) * min(0.55 + 0.6 * density, 1.0);
  float x = abs(fract(point.x) - 0.5 + 0.2 * (random.y - 0.5));
  float depth = height - point.y;

  float tier = fract(depth * 5.5 / height + random.y);
  float conifer = depth * (0.17 + 0.1 * min(tier, 5.0 - 5.0 * tier)) - x;
  vec2 crownPoint = vec2(x, point.y) / height;
  float crown = max(0.19 - distance(crownPoint, vec2(0.0, 0.42)), 0.17 - distance(crownPoint, vec2(0.1, 0.2)));
  float broadleaf = height * max(crown, min(0.025 - crownPoint.x, 0.3 - crownPoint.y));
  return random.z < 0.68 ? conifer : broadleaf;
}

// Returns the coverage of a ridge and its trees. spacingDeg divides 360.
float coverRidge(float heightDeg, float density, float spacingDeg) {
  float insideDeg = -heightDeg;
  if (heightDeg > -0.2 && heightDeg < 1.5 * spacingDeg && density > 0.0) {
    // Trees sink into the ridge at the edge of a forest.
    vec2 point = vec2(coordinates.x, heightDeg) / spacingDeg + vec2(0.0, max(0.9 - 4.0 * density, 0.0));
    float treeCount = floor(360.0 / spacingDeg + 0.5);
    float insideTrees = max(
      measureTreeRow(point, density, treeCount),
      measureTreeRow(point + vec2(37.5, 0.12), density, treeCount));
    insideDeg = max(insideDeg, insideTrees * spacingDeg);
  }
  return clamp(insideDeg * coordinates.w + 0.5, 0.0, 1.0);
}

void main() {
  float altitudeDeg = coordinates.y;
  vec4 coverages = vec4(
    coverRidge(heightsDeg.x, forestDensities.x, 0.36),
    coverRidge(heightsDeg.y, forestDensities.y, 0.8),
    coverRidge(heightsDeg.z, forestDensities.z, 1.8),
    coverRidge(heightsDeg.w, forestDensities.w, 4.5));
  // Haze grows with distance, and gathers in the valley below each crest.
  vec4 valleyDepths = clamp(heightsDeg * vec4(-0.4, -0.2, -0.09, -0.03), 0.0, 1.0);
  vec4 hazeWeights = vec4(0.56, 0.34, 0.15, 0.02) + vec4(0.12, 0.14, 0.12, -0.14) * valleyDepths;

  // x is the haze's weight and y the coverage.
  vec2 land = vec2(0.86, clamp((coordinates.z - altitudeDeg) * coordinates.w + 0.5, 0.0, 1.0));
  land = mix(land, vec2(hazeWeights.x, 1.0), coverages.x);
  land = mix(land, vec2(hazeWeights.y, 1.0), coverages.y);
  land = mix(land, vec2(hazeWeights.z, 1.0), coverages.z);
  land = mix(land, vec2(hazeWeights.w, 1.0), coverages.w);

  vec3 hazeColor = 0.42 * haze.rgb + (0.45 * zenithColor + 0.3 * groundColor) * skyBrightness;
  vec3 landColor = groundColor * skyBrightness * (1.0 + 3.0 * min(land.x, 0.0));
  landColor = mix(landColor, hazeColor, max(land.x, 0.0));
  // Objects show through the ground, but the sky's own light does not.
  landColor = max(landColor - TRANSMITTANCE * skyBrightness * haze.a * haze.rgb, 0.0);
  vec4 color = vec4(landColor + computeDither(), 1.0 - TRANSMITTANCE) * land.y;

  float horizonLine = 0.3 * clamp(1.1 - abs(altitudeDeg) * coordinates.w, 0.0, 1.0);
  color = mix(color, vec4(HORIZON_LINE_COLOR, 1.0), horizonLine) * groundOpacity;
  writeColor(color.rgb, color.a);
}
`;

/** Hills, trees and the horizon line, composed in one pass so that no pixel is dimmed twice. */
export const createLandscapeLayer = ({ sharedUniforms }: LayerContext): Layer => {
  const uniforms = { groundColor: { value: new Color() } };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(createDomeGeometry(RING_ALTITUDES_DEG, AZIMUTH_STEP_DEG), material);

  return {
    object: mesh,
    update({ opacities, lighting }) {
      mesh.visible = opacities.horizon > 0;
      uniforms.groundColor.value = lighting.ground;
    },
  };
};
