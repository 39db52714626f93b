import type { TextureName } from '@/rendering/types';

import artData from '../../../assets/data/art.jsondata';
import boundaries from '../../../assets/data/boundaries.jsondata';
import constellations from '../../../assets/data/constellations.jsondata';
import deepSky from '../../../assets/data/deepSky.jsondata';
import stars from '../../../assets/data/stars.jsondata';
import towns from '../../../assets/data/towns.jsondata';
import art from '../../../assets/textures/art.png';
import bodies from '../../../assets/textures/bodies.jpg';
import glyphs from '../../../assets/textures/glyphs.png';
import milkyWay from '../../../assets/textures/milkyWay.jpg';
import milkyWayLow from '../../../assets/textures/milkyWayLow.jpg';
import type { DataAssetName } from '../assetSource';

export const DATA_MODULES: Record<DataAssetName, number> = {
  art: artData,
  boundaries,
  constellations,
  deepSky,
  stars,
  towns,
};

export const TEXTURE_MODULES: Record<TextureName, number> = {
  art,
  bodies,
  glyphs,
  milkyWay,
  milkyWayLow,
};
