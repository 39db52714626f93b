import type { Catalog, SkyObject, SkyObjectKey, Star } from '@/types/catalog';

import { findObjectByKey } from '../skyObjects';
import { ALIASES } from './aliases';
import { splitIntoSearchWords } from './searchText';

export interface SearchTerm {
  object: SkyObject;
  words: string[];
  /** The words without spaces, so that `m 31` equals `M31`. */
  text: string;
}

export interface DesignationGroup {
  /** The abbreviation, genitive and name of a constellation, each in the form of `text`. */
  constellationTexts: string[];
  /** Its stars with a Bayer letter or a Flamsteed number. */
  stars: Star[];
}

/**
 * Star designations are parsed from the query and have no terms, so the number of terms does not
 * grow with the unnamed stars.
 */
export interface SearchIndex {
  /** Names before other terms, and prominent objects first. This order breaks ties. */
  terms: SearchTerm[];
  designationGroups: DesignationGroup[];
}

const indexesByCatalog = new WeakMap<Catalog, SearchIndex>();

const createTerms = (object: SkyObject, names: string[]): SearchTerm[] =>
  names.map(splitIntoSearchWords).map((words) => ({ object, words, text: words.join('') }));

const buildTerms = (catalog: Catalog): SearchTerm[] => {
  const namedStars = catalog.stars.filter(({ name }) => name !== null);
  const objectsByProminence = [
    ...catalog.bodies,
    ...namedStars.filter(({ labelTier }) => labelTier === 1),
    ...catalog.constellations,
    ...catalog.asterisms,
    ...catalog.deepSkyObjects,
    ...namedStars.filter(({ labelTier }) => labelTier === 2),
  ];
  return [
    ...objectsByProminence.flatMap((object) =>
      object.name ? createTerms(object, [object.name]) : [],
    ),
    ...catalog.constellations.flatMap((object) =>
      createTerms(object, [object.id, object.meaning, object.genitive]),
    ),
    ...catalog.deepSkyObjects.flatMap((object) => createTerms(object, object.designations)),
    ...Object.entries(ALIASES).flatMap(([key, aliases]) => {
      const object = findObjectByKey(catalog, key as SkyObjectKey);
      return object ? createTerms(object, aliases) : [];
    }),
  ];
};

const buildDesignationGroups = ({ constellations, stars }: Catalog): DesignationGroup[] => {
  const groupsById = new Map<string, DesignationGroup>();
  for (const { id, genitive, name } of constellations) {
    const constellationTexts = [id, genitive, name].map((text) =>
      splitIntoSearchWords(text).join(''),
    );
    groupsById.set(id, { constellationTexts, stars: [] });
  }
  for (const star of stars) {
    const { designationConstellationId: id } = star;
    if (id !== null) groupsById.get(id)?.stars.push(star);
  }
  return [...groupsById.values()];
};

/** Builds the index once per catalog. Call it when search opens, to speed up the first keystroke. */
export const prepareSearchIndex = (catalog: Catalog): SearchIndex => {
  const index = indexesByCatalog.get(catalog) ?? {
    terms: buildTerms(catalog),
    designationGroups: buildDesignationGroups(catalog),
  };
  indexesByCatalog.set(catalog, index);
  return index;
};
