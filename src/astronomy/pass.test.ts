import fc from 'fast-check';

import { getBody } from '@/catalog/bodies';

import {
  arbitraryPosition,
  arbitraryUtcMs,
  computeErrorMinutes,
  createPosition,
  KATHMANDU,
  MADRID,
  PHOENIX,
  TROMSO,
} from './fixtures/scenes';
import { computePass } from './pass';

const computeBodyPass = (bodyId, utc, position) =>
  computePass(getBody(bodyId), Date.parse(utc), position);

it.each([
  ['sun', '2027-01-15T06:00Z', 'up', '2027-01-15T06:56+05:45', '2027-01-15T17:30+05:45', KATHMANDU],
  ['sun', '2027-07-09T19:00Z', 'up', '2027-07-09T05:26-07:00', '2027-07-09T19:41-07:00', PHOENIX],
  ['sun', '2027-01-16T08:00Z', 'down', '2027-01-16T11:16+01:00', '2027-01-16T12:32+01:00', TROMSO],
  ['moon', '2027-01-15T22:00Z', 'up', '2027-01-15T12:02+01:00', '2027-01-16T02:03+01:00', MADRID],
  ['moon', '2027-01-15T23:30Z', 'up', '2027-01-15T12:02+01:00', '2027-01-16T02:03+01:00', MADRID],
  ['moon', '2027-01-16T03:00Z', 'down', '2027-01-16T12:30+01:00', '2027-01-17T03:15+01:00', MADRID],
  ['jupiter', '2027-03-27T21:00Z', 'up', '2027-03-27T15:14+01:00', '2027-03-28T04:16Z', MADRID],
])('gives the pass of %s at %s, while it is %s', (bodyId, utc, status, rise, set, position) => {
  const pass = computeBodyPass(bodyId, utc, position);

  expect(pass.status).toBe(status);
  expect(computeErrorMinutes(pass.rise.utcMs, rise)).toBeLessThan(1);
  expect(computeErrorMinutes(pass.set.utcMs, set)).toBeLessThan(1);
});

it('reports the midnight Sun as up all day, with its next noon', () => {
  const pass = computeBodyPass('sun', '2027-06-21T22:00Z', TROMSO);

  expect(pass).toMatchObject({ status: 'upAllDay', rise: null, set: null });
  expect(pass.highestPoint.altitudeDeg).toBeCloseTo(90 - 69.65 + 23.44, 1);
});

it('reports that the Sun does not rise in the polar night', () => {
  expect(computeBodyPass('sun', '2027-12-21T11:00Z', TROMSO)).toEqual({
    status: 'doesNotRise',
    rise: null,
    highestPoint: null,
    set: null,
  });
});

it('finds a day that lasts only minutes', () => {
  const { rise, set } = computeBodyPass('sun', '2027-12-21T00:00Z', createPosition(67.39, 15));

  expect(computeErrorMinutes(rise.utcMs, '2027-12-21T10:58Z')).toBeLessThan(10);
  expect(computeErrorMinutes(set.utcMs, '2027-12-21T10:58Z')).toBeLessThan(10);
});

it('gives no set for the sunrise that begins the polar day', () => {
  const pass = computeBodyPass('sun', '2027-03-18T06:00Z', createPosition(90, 0));

  expect(pass).toMatchObject({ status: 'down', rise: { utcMs: expect.any(Number) }, set: null });
});

it('gives no rise for the sunset that ends the polar day', () => {
  const pass = computeBodyPass('sun', '2027-09-25T00:00Z', createPosition(90, 0));

  expect(pass).toMatchObject({ status: 'up', rise: null, set: { utcMs: expect.any(Number) } });
});

it.each(['rise', 'highestPoint', 'set'])('keeps the pass after a jump to its %s', (pointName) => {
  const pass = computeBodyPass('moon', '2027-01-15T22:00Z', MADRID);

  expect(computePass(getBody('moon'), pass[pointName].utcMs, MADRID)).toEqual(pass);
});

it('orders rise, highest point and set at any time and position', () => {
  fc.assert(
    fc.property(arbitraryUtcMs, arbitraryPosition, (utcMs, position) => {
      const { rise, highestPoint, set } = computePass(getBody('moon'), utcMs, position);
      const timesUtcMs = [rise, highestPoint, set].flatMap((point) => point?.utcMs ?? []);

      expect(timesUtcMs).toEqual([...timesUtcMs].sort((first, second) => first - second));
    }),
    { seed: 1 },
  );
});
