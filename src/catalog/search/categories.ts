import type { Catalog, SkyObject } from '@/types/catalog';

import { getObjectName, isMessierObject } from '../skyObjects';
import { splitIntoSearchWords } from './searchText';

export type CategoryId =
  'solarSystem' | 'constellations' | 'stars' | 'asterisms' | 'messier' | 'deepSky';

export interface Category {
  id: CategoryId;
  objects: SkyObject[];
}

/** Numbers are padded, so that NGC 752 comes before NGC 1788. */
const getSortKey = (object: SkyObject): string =>
  splitIntoSearchWords(getObjectName(object))
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(4, '0'));

const sortByName = (objects: SkyObject[]): SkyObject[] =>
  objects
    .map((object) => ({ object, key: getSortKey(object) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ object }) => object);

/** The lists of an empty search. `stars` has the named stars, `deepSky` the non-Messier objects. */
export const listCategories = (catalog: Catalog): Category[] => [
  { id: 'solarSystem', objects: catalog.bodies },
  { id: 'constellations', objects: sortByName(catalog.constellations) },
  { id: 'stars', objects: sortByName(catalog.stars.filter(({ name }) => name !== null)) },
  { id: 'asterisms', objects: sortByName(catalog.asterisms) },
  { id: 'messier', objects: catalog.deepSkyObjects.filter(isMessierObject) },
  {
    id: 'deepSky',
    objects: sortByName(catalog.deepSkyObjects.filter((object) => !isMessierObject(object))),
  },
];
