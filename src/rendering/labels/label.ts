import { Vector2, Vector3 } from 'three';

import { computeFixedDirection } from '@/astronomy/objectPosition';
import type { SkyObject } from '@/types/catalog';

import {
  computeDrawnDirection,
  computeDrawnRadiusPt,
  computeMarkerRadiusPt,
  hasMarker,
} from '../objectAppearance';
import {
  convertToHorizontal,
  projectHorizontal,
  type ReferenceFrame,
  type SkyView,
} from '../skyView';
import type { LabelStyle } from './labelStyles';
import { type ShapedText, shapeText } from './textShaping';

const CAPITALS_SPACING_EM = 0.12;
const TEXT_SPACING_EM = 0.015;
/** The name of a small constellation stands beside it, and that of a large one within it. */
const MAX_REGION_CLEARANCE_PT = 18;
/** The name of a constellation that is lower than 5° would stand on the ground. */
const MIN_REGION_SIN_ALTITUDE = 0.087;
/** A selected object is often centered, where its label must clear the reticle. */
const MIN_SELECTION_CLEARANCE_PT = 21;

export interface Label {
  text: string;
  style: LabelStyle;
  /** What a tap on the label selects. */
  object: SkyObject | null;
  frame: ReferenceFrame;
  /** Unit vector in `frame`. */
  anchor: Vector3;
  /** Filled in when the label is first shown. */
  shapedText: ShapedText | null;
  /** This and the next two are set by `locateLabel`. */
  screenPosition: Vector2;
  /** The label keeps this far from its anchor. */
  clearancePt: number;
  isBelowHorizon: boolean;
}

export const createLabel = (
  text: string,
  style: LabelStyle,
  frame: ReferenceFrame,
  anchor: Vector3,
  object: SkyObject | null = null,
): Label => ({
  text,
  style,
  object,
  frame,
  anchor,
  shapedText: null,
  screenPosition: new Vector2(),
  clearancePt: 0,
  isBelowHorizon: false,
});

export const getShapedText = (label: Label): ShapedText =>
  (label.shapedText ??= label.style.isSpacedCapitals
    ? shapeText(label.text.toUpperCase(), CAPITALS_SPACING_EM)
    : shapeText(label.text, TEXT_SPACING_EM));

const direction = new Vector3();

const computeClearancePt = (object: SkyObject, drawnDirection: Vector3, view: SkyView): number => {
  const radiusPt = computeDrawnRadiusPt(object, drawnDirection, view);
  if (!hasMarker(object)) return Math.min(radiusPt, MAX_REGION_CLEARANCE_PT);
  if (object !== view.state.selectedObject) return radiusPt;
  return Math.max(computeMarkerRadiusPt(radiusPt), MIN_SELECTION_CLEARANCE_PT);
};

/** Updates the members of `label` that depend on `view`. */
export const locateLabel = (label: Label, view: SkyView): void => {
  const { object, anchor } = label;
  if (object?.kind === 'body') computeDrawnDirection(object, view, anchor);
  if (object?.kind === 'star') computeFixedDirection(object, view.utcMs, anchor);

  convertToHorizontal(direction.copy(anchor), label.frame, view.camera);
  projectHorizontal(direction, view.camera, label.screenPosition);
  label.isBelowHorizon = direction.z < (object && !hasMarker(object) ? MIN_REGION_SIN_ALTITUDE : 0);
  if (object) label.clearancePt = computeClearancePt(object, direction, view);
};
