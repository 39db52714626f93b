import { DITHER_CHUNK } from '../shaders/ditherChunk';
import { formatFloat } from '../shaders/glsl';
import { SKY_COLOR_CHUNK } from '../shaders/skyColorChunk';
import type { LayerShaders } from './layer';

/** Ridge 0 is the farthest. */
export const RIDGE_COUNT = 6;

/** Every profile is a sum of whole harmonics of the azimuth, so the landscape has no seam. */
const vertexShader = /* glsl */ `
${SKY_COLOR_CHUNK}
uniform vec3 groundColor;
uniform float firstAzimuthDeg;
// Degrees from firstAzimuthDeg, the ridge's index, and a level: -1 is the top of the ridge's crest
// band, 0 the ridge and 1 the nadir.
in vec3 position;
// Crests and slopes are two programs, whose shared edges must coincide.
invariant gl_Position;
out vec4 slopeColor;
out vec4 ridgeColor;
out vec3 treeColor;
out vec4 backgroundColor;
out vec4 treeSpace; // x, y and the trees' height in units of their spacing, and pixels a unit.
flat out float treeCount;

// The share of an object's light that shows through the ground.
const float TRANSMITTANCE = 0.2;
// Keeps the ridges apart at night and without an atmosphere.
const vec3 MIN_HAZE_COLOR = vec3(0.07, 0.096, 0.15);
const vec3 HILLTOP_TINT = vec3(1.4, 1.2, 1.05);
const vec3 VALLEY_TINT = vec3(0.72, 0.82, 0.8);
const vec3 TREE_TINT = vec3(0.38, 0.58, 0.7);

float computeWaves(float azimuthRad, float ridge, vec3 harmonics, vec3 phaseSteps) {
  vec3 cycleCounts =
    floor(harmonics * (1.0 + 0.3 * (${formatFloat(RIDGE_COUNT - 1)} - ridge)) + 0.01);
  return dot(sin(cycleCounts * azimuthRad + phaseSteps * (ridge + 1.0)), vec3(0.55, 0.3, 0.15));
}

// Each ridge is nearer than the last by the same factor, and so lower and larger.
float computeRidgeScaleDeg(float ridge) {
  return 1.5 * pow(1.92, ridge);
}

float computeRidgeAltitudeDeg(float azimuthRad, float ridge) {
  float relief = ridge == 0.0 ? 0.5 : 0.3 - 0.035 * ridge;
  float waves = computeWaves(azimuthRad, ridge, vec3(3.0, 7.0, 13.0), vec3(2.6, 1.3, 4.1));
  return 2.3 - computeRidgeScaleDeg(ridge) * (1.0 + relief * waves);
}

// Returns 0 on open ground and 1 in a full-grown forest. The farthest ridge is bare.
float computeForest(float azimuthRad, float ridge) {
  float waves = computeWaves(azimuthRad, ridge, vec3(5.0, 9.0, 17.0), vec3(0.9, 4.4, 2.2));
  return sign(ridge) * clamp(0.95 - 0.19 * ridge + 1.3 * waves, 0.0, 1.0);
}

// Haze grows with distance, and gathers in the valley, where descent is 1.
vec3 computeLandColor(vec3 skyColor, vec3 tint, float ridge, float descent) {
  float hazeWeight = 0.82 * pow(0.6, ridge - 0.4 * descent);
  vec3 hazeColor = 0.42 * skyColor + (0.36 * zenithColor + 0.2 * groundColor) * skyBrightness;
  return mix(groundColor * tint * skyBrightness, max(hazeColor, MIN_HAZE_COLOR), hazeWeight);
}

// Objects show through the ground, but the sky's own light does not.
vec4 computeBlendColor(vec3 landColor, vec3 leakedColor) {
  return groundOpacity * vec4(applyNightMode(max(landColor - leakedColor, 0.0)), 1.0 - TRANSMITTANCE);
}

void main() {
  float azimuthDeg = firstAzimuthDeg + position.x;
  float azimuthRad = radians(mod(azimuthDeg, 360.0));
  float ridge = position.y;
  float level = position.z;
  float ridgeDeg = computeRidgeAltitudeDeg(azimuthRad, ridge);
  float forest = computeForest(azimuthRad, ridge);

  // The crest band holds the trees and 0.3 degrees for their antialiased edge. It never reaches
  // the ridge behind.
  treeCount = floor(360.0 / (0.14 * computeRidgeScaleDeg(ridge) + 0.25));
  float spacingDeg = 360.0 / treeCount;
  float headroomDeg =
    ridge == 0.0 ? 90.0 : computeRidgeAltitudeDeg(azimuthRad, ridge - 1.0) - ridgeDeg;
  float crestDeg = min(0.3 + 1.45 * spacingDeg * sqrt(forest), headroomDeg);
  float altitudeDeg = level < 0.0 ? ridgeDeg + crestDeg : mix(ridgeDeg, -90.0, level);

  vec2 bearing = vec2(sin(azimuthRad), cos(azimuthRad));
  vec3 skyColor = computeSkyColor(vec3(bearing, 0.01));
  vec3 hillTint =
    mix(mix(TREE_TINT, HILLTOP_TINT, min(ridge / 3.0, 1.0)), TREE_TINT, sqrt(max(level, 0.0)));
  vec3 leakedColor = TRANSMITTANCE * skyColor * computeSkyWeight(radians(altitudeDeg));
  ridgeColor = computeBlendColor(computeLandColor(skyColor, hillTint, ridge, 0.0), leakedColor);
  treeColor = computeBlendColor(computeLandColor(skyColor, TREE_TINT, ridge, 0.0), leakedColor).rgb;
  backgroundColor = sign(ridge)
    * computeBlendColor(computeLandColor(skyColor, VALLEY_TINT, ridge - 1.0, 1.0), leakedColor);
  slopeColor = level < 0.0 ? backgroundColor : ridgeColor;

  float altitudeRad = radians(altitudeDeg);
  vec3 viewDirection = horizontalToView * vec3(bearing * cos(altitudeRad), sin(altitudeRad));
  treeSpace = vec4(
    vec3(azimuthDeg, altitudeDeg - ridgeDeg, crestDeg - 0.3) / spacingDeg,
    radians(spacingDeg) * computePointsPerRadian(viewDirection) * pixelRatio);
  gl_Position = computeClipPosition(viewDirection, vec2(0.0));
}
`;

/** The ground between the crests. It covers many pixels, so it only interpolates a color. */
export const SLOPE_SHADERS: LayerShaders = {
  vertexShader,
  fragmentShader: /* glsl */ `
${DITHER_CHUNK}
in vec4 slopeColor;

void main() {
  fragmentColor = vec4(applyDither(slopeColor.rgb), slopeColor.a);
}
`,
};

/** The narrow band above each ridge. Its trees are distance functions, sharp at any zoom. */
export const CREST_SHADERS: LayerShaders = {
  vertexShader,
  fragmentShader: /* glsl */ `
${DITHER_CHUNK}
in vec4 ridgeColor;
in vec3 treeColor;
in vec4 backgroundColor;
in vec4 treeSpace;
flat in float treeCount;

// Returns the distance into the nearest tree of a row.
float measureTreeRow(float rowX, float maxHeight) {
  float cell = floor(mod(rowX, treeCount));
  vec2 random = fract(cell * vec2(0.1031, 0.1137));
  random = fract(random * (random.yx + 33.33) * 7.7);
  float height = max(mix(0.5, 1.0, random.x) * maxHeight, 1e-3);
  vec2 point = vec2(abs(fract(rowX) - 0.4 - 0.2 * random.y), treeSpace.y) / height;

  float depth = 1.0 - point.y;
  float tier = fract(6.0 * depth);
  float conifer = depth * (0.16 + 0.11 * min(tier, 5.0 - 5.0 * tier)) - point.x;
  // Two rounded lobes, of which the lower is the wider.
  float broadleaf =
    max(0.17 - distance(point, vec2(0.0, 0.38)), 0.17 - distance(point, vec2(0.1, 0.16)));
  return height * (random.y < 0.7 ? conifer : broadleaf);
}

void main() {
  float insideTrees = max(
    measureTreeRow(treeSpace.x, treeSpace.z),
    measureTreeRow(treeSpace.x + 37.5, 0.8 * treeSpace.z));
  float treeCoverage = clamp(insideTrees * treeSpace.w + 0.5, 0.0, 1.0);
  vec4 color = mix(backgroundColor, vec4(treeColor, ridgeColor.a), treeCoverage);
  color = mix(color, ridgeColor, clamp(1.0 - treeSpace.y * treeSpace.w, 0.0, 1.0));
  fragmentColor = vec4(applyDither(color.rgb), color.a);
}
`,
};
