import { Line3, Vector3 } from 'three';

import { findConstellationId } from '@/astronomy/constellationLookup';
import { convertEquatorialToVector } from '@/astronomy/frames';
import { getObjectName } from '@/catalog/skyObjects';
import type { Catalog, Constellation, SkyObject, StarLine } from '@/types/catalog';

import { ReferenceFrame } from '../skyView';
import { createLabel, type Label } from './label';
import type { LabelStyle } from './labelStyles';

const MAX_COMPACT_RADIUS_DEG = 24;

/** False for Eridanus, Horologium, Hydra and Serpens, whose centers are off their figures. */
const isCompact = (constellation: Constellation): boolean =>
  constellation.radiusDeg <= MAX_COMPACT_RADIUS_DEG &&
  findConstellationId(constellation) === constellation.id;

const findNearestLinePoint = (
  direction: Vector3,
  lines: StarLine[],
  { starsById }: Catalog,
): Vector3 =>
  lines
    .map((starIds) => starIds.map((starId) => convertEquatorialToVector(starsById.get(starId)!)))
    .map((ends) =>
      new Line3(...ends).closestPointToPoint(direction, true, new Vector3()).normalize(),
    )
    .reduce((nearest, point) => (point.dot(direction) > nearest.dot(direction) ? point : nearest));

/** Returns one label for each of `objects`, and two for Serpens. */
export const createObjectLabels = (
  catalog: Catalog,
  objects: SkyObject[],
  style: LabelStyle,
): Label[] =>
  objects.flatMap((object) => {
    const name = getObjectName(object);
    if (object.kind === 'body') {
      return createLabel(name, style, ReferenceFrame.Horizontal, new Vector3(), object);
    }
    const anchors =
      object.kind === 'constellation' && !isCompact(object)
        ? object.labelPositions.map((position) =>
            findNearestLinePoint(convertEquatorialToVector(position), object.lines, catalog),
          )
        : [convertEquatorialToVector(object)];
    return anchors.map((anchor) => createLabel(name, style, ReferenceFrame.J2000, anchor, object));
  });
