import { Mesh } from 'three';

import { BODIES } from '@/catalog/bodies';

import { GLYPH_ATLAS } from '../labels/glyphAtlas';
import type { LabelController } from '../labels/labelController';
import type { DrawnLabel } from '../labels/labelTransitions';
import { formatFloat } from '../shaders/glsl';
import { SKY_COLOR_CHUNK } from '../shaders/skyColorChunk';
import { FADE_DURATION_MS } from '../timing/layerFades';
import {
  countRuns,
  createLabelGeometry,
  FIRST_BODY_FRAME,
  UNITS_PER_EM,
  UNITS_PER_PT,
} from './labelGeometry';
import { createLayerMaterial, type Layer, type LayerContext } from './layer';

/** expo-gl uploads whole buffers, so they start small and grow on demand. */
const INITIAL_RUN_CAPACITY = 128;
const GROWTH_FACTOR = 1.25;

const formatEm = (lengthPx: number): string => formatFloat(lengthPx / GLYPH_ATLAS.fontSizePx);

const vertexShader = /* glsl */ `
${SKY_COLOR_CHUNK}
uniform vec3 bodyDirections[${BODIES.length}];
uniform float fadeProgress;
in vec3 position; // A corner, and the glyph's index in its run.
in vec4 anchor; // Direction and reference frame.
in vec4 textBox; // Offset of the left edge's middle, font size, target opacity.
in vec4 paint; // Color, and the opacity at the time of the layout.
in vec4 cells;
in vec4 pens;
in vec4 advances; // 0 where the run has no glyph.
out vec2 uv;
flat out vec4 color;
flat out vec2 edge; // Pixels per unit of the distance field, and the outline's opacity.

const vec2 CELL_COUNTS = vec2(${GLYPH_ATLAS.columnCount}, ${GLYPH_ATLAS.rowCount});
const vec2 CELL_SIZE_EM =
  vec2(${formatEm(GLYPH_ATLAS.cellWidthPx)}, ${formatEm(GLYPH_ATLAS.cellHeightPx)});
const float PADDING_EM = ${formatEm(GLYPH_ATLAS.paddingPx)};
// From the top of a cell to the middle of a capital letter.
const float MIDLINE_EM = ${formatEm(GLYPH_ATLAS.baselinePx)} - 0.36;

void main() {
  int frame = int(anchor.w);
  vec3 direction = frame >= ${FIRST_BODY_FRAME}
    ? bodyDirections[max(frame - ${FIRST_BODY_FRAME}, 0)]
    : convertToHorizontal(anchor.xyz, frame);

  vec4 glyphMask = vec4(equal(position.zzzz, vec4(0.0, 1.0, 2.0, 3.0)));
  int cell = int(dot(cells, glyphMask));
  float penEm = dot(pens, glyphMask) / ${formatFloat(UNITS_PER_EM)};
  float advanceEm = dot(advances, glyphMask) / ${formatFloat(UNITS_PER_EM)};
  vec2 quadSizeEm = vec2(min(advanceEm + 2.0 * PADDING_EM, CELL_SIZE_EM.x), CELL_SIZE_EM.y);
  vec2 cellPointEm = (0.5 + 0.5 * position.xy) * quadSizeEm;
  vec2 cellOrigin = vec2(cell % ${GLYPH_ATLAS.columnCount}, cell / ${GLYPH_ATLAS.columnCount});
  uv = (cellOrigin + cellPointEm / CELL_SIZE_EM) / CELL_COUNTS;

  // Against a bright sky, text turns white. Its outline is strongest against a pale one.
  float skyLuminance = computeSkyColor(direction).g;
  float skyLight = smoothstep(0.1, 0.5, skyLuminance);
  float outlineOpacity = 0.55 - 0.25 * skyLight + 0.35 * smoothstep(0.45, 0.8, skyLuminance);
  float opacity = clamp(textBox.w, paint.a / 255.0 - fadeProgress, paint.a / 255.0 + fadeProgress);
  color = vec4(applyNightMode(mix(paint.rgb / 255.0, vec3(1.0), 0.75 * skyLight)), opacity);
  vec3 boxPt = textBox.xyz / ${formatFloat(UNITS_PER_PT)};
  edge = vec2(${formatEm(GLYPH_ATLAS.distanceRangePx)} * boxPt.z * pixelRatio, outlineOpacity);

  vec2 offsetEm = vec2(penEm - PADDING_EM + cellPointEm.x, MIDLINE_EM - cellPointEm.y);
  gl_Position = advanceEm > 0.0
    ? computeClipPosition(horizontalToView * direction, boxPt.xy + offsetEm * boxPt.z)
    : CULLED_POSITION;
}
`;

const fragmentShader = /* glsl */ `
uniform sampler2D atlas;
in vec2 uv;
flat in vec4 color;
flat in vec2 edge;

const float CONTOUR = ${formatFloat(GLYPH_ATLAS.paddingPx / GLYPH_ATLAS.distanceRangePx)};

void main() {
  float field = textureLod(atlas, uv, 0.0).r;
  float fill = clamp((field - CONTOUR) * edge.x + 0.55, 0.0, 1.0);
  float outline = edge.y * smoothstep(0.1, CONTOUR, field);
  fragmentColor = vec4(color.rgb * fill, mix(outline, 1.0, fill)) * color.a;
}
`;

/** Draws the labels of `labelController`. They follow their anchors on the GPU between layouts. */
export const createLabelLayer = (
  labelController: LabelController,
  { catalog, textures, sharedUniforms }: LayerContext,
): Layer => {
  const uniforms = {
    atlas: { value: textures.glyphs },
    bodyDirections: { value: new Float32Array(3 * BODIES.length) },
    fadeProgress: { value: 0 },
  };
  const material = createLayerMaterial({ vertexShader, fragmentShader }, sharedUniforms, uniforms);
  let labelGeometry = createLabelGeometry(INITIAL_RUN_CAPACITY, catalog.bodies);
  const mesh = new Mesh(labelGeometry.geometry, material);
  let uploadedLabels: DrawnLabel[] | null = null;

  const uploadLabels = (drawnLabels: DrawnLabel[]): void => {
    const runCount = countRuns(drawnLabels);
    if (runCount > labelGeometry.runCapacity) {
      mesh.geometry.dispose();
      labelGeometry = createLabelGeometry(Math.ceil(GROWTH_FACTOR * runCount), catalog.bodies);
      mesh.geometry = labelGeometry.geometry;
    }
    labelGeometry.writeLabels(drawnLabels);
    uploadedLabels = drawnLabels;
  };

  return {
    object: mesh,
    update({ bodies }) {
      const drawnLabels = labelController.getDrawnLabels();
      if (drawnLabels !== uploadedLabels) uploadLabels(drawnLabels);
      uniforms.fadeProgress.value = Math.min(
        labelController.getLayoutAgeMs() / FADE_DURATION_MS,
        1,
      );
      bodies.forEach(({ direction }, index) =>
        direction.toArray(uniforms.bodyDirections.value, 3 * index),
      );
    },
  };
};
