import type { SearchResult } from 'minisearch';

import type { SearchIndex } from './searchIndex';

const ONE_TYPO_LENGTH = 4;
const TWO_TYPO_LENGTH = 7;
/** Equal to the weight that MiniSearch gives a fuzzy match. */
const CORRECTED_TERM_WEIGHT = 0.45;

/** MiniSearch counts two swapped letters ("dfp") as two typos, so swaps are tried directly. */
function getTranspositions(term: string): string[] {
  return [...term.slice(2)].map((_, offset) => {
    const index = offset + 1;
    return term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2);
  });
}

/** Matches `term` exactly, and by prefix or with typos only when the index lacks it. */
export function searchTerm(
  { miniSearch, synonymSearch }: SearchIndex,
  term: string,
  isBeingTyped: boolean,
): SearchResult[] {
  const exactResults = miniSearch.search(term);
  if (exactResults.length > 0) {
    return exactResults;
  }
  const looseOptions = {
    prefix: isBeingTyped || term.length >= ONE_TYPO_LENGTH,
    fuzzy: [ONE_TYPO_LENGTH, TWO_TYPO_LENGTH].filter((length) => term.length >= length).length,
  };
  const synonymTerms = synonymSearch.search(term, looseOptions).map(({ id }) => id);
  return miniSearch.search({
    queries: [
      { queries: [term], ...looseOptions },
      {
        queries: [...synonymTerms.slice(0, 1), ...getTranspositions(term)],
        boostTerm: () => CORRECTED_TERM_WEIGHT,
      },
    ],
  });
}
