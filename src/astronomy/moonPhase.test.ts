import { computeMoonPhase } from './moonPhase';

// The quarters fall on 7 January at 20:24, 15 January at 20:35, 22 January and 29 January.
it.each([
  ['2027-01-07T14:00Z', 'new', false],
  ['2027-01-08T02:00Z', 'new', true],
  ['2027-01-11T00:00Z', 'waxingCrescent', true],
  ['2027-01-15T22:00Z', 'firstQuarter', true],
  ['2027-01-19T00:00Z', 'waxingGibbous', true],
  ['2027-01-22T18:00Z', 'full', false],
  ['2027-01-25T00:00Z', 'waningGibbous', false],
  ['2027-01-29T06:00Z', 'lastQuarter', false],
  ['2027-02-02T00:00Z', 'waningCrescent', false],
])('names the phase at %s %s', (utc, name, isWaxing) => {
  expect(computeMoonPhase(Date.parse(utc))).toMatchObject({ name, isWaxing });
});

it('gives a four-day-old Moon an illuminated fraction of 16%', () => {
  expect(computeMoonPhase(Date.parse('2027-02-10T18:45Z')).illuminatedFraction).toBeCloseTo(
    0.16,
    1,
  );
});
