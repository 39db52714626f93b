import { BufferAttribute, BufferGeometry, Vector3 } from 'three';

import { convertEquatorialToVector } from '@/astronomy/frames';
import type { Star } from '@/types/catalog';

/**
 * Returns one vertex a star: its J2000 direction (`position`), and its magnitude, B−V and proper
 * motion in milliarcseconds a year (`starData`).
 */
export const createStarGeometry = (stars: Star[]): BufferGeometry => {
  const positions = new BufferAttribute(new Float32Array(3 * stars.length), 3);
  const starData = new BufferAttribute(new Float32Array(4 * stars.length), 4);
  const direction = new Vector3();
  stars.forEach((star, index) => {
    convertEquatorialToVector(star, direction).toArray(positions.array, 3 * index);
    starData.setXYZW(
      index,
      star.magnitude,
      star.bvColor,
      star.properMotionRaMasPerYear,
      star.properMotionDecMasPerYear,
    );
  });
  return new BufferGeometry()
    .setAttribute('position', positions)
    .setAttribute('starData', starData);
};
