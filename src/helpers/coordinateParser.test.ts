import fc from 'fast-check';

import { formatCoordinates } from './coordinateFormat';
import { parseCoordinate, parseCoordinatePair } from './coordinateParser';

const PROPERTY_OPTIONS = { seed: 4042, numRuns: 300 };

describe('parseCoordinate', () => {
  it.each([
    ['latitude', '40,42', 40.42],
    ['longitude', '−3.70', -3.7],
    ['latitude', `33°55'12"S`, -33.92],
    ['longitude', 'W 104 59.4', -104.99],
    ['longitude', '-0° 30′', -0.5],
    ['latitude', ' 90 ', 90],
    ['latitude', '+40.42°', 40.42],
    ['latitude', '.5', 0.5],
    ['latitude', '40.', 40],
    ['longitude', '– 3,7', -3.7],
    ['latitude', '33º55’12” s', -33.92],
    ['latitude', "33˚ 55´ 12'' South", -33.92],
    ['latitude', '4⁰', 4],
    ['latitude', '-33:55:12', -33.92],
    ['latitude', `40 deg 25' 12.00" N`, 40.42],
    ['latitude', '\u00a040°\u202f25,2′\u00a0N\r\n', 40.42],
    ['latitude', '\ufeff\u202a40.42\u202c\u200b', 40.42],
    ['longitude', '－３．７０', -3.7],
    ['latitude', '٤٠٫٤٢', 40.42],
    ['latitude', '۳۵.۷', 35.7],
  ])('reads the %s %j as %d', (axis, text, expectedDeg) => {
    expect(parseCoordinate(text, axis)).toBeCloseTo(expectedDeg, 5);
  });

  it.each([
    ['', 'latitudeEmpty'],
    [' \u00a0', 'latitudeEmpty'],
    ['.', 'coordinateSyntax'],
    ['-', 'coordinateSyntax'],
    ['12abc', 'coordinateSyntax'],
    ['1e1', 'coordinateSyntax'],
    ['0x10', 'coordinateSyntax'],
    ['Infinity', 'coordinateSyntax'],
    ['4²', 'coordinateSyntax'],
    ['40.25.12', 'coordinateSyntax'],
    ['--40', 'coordinateSyntax'],
    ['N 40 S', 'coordinateSyntax'],
    ["40.5° 30'", 'coordinateSyntax'],
    ['40° 30"', 'coordinateSyntax'],
    ["40°61'", 'sexagesimalRange'],
    [`40°0'60"`, 'sexagesimalRange'],
    ['40 E', 'latitudeHemisphere'],
    ['-40 N', 'signAndHemisphere'],
    ['-40 S', 'signAndHemisphere'],
  ])('refuses the latitude %j with %s', (text, expectedError) => {
    expect(parseCoordinate(text, 'latitude')).toBe(expectedError);
  });

  it('refuses a latitude letter in a longitude', () => {
    expect(parseCoordinate('40 N', 'longitude')).toBe('longitudeHemisphere');
  });

  it('reads any angle that is written in degrees, minutes and seconds', () => {
    const marks = fc.constantFrom(
      ['°', "'", '"'],
      ['º ', '’ ', '”'],
      [' ', ' ', ''],
      [':', ':', ''],
    );
    fc.assert(
      fc.property(
        fc.tuple(fc.nat(179), fc.nat(59), fc.nat(59)),
        marks,
        fc.boolean(),
        (parts, partMarks, isWest) => {
          const text = parts.map((part, index) => part + partMarks[index]).join('');
          const arcseconds = parts[0] * 3600 + parts[1] * 60 + parts[2];
          const angleDeg = parseCoordinate(text + (isWest ? 'w' : ' E'), 'longitude');
          expect(angleDeg * 3600).toBeCloseTo(isWest ? -arcseconds : arcseconds, 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a finite number or an error for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0159 .,-+°\'":NSEWx(') });
    fc.assert(
      fc.property(texts, (text) => {
        const result = parseCoordinate(text, 'latitude');
        expect(typeof result === 'string' || Number.isFinite(result)).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    ['-33.92, 18.42', -33.92, 18.42],
    [`47°36'36"N 122°19'48"W`, 47.61, -122.33],
    ['40,42, -3,70', 40.42, -3.7],
    ['40,42,3,70', 40.42, 3.7],
    ['40,42; −3,70', 40.42, -3.7],
    ['40.42\t-3.70\r\n', 40.42, -3.7],
    ['40.42,-3.70', 40.42, -3.7],
    ['(40.42, -3.70)', 40.42, -3.7],
    ['40.42°N3.70°W', 40.42, -3.7],
    ['N 40 25.2 W 3 42', 40.42, -3.7],
    ['3.70 W / 40.42 N', 40.42, -3.7],
    ['３５．６８，１３９．６９', 35.68, 139.69],
  ])('reads %j as %d and %d', (text, latitudeDeg, longitudeDeg) => {
    expect(parseCoordinatePair(text)).toEqual({
      latitudeDeg: expect.closeTo(latitudeDeg, 5),
      longitudeDeg: expect.closeTo(longitudeDeg, 5),
    });
  });

  it.each([
    '40,42',
    '40 25',
    'W 104 59.4',
    '40 61',
    '40,42,3',
    '40 N 3 S',
    '1e1',
    '40.1, 3.2, 650.5',
  ])('does not read %j as a pair', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  it('reads back the coordinates that the app displays', () => {
    const generateHundredths = (limit) =>
      fc.integer({ min: -limit, max: limit }).map((n) => n / 100);
    fc.assert(
      fc.property(
        generateHundredths(9000),
        generateHundredths(18000),
        (latitudeDeg, longitudeDeg) => {
          const coordinates = { latitudeDeg, longitudeDeg };
          expect(parseCoordinatePair(formatCoordinates(coordinates))).toEqual(coordinates);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
