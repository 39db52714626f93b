import { Vector3 } from 'three';

import { convertHorizontalToVector, convertVectorToHorizontal } from './frames';
import { applyRefraction, refractDirection } from './refraction';

it('lifts an object at −34′ to the horizon', () => {
  expect(Math.abs(applyRefraction(-34 / 60))).toBeLessThan(0.01);
});

it.each([90, -2, -18, -90])('leaves the altitude %d° unchanged', (altitudeDeg) => {
  expect(applyRefraction(altitudeDeg)).toBeCloseTo(altitudeDeg, 7);
});

it('lets an object set without a jump or a reversal', () => {
  for (let altitudeDeg = 1; altitudeDeg > -3; altitudeDeg -= 0.01) {
    const stepDeg = applyRefraction(altitudeDeg) - applyRefraction(altitudeDeg - 0.01);

    expect(stepDeg).toBeGreaterThan(0);
    expect(stepDeg).toBeLessThan(0.02);
  }
});

it('raises a direction and keeps its azimuth', () => {
  const direction = convertHorizontalToVector({ altitudeDeg: 0, azimuthDeg: 250 });

  refractDirection(direction);

  expect(convertVectorToHorizontal(direction)).toEqual({
    altitudeDeg: expect.closeTo(29 / 60, 2),
    azimuthDeg: expect.closeTo(250, 9),
  });
});

it('leaves the direction of the zenith unchanged', () => {
  expect(refractDirection(new Vector3(0, 0, 1))).toEqual(new Vector3(0, 0, 1));
});
