import { Vector3 } from 'three';

import { J2000_UTC_MS } from './constants';
import { MADRID } from './fixtures/scenes';
import {
  computeEclipticToJ2000,
  computeJ2000ToHorizontal,
  convertHorizontalToVector,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
} from './frames';

it.each([
  ['north', 0, new Vector3(0, 1, 0)],
  ['east', 90, new Vector3(1, 0, 0)],
  ['west', 270, new Vector3(-1, 0, 0)],
])('converts %s between an azimuth and a vector', (_name, azimuthDeg, vector) => {
  expect(convertHorizontalToVector({ altitudeDeg: 0, azimuthDeg }).distanceTo(vector)).toBeCloseTo(
    0,
  );
  expect(convertVectorToHorizontal(vector)).toEqual({ altitudeDeg: 0, azimuthDeg });
});

it('puts the celestial pole due north, at the altitude of the latitude', () => {
  const pole = new Vector3(0, 0, 1).applyMatrix3(computeJ2000ToHorizontal(J2000_UTC_MS, MADRID));

  const expected = convertHorizontalToVector({ altitudeDeg: MADRID.latitudeDeg, azimuthDeg: 0 });
  expect(pole.distanceTo(expected)).toBeLessThan(1e-4);
});

it('puts the ecliptic pole at 18h, +66.56°', () => {
  const pole = new Vector3(0, 0, 1).applyMatrix3(computeEclipticToJ2000(J2000_UTC_MS));

  expect(convertVectorToEquatorial(pole)).toEqual({
    raHours: expect.closeTo(18),
    decDeg: expect.closeTo(66.56),
  });
});
