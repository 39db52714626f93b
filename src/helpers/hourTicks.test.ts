import { listHourTicks } from './hourTicks';
import { createTimeFormat } from './timeFormat';

const listTickTexts = (start, end, maxLabelCount, timeZone) =>
  listHourTicks(
    { startUtcMs: Date.parse(start), endUtcMs: Date.parse(end) },
    maxLabelCount,
    timeZone,
  )
    .map(createTimeFormat(timeZone, { locale: 'en-GB', uses24HourClock: true }).formatTime)
    .join(' ');

it('returns whole local hours in a zone with a fractional offset', () => {
  expect(
    listTickTexts('2027-01-15T16:30+05:45', '2027-01-16T08:00+05:45', 6, 'Asia/Kathmandu'),
  ).toBe('18:00 21:00 00:00 03:00 06:00');
});

it('widens the step for a smaller maxLabelCount', () => {
  expect(listTickTexts('2027-01-15T16:30Z', '2027-01-16T08:00Z', 3, 'UTC')).toBe(
    '18:00 00:00 06:00',
  );
});

it('moves a tick out of the hour that a clock change skips', () => {
  expect(
    listTickTexts('2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00', 6, 'Europe/Madrid'),
  ).toBe('00:00 03:00 04:00 06:00');
});
