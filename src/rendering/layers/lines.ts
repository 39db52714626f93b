import {
  BufferGeometry,
  Float32BufferAttribute,
  MathUtils,
  Mesh,
  Uint16BufferAttribute,
  type Vector3,
} from 'three';

import type { Catalog, SkyObject } from '@/types/catalog';

import { parseColor, SELECTION_COLOR } from '../color';
import type { ReferenceFrame } from '../skyView';
import { STAR_APPEARANCE_CHUNK } from '../starAppearance';
import type { LayerOpacities } from '../timing/layerFades';
import { appendGridIndices } from './geometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

export interface Polyline {
  points: Vector3[];
  /** If the points are stars, their magnitudes: the line stops short of each. */
  starMagnitudes?: number[];
  /** Index into the result of `getOwners`. */
  ownerIndex?: number;
}

export interface LineSet {
  layerName: keyof LayerOpacities;
  frame: ReferenceFrame;
  colorHex: string;
  nightOpacity: number;
  dayOpacity: number;
  widthPt: number;
  createPolylines(catalog: Catalog): Polyline[];
  /** Returns the objects whose lines are highlighted while they are selected. */
  getOwners?(catalog: Catalog): SkyObject[];
}

const vertexShader = /* glsl */ `
${STAR_APPEARANCE_CHUNK}
uniform int frame;
uniform vec3 lineColor;
uniform vec3 selectionColor;
uniform float lineOpacity;
uniform float widthPt;
uniform float selectedIndex;
uniform float zoomGainMag;
in vec3 position;
in vec4 neighbor; // w is 1 for the next point and -1 for the previous one.
in vec4 lineData; // Side (-1 or 1), owner index, 1 at a star, and that star's magnitude.
flat out vec4 color;
flat out float extentPx;
out float offsetPx;

const float STAR_GAP_PT = 3.0;

void main() {
  vec3 viewDirection = horizontalToView * convertToHorizontal(position, frame);
  vec3 neighborDirection = horizontalToView * convertToHorizontal(neighbor.xyz, frame);
  vec2 segmentPt = projectToPoints(neighborDirection) - projectToPoints(viewDirection);
  float lengthPt = max(length(segmentPt), 1e-4);
  vec2 tangent = segmentPt / lengthPt;
  vec2 normal = neighbor.w * vec2(-tangent.y, tangent.x);
  float gapPt = lineData.z * (1.3 * computeStarRadiusPt(lineData.w, zoomGainMag) + STAR_GAP_PT);

  bool isSelected = lineData.y == selectedIndex;
  float widthPx = (isSelected ? 1.5 : widthPt) * pixelRatio;
  // A line adds its light. Blended over the sky, it would vanish where the two are equally pale.
  color = isSelected ? 0.8 * vec4(selectionColor, 1.0) : vec4(lineOpacity * lineColor, 0.0);
  // A line thinner than a pixel is drawn one pixel wide and fainter.
  color *= min(widthPx, 1.0);
  color.rgb = applyNightMode(color.rgb);
  extentPx = 0.5 * max(widthPx, 1.0) + 0.5;
  offsetPx = lineData.x * extentPx;

  vec2 offsetPt = tangent * min(gapPt, 0.5 * lengthPt) + normal * offsetPx / pixelRatio;
  bool isVisible = isSelected || lineOpacity > 0.0;
  gl_Position = isVisible ? computeClipPosition(viewDirection, offsetPt) : CULLED_POSITION;
}
`;

const fragmentShader = /* glsl */ `
flat in vec4 color;
flat in float extentPx;
in float offsetPx;

void main() {
  fragmentColor = color * clamp(extentPx - abs(offsetPx), 0.0, 1.0);
}
`;

/** Each point becomes two vertices, which the shader moves to either side of the line. */
const createLineGeometry = (polylines: Polyline[]): BufferGeometry => {
  const positions: number[] = [];
  const neighbors: number[] = [];
  const lineData: number[] = [];
  const indices: number[] = [];
  for (const { points, starMagnitudes, ownerIndex = 0 } of polylines) {
    appendGridIndices(indices, positions.length / 3, points.length, 2);
    points.forEach(({ x, y, z }, index) => {
      const step = index === points.length - 1 ? -1 : 1;
      const neighbor = points[index + step]!;
      for (let side = -1; side <= 1; side += 2) {
        positions.push(x, y, z);
        neighbors.push(neighbor.x, neighbor.y, neighbor.z, step);
        lineData.push(side, ownerIndex, starMagnitudes ? 1 : 0, starMagnitudes?.[index] ?? 0);
      }
    });
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('neighbor', new Float32BufferAttribute(neighbors, 4))
    .setAttribute('lineData', new Float32BufferAttribute(lineData, 4))
    .setIndex(new Uint16BufferAttribute(indices, 1));
};

/** The geometry is built when the layer is first shown. */
export const createLineLayer = (
  lineSet: LineSet,
  { catalog, sharedUniforms }: LayerContext,
): Layer => {
  const owners = lineSet.getOwners?.(catalog) ?? [];
  const uniforms = {
    frame: { value: lineSet.frame },
    lineColor: { value: parseColor(lineSet.colorHex) },
    selectionColor: { value: SELECTION_COLOR },
    lineOpacity: { value: 0 },
    widthPt: { value: lineSet.widthPt },
    selectedIndex: { value: -1 },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  const mesh = new Mesh(new BufferGeometry(), material);

  return {
    object: mesh,
    update({ opacities, darkness, state: { selectedObject } }) {
      const opacity = opacities[lineSet.layerName];
      const selectedIndex = selectedObject ? owners.indexOf(selectedObject) : -1;
      mesh.visible = opacity > 0 || selectedIndex >= 0;
      if (!mesh.visible) return;

      if (!mesh.geometry.index)
        mesh.geometry = createLineGeometry(lineSet.createPolylines(catalog));
      uniforms.lineOpacity.value =
        opacity * MathUtils.lerp(lineSet.dayOpacity, lineSet.nightOpacity, darkness);
      uniforms.selectedIndex.value = selectedIndex;
    },
  };
};
