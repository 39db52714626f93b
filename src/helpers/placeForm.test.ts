import fc from 'fast-check';
import * as v from 'valibot';

import placesStrings from '@/locales/en/places.json';

import { createFormValues, EMPTY_PLACE_FORM, PlaceFormSchema } from './placeForm';

const MADRID_FORM = { ...EMPTY_PLACE_FORM, name: 'Madrid', latitude: '40.42', longitude: '-3.7' };

const parseForm = (changes) => v.parse(PlaceFormSchema, { ...MADRID_FORM, ...changes });

const getErrorTexts = (changes) =>
  v
    .safeParse(PlaceFormSchema, { ...MADRID_FORM, ...changes })
    .issues.map(({ message }) => placesStrings.errors[message]);

it.each([
  [{ latitude: '95' }, 'Latitude must be between −90 and 90'],
  [{ latitude: '90,01' }, 'Latitude must be between −90 and 90'],
  [{ longitude: '180 0 1 W' }, 'Longitude must be between −180 and 180'],
  [{ elevation: '-501' }, 'Elevation must be between −500 and 9,000 m'],
  [{ elevation: '9,001' }, 'Elevation must be between −500 and 9,000 m'],
  [{ name: ' \u00a0\u200b' }, 'Enter a name'],
  [{ name: 'x'.repeat(41) }, 'Name must be 40 characters or fewer'],
])('refuses %j with "%s"', (changes, expectedText) => {
  expect(getErrorTexts(changes)).toEqual([expectedText]);
});

it.each(['.', '-', '', '12abc', "40°61'", '40 E', '-40 N'])(
  'has one message for the latitude %j',
  (latitude) => {
    expect(getErrorTexts({ latitude })).toEqual([expect.any(String)]);
  },
);

it.each(['name', 'latitude', 'longitude', 'elevation'])('refuses a megabyte as the %s', (field) => {
  expect(getErrorTexts({ [field]: '1'.padEnd(2 ** 20) })).toEqual([
    'This text is too long for this field',
  ]);
});

it('accepts the limits of each range', () => {
  expect(parseForm({ latitude: '90 S', longitude: '180', elevation: '9000' })).toMatchObject({
    latitudeDeg: -90,
    longitudeDeg: 180,
    elevationM: 9000,
  });
});

it('trims a name and collapses its spaces', () => {
  expect(parseForm({ name: '\u00a0 Dark\t site\n' }).name).toBe('Dark site');
});

it.each(['<b>O’Hara’s</b> {{name}}', '007', '👩‍🚀 camp', '🔭'.repeat(40)])(
  'keeps the name %j as typed',
  (name) => {
    expect(parseForm({ name }).name).toBe(name);
  },
);

it('takes the time zone from the coordinates', () => {
  expect(parseForm({ latitude: '27.72', longitude: '85.32' }).timeZone).toBe('Asia/Kathmandu');
});

it('keeps a time zone that the user picked, wherever the coordinates are', () => {
  const timeZoneOverride = { timeZone: 'UTC', replacedTimeZone: null };
  expect(parseForm({ timeZoneOverride }).timeZone).toBe('UTC');
});

it('drops the stored time zone of a place that is moved to another zone', () => {
  const values = createFormValues({ ...parseForm({}), timeZone: 'Europe/Lisbon' });
  expect(parseForm({ ...values, latitude: '-33.92', longitude: '18.42' }).timeZone).toBe(
    'Africa/Johannesburg',
  );
});

it('saves an unedited place as it was', () => {
  const generateDecimal = (min, max, scale) =>
    fc.integer({ min: min * scale, max: max * scale }).map((count) => count / scale);
  const places = fc.record({
    name: fc.constant('Site'),
    latitudeDeg: generateDecimal(-90, 90, 1e6),
    longitudeDeg: generateDecimal(-180, 180, 1e6),
    elevationM: generateDecimal(-500, 9000, 10),
    timeZone: fc.constantFrom('UTC', 'Europe/Madrid', 'Mars/Olympus_Mons'),
  });
  fc.assert(
    fc.property(places, (place) => {
      expect(parseForm(createFormValues(place))).toEqual(place);
    }),
    { seed: 4042, numRuns: 200 },
  );
});
