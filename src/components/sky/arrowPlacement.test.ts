import { convertHorizontalToVector } from '@/astronomy/frames';
import { computeLevelView } from '@/camera/levelView';

import { computeArrowPlacement } from './arrowPlacement';

const VIEWPORT = { widthPt: 400, heightPt: 800, pixelRatio: 1 };
const AREA = { x: 0, y: 60, width: 400, height: 540 };
const CAMERA = {
  viewToHorizontal: computeLevelView({ altitudeDeg: 0, azimuthDeg: 250 }),
  fovDeg: 60,
};

const computePlacementFor = (altitudeDeg, azimuthDeg) =>
  computeArrowPlacement(
    convertHorizontalToVector({ altitudeDeg, azimuthDeg }),
    CAMERA,
    VIEWPORT,
    AREA,
  );

it('points to the upper left for an object above and behind the left shoulder', () => {
  expect(computePlacementFor(27, 94.3)).toEqual({
    rotationDeg: -39,
    remainingDeg: 144,
    offsetXPt: -168,
    offsetYPt: -208,
  });
});

it('is absent for an object in view', () => {
  expect(computePlacementFor(20, 260)).toBeNull();
});

it('points down to an object that a panel covers', () => {
  expect(Math.abs(computePlacementFor(-45, 250).rotationDeg)).toBe(180);
});

it('is finite for the point directly behind the view', () => {
  expect(Object.values(computePlacementFor(0, 70)).every(Number.isFinite)).toBe(true);
});
