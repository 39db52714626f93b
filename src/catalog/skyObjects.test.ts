import { readDataAsset } from '../../dev/nodeAssets';
import { loadCatalog } from './loadCatalog';
import { findObjectByKey, getObjectDesignations, getObjectKey, getObjectName } from './skyObjects';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

describe.each([
  ['star:32349', 'Sirius', ['α CMa', '9 CMa', 'HIP 32349']],
  ['star:39953', 'γ² Vel', ['γ² Vel', 'HIP 39953']],
  ['star:104214', '61 Cyg', ['61 Cyg', 'HIP 104214']],
  ['star:25', 'HIP 25', ['HIP 25']],
  ['deepSky:M31', 'Andromeda Galaxy', ['M31', 'NGC 224']],
  ['deepSky:M102', 'M102', ['M102', 'NGC 5866']],
  ['constellation:CrA', 'Corona Australis', ['CrA']],
  ['asterism:teapot', 'Teapot', []],
  ['body:neptune', 'Neptune', []],
])('%s', (key, name, designations) => {
  it(`is named ${name}`, () => {
    expect(getObjectName(findObjectByKey(catalog, key))).toBe(name);
  });

  it('lists its designations, best known first', () => {
    expect(getObjectDesignations(findObjectByKey(catalog, key))).toEqual(designations);
  });

  it('returns the key that found it', () => {
    expect(getObjectKey(findObjectByKey(catalog, key))).toBe(key);
  });
});

it.each(['star:0', 'body:pluto', 'body:M31', 'comet:1P', ''])('finds no object for "%s"', (key) => {
  expect(findObjectByKey(catalog, key)).toBeNull();
});
