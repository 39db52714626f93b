import { Vector3 } from 'three';

import * as bodyState from '@/astronomy/bodyState';
import { CAPE_TOWN, MADRID } from '@/astronomy/fixtures/scenes';
import { computeJ2000ToHorizontal, computeSeparationDeg } from '@/astronomy/frames';
import { BODIES } from '@/catalog/bodies';
import { DAY_MS, HOUR_MS } from '@/helpers/timeUnits';

import { applyInverseRotation } from '../skyView';
import { createBodyEphemeris } from './bodyEphemeris';

const START_UTC_MS = Date.parse('2027-01-15T22:00Z');

const computeBodyState = jest.spyOn(bodyState, 'computeBodyState');

/** Returns a function that advances a new ephemeris, and reports the work and the worst error. */
const startEphemeris = () => {
  const ephemeris = createBodyEphemeris(BODIES.map(({ id }) => id));
  const advanceTo = (elapsedMs, observer = MADRID) => {
    const utcMs = START_UTC_MS + elapsedMs;
    const zenith = applyInverseRotation(
      new Vector3(0, 0, 1),
      computeJ2000ToHorizontal(utcMs, observer),
    );
    computeBodyState.mockClear();
    const states = ephemeris.getStates(utcMs, observer, zenith);
    const computedCount = computeBodyState.mock.calls.length;
    const errorsDeg = BODIES.map(({ id }, index) =>
      computeSeparationDeg(
        states[index].direction,
        computeBodyState(id, utcMs, observer).direction,
      ),
    );
    return { computedCount, errorArcmin: 60 * Math.max(...errorsDeg) };
  };
  advanceTo(0);
  return advanceTo;
};

it.each([
  ['a minute a second', 1000],
  ['an hour a second', HOUR_MS / 60],
  ['a day a second', DAY_MS / 60],
  ['a day a second in reverse', -DAY_MS / 60],
  ['a day a second at 30 frames a second', DAY_MS / 30],
])('stays within 1.5′ with one body a frame, playing at %s', (_, stepMs) => {
  const advanceTo = startEphemeris();
  advanceTo(stepMs);
  advanceTo(2 * stepMs);
  const results = Array.from({ length: 60 }, (_value, index) => advanceTo((index + 3) * stepMs));
  expect(Math.max(...results.map(({ computedCount }) => computedCount))).toBe(1);
  expect(Math.max(...results.map(({ errorArcmin }) => errorArcmin))).toBeLessThan(1.5);
});

it.each([HOUR_MS, -3 * HOUR_MS, 11 * HOUR_MS, DAY_MS, -40_000 * DAY_MS])(
  'is within 1.5′ in the first frame after a jump of %d ms from live time',
  (jumpMs) => {
    const advanceTo = startEphemeris();
    for (let second = 10; second <= 20; second += 1) advanceTo(1000 * second);
    expect(advanceTo(jumpMs).errorArcmin).toBeLessThan(1.5);
  },
);

it('applies the parallax of a new observer at once', () => {
  expect(startEphemeris()(0, CAPE_TOWN).errorArcmin).toBeLessThan(0.01);
});

it('computes nothing while time stands still', () => {
  expect(startEphemeris()(0, { ...MADRID }).computedCount).toBe(0);
});
