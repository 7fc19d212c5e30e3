import type { SearchResult } from 'minisearch';

import type { IndexedDocument, SearchIndex } from './searchIndex';
import { searchTerm } from './searchTerm';

/** Indexed by `prevalenceRank`. */
const PREVALENCE_WEIGHTS = [1.25, 1.12, 1];
/** A query is nonsense when no document matches this share of its terms. */
const MIN_MATCHED_TERM_SHARE = 1 / 3;

export interface ScoredDocument {
  document: IndexedDocument;
  score: number;
}

/** Returns 0 to 1: how closely the document's best single phrase equals the query. */
function getPhraseSimilarity(
  document: IndexedDocument,
  termResults: SearchResult[],
  termCount: number,
): number {
  const similarities = document.phraseTerms.map((phrase) => {
    const matchCount = termResults.filter(({ terms }) =>
      terms.some((term) => phrase.includes(term)),
    ).length;
    return (matchCount / termCount) * Math.sqrt(Math.min(1, matchCount / phrase.length));
  });
  return Math.max(...similarities);
}

/** Scores each of `documents` against `words`. A score of 0 means that nothing matched. */
export function scoreDocuments(
  index: SearchIndex,
  documents: IndexedDocument[],
  words: string[],
): ScoredDocument[] {
  const terms = [...new Set(words.map(index.analyzer.getTerm))];
  const resultsById = new Map<string, SearchResult[]>();
  terms.forEach((term, termIndex) => {
    for (const result of searchTerm(index, term, termIndex === terms.length - 1)) {
      resultsById.set(result.id, [...(resultsById.get(result.id) ?? []), result]);
    }
  });

  return documents.map((document) => {
    const termResults = resultsById.get(document.id) ?? [];
    const matchedShare = termResults.length / terms.length;
    if (matchedShare < MIN_MATCHED_TERM_SHARE) {
      return { document, score: 0 };
    }
    const relevance = termResults.reduce((sum, { score }) => sum + score, 0);
    const phraseWeight = 1 + getPhraseSimilarity(document, termResults, terms.length);
    const prevalenceWeight = PREVALENCE_WEIGHTS[document.prevalenceRank];
    return {
      document,
      score: relevance * Math.sqrt(matchedShare) * phraseWeight * prevalenceWeight,
    };
  });
}
