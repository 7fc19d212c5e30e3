import type { SearchOptions, SearchResult } from 'minisearch';

import type { SearchIndex } from './searchIndex';

const ONE_TYPO_LENGTH = 3;
const TWO_TYPO_LENGTH = 7;
const MIN_PREFIX_LENGTH = 4;
/** Equal to the weight that MiniSearch gives a fuzzy match. */
const CORRECTED_TERM_WEIGHT = 0.45;

/** MiniSearch counts two swapped letters ("dfp") as two typos, so swaps are tried directly. */
function getTranspositions(term: string): string[] {
  return [...term.slice(2)].map((_, offset) => {
    const index = offset + 1;
    return term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2);
  });
}

function getLooseOptions(term: string, isBeingTyped: boolean): SearchOptions {
  // Short words are one typo away from many others, so their first letters must be right.
  const requiredStart = term.slice(0, Math.max(0, 5 - term.length));
  return {
    prefix: isBeingTyped || term.length >= MIN_PREFIX_LENGTH,
    fuzzy: [ONE_TYPO_LENGTH, TWO_TYPO_LENGTH].filter((length) => term.length >= length).length,
    boostDocument: (_, matchedTerm) => Number(matchedTerm.startsWith(requiredStart)),
  };
}

/** Matches `term`, allowing typos only when the index lacks it. */
export function searchTerm(
  { miniSearch, synonymSearch, knownTerms }: SearchIndex,
  term: string,
  isBeingTyped: boolean,
): SearchResult[] {
  if (knownTerms.has(term)) {
    // A short word such as "eng" may be both a keyword and the start of another.
    return miniSearch.search(term, { prefix: isBeingTyped && term.length < MIN_PREFIX_LENGTH });
  }
  const looseOptions = getLooseOptions(term, isBeingTyped);
  const synonymTerms = synonymSearch.search(term, looseOptions).map(({ id }) => id);
  const results = miniSearch.search({
    queries: [
      { queries: [term], ...looseOptions },
      {
        queries: [...synonymTerms.slice(0, 1), ...getTranspositions(term)],
        boostTerm: () => CORRECTED_TERM_WEIGHT,
      },
    ],
  });
  // MiniSearch sums all matched spellings and multiplies by the number of matched query terms.
  // They are alternatives for one word, so the mean is taken instead.
  return results.map((result) => ({
    ...result,
    score: result.score / (result.terms.length * result.queryTerms.length),
  }));
}
