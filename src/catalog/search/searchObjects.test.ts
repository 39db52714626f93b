import fc from 'fast-check';

import { readDataAsset } from '../../../dev/nodeAssets';
import { loadCatalog } from '../loadCatalog';
import { getObjectKey, getObjectName } from '../skyObjects';
import { ALIASES } from './aliases';
import { listCategories } from './categories';
import { searchObjects } from './searchObjects';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const searchNames = (query) => searchObjects(catalog, query).map(getObjectName);

describe.each([
  ['Boötes', ['bootes', 'BOÖTES', ' Bootes ', 'herdsman']],
  ['Sirius', ['α CMa', 'αCMa', 'alpha cma', 'Alpha Canis Majoris', 'alp canis maj', '9 CMa']],
  ['Sirius', ['HIP 32349', 'hip32349', '32349', 'sir', 'sirus', 'sirius star']],
  ['Rigil Kentaurus', ['alpha centauri', 'α¹ Cen', 'kentaurus']],
  ['Toliman', ['alpha2 cen', 'α² Cen', 'alpha-2 Centauri']],
  ['μ Cep', ['mu cephei', '\u00b5 Cep']],
  ['Betelgeuse', ['betelguese', 'betelgeuze']],
  ['Vega', ['vgea']],
  ['Polaris', ['north star', 'the North Star']],
  ['Andromeda Galaxy', ['M31', 'm 31', 'M-31', 'Messier 031', 'NGC 224', 'ngc0224']],
  ['M3', ['m3']],
  ['Pleiades', ['Seven Sisters', 'pleides']],
  ['Double Cluster', ['Caldwell 14']],
  ['Big Dipper', ['big dipper', 'bigdipper', 'big diper']],
  ["Orion's Belt", ['orion’s belt', 'orions belt', 'orion belt']],
  ['Orion', ['ori', 'orian', 'the hunter', 'orion constellation']],
  ['Cassiopeia', ['casiopea']],
  ['Hercules', ['hercules']],
  ['Crux', ['southern cross']],
  ['Mars', ['mar', 'planet mars']],
  ['Moon', ['the moon']],
])('%s', (name, queries) => {
  it.each(queries)('is the first result for "%s"', (query) => {
    expect(searchNames(query)[0]).toBe(name);
  });
});

it('ranks a whole name before a prefix, and a prefix before a substring', () => {
  expect(searchNames('leo')).toEqual(['Leo', 'Leo Minor', 'Chamaeleon']);
});

it('ranks a name before an equal meaning', () => {
  expect(searchNames('peacock')).toEqual(['Peacock', 'Pavo']);
});

it('finds every listed object first by its name in lower case', () => {
  const misses = listCategories(catalog)
    .flatMap(({ objects }) => objects)
    .filter((object) => searchObjects(catalog, getObjectName(object).toLowerCase())[0] !== object);

  expect(misses.map(getObjectName)).toEqual([]);
});

it('finds every unnamed star first by its designation', () => {
  const designations = catalog.stars.filter(({ name }) => !name).map(getObjectName);

  expect(designations.filter((designation) => searchNames(designation)[0] !== designation)).toEqual(
    [],
  );
});

it('finds every object first by its aliases', () => {
  const misses = Object.entries(ALIASES).flatMap(([key, aliases]) =>
    aliases.filter((alias) => searchObjects(catalog, alias).map(getObjectKey)[0] !== key),
  );

  expect(misses).toEqual([]);
});

it.each(['', '  ', 'zzzz', '(', '.*', 'M200', 'NGC 9999', 'HIP 999999', 'constructor'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);

it('returns at most 50 distinct objects for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const objects = searchObjects(catalog, query);

      expect(objects.length).toBeLessThanOrEqual(50);
      expect(new Set(objects).size).toBe(objects.length);
    }),
    { seed: 1, examples: [['a'], ['alpha'], ['hip 1']] },
  );
});

describe('categories', () => {
  it('have the counts of the catalog', () => {
    const counts = listCategories(catalog).map(({ id, objects }) => [id, objects.length]);

    expect(Object.fromEntries(counts)).toEqual({
      solarSystem: 9,
      constellations: 88,
      stars: 343,
      asterisms: 15,
      messier: 110,
      deepSky: 97,
    });
  });

  it('sort catalog numbers by value', () => {
    const names = listCategories(catalog)
      .find(({ id }) => id === 'deepSky')
      .objects.map(getObjectName);

    expect(names.filter((name) => name.startsWith('NGC')).slice(0, 2)).toEqual([
      'NGC 752',
      'NGC 1788',
    ]);
  });
});
