import fc from 'fast-check';

import { getBody } from '@/catalog/bodies';

import { computeAltitudeCurve } from './altitudeCurve';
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
import { computeNight } from './night';

const computeNightAt = (utc, position = MADRID) => computeNight(Date.parse(utc), position);
const listPhases = (night) => night.skyPhases.map(({ phase }) => phase).join(' ');

it('starts the coming night at sunset', () => {
  const { sunsetUtcMs } = computeNightAt('2027-01-15T07:00+05:45', KATHMANDU);

  expect(computeErrorMinutes(sunsetUtcMs, '2027-01-15T17:30+05:45')).toBeLessThan(1);
});

it('ends the night in progress at sunrise', () => {
  const { sunriseUtcMs } = computeNightAt('2027-07-09T05:00-07:00', PHOENIX);

  expect(computeErrorMinutes(sunriseUtcMs, '2027-07-09T05:26-07:00')).toBeLessThan(1);
});

it.each(['2027-01-15T09:00+01:00', '2027-01-15T14:00+01:00', '2027-01-16T02:00+01:00'])(
  'gives the night of 15 January at %s',
  (time) => {
    expect(computeNightAt(time)).toEqual(computeNightAt('2027-01-15T23:00+01:00'));
  },
);

it('passes through every twilight at a middle latitude', () => {
  expect(listPhases(computeNightAt('2027-01-15T22:00Z'))).toBe(
    'day civil nautical astronomical night astronomical nautical civil day',
  );
});

it('counts darkness as moonless from moonset to dawn', () => {
  const { moonlessIntervals, duskToDawn } = computeNightAt('2027-01-15T22:00Z');

  expect(moonlessIntervals).toMatchObject([{ endUtcMs: duskToDawn.astronomical.endUtcMs }]);
  expect(computeErrorMinutes(moonlessIntervals[0].startUtcMs, '2027-01-16T01:03Z')).toBeLessThan(1);
});

it('has no moonless darkness at full Moon', () => {
  expect(computeNightAt('2027-01-22T22:00Z').moonlessIntervals).toEqual([]);
});

it('has no full darkness in a London June', () => {
  const night = computeNightAt('2027-06-21T22:00Z', createPosition(51.5, 0));

  expect(night.duskToDawn.astronomical).toBeNull();
  expect(listPhases(night)).toBe('day civil nautical astronomical nautical civil day');
});

it('has only daylight in the polar day', () => {
  const night = computeNightAt('2027-06-21T22:00Z', TROMSO);

  expect(night).toMatchObject({ kind: 'polarDay', sunsetUtcMs: null, sunriseUtcMs: null });
  expect(listPhases(night)).toBe('day');
});

it('runs from the twilight of one noon to the next in the polar night', () => {
  const night = computeNightAt('2027-12-21T11:00Z', TROMSO);

  expect(night).toMatchObject({ kind: 'polarNight', sunsetUtcMs: null, sunriseUtcMs: null });
  expect(listPhases(night)).toBe('civil nautical astronomical night astronomical nautical civil');
});

it('never gives a night that has ended', () => {
  fc.assert(
    fc.property(arbitraryUtcMs, arbitraryPosition, (utcMs, position) => {
      expect(computeNight(utcMs, position).span.endUtcMs).toBeGreaterThanOrEqual(utcMs);
    }),
    { seed: 1 },
  );
});

it('gives the same night at both ends of its span', () => {
  fc.assert(
    fc.property(arbitraryUtcMs, arbitraryPosition, (utcMs, position) => {
      const night = computeNight(utcMs, position);

      expect(computeNight(night.span.startUtcMs, position)).toEqual(night);
      expect(computeNight(night.span.endUtcMs, position)).toEqual(night);
    }),
    { seed: 1 },
  );
});

it("draws the Sun's curve from the horizon through midnight and back", () => {
  const { span } = computeNightAt('2027-12-21T22:00Z');

  const curve = computeAltitudeCurve(getBody('sun'), span, MADRID, 3);

  expect(curve.map(({ altitudeDeg }) => altitudeDeg)).toEqual([
    expect.closeTo(-0.2, 1),
    expect.closeTo(40.42 - 90 - 23.44, 1),
    expect.closeTo(-0.2, 1),
  ]);
});
