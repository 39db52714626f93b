import { DynamicDrawUsage, InstancedBufferAttribute, InstancedBufferGeometry } from 'three';

import type { Body } from '@/types/catalog';

import { getShapedText } from '../labels/label';
import type { DrawnLabel } from '../labels/labelTransitions';
import { setQuads } from './geometry';

/** An instance is a run of four glyphs that share their label's data, which keeps uploads small. */
const RUN_LENGTH = 4;

/** Lengths are uploaded as integers in these units. */
export const UNITS_PER_PT = 16;
export const UNITS_PER_EM = 200;
/** The label of the body with index i has this value plus i in place of a reference frame. */
export const FIRST_BODY_FRAME = 3;

export interface LabelGeometry {
  geometry: InstancedBufferGeometry;
  runCapacity: number;
  writeLabels(drawnLabels: DrawnLabel[]): void;
}

export const countRuns = (drawnLabels: DrawnLabel[]): number =>
  drawnLabels.reduce(
    (count, { placement }) =>
      count + Math.ceil(getShapedText(placement.label).glyphs.length / RUN_LENGTH),
    0,
  );

/** The vertex shader of the label layer describes the attributes. */
export const createLabelGeometry = (runCapacity: number, bodies: Body[]): LabelGeometry => {
  const valueCount = 4 * runCapacity;
  const anchor = new Float32Array(valueCount);
  const textBox = new Int16Array(valueCount);
  const paint = new Uint8Array(valueCount);
  const cells = new Uint8Array(valueCount);
  const pens = new Uint16Array(valueCount);
  const advances = new Uint8Array(valueCount);

  const geometry = setQuads(new InstancedBufferGeometry(), RUN_LENGTH);
  const attributes = Object.entries({ anchor, textBox, paint, cells, pens, advances }).map(
    ([name, values]) => {
      const attribute = new InstancedBufferAttribute(values, 4).setUsage(DynamicDrawUsage);
      geometry.setAttribute(name, attribute);
      return attribute;
    },
  );

  const writeLabel = ({ placement, opacity, targetOpacity }: DrawnLabel): void => {
    const { label } = placement;
    const { x, y, z } = label.anchor;
    const { r, g, b } = label.style.color;
    const frame =
      label.object?.kind === 'body' ? FIRST_BODY_FRAME + bodies.indexOf(label.object) : label.frame;
    const { glyphs } = getShapedText(label);
    const firstOffset = 4 * geometry.instanceCount;

    for (let index = 0; index < glyphs.length; index += 1) {
      const offset = firstOffset + index;
      const glyph = glyphs[index]!;
      cells[offset] = glyph.cellIndex;
      pens[offset] = glyph.penEm * UNITS_PER_EM;
      advances[offset] = glyph.advanceEm * UNITS_PER_EM;
    }
    for (let offset = firstOffset; offset < firstOffset + glyphs.length; offset += RUN_LENGTH) {
      anchor[offset] = x;
      anchor[offset + 1] = y;
      anchor[offset + 2] = z;
      anchor[offset + 3] = frame;
      textBox[offset] = placement.offsetXPt * UNITS_PER_PT;
      textBox[offset + 1] = -placement.offsetYPt * UNITS_PER_PT;
      textBox[offset + 2] = placement.fontSizePt * UNITS_PER_PT;
      textBox[offset + 3] = targetOpacity;
      paint[offset] = 255 * r;
      paint[offset + 1] = 255 * g;
      paint[offset + 2] = 255 * b;
      paint[offset + 3] = 255 * opacity;
      geometry.instanceCount += 1;
    }
  };

  return {
    geometry,
    runCapacity,
    writeLabels(drawnLabels) {
      geometry.instanceCount = 0;
      advances.fill(0);
      drawnLabels.forEach(writeLabel);
      for (const attribute of attributes) attribute.needsUpdate = true;
    },
  };
};
