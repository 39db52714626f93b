import { Mesh, NoBlending, RepeatWrapping } from 'three';

import { createRange } from '../range';
import { DITHER_CHUNK } from '../shaders/ditherChunk';
import { SKY_COLOR_CHUNK } from '../shaders/skyColorChunk';
import { STAR_APPEARANCE_CHUNK } from '../starAppearance';
import { createDomeGeometry } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

const AZIMUTH_STEP_DEG = 5;
/** Rings are closest near the horizon, where the color changes fastest. */
const UPPER_RING_ALTITUDES_DEG = [
  ...createRange(90, 22, -4),
  19,
  16,
  13.5,
  11,
  9,
  7,
  5.5,
  4,
  2.5,
  1,
  0,
  -2,
];
/** The ground hides these rings. */
const LOWER_RING_ALTITUDES_DEG = [-4, -7, ...createRange(-10, -90, -5)];
const UPPER_INDEX_COUNT = 6 * (UPPER_RING_ALTITUDES_DEG.length - 1) * (360 / AZIMUTH_STEP_DEG);

const MILKY_WAY_BRIGHTNESS = 0.62;

const vertexShader = /* glsl */ `
${SKY_COLOR_CHUNK}
${STAR_APPEARANCE_CHUNK}
uniform float atmosphereOpacity;
uniform float milkyWayBrightness;
in vec3 position;
out vec3 skyColor;
out float milkyWayWeight;
flat out vec3 milkyWayTint;
out vec3 mapCoordinates;
flat out float seamDistance;

// J2000 directions. The second lies between the two Clouds.
const vec3 GALACTIC_POLE = vec3(-0.8677, -0.1981, 0.456);
const vec3 MAGELLANIC_CLOUDS = vec3(0.17, 0.21, -0.963);

// Returns 0 where the map is black, which spares those pixels the texture lookup.
float computeMapMask(vec3 j2000) {
  return max(
    1.0 - smoothstep(0.36, 0.54, abs(dot(j2000, GALACTIC_POLE))),
    smoothstep(0.92, 0.95, dot(j2000, MAGELLANIC_CLOUDS)));
}

void main() {
  float skyWeight = computeSkyWeight(position.z);
  skyColor = applyNightMode(computeSkyColor(position) * skyWeight);
  vec3 j2000 = position * j2000ToHorizontal;
  milkyWayTint = applyNightMode(vec3(1.0));
  milkyWayWeight = milkyWayBrightness * computeMapMask(j2000) * mix(1.0, skyWeight, groundOpacity)
    * exp(-1.1 * computeExtinctionMag(position.z, atmosphereOpacity));

  // u jumps at the map's edge. x jumps there and y on the opposite side of the sky, and each
  // triangle uses the one that is continuous across it.
  float u = 0.25 - atan(j2000.y, j2000.x + 1e-9) / radians(360.0);
  float v = acos(clamp(j2000.z, -1.0, 1.0)) / radians(180.0);
  mapCoordinates = vec3(fract(u), fract(u + 0.5) - 0.5, v);
  seamDistance = abs(mapCoordinates.y);

  gl_Position = computeClipPosition(horizontalToView * position, vec2(0.0));
}
`;

const fragmentShader = /* glsl */ `
${DITHER_CHUNK}
uniform sampler2D milkyWayMap;
in vec3 skyColor;
in float milkyWayWeight;
flat in vec3 milkyWayTint;
in vec3 mapCoordinates;
flat in float seamDistance;

void main() {
  vec3 color = skyColor;
  if (milkyWayWeight > 0.0) {
    vec2 uv = seamDistance > 0.25 ? mapCoordinates.xz : mapCoordinates.yz;
    color += milkyWayWeight * milkyWayTint * textureLod(milkyWayMap, uv, 0.0).rgb;
  }
  fragmentColor = vec4(applyDither(color), 1.0);
}
`;

export interface SkyLayer extends Layer {
  /** Switches to the low-resolution Milky Way and frees the large texture. */
  reduceResolution(): void;
}

/** The atmosphere and the Milky Way: the only pass that covers the whole screen. */
export const createSkyLayer = ({ textures, sharedUniforms }: LayerContext): SkyLayer => {
  textures.milkyWay.wrapS = RepeatWrapping;
  textures.milkyWayLow.wrapS = RepeatWrapping;
  const uniforms = { milkyWayMap: { value: textures.milkyWay }, milkyWayBrightness: { value: 0 } };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  material.blending = NoBlending;
  const geometry = createDomeGeometry(
    [...UPPER_RING_ALTITUDES_DEG, ...LOWER_RING_ALTITUDES_DEG],
    AZIMUTH_STEP_DEG,
  );

  return {
    object: new Mesh(geometry, material),
    update({ opacities, darkness }) {
      uniforms.milkyWayBrightness.value = MILKY_WAY_BRIGHTNESS * opacities.milkyWay * darkness;
      geometry.setDrawRange(0, opacities.horizon === 1 ? UPPER_INDEX_COUNT : Infinity);
    },
    reduceResolution() {
      uniforms.milkyWayMap.value = textures.milkyWayLow;
      textures.milkyWay.dispose();
    },
  };
};
