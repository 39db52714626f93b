import { Asset } from 'expo-asset';

import { expoAssetSource } from './expoAssetSource';

const mockCopyAsset = jest.fn();

// The wrapper of the native module, which the package does not export.
jest.mock('../../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: (uri) => mockCopyAsset(uri),
}));
jest.mock('./assetModules', () => ({ DATA_MODULES: { stars: 1 }, TEXTURE_MODULES: { art: 2 } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `text of ${uri}` })),
}));

beforeEach(() => {
  // What expo-asset returns in an Android release build: a resource name, marked as downloaded.
  const uri = 'assets_resource';
  const bundledAsset = new Asset({ name: 'resource', type: 'png', uri, width: 8, height: 4 });
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue(Object.assign(bundledAsset, { localUri: uri, downloaded: true }));
  mockCopyAsset.mockImplementation(async (sourceUri) => `file:///cache/${sourceUri}`);
});

it('gives a texture a file URI and its size', async () => {
  const { image } = await expoAssetSource.loadTexture('art');
  expect(image).toEqual({
    data: { localUri: 'file:///cache/assets_resource' },
    width: 8,
    height: 4,
  });
});

it('reads a data asset from its copy', async () => {
  expect(await expoAssetSource.readText('stars')).toBe('text of file:///cache/assets_resource');
});

it('rejects a copy that is not a file', async () => {
  mockCopyAsset.mockResolvedValue('assets_resource');
  await expect(expoAssetSource.loadTexture('art')).rejects.toThrow('not a file URI');
});
