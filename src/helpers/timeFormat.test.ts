import fc from 'fast-check';

import { createTimeFormat } from './timeFormat';

const BRITISH = { locale: 'en-GB', uses24HourClock: true };
const madridFormat = createTimeFormat('Europe/Madrid', BRITISH);

describe('formatTime', () => {
  it.each([
    ['Asia/Kathmandu', '2027-01-15T06:00Z', '11:45'],
    ['America/Phoenix', '2027-07-09T19:00Z', '12:00'],
    ['Africa/Johannesburg', '2027-01-15T22:00Z', '00:00'],
  ])('uses the wall clock of %s', (timeZone, utc, expected) => {
    expect(createTimeFormat(timeZone, BRITISH).formatTime(Date.parse(utc))).toBe(expected);
  });

  it('truncates seconds', () => {
    expect(madridFormat.formatTime(Date.parse('2027-01-15T11:59:45Z'))).toBe('12:59');
  });

  it.each([
    [true, /^00:05$/],
    [false, /^12:05\sAM$/],
  ])('follows uses24HourClock = %s, whatever the locale', (uses24HourClock, expected) => {
    const { formatTime } = createTimeFormat('UTC', { locale: 'en-US', uses24HourClock });
    expect(formatTime(Date.parse('2027-01-15T00:05Z'))).toMatch(expected);
  });

  it("agrees with Node's own zone data", () => {
    const property = fc.property(
      fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) }),
      fc.constantFrom('Europe/Madrid', 'America/Denver', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
      (utcMs, timeZone) => {
        const expected = new Date(utcMs).toLocaleTimeString('en-GB', {
          timeZone,
          timeStyle: 'short',
        });
        expect(createTimeFormat(timeZone, BRITISH).formatTime(utcMs)).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('formatDate', () => {
  it.each([
    ['en-GB', '16 Jan 2027'],
    ['en-US', 'Jan 16, 2027'],
  ])('orders the local date for %s', (locale, expected) => {
    const { formatDate } = createTimeFormat('Europe/Madrid', { ...BRITISH, locale });
    expect(formatDate(Date.parse('2027-01-15T23:30Z'))).toBe(expected);
  });

  it('uses the Gregorian year in a locale with another calendar', () => {
    const { formatDate } = createTimeFormat('UTC', { ...BRITISH, locale: 'th-TH' });
    expect(formatDate(Date.parse('2027-01-15T12:00Z'))).toContain('2027');
  });
});

describe('formatEventTime', () => {
  it.each([
    ['omits the reference day', '2027-01-15T11:02Z', '12:02'],
    ['names another local day', '2027-01-15T23:03Z', '00:03 (16 Jan)'],
  ])('%s', (_, utc, expected) => {
    const referenceUtcMs = Date.parse('2027-01-15T22:00Z');
    expect(madridFormat.formatEventTime(Date.parse(utc), referenceUtcMs)).toBe(expected);
  });
});

describe('formatUtcOffset', () => {
  it.each([
    ['UTC', 'UTC'],
    ['Asia/Kathmandu', 'UTC+5:45'],
    ['America/St_Johns', 'UTC−3:30'],
    ['Europe/Madrid', 'UTC+1'],
  ])('formats the January offset of %s as %s', (timeZone, expected) => {
    const { formatUtcOffset } = createTimeFormat(timeZone, BRITISH);
    expect(formatUtcOffset(Date.parse('2027-01-15T12:00Z'))).toBe(expected);
  });
});
