import { BufferGeometry, Color, Float32BufferAttribute, Mesh } from 'three';

import { createRange } from '../range';
import { CREST_SHADERS, RIDGE_COUNT, SLOPE_SHADERS } from './landscapeShaders';
import { createLayerMaterial, type Layer, type LayerContext, type LayerShaders } from './layer';
import { createSectorIndices, findVisibleSector } from './sector';

const AZIMUTH_STEP_DEG = 2;
/** Above the highest treetop. */
const MAX_ALTITUDE_DEG = 3;

/** The vertex shader describes the levels. */
type Ring = [ridge: number, level: number];

/** From the top down: each ridge's crest band, then the rings that lead to the nadir. */
const RINGS: Ring[] = [
  ...createRange(0, RIDGE_COUNT - 1, 1).flatMap((ridge): Ring[] => [
    [ridge, -1],
    [ridge, 0],
  ]),
  ...[0.15, 0.35, 0.65, 1].map((level): Ring => [RIDGE_COUNT - 1, level]),
];

/** Band i lies between rings i and i + 1. */
const BANDS = createRange(0, RINGS.length - 2, 1);
const isCrestBand = (band: number): boolean => RINGS[band]![1] < 0;

/** Wooded hills. Their bands tile the ground without overlap, so no pixel is dimmed twice. */
export const createLandscapeLayers = ({ sharedUniforms }: LayerContext): Layer[] => {
  const positions: number[] = [];
  for (const azimuthDeg of createRange(0, 360, AZIMUTH_STEP_DEG)) {
    for (const ring of RINGS) positions.push(azimuthDeg, ring[0], ring[1]);
  }

  const createBandLayer = (shaders: LayerShaders, bands: number[]): Layer => {
    const uniforms = { groundColor: { value: new Color() }, firstAzimuthDeg: { value: 0 } };
    const geometry = new BufferGeometry()
      .setAttribute('position', new Float32BufferAttribute(positions, 3))
      .setIndex(createSectorIndices(bands, RINGS.length, AZIMUTH_STEP_DEG));
    const mesh = new Mesh(geometry, createLayerMaterial(shaders, sharedUniforms, uniforms));
    return {
      object: mesh,
      update({ opacities, lighting, camera }) {
        const sector = findVisibleSector(camera, MAX_ALTITUDE_DEG, AZIMUTH_STEP_DEG);
        mesh.visible = opacities.horizon > 0;
        geometry.setDrawRange(0, 6 * bands.length * sector.columnCount);
        uniforms.firstAzimuthDeg.value = sector.firstAzimuthDeg;
        uniforms.groundColor.value = lighting.ground;
      },
    };
  };

  return [
    createBandLayer(
      SLOPE_SHADERS,
      BANDS.filter((band) => !isCrestBand(band)),
    ),
    createBandLayer(CREST_SHADERS, BANDS.filter(isCrestBand)),
  ];
};
