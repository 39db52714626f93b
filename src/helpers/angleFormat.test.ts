import fc from 'fast-check';

import {
  formatAltitude,
  formatAngularSize,
  formatAzimuth,
  formatDeclination,
  formatMagnitude,
  formatRightAscension,
  getCompassPointIndex,
} from './angleFormat';

const assertForRange = (min, max, predicate) =>
  fc.assert(
    fc.property(fc.integer({ min: min * 1e6, max: max * 1e6 }), (millionths) =>
      predicate(millionths / 1e6),
    ),
    { seed: 1 },
  );

const parseNumbers = (text) => text.match(/[\d.]+/g).map(Number);

const getCircularDistance = (first, second, period) => {
  const distance = Math.abs(first - second) % period;
  return Math.min(distance, period - distance);
};

describe('formatRightAscension', () => {
  it.each([
    [6.752477, '6h 45m 09s'],
    [5.999999, '6h 00m 00s'],
    [23.999999, '0h 00m 00s'],
  ])('formats %f h as %s', (raHours, expected) => {
    expect(formatRightAscension(raHours)).toBe(expected);
  });

  it('keeps each field in its range', () => {
    assertForRange(-24, 48, (raHours) => {
      expect(formatRightAscension(raHours)).toMatch(/^(1?\d|2[0-3])h [0-5]\dm [0-5]\ds$/);
    });
  });

  it('is within half a second of the value', () => {
    assertForRange(0, 24, (raHours) => {
      const [hours, minutes, seconds] = parseNumbers(formatRightAscension(raHours));
      const totalSeconds = hours * 3600 + minutes * 60 + seconds;
      expect(getCircularDistance(totalSeconds, raHours * 3600, 86_400)).toBeLessThanOrEqual(0.5);
    });
  });
});

describe('formatDeclination', () => {
  it.each([
    [38.783689, '+38° 47′ 01″'],
    [-16.999999, '−17° 00′ 00″'],
    [-0.29909, '−0° 17′ 57″'],
    [-0.0000001, '+0° 00′ 00″'],
  ])('formats %f° as %s', (decDeg, expected) => {
    expect(formatDeclination(decDeg)).toBe(expected);
  });

  it('is within half an arcsecond of the value, sign included', () => {
    assertForRange(-90, 90, (decDeg) => {
      const text = formatDeclination(decDeg);
      const [degrees, arcmin, arcsec] = parseNumbers(text);
      const totalArcsec = (text.startsWith('−') ? -1 : 1) * (degrees * 3600 + arcmin * 60 + arcsec);
      expect(Math.abs(totalArcsec - decDeg * 3600)).toBeLessThanOrEqual(0.5);
    });
  });
});

describe('formatAltitude', () => {
  it.each([
    [27.04, '27.0°'],
    [-9.06, '−9.1°'],
    [-0.001, '0.0°'],
  ])('formats %f° as %s', (altitudeDeg, expected) => {
    expect(formatAltitude(altitudeDeg)).toBe(expected);
  });
});

describe('formatAzimuth', () => {
  it.each([
    [94.26, '94.3°'],
    [359.999, '0.0°'],
    [-10, '350.0°'],
  ])('formats %f° as %s', (azimuthDeg, expected) => {
    expect(formatAzimuth(azimuthDeg)).toBe(expected);
  });

  it('stays from 0.0° to 359.9°', () => {
    assertForRange(-720, 720, (azimuthDeg) => {
      expect(formatAzimuth(azimuthDeg)).toMatch(/^([12]?\d?\d|3[0-5]\d)\.\d°$/);
    });
  });
});

describe('formatMagnitude', () => {
  it.each([
    [-1.46, '−1.5'],
    [6.5, '6.5'],
    [-0.001, '0.0'],
  ])('formats %f as %s', (magnitude, expected) => {
    expect(formatMagnitude(magnitude)).toBe(expected);
  });
});

describe('formatAngularSize', () => {
  it.each([
    [177.8, '3°'],
    [31.4, '31′'],
    [0.0617, '3.7″'],
  ])('formats %f arcmin as %s', (sizeArcmin, expected) => {
    expect(formatAngularSize(sizeArcmin)).toBe(expected);
  });
});

describe('getCompassPointIndex', () => {
  it.each([
    [22, 0],
    [23, 1],
    [225, 5],
    [338, 0],
    [-45, 7],
  ])('maps azimuth %f° to index %i', (azimuthDeg, expected) => {
    expect(getCompassPointIndex(azimuthDeg)).toBe(expected);
  });
});
