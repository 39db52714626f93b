import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  addDays,
  addHours,
  clampTime,
  getDateTimeFields,
  replaceDateTimeFields,
} from './timeSteps';

const MADRID_ZONE = 'Europe/Madrid';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const zoneArbitrary = fc.constantFrom(...moment.tz.names());
const createTimeArbitrary = (minYear, maxYear) =>
  fc.integer({ min: Date.UTC(minYear, 0), max: Date.UTC(maxYear, 0) });

const toIso = (utcMs) => new Date(utcMs).toISOString().replace(':00.000', '');

describe('addHours', () => {
  it.each([
    ['skipped', '2027-03-28T00:30Z', 3],
    ['repeated', '2027-10-31T00:30Z', 2],
  ])('adds 3,600 s across a %s hour', (_, startUtc, expectedHour) => {
    const utcMs = addHours(Date.parse(startUtc), 1);
    expect(getDateTimeFields(utcMs, MADRID_ZONE)).toMatchObject({ hour: expectedHour, minute: 30 });
    expect(toIso(utcMs)).toContain('T01:30Z');
  });
});

describe('addDays', () => {
  it('keeps the wall clock across a clock change', () => {
    expect(toIso(addDays(Date.parse('2027-03-27T21:00Z'), 1, MADRID_ZONE))).toBe(
      '2027-03-28T20:00Z',
    );
  });

  it('moves a skipped wall clock forward', () => {
    expect(toIso(addDays(Date.parse('2027-03-27T01:30Z'), 1, MADRID_ZONE))).toBe(
      '2027-03-28T01:30Z',
    );
  });

  it('steps back over 30 December 2011, which Samoa skipped', () => {
    const utcMs = addDays(Date.parse('2011-12-31T12:00+14:00'), -1, 'Pacific/Apia');
    expect(getDateTimeFields(utcMs, 'Pacific/Apia')).toMatchObject({ day: 29, hour: 12 });
  });

  it('moves in the direction of dayCount in every zone', () => {
    const property = fc.property(
      createTimeArbitrary(1900, 2101),
      zoneArbitrary,
      fc.constantFrom(1, -1),
      (utcMs, timeZone, dayCount) => {
        expect(Math.sign(addDays(utcMs, dayCount, timeZone) - utcMs)).toBe(dayCount);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('clampTime', () => {
  it.each([
    ['2101-01-01T12:00Z', 'UTC', '2100-12-31T23:59Z'],
    ['1899-12-31T23:30Z', 'UTC', '1900-01-01T00:00Z'],
    ['2100-12-31T20:00Z', 'Asia/Kathmandu', '2100-12-31T18:14Z'],
    ['2027-10-31T01:30Z', MADRID_ZONE, '2027-10-31T01:30Z'],
  ])('maps %s in %s to %s', (utc, timeZone, expectedUtc) => {
    expect(toIso(clampTime(Date.parse(utc), timeZone))).toBe(expectedUtc);
  });

  it('returns a local year from 1900 to 2100 in every zone', () => {
    const property = fc.property(
      createTimeArbitrary(1700, 2300),
      zoneArbitrary,
      (utcMs, timeZone) => {
        const { year } = getDateTimeFields(clampTime(utcMs, timeZone), timeZone);
        expect(year).toBeGreaterThanOrEqual(1900);
        expect(year).toBeLessThanOrEqual(2100);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('replaceDateTimeFields', () => {
  it.each([
    ['2027-01-31T21:00Z', { monthIndex: 1 }, '2027-02-28T21:00Z'],
    ['2028-02-29T21:00Z', { year: 2100 }, '2100-02-28T21:00Z'],
  ])('limits the day of %s to the month given by %j', (utc, changes, expectedUtc) => {
    expect(toIso(replaceDateTimeFields(Date.parse(utc), changes, MADRID_ZONE))).toBe(expectedUtc);
  });

  it('keeps the wall clock when the month has another offset', () => {
    const utcMs = replaceDateTimeFields(
      Date.parse('2027-01-15T22:00Z'),
      { monthIndex: 6 },
      MADRID_ZONE,
    );
    expect(toIso(utcMs)).toBe('2027-07-15T21:00Z');
  });

  it('is the inverse of getDateTimeFields', () => {
    const property = fc.property(
      createTimeArbitrary(1900, 2101),
      zoneArbitrary,
      (utcMs, timeZone) => {
        const fields = getDateTimeFields(utcMs, timeZone);
        expect(getDateTimeFields(replaceDateTimeFields(0, fields, timeZone), timeZone)).toEqual(
          fields,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
