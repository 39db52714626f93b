import { loadCatalog } from '@/catalog/loadCatalog';
import { findObjectByKey } from '@/catalog/skyObjects';
import { formatDeclination } from '@/helpers/angleFormat';
import { createTimeFormat } from '@/helpers/timeFormat';

import { readDataAsset } from '../../../dev/nodeAssets';
import { computeObjectDetails } from './computeObjectDetails';
import { describeVisibility, getObjectDescription } from './describeObject';
import { listObjectFacts } from './listObjectFacts';

const PLACES = {
  Madrid: { latitudeDeg: 40.42, longitudeDeg: -3.7, elevationM: 0 },
  Kathmandu: { latitudeDeg: 27.72, longitudeDeg: 85.32, elevationM: 0 },
  Phoenix: { latitudeDeg: 33.45, longitudeDeg: -112.07, elevationM: 0 },
  Tromsø: { latitudeDeg: 69.65, longitudeDeg: 18.96, elevationM: 0 },
};
const KEYS = {
  Betelgeuse: 'star:27989',
  Canopus: 'star:30438',
  Capella: 'star:24608',
  Mintaka: 'star:25930',
  Polaris: 'star:11767',
  Rigel: 'star:24436',
  Sirius: 'star:32349',
  Vega: 'star:91262',
  Jupiter: 'body:jupiter',
  Moon: 'body:moon',
  Saturn: 'body:saturn',
  Sun: 'body:sun',
};

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const computeDetails = (key, utc = '2027-01-15T22:00Z', placeName = 'Madrid') =>
  computeObjectDetails(catalog, findObjectByKey(catalog, key), Date.parse(utc), PLACES[placeName]);

const getFacts = (key) =>
  Object.fromEntries(
    listObjectFacts(computeDetails(key)).map(({ label, value }) => [label, value]),
  );

const getErrorMinutes = (point, expectedTime) =>
  Math.abs(point.utcMs - Date.parse(expectedTime)) / 60_000;

describe('computeObjectDetails', () => {
  // Expected times are from astronomy-engine's SearchRiseSet, which the app does not call.
  it.each([
    ['Sun', 'Kathmandu', '2027-01-15T06:00Z', '2027-01-15T06:56+05:45', '2027-01-15T17:30+05:45'],
    ['Sun', 'Phoenix', '2027-07-09T19:00Z', '2027-07-09T05:26-07:00', '2027-07-09T19:41-07:00'],
    ['Sun', 'Tromsø', '2027-01-16T08:00Z', '2027-01-16T11:16+01:00', '2027-01-16T12:32+01:00'],
    ['Moon', 'Madrid', '2027-01-15T22:00Z', '2027-01-15T12:02+01:00', '2027-01-16T02:03+01:00'],
    ['Moon', 'Madrid', '2027-01-15T23:30Z', '2027-01-15T12:02+01:00', '2027-01-16T02:03+01:00'],
    ['Moon', 'Madrid', '2027-01-16T03:00Z', '2027-01-16T12:30+01:00', '2027-01-17T03:15+01:00'],
    ['Jupiter', 'Madrid', '2027-03-27T21:00Z', '2027-03-27T15:14+01:00', '2027-03-28T06:16+02:00'],
  ])('finds the rise and set of %s in %s at %s', (name, placeName, utc, riseTime, setTime) => {
    const { pass } = computeDetails(KEYS[name], utc, placeName);
    expect(getErrorMinutes(pass.rise, riseTime)).toBeLessThan(2);
    expect(getErrorMinutes(pass.set, setTime)).toBeLessThan(2);
  });

  it.each([
    ['2027-06-21T22:00Z', 'upAllDay', 3.7],
    ['2027-12-21T11:00Z', 'doesNotRise', -3.1],
  ])('reports the Sun in Tromsø at %s as %s', (utc, expectedStatus, expectedAltitudeDeg) => {
    const { pass, position } = computeDetails(KEYS.Sun, utc, 'Tromsø');
    expect(pass.status).toBe(expectedStatus);
    expect(Math.abs(position.altitudeDeg - expectedAltitudeDeg)).toBeLessThan(0.1);
  });

  it.each([
    ['2027-01-16T00:00Z', 32.1, 191.2],
    ['2027-03-27T22:00+01:00', 24.4, 216.8],
    ['2027-03-28T22:00+02:00', 29.7, 203],
  ])(
    'finds Sirius from Madrid at %s at altitude %d° and azimuth %d°',
    (utc, altitudeDeg, azimuthDeg) => {
      const { position } = computeDetails(KEYS.Sirius, utc);
      expect(Math.abs(position.altitudeDeg - altitudeDeg)).toBeLessThan(0.1);
      expect(Math.abs(position.azimuthDeg - azimuthDeg)).toBeLessThan(0.1);
    },
  );

  it("keeps the sign of Mintaka's declination in both epochs", () => {
    const { j2000, ofDate } = computeDetails(KEYS.Mintaka).position;
    expect(formatDeclination(j2000.decDeg)).toBe('−0° 17′ 57″');
    expect(formatDeclination(ofDate.decDeg)).toBe('−0° 16′ 49″');
  });
});

describe('describeVisibility', () => {
  const timeFormat = createTimeFormat('Europe/Madrid', { locale: 'en-GB', uses24HourClock: true });

  it.each([
    ['Saturn', /^Low in the west, sets at 00:\d\d \(16 Jan\)$/],
    ['Betelgeuse', /^High in the south, sets at 05:\d\d \(16 Jan\)$/],
    ['Capella', /^Almost overhead, sets at /],
    ['Polaris', /^In the north, does not set today$/],
    ['Vega', /^Rises in the north-east at 03:\d\d \(16 Jan\)$/],
    ['Canopus', /^Cannot be seen from here today$/],
  ])('says where %s is from Madrid on a January evening', (name, expected) => {
    expect(describeVisibility(computeDetails(KEYS[name]), timeFormat)).toMatch(expected);
  });
});

describe('listObjectFacts', () => {
  it('describes a star', () => {
    expect(getFacts(KEYS.Sirius)).toEqual({
      Constellation: 'Canis Major',
      Distance: '8.6 light-years',
      Color: 'White',
      Designations: 'α CMa, 9 CMa, HIP 32349',
    });
  });

  it.each([
    ['Rigel', 'Blue-white'],
    ['Capella', 'Yellow'],
    ['Betelgeuse', 'Orange-red'],
  ])('derives the color of %s from B−V', (name, expected) => {
    expect(getFacts(KEYS[name]).Color).toBe(expected);
  });

  it('describes a planet', () => {
    expect(getFacts(KEYS.Jupiter)).toEqual({
      Constellation: 'Leo',
      Distance: expect.stringMatching(/^6\d\d million km \(4\.4\d AU\)$/),
      Phase: '100% lit',
      'Apparent size': '44″',
    });
  });

  it('describes the Moon', () => {
    expect(getFacts(KEYS.Moon)).toMatchObject({
      Distance: expect.stringMatching(/^3\d\d,\d00 km$/),
      Phase: expect.stringMatching(/^First quarter, 5\d% lit$/),
    });
  });

  it('describes a deep-sky object', () => {
    expect(getFacts('deepSky:M31')).toEqual({
      Constellation: 'Andromeda',
      'Apparent size': '3° × 1.2°',
      Designations: 'M31, NGC 224',
    });
  });

  it("ignores a neighbor's star in a constellation's lines", () => {
    expect(getFacts('constellation:Peg')['Brightest star']).toBe('Enif');
  });
});

describe('getObjectDescription', () => {
  it('returns the text of a described object', () => {
    expect(getObjectDescription(findObjectByKey(catalog, KEYS.Moon))).toContain('Earth');
  });

  it('returns an empty string for a faint star', () => {
    expect(getObjectDescription(catalog.stars.at(-1))).toBe('');
  });
});
