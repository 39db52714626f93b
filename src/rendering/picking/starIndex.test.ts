import fc from 'fast-check';

import { createSphericalDirection } from '../grid';
import { createStarIndex } from './starIndex';

const directions = fc
  .tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -90, max: 90 }))
  .map(([longitudeDeg, latitudeDeg]) => createSphericalDirection(longitudeDeg, latitudeDeg));

it('finds the same stars as a scan of the whole list', () => {
  const stars = fc.sample(directions, { seed: 1, numRuns: 2000 });
  const index = createStarIndex(stars.flatMap((star) => star.toArray()));
  const radiusRad = 0.2;
  const property = fc.property(directions, fc.nat(stars.length), (center, starCount) => {
    const expected = [...stars.keys()].filter(
      (star) => star < starCount && stars[star].angleTo(center) <= radiusRad,
    );
    expect(new Set(index.findStarsNear(center, radiusRad, starCount))).toEqual(new Set(expected));
  });
  fc.assert(property, { seed: 2 });
});
