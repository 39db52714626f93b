import fc from 'fast-check';
import { MathUtils, Vector3 } from 'three';

import { solveDrag } from './drag';
import { computeLevelView } from './levelView';

const createViewDirection = (x, y) => new Vector3(x, y, -1).normalize();

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });

it('keeps the same point of the sky under the finger', () => {
  const view = fc.record({
    altitudeDeg: generateNumber(-40, 40),
    azimuthDeg: generateNumber(0, 360),
  });
  const coordinate = generateNumber(-0.4, 0.4);
  const offset = generateNumber(-0.05, 0.05);
  const property = fc.property(
    view,
    coordinate,
    coordinate,
    offset,
    offset,
    (startView, x, y, offsetX, offsetY) => {
      const step = {
        from: createViewDirection(x, y),
        to: createViewDirection(x + offsetX, y + offsetY),
      };
      const before = step.from.clone().applyQuaternion(computeLevelView(startView));
      const after = step.to.clone().applyQuaternion(computeLevelView(solveDrag(startView, step)));
      expect(MathUtils.radToDeg(before.angleTo(after))).toBeLessThan(1e-4);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('stops at altitude 90° in a long drag past the zenith', () => {
  let view = { altitudeDeg: 60, azimuthDeg: 180 };
  for (let y = 1; y > -1; y -= 0.05) {
    view = solveDrag(view, {
      from: createViewDirection(0, y),
      to: createViewDirection(0, y - 0.05),
    });
  }
  expect(view).toEqual({ altitudeDeg: 90, azimuthDeg: expect.closeTo(180) });
});

it('turns the sky about the zenith when the finger circles it', () => {
  const step = {
    from: createViewDirection(0.4, 0),
    to: createViewDirection(0.4 * Math.cos(0.1), 0.4 * Math.sin(0.1)),
  };
  const { azimuthDeg } = solveDrag({ altitudeDeg: 90, azimuthDeg: 180 }, step);
  expect(Math.abs(azimuthDeg - 180)).toBeCloseTo(MathUtils.radToDeg(0.1));
});
