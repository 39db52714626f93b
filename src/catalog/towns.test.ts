import moment from 'moment-timezone';
import * as v from 'valibot';

import { ElevationSchema, LatitudeSchema, LongitudeSchema } from '@/helpers/placeRules';

import { readDataAsset } from '../../dev/nodeAssets';
import { listTimeZones, searchTimeZones } from './timeZoneSearch';
import { searchTowns } from './towns';

let catalog;

beforeAll(async () => {
  catalog = JSON.parse(await readDataAsset('towns'));
});

const describeTown = ({ place, nearbyTownName, regionLabel }) =>
  [place.name, nearbyTownName, regionLabel].filter(Boolean).join(', ');

it('has 25,251 towns whose position a place can store', () => {
  const validRows = catalog.rows.filter(
    ([, , latitudeDeg, longitudeDeg, elevationM]) =>
      v.is(LatitudeSchema, latitudeDeg) &&
      v.is(LongitudeSchema, longitudeDeg) &&
      v.is(ElevationSchema, elevationM),
  );
  expect(validRows).toHaveLength(25_251);
});

it('uses only zones that the bundled zone data has', () => {
  expect(catalog.timeZones.filter((timeZone) => !moment.tz.zone(timeZone))).toEqual([]);
});

describe('searchTowns', () => {
  it.each([
    ['mad', 'Madrid, Spain'],
    [' CAPE\u00a0TOWN ', 'Cape Town, South Africa'],
    ['tromso', 'Tromsø, Norway'],
    ['Łódź', 'Łódź, Poland'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['zuerich', 'Zürich, Switzerland'],
    ['ｔｏｋｙｏ', 'Tokyo, Japan'],
    ['München', 'Munich, Germany'],
    ['Bombay', 'Mumbai, India'],
    ['saint louis', 'St. Louis, Missouri, United States'],
    ['St John’s, Canada', "St. John's, Newfoundland and Labrador, Canada"],
    ['york', 'York, England, United Kingdom'],
    ['paris', 'Paris, France'],
    ['Paris, Texas', 'Paris, Texas, United States'],
    ['portland me usa', 'Portland, Maine, United States'],
  ])('lists first for %j: %s', (query, expectedTown) => {
    expect(describeTown(searchTowns(catalog, query)[0])).toBe(expectedTown);
  });

  it('gives the position and the time zone of a town', () => {
    expect(searchTowns(catalog, 'Flagstaff')[0].place).toEqual({
      name: 'Flagstaff',
      latitudeDeg: expect.closeTo(35.2, 2),
      longitudeDeg: expect.closeTo(-111.65, 2),
      elevationM: expect.closeTo(2106, -1),
      timeZone: 'America/Phoenix',
    });
  });

  it.each(['Springfield', 'Blagoveshchensk'])('tells the towns named %s apart', (name) => {
    const descriptions = searchTowns(catalog, name).map(describeTown);
    expect(descriptions.length).toBeGreaterThan(1);
    expect(descriptions).toEqual([...new Set(descriptions)]);
  });

  it.each(['', 'zzzz', '(', '|', 'Paris, Narnia'])('finds nothing for %j', (query) => {
    expect(searchTowns(catalog, query)).toEqual([]);
  });
});

describe('searchTimeZones', () => {
  it.each([
    ['los angeles', 'America/Los_Angeles'],
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['utc', 'UTC'],
    ['Mumbai', 'Asia/Kolkata'],
  ])('lists first for %j: %s', (query, expectedTimeZone) => {
    expect(searchTimeZones(listTimeZones(), catalog, query)[0]).toBe(expectedTimeZone);
  });
});
