import {
  BufferGeometry,
  Float32BufferAttribute,
  LinearMipmapNearestFilter,
  MathUtils,
  Mesh,
  Vector3,
} from 'three';

import { computeSeparationDeg } from '@/astronomy/frames';
import { computeFigureToJ2000 } from '@/catalog/figureFrame';
import type { Catalog } from '@/types/catalog';

import { appendGridIndices } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

const { lerp } = MathUtils;

/** Figures are subdivided into cells of about this size, so that they bend with the sky. */
const CELL_SIZE_DEG = 6;
const DAY_OPACITY = 0.45;

const vertexShader = /* glsl */ `
uniform float figureOpacity;
uniform float groundOpacity;
uniform float selectedIndex;
in vec3 position;
in vec4 tileData; // Atlas u and v, channel index, constellation index.
out vec2 uv;
out float brightness;
flat out vec3 color;
flat out vec3 channelMask;

const vec3 TINT = vec3(0.68, 0.77, 1.0);

void main() {
  vec3 direction = convertJ2000ToHorizontal(position);
  vec3 viewDirection = horizontalToView * direction;
  float centerDistance = length(projectToPoints(viewDirection)) / length(halfViewportPt);
  bool isSelected = tileData.w == selectedIndex;
  // Far from the center, the ground leaves nothing of a figure to see.
  float concealment = isSelected
    ? 0.0
    : groundOpacity * min(-12.0 * direction.z, centerDistance / 0.6);

  float peak = selectedIndex < 0.0 ? 0.42 : 0.28;
  brightness = (isSelected ? 0.56 : mix(peak, 0.14, smoothstep(0.15, 0.9, centerDistance)))
    * (1.0 - smoothstep(0.4, 1.0, concealment));
  color = figureOpacity * applyNightMode(TINT);
  uv = tileData.xy;
  channelMask = vec3(equal(tileData.zzz, vec3(0.0, 1.0, 2.0)));
  gl_Position = computeClipPosition(viewDirection, vec2(0.0));
  // The far plane clips the concealed part, which saves its pixels.
  gl_Position.z = max(gl_Position.z, concealment);
}
`;

const fragmentShader = /* glsl */ `
uniform sampler2D atlas;
in vec2 uv;
in float brightness;
flat in vec3 color;
flat in vec3 channelMask;

void main() {
  fragmentColor = vec4(color * (brightness * dot(texture(atlas, uv).rgb, channelMask)), 0.0);
}
`;

const createFigureGeometry = ({ artTiles, constellations, starsById }: Catalog): BufferGeometry => {
  const positions: number[] = [];
  const tileData: number[] = [];
  const indices: number[] = [];

  for (const { constellationId, channelIndex, atlasBounds, figureBounds } of artTiles) {
    const constellationIndex = constellations.findIndex(({ id }) => id === constellationId);
    const figureToJ2000 = computeFigureToJ2000(constellations[constellationIndex]!, starsById);
    const [left, top, right, bottom] = figureBounds;
    const [atlasLeft, atlasTop, atlasRight, atlasBottom] = atlasBounds;
    const computeDirection = (x: number, y: number): Vector3 =>
      new Vector3(lerp(left, right, x), lerp(top, bottom, y), 1)
        .applyMatrix3(figureToJ2000)
        .normalize();
    const countCells = (start: Vector3, end: Vector3): number =>
      Math.ceil(computeSeparationDeg(start, end) / CELL_SIZE_DEG);
    const columnCount = countCells(computeDirection(0, 0.5), computeDirection(1, 0.5));
    const rowCount = countCells(computeDirection(0.5, 0), computeDirection(0.5, 1));

    appendGridIndices(indices, positions.length / 3, rowCount + 1, columnCount + 1);
    for (let row = 0; row <= rowCount; row += 1) {
      for (let column = 0; column <= columnCount; column += 1) {
        const x = column / columnCount;
        const y = row / rowCount;
        computeDirection(x, y).toArray(positions, positions.length);
        tileData.push(lerp(atlasLeft, atlasRight, x), lerp(atlasTop, atlasBottom, y));
        tileData.push(channelIndex, constellationIndex);
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('tileData', new Float32BufferAttribute(tileData, 4))
    .setIndex(indices);
};

/** The geometry is built, and the atlas uploaded, when the layer is first shown. */
export const createFigureLayer = ({ catalog, textures, sharedUniforms }: LayerContext): Layer => {
  textures.art.generateMipmaps = true;
  textures.art.minFilter = LinearMipmapNearestFilter;
  const uniforms = {
    atlas: { value: textures.art },
    figureOpacity: { value: 0 },
    selectedIndex: { value: -1 },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(new BufferGeometry(), material);

  return {
    object: mesh,
    update({ opacities, darkness, state: { selectedObject } }) {
      mesh.visible = opacities.art > 0;
      if (!mesh.visible) return;

      if (!mesh.geometry.index) mesh.geometry = createFigureGeometry(catalog);
      uniforms.figureOpacity.value = opacities.art * lerp(DAY_OPACITY, 1, darkness);
      uniforms.selectedIndex.value =
        selectedObject?.kind === 'constellation'
          ? catalog.constellations.indexOf(selectedObject)
          : -1;
    },
  };
};
