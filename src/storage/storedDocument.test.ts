import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/types/settings';

import { createMemoryStorage } from '../../dev/createMemoryStorage';
import placesFixture from './fixtures/places-1.0.json';
import settingsFixture from './fixtures/settings-1.0.json';
import minimalSettingsFixture from './fixtures/settings-minimal.json';
import { PLACES_DOCUMENT } from './placesDocument';
import { SETTINGS_DOCUMENT } from './settingsDocument';
import { loadDocument } from './storedDocument';

const [MADRID, CAPE_TOWN] = placesFixture;
const PROPERTY_OPTIONS = { seed: 3232, numRuns: 200 };

const loadText = async (document, text, storage = createMemoryStorage()) => {
  const applyValue = jest.fn();
  storage.entries.set(document.key, text);
  await loadDocument(storage, document, applyValue);
  const backup = storage.entries.get(`${document.key}.backup.1`);
  return { value: applyValue.mock.lastCall[0], backup };
};

const loadJson = (document, json) => loadText(document, JSON.stringify(json));

describe('released formats', () => {
  it('opens the settings of version 1.0', async () => {
    expect(await loadJson(SETTINGS_DOCUMENT, settingsFixture)).toEqual({
      value: expect.objectContaining(settingsFixture),
    });
  });

  it('opens settings without extraLayers and favorites, and makes no backup', async () => {
    expect(await loadJson(SETTINGS_DOCUMENT, minimalSettingsFixture)).toEqual({
      value: { ...DEFAULT_SETTINGS, ...minimalSettingsFixture },
    });
  });

  it('opens the places of version 1.0', async () => {
    expect(await loadJson(PLACES_DOCUMENT, placesFixture)).toEqual({ value: placesFixture });
  });
});

describe('corrupt settings', () => {
  it.each(['{"nightMode":tr', 'null', '[]', '"text"'])('gives defaults for %s', async (text) => {
    expect(await loadText(SETTINGS_DOCUMENT, text)).toEqual({
      value: DEFAULT_SETTINGS,
      backup: text,
    });
  });

  it('gives the default for a number that is out of range', async () => {
    const { value } = await loadJson(SETTINGS_DOCUMENT, { fovDeg: 500, magLimit: 4 });
    expect(value).toMatchObject({ fovDeg: 60, magLimit: 4 });
  });

  it('keeps the valid layers beside an invalid one', async () => {
    const { value } = await loadJson(SETTINGS_DOCUMENT, { layers: { grid: true, lines: 'no' } });
    expect(value.layers).toEqual({ ...DEFAULT_SETTINGS.layers, grid: true });
  });

  it('keeps each valid favorite once', async () => {
    const favorites = ['body:moon', 7, null, 'body:moon', 'star:32349'];
    const { value } = await loadJson(SETTINGS_DOCUMENT, { favorites });
    expect(value.favorites).toEqual(['body:moon', 'star:32349']);
  });

  it('keeps every other field, whatever replaces one', async () => {
    const fields = fc.constantFrom(...Object.keys(settingsFixture));
    await fc.assert(
      fc.asyncProperty(fields, fc.jsonValue(), async (field, json) => {
        const { value } = await loadJson(SETTINGS_DOCUMENT, { ...settingsFixture, [field]: json });
        expect(value).toMatchObject({ ...settingsFixture, [field]: expect.anything() });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('corrupt places', () => {
  it('drops only the records without coordinates, and backs up the text', async () => {
    const text = JSON.stringify([MADRID, { ...MADRID, latitudeDeg: 'north' }, null, CAPE_TOWN]);
    expect(await loadText(PLACES_DOCUMENT, text)).toEqual({ value: placesFixture, backup: text });
  });

  it.each([
    ['an unknown time zone', { timeZone: 'Mars/Tharsis' }, { timeZone: 'Mars/Tharsis' }],
    ['no time zone', { timeZone: undefined }, { timeZone: 'Europe/Madrid' }],
    ['an invalid elevation', { elevationM: 'high' }, { elevationM: 0 }],
    ['an invalid name', { name: 7 }, { name: '40.42° N, 3.70° W' }],
  ])('keeps a place with %s', async (_description, changes, expectedChanges) => {
    const { value } = await loadJson(PLACES_DOCUMENT, [{ ...MADRID, ...changes }]);
    expect(value).toEqual([{ ...MADRID, ...expectedChanges }]);
  });

  it('gives a repeated record its own id and name, and leaves one place active', async () => {
    const { value } = await loadJson(PLACES_DOCUMENT, [MADRID, MADRID]);
    expect(value).toEqual([
      MADRID,
      { ...MADRID, id: `${MADRID.id}-1`, name: 'Madrid 2', isActive: false },
    ]);
  });

  const damagedRecords = fc
    .dictionary(fc.constantFrom(...Object.keys(MADRID)), fc.jsonValue({ maxDepth: 1 }))
    .map((changes) => ({ ...CAPE_TOWN, ...changes }));
  const damagedLists = fc.array(fc.oneof(damagedRecords, fc.jsonValue({ maxDepth: 1 })));

  it('keeps a valid record, whatever follows it', async () => {
    await fc.assert(
      fc.asyncProperty(damagedLists, async (records) => {
        const { value } = await loadJson(PLACES_DOCUMENT, [MADRID, ...records]);
        expect(value[0]).toEqual(MADRID);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('recovers a list that loads again unchanged and without a backup', async () => {
    await fc.assert(
      fc.asyncProperty(damagedLists, async (records) => {
        const { value } = await loadJson(PLACES_DOCUMENT, records);
        expect(await loadJson(PLACES_DOCUMENT, value)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('backs up each corrupt text once, and overwrites no earlier backup', async () => {
  const storage = createMemoryStorage();
  for (const text of ['[first', '[first', '[second']) {
    await loadText(PLACES_DOCUMENT, text, storage);
  }
  expect(Object.fromEntries(storage.entries)).toEqual({
    places: '[second',
    'places.backup.1': '[first',
    'places.backup.2': '[second',
  });
});
