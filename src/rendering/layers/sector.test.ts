import fc from 'fast-check';
import { MathUtils } from 'three';

import { convertHorizontalToVector } from '@/astronomy/frames';

import { findVisibleSector } from './sector';

const createCoordinates = (maxAltitudeDeg) =>
  fc.record({
    altitudeDeg: fc.integer({ min: -89, max: maxAltitudeDeg }),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
  });

it('holds every visible direction below the maximum altitude', () => {
  const property = fc.property(createCoordinates(90), createCoordinates(3), (center, point) => {
    const centerDirection = convertHorizontalToVector(center);
    const viewRadiusRad = centerDirection.angleTo(convertHorizontalToVector(point)) + 1e-3;
    const { firstAzimuthDeg, columnCount } = findVisibleSector(
      { centerDirection, viewRadiusRad },
      3,
      2,
    );
    expect(MathUtils.euclideanModulo(point.azimuthDeg - firstAzimuthDeg, 360)).toBeLessThanOrEqual(
      2 * columnCount,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('spans only the view when it looks at the horizon', () => {
  const centerDirection = convertHorizontalToVector({ altitudeDeg: 0, azimuthDeg: 90 });
  const camera = { centerDirection, viewRadiusRad: MathUtils.degToRad(29) };
  expect(findVisibleSector(camera, 3, 2)).toEqual({ firstAzimuthDeg: 60, columnCount: 30 });
});
