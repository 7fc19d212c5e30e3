import type { SearchResult } from 'minisearch';

import type { SearchDocument } from '../../types/search';
import type { SearchIndex } from './searchIndex';
import { searchTerm } from './searchTerm';

/** Indexed by `prevalenceRank`. */
export const PREVALENCE_WEIGHTS = [1.25, 1.12, 1];
const MIN_COMPOUND_PART_LENGTH = 4;
/** A query is nonsense when no document matches this share of its terms. */
const MIN_MATCHED_TERM_SHARE = 1 / 3;

export interface ScoredDocument {
  document: SearchDocument;
  score: number;
}

/** Returns the word's term, or two terms when it is two known words typed without a space. */
function getTerms({ analyzer, knownTerms }: SearchIndex, word: string): string[] {
  const candidates = [[word]];
  for (
    let split = MIN_COMPOUND_PART_LENGTH;
    split <= word.length - MIN_COMPOUND_PART_LENGTH;
    split += 1
  ) {
    candidates.push([word.slice(0, split), word.slice(split)]);
  }
  const termLists = candidates.map((parts) => parts.map(analyzer.getTerm));
  return termLists.find((terms) => terms.every((term) => knownTerms.has(term))) ?? termLists[0];
}

/** Returns 0 to 1: how closely the best single phrase of `phraseTerms` equals the query. */
function getPhraseSimilarity(
  phraseTerms: string[][],
  termResults: SearchResult[],
  termCount: number,
): number {
  const similarities = phraseTerms.map((phrase) => {
    const matchCount = termResults.filter(({ terms }) =>
      terms.some((term) => phrase.includes(term)),
    ).length;
    return (matchCount / termCount) * Math.sqrt(Math.min(1, matchCount / phrase.length));
  });
  return Math.max(...similarities);
}

/** Returns those of `documents` that match `words`, each with its score. */
export function scoreDocuments(
  index: SearchIndex,
  documents: SearchDocument[],
  words: string[],
): ScoredDocument[] {
  index.indexDocumentsUntil(Infinity);
  const terms = [...new Set(words.flatMap((word) => getTerms(index, word)))];
  const resultsById = new Map<string, SearchResult[]>();
  terms.forEach((term, termIndex) => {
    for (const result of searchTerm(index, term, termIndex === terms.length - 1)) {
      resultsById.set(result.id, [...(resultsById.get(result.id) ?? []), result]);
    }
  });

  return documents.flatMap((document) => {
    const termResults = resultsById.get(document.id) ?? [];
    const matchedShare = termResults.length / terms.length;
    if (matchedShare < MIN_MATCHED_TERM_SHARE) {
      return [];
    }
    const relevance = termResults.reduce((sum, { score }) => sum + score, 0);
    const phraseWeight =
      1 + getPhraseSimilarity(index.getPhraseTerms(document), termResults, terms.length);
    const prevalenceWeight = PREVALENCE_WEIGHTS[document.prevalenceRank];
    return {
      document,
      score: relevance * Math.sqrt(matchedShare) * phraseWeight * prevalenceWeight,
    };
  });
}
