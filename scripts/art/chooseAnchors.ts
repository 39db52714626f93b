import { Box2, MathUtils, Vector2, Vector3 } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';
import { projectToTangentPlane } from '@/catalog/figureFrame';
import type { ArtAnchor, Catalog, Constellation } from '@/types/catalog';

import { FRAME_SIZE_PX } from './figureSource';
import { listLineStars } from './frameStars';

export interface Framing {
  /** Turns the stars clockwise. At 0, north is up and east is left. */
  rotationDeg: number;
  /** Longer side of the box around the line stars. */
  spanPx: number;
  /** Center of that box. */
  centerPx: Vector2;
}

/** Returns the area of the anchors' triangle, as a fraction of the frame. */
export const computeAnchorArea = (anchors: ArtAnchor[]): number => {
  const [first, second, third] = anchors.map(({ u, v }) => new Vector2(u, v));
  return first && second && third ? Math.abs(second.sub(first).cross(third.sub(first))) / 2 : 0;
};

/** Projects the line stars as seen from inside the sphere, and returns their largest triangle. */
export const chooseAnchors = (
  catalog: Catalog,
  constellation: Constellation,
  { rotationDeg, spanPx, centerPx }: Framing,
): ArtAnchor[] => {
  const center = convertEquatorialToVector(constellation);
  const west = center
    .clone()
    .cross(new Vector3(0, 0, 1))
    .normalize();
  const south = center.clone().cross(west);
  const projectDirection = (direction: Vector3): Vector2 => {
    const planePoint = projectToTangentPlane(direction, center);
    return new Vector2(planePoint.dot(west), planePoint.dot(south)).rotateAround(
      new Vector2(),
      MathUtils.degToRad(rotationDeg),
    );
  };

  const lineStars = listLineStars(catalog, constellation);
  const box = new Box2().setFromPoints(
    lineStars.map((star) => projectDirection(convertEquatorialToVector(star))),
  );
  const scale = spanPx / Math.max(...box.getSize(new Vector2()));
  const boxCenter = box.getCenter(new Vector2());

  // Some constellations have two line stars, or collinear ones, so nearby stars are candidates too.
  const radiusRad = MathUtils.degToRad(constellation.radiusDeg);
  const nearbyStars = catalog.stars
    .filter((star) => convertEquatorialToVector(star).angleTo(center) < radiusRad * 1.2)
    .slice(0, 12);
  const candidates = [...lineStars, ...nearbyStars]
    .map((star) => {
      const { x, y } = projectDirection(convertEquatorialToVector(star))
        .sub(boxCenter)
        .multiplyScalar(scale)
        .add(centerPx);
      return { starId: star.id, u: x / FRAME_SIZE_PX, v: y / FRAME_SIZE_PX };
    })
    .filter(({ u, v }) => Math.min(u, v) >= 0 && Math.max(u, v) <= 1);

  return candidates
    .flatMap((first) =>
      candidates.flatMap((second) => candidates.map((third) => [first, second, third])),
    )
    .reduce((best, triangle) =>
      computeAnchorArea(triangle) > computeAnchorArea(best) ? triangle : best,
    );
};
