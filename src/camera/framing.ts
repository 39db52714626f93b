import { MathUtils } from 'three';

import { FOV_RANGE_DEG } from '@/types/settings';

/** A figure reaches beyond its line stars, by a share of their extent plus a fixed margin. */
const FIGURE_EXTENT_RATIO = 1.3;
const MARGIN_DEG = 10;

/** Returns the field of view that shows a whole figure whose line stars lie within `radiusDeg`. */
export const computeFramingFovDeg = (radiusDeg: number): number =>
  MathUtils.clamp(
    2 * radiusDeg * FIGURE_EXTENT_RATIO + MARGIN_DEG,
    FOV_RANGE_DEG.min,
    FOV_RANGE_DEG.max,
  );
