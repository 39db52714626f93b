import { Matrix3, type Vector3 } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';
import type { ArtAnchor, Catalog, Constellation } from '@/types/catalog';

/** Returns the point where `direction` meets the plane that touches the sphere at `center`. */
export const projectToTangentPlane = (direction: Vector3, center: Vector3): Vector3 =>
  direction.clone().divideScalar(direction.dot(center));

/**
 * Returns the matrix from a figure's (u, v, 1) to a J2000 direction that is not normalized.
 * A figure is drawn in the gnomonic projection about its constellation's center, so its three
 * anchors determine the whole mapping.
 */
export const computeFigureToJ2000 = (
  constellation: Constellation,
  starsById: Catalog['starsById'],
): Matrix3 => {
  const center = convertEquatorialToVector(constellation);
  const getPlanePoint = ({ starId }: ArtAnchor): number[] => {
    const star = starsById.get(starId);
    if (!star)
      throw new Error(`Anchor starId ${starId} of ${constellation.id} is not in the catalog`);
    return projectToTangentPlane(convertEquatorialToVector(star), center).toArray();
  };
  const { artAnchors } = constellation;
  const planePoints = new Matrix3().fromArray(artAnchors.flatMap(getPlanePoint));
  const figurePoints = new Matrix3().fromArray(artAnchors.flatMap(({ u, v }) => [u, v, 1]));
  return planePoints.multiply(figurePoints.invert());
};
