import fc from 'fast-check';
import { MathUtils, Vector2, Vector3 } from 'three';

import { projectToScreen, unprojectFromScreen } from './projection';

const PORTRAIT = { widthPt: 400, heightPt: 800, pixelRatio: 2 };
const LANDSCAPE = { widthPt: 800, heightPt: 400, pixelRatio: 2 };
const SIN_30 = 0.5;
const COS_30 = Math.cos(MathUtils.degToRad(30));

const projectDirection = (direction, fovDeg, viewport = PORTRAIT) =>
  projectToScreen(direction, fovDeg, viewport, new Vector2());

it('spans the width with the field of view in portrait', () => {
  expect(projectDirection(new Vector3(SIN_30, 0, -COS_30), 60)).toEqual({
    x: expect.closeTo(400),
    y: 400,
  });
});

it('spans the height with the field of view in landscape', () => {
  expect(projectDirection(new Vector3(0, SIN_30, -COS_30), 60, LANDSCAPE)).toEqual({
    x: 400,
    y: expect.closeTo(0),
  });
});

it('keeps the direction behind the camera finite', () => {
  expect(
    projectDirection(new Vector3(0, 0, 1), 100)
      .toArray()
      .every(Number.isFinite),
  ).toBe(true);
});

const screenPoints = fc.record({
  xPt: fc.integer({ min: -400, max: 800 }),
  yPt: fc.integer({ min: -400, max: 1200 }),
  fovDeg: fc.integer({ min: 20, max: 100 }),
});

it('returns to every screen point from its direction', () => {
  const property = fc.property(screenPoints, ({ xPt, yPt, fovDeg }) => {
    const direction = unprojectFromScreen(xPt, yPt, fovDeg, PORTRAIT, new Vector3());
    expect(direction.length()).toBeCloseTo(1, 10);
    expect(projectDirection(direction, fovDeg).distanceTo(new Vector2(xPt, yPt))).toBeLessThan(
      1e-6,
    );
  });
  fc.assert(property, { seed: 1 });
});

it('keeps shapes true: the scale is the same along x and y everywhere', () => {
  const property = fc.property(screenPoints, ({ xPt, yPt, fovDeg }) => {
    const unprojectPoint = (x, y) => unprojectFromScreen(x, y, fovDeg, PORTRAIT, new Vector3());
    const widthRad = unprojectPoint(xPt - 1, yPt).angleTo(unprojectPoint(xPt + 1, yPt));
    const heightRad = unprojectPoint(xPt, yPt - 1).angleTo(unprojectPoint(xPt, yPt + 1));
    expect(widthRad / heightRad).toBeCloseTo(1, 4);
  });
  fc.assert(property, { seed: 1 });
});
