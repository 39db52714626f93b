import { Mesh, NoBlending, RepeatWrapping } from 'three';

import { createRange } from '../range';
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
out vec3 mapCoordinates;
flat out float seamDistance;

void main() {
  float skyWeight = computeSkyWeight(position.z);
  skyColor = computeSkyColor(position) * skyWeight;
  milkyWayWeight = milkyWayBrightness * mix(1.0, skyWeight, groundOpacity)
    * exp(-1.1 * computeExtinctionMag(position.z, atmosphereOpacity));

  // u jumps at the map's edge. x jumps there and y on the opposite side of the sky, and each
  // triangle uses the one that is continuous across it.
  vec3 j2000 = position * j2000ToHorizontal;
  float u = 0.25 - atan(j2000.y, j2000.x + 1e-9) / radians(360.0);
  float v = acos(clamp(j2000.z, -1.0, 1.0)) / radians(180.0);
  mapCoordinates = vec3(fract(u), fract(u + 0.5) - 0.5, v);
  seamDistance = abs(mapCoordinates.y);

  gl_Position = computeClipPosition(horizontalToView * position, vec2(0.0));
}
`;

const fragmentShader = /* glsl */ `
uniform sampler2D milkyWayMap;
in vec3 skyColor;
in float milkyWayWeight;
in vec3 mapCoordinates;
flat in float seamDistance;

void main() {
  vec3 color = skyColor + computeDither();
  if (milkyWayWeight > 0.0) {
    vec2 uv = seamDistance > 0.25 ? mapCoordinates.xz : mapCoordinates.yz;
    color += milkyWayWeight * textureLod(milkyWayMap, uv, 0.0).rgb;
  }
  writeColor(color, 1.0);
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
