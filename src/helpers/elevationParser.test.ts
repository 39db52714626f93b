import { parseElevation } from './elevationParser';

it.each([
  ['', 0],
  ['650', 650],
  ['650\u00a0m', 650],
  ['−430,5', -430.5],
  ['12.25', 12.25],
  ['9,000', 9000],
  ['2\u202f106 metres', 2106],
  ['2’106', 2106],
  ['６５０', 650],
  ['10,000 ft', 3048],
])('reads %j as %d m', (text, expectedM) => {
  expect(parseElevation(text)).toBeCloseTo(expectedM, 6);
});

it.each([
  ['-', 'elevationSyntax'],
  ['high', 'elevationSyntax'],
  ['2 km', 'elevationSyntax'],
  ['1e3', 'elevationSyntax'],
  ['1.250', 'elevationAmbiguous'],
  ['10.000 ft', 'elevationAmbiguous'],
])('refuses %j with %s', (text, expectedError) => {
  expect(parseElevation(text)).toBe(expectedError);
});
