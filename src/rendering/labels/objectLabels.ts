import { Vector3 } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';
import { getObjectName } from '@/catalog/skyObjects';
import type { SkyObject } from '@/types/catalog';

import { ReferenceFrame } from '../skyView';
import { createLabel, type Label } from './label';
import type { LabelStyle } from './labelStyles';

/** The center of a longer constellation, such as Hydra or Serpens, is far from all of its stars. */
const MAX_COMPACT_RADIUS_DEG = 24;

/** Returns one label for each of `objects`, and two for Serpens. */
export const createObjectLabels = (objects: SkyObject[], style: LabelStyle): Label[] =>
  objects.flatMap((object) => {
    const name = getObjectName(object);
    if (object.kind === 'body') {
      return createLabel(name, style, ReferenceFrame.Horizontal, new Vector3(), object);
    }
    const positions =
      object.kind === 'constellation' && object.radiusDeg > MAX_COMPACT_RADIUS_DEG
        ? object.labelPositions
        : [object];
    return positions.map((position) =>
      createLabel(name, style, ReferenceFrame.J2000, convertEquatorialToVector(position), object),
    );
  });
