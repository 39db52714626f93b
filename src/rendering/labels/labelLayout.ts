import type { Viewport } from '../types';
import { getShapedText, type Label } from './label';
import type { LabelSlot } from './labelStyles';

const LINE_HEIGHT_EM = 1.2;
const ANCHOR_GAP_PT = 4;
/** A label needs more free space to take a slot than to keep it, so it does not flicker. */
const KEEP_MARGIN_PT = 1;
const ENTER_MARGIN_PT = 4;

/** In points from the view's top left. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface OwnedBox extends Box {
  label: Label;
}

export interface LabelPlacement extends OwnedBox {
  slot: LabelSlot;
  fontSizePt: number;
  /** From the anchor to the middle of the box's left edge, with y down. */
  offsetXPt: number;
  offsetYPt: number;
}

/** Returns the placement of `label` in `slot` at its current `screenPosition`. */
export const computePlacement = (
  label: Label,
  slot: LabelSlot,
  fontScale: number,
): LabelPlacement => {
  const fontSizePt = label.style.fontSizePt * fontScale;
  const widthPt = getShapedText(label).widthEm * fontSizePt;
  const heightPt = LINE_HEIGHT_EM * fontSizePt;
  const distancePt =
    (label.clearancePt + ANCHOR_GAP_PT + slot.distanceLines * heightPt) *
    (slot.x !== 0 && slot.y !== 0 ? Math.SQRT1_2 : 1);
  const offsetXPt = slot.x * (distancePt + widthPt / 2) - widthPt / 2;
  const offsetYPt = slot.y * (distancePt + heightPt / 2);
  const left = label.screenPosition.x + offsetXPt;
  const top = label.screenPosition.y + offsetYPt - heightPt / 2;
  const right = left + widthPt;
  const bottom = top + heightPt;
  return { label, left, top, right, bottom, slot, fontSizePt, offsetXPt, offsetYPt };
};

/** Returns whether `box` is within `marginPt` of any of `boxes`, except that of `ignoredLabel`. */
export const hasCollision = (
  box: Box,
  boxes: OwnedBox[],
  marginPt: number,
  ignoredLabel?: Label,
): boolean => {
  const left = box.left - marginPt;
  const top = box.top - marginPt;
  const right = box.right + marginPt;
  const bottom = box.bottom + marginPt;
  for (let index = 0; index < boxes.length; index += 1) {
    const other = boxes[index]!;
    const isOverlapping =
      other.top < bottom && other.bottom > top && other.left < right && other.right > left;
    if (isOverlapping && other.label !== ignoredLabel) return true;
  }
  return false;
};

const isBoxInside = (box: Box, viewport: Viewport, marginPt: number): boolean =>
  box.left >= marginPt &&
  box.top >= marginPt &&
  box.right <= viewport.widthPt - marginPt &&
  box.bottom <= viewport.heightPt - marginPt;

const createObjectBox = (label: Label): OwnedBox => {
  const { screenPosition, clearancePt } = label;
  return {
    label,
    left: screenPosition.x - clearancePt,
    top: screenPosition.y - clearancePt,
    right: screenPosition.x + clearancePt,
    bottom: screenPosition.y + clearancePt,
  };
};

/**
 * Gives each of `labels`, in order, its first free slot. It keeps its slot of `previousSlots` while
 * that is free and no nearer one is. A label with no free slot is left out.
 */
export const layOutLabels = (
  labels: Label[],
  previousSlots: ReadonlyMap<Label, LabelSlot>,
  viewport: Viewport,
  fontScale: number,
): LabelPlacement[] => {
  const occupiedBoxes = labels.filter(({ style }) => style.isEssential).map(createObjectBox);

  const trySlot = (
    label: Label,
    slot: LabelSlot,
    marginPt: number,
    mayCrossEdge: boolean,
  ): LabelPlacement | null => {
    const placement = computePlacement(label, slot, fontScale);
    const isFree =
      (mayCrossEdge || isBoxInside(placement, viewport, marginPt)) &&
      !hasCollision(placement, occupiedBoxes, marginPt, label);
    return isFree ? placement : null;
  };

  const findPlacement = (label: Label, mayCrossEdge: boolean): LabelPlacement | null => {
    const previousSlot = previousSlots.get(label);
    const kept = previousSlot ? trySlot(label, previousSlot, KEEP_MARGIN_PT, mayCrossEdge) : null;
    for (const slot of label.style.slots) {
      if (kept && kept.slot.distanceLines <= slot.distanceLines) break;
      const placement = trySlot(label, slot, ENTER_MARGIN_PT, mayCrossEdge);
      if (placement) return placement;
    }
    return kept;
  };

  const placements: LabelPlacement[] = [];
  for (const label of labels) {
    const placement =
      findPlacement(label, false) ?? (label.style.isEssential ? findPlacement(label, true) : null);
    if (placement) {
      placements.push(placement);
      occupiedBoxes.push(placement);
    }
  }
  return placements;
};
