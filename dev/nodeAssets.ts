import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { DataAssetName } from '@/services/assetSource';

export const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

/** `AssetSource.readText` for Node: tests and benchmarks. */
export const readDataAsset = (name: DataAssetName): Promise<string> =>
  readFile(path.join(ASSETS_DIRECTORY, 'data', `${name}.jsondata`), 'utf8');
