import fc from 'fast-check';
import { MathUtils } from 'three';

import { createSphericalDirection } from '../grid';
import { computeDiscRadiusPt, getExtentRatio } from './discSize';

const createDisc = (bodyId, longitudeDeg = 0, angularDiameterDeg = 0.01) => ({
  bodyId,
  direction: createSphericalDirection(longitudeDeg, 0),
  angularDiameterDeg,
});

const computeRadiusPt = (disc, pointsPerDeg, discs = [], starDirections = []) =>
  computeDiscRadiusPt(disc, discs, starDirections, pointsPerDeg * MathUtils.RAD2DEG);

it.each([
  ['the screen minimum of the Moon', createDisc('moon'), 6, 24],
  ['the screen minimum of a planet', createDisc('saturn'), 6, 12],
  ['0.6°', createDisc('mars'), 50, 30],
  ['the true size', createDisc('moon', 0, 0.7), 50, 35],
])('uses %s when that is the largest', (_, disc, pointsPerDeg, expectedDiameterPt) => {
  expect(2 * computeRadiusPt(disc, pointsPerDeg)).toBeCloseTo(expectedDiameterPt);
});

it('shrinks the Moon so that it does not cover a bright star 1° away', () => {
  expect(computeRadiusPt(createDisc('moon'), 6, [], [createSphericalDirection(1, 0)])).toBeLessThan(
    6,
  );
});

const pairs = fc.record({
  bodyIds: fc.shuffledSubarray(['sun', 'moon', 'venus', 'saturn', 'uranus'], {
    minLength: 2,
    maxLength: 2,
  }),
  separationDeg: fc.integer({ min: 100, max: 1000 }).map((value) => value / 100),
  pointsPerDeg: fc.integer({ min: 3, max: 50 }),
});

const computeSpanPt = ({ bodyIds, separationDeg, pointsPerDeg }) => {
  const discs = [createDisc(bodyIds[0]), createDisc(bodyIds[1], separationDeg)];
  const [first, second] = discs.map(
    (disc) => computeRadiusPt(disc, pointsPerDeg, discs) * getExtentRatio(disc.bodyId),
  );
  return first + second;
};

it('never makes two separate bodies touch', () => {
  const property = fc.property(pairs, (pair) => {
    expect(computeSpanPt(pair)).toBeLessThan(pair.separationDeg * pair.pointsPerDeg);
  });
  fc.assert(property, { seed: 1 });
});

it('shrinks the discs no faster than they approach', () => {
  const property = fc.property(pairs, (pair) => {
    const nearerSpanPt = computeSpanPt({ ...pair, separationDeg: pair.separationDeg - 0.1 });
    expect(Math.abs(computeSpanPt(pair) - nearerSpanPt)).toBeLessThan(0.1 * pair.pointsPerDeg);
  });
  fc.assert(property, { seed: 1 });
});
