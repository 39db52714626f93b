import type { Texture } from 'three';

import type { TextureName } from '@/rendering/types';

export type DataAssetName = 'stars' | 'constellations' | 'deepSky' | 'boundaries' | 'art' | 'towns';

export interface AssetSource {
  /** Returns the JSON text of `assets/data/<name>.jsondata`. */
  readText(name: DataAssetName): Promise<string>;
  loadTexture(name: TextureName): Promise<Texture>;
}
