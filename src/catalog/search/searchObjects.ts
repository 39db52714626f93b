import type { Catalog, SkyObject } from '@/types/catalog';

import { getObjectName } from '../skyObjects';
import { findStarsByDesignation } from './designationSearch';
import { findSimilarTerms } from './misspellingSearch';
import type { SearchTerm } from './searchIndex';
import { prepareSearchIndex } from './searchIndex';
import { splitIntoSearchWords } from './searchText';

const MAX_RESULT_COUNT = 50;
/** Leaves room for the objects that match in several ways. */
const MAX_MATCH_COUNT = 10 * MAX_RESULT_COUNT;
const MIN_SUBSTRING_LENGTH = 3;
/** Part of some names, and added to others, as in "Sirius star". */
const TYPE_WORDS = ['star', 'cluster', 'nebula', 'galaxy'];

const getObjects = (terms: SearchTerm[]): SkyObject[] => terms.map(({ object }) => object);

/** Returns true if each query word starts a word of `term`, in any order. */
const matchesWords = ({ text, words }: SearchTerm, queryWords: string[]): boolean =>
  queryWords.every(
    (queryWord) => text.includes(queryWord) && words.some((word) => word.startsWith(queryWord)),
  );

const findMatches = (catalog: Catalog, queryWords: string[]): SkyObject[] => {
  const { terms, designationGroups } = prepareSearchIndex(catalog);
  const queryText = queryWords.join('');
  const containingTerms = terms.filter(({ text }) => text.includes(queryText));
  const matches = [
    ...getObjects(containingTerms.filter(({ text }) => text === queryText)),
    ...getObjects(containingTerms.filter(({ text }) => text.startsWith(queryText))),
    ...findStarsByDesignation(catalog, designationGroups, queryWords),
    ...getObjects(terms.filter((term) => matchesWords(term, queryWords))),
    ...getObjects(queryText.length >= MIN_SUBSTRING_LENGTH ? containingTerms : []),
  ];
  if (matches.length > 0) return matches;

  const nameWords = queryWords.filter((word) => !TYPE_WORDS.includes(word));
  return nameWords.length > 0 && nameWords.length < queryWords.length
    ? findMatches(catalog, nameWords)
    : getObjects(findSimilarTerms(terms, queryText));
};

/** Returns up to 50 objects that match `query`, best first; none for a blank query. */
export const searchObjects = (catalog: Catalog, query: string): SkyObject[] => {
  const queryWords = splitIntoSearchWords(query);
  if (queryWords.length === 0) return [];

  const matches = findMatches(catalog, queryWords).slice(0, MAX_MATCH_COUNT);
  // Only the case tells some stars apart, such as `a Car` and `A Car`.
  const rankByExactName = (object: SkyObject): number =>
    getObjectName(object) === query.trim() ? 0 : 1;
  return [...new Set(matches)]
    .slice(0, MAX_RESULT_COUNT)
    .sort((first, second) => rankByExactName(first) - rankByExactName(second));
};
