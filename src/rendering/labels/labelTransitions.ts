import type { SkyView } from '../skyView';
import { advanceFade } from '../timing/layerFades';
import { type Label, locateLabel } from './label';
import { computePlacement, hasCollision, type LabelPlacement, layOutLabels } from './labelLayout';
import type { LabelSlot } from './labelStyles';

export interface DrawnLabel {
  placement: LabelPlacement;
  /** At the time of the layout; the shader continues the fade from there. */
  opacity: number;
  targetOpacity: 0 | 1;
}

/**
 * Lays out `labels` and continues the fades of `previousLabels`, which were laid out `elapsedMs`
 * ago. A label that lost its slot fades out there, unless another label now needs the space.
 */
export const transitionLabels = (
  labels: Label[],
  previousLabels: DrawnLabel[],
  view: SkyView,
  elapsedMs: number,
  isAnimated: boolean,
): DrawnLabel[] => {
  const { fontScale } = view.state;
  const previousSlots = new Map<Label, LabelSlot>();
  for (const { placement, targetOpacity } of previousLabels) {
    if (targetOpacity === 1) previousSlots.set(placement.label, placement.slot);
  }
  const placements = layOutLabels(labels, previousSlots, view.camera.viewport, fontScale);
  const shownLabels = new Map<Label, DrawnLabel>();
  for (const placement of placements) {
    shownLabels.set(placement.label, { placement, opacity: isAnimated ? 0 : 1, targetOpacity: 1 });
  }
  const drawnLabels = [...shownLabels.values()];
  if (!isAnimated) return drawnLabels;

  for (const previous of previousLabels) {
    const { label, slot } = previous.placement;
    const opacity = advanceFade(previous.opacity, previous.targetOpacity, elapsedMs);
    const shownLabel = shownLabels.get(label);
    if (shownLabel?.placement.slot === slot) {
      shownLabel.opacity = opacity;
    } else if (opacity > 0) {
      locateLabel(label, view);
      const placement = computePlacement(label, slot, fontScale);
      if (hasCollision(placement, placements, 0)) continue;
      placements.push(placement);
      drawnLabels.push({ placement, opacity, targetOpacity: 0 });
    }
  }
  return drawnLabels;
};
