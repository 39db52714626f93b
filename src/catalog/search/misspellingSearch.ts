import Fuse from 'fuse.js';

import type { SearchTerm } from './searchIndex';

/** Shorter text resembles too many names, and a near miss of a catalog number is another object. */
const CORRECTABLE_PATTERN = /^[a-z]{4,32}$/;
const MAX_ERRORS_PER_CHARACTER = 0.34;
const MIN_SHARED_PAIR_FRACTION = 0.3;
/** Fuse scores the best substring, so this cost makes `orian` prefer Orion to Orion Nebula. */
const COST_PER_EXTRA_CHARACTER = 0.02;

/** Fuse is too slow for all terms, and a similar text shares pairs of adjacent letters. */
const selectCandidates = (terms: SearchTerm[], queryText: string): SearchTerm[] => {
  const pairs = Array.from(queryText.slice(1), (_, index) => queryText.slice(index, index + 2));
  const pairPattern = new RegExp(`(?=${pairs.join('|')})`, 'g');
  const minSharedCount = MIN_SHARED_PAIR_FRACTION * pairs.length;
  return terms.filter(({ text }) => (text.match(pairPattern)?.length ?? 0) >= minSharedCount);
};

/** Returns `text` with each pair of adjacent letters swapped. */
const listTranspositions = (text: string): string[] =>
  Array.from(
    text.slice(1),
    (letter, index) => text.slice(0, index) + letter + text.charAt(index) + text.slice(index + 2),
  );

/** Returns the terms that `queryText` may be a misspelling of, most similar first. */
export const findSimilarTerms = (terms: SearchTerm[], queryText: string): SearchTerm[] => {
  if (!CORRECTABLE_PATTERN.test(queryText)) return [];

  // Fuse counts a transposition as two errors, too many for a short name such as Vega.
  const transpositions = listTranspositions(queryText);
  const transposedTerms = terms.filter(({ text }) => transpositions.includes(text));
  if (transposedTerms.length > 0) return transposedTerms;

  const fuse = new Fuse(selectCandidates(terms, queryText), {
    keys: ['text'],
    threshold: MAX_ERRORS_PER_CHARACTER,
    includeScore: true,
  });
  return fuse
    .search(queryText)
    .map(({ item: term, score = 0 }) => ({
      term,
      cost: score + COST_PER_EXTRA_CHARACTER * Math.abs(term.text.length - queryText.length),
    }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ term }) => term);
};
