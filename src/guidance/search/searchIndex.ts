import MiniSearch from 'minisearch';

import type { SearchData, SearchDocument } from '../../types/search';
import { memoize } from '../../utils/memoize';
import { createAnalyzer, type Analyzer } from './analyzer';
import { stemWord } from './words';

// Text reaches MiniSearch already analyzed.
const PREANALYZED_TEXT = {
  tokenize: (text: string): string[] => text.split(' '),
  processTerm: (term: string): string => term,
};

export interface SearchIndex {
  analyzer: Analyzer;
  miniSearch: MiniSearch;
  /** Finds a synonym group's term from a prefix or misspelling of any of its words. */
  synonymSearch: MiniSearch;
  knownTerms: Set<string>;
  /** Every document by id, indexed or not. */
  documents: Map<string, SearchDocument>;
  /** Returns the terms of each name and keyword of `document`. */
  getPhraseTerms(document: SearchDocument): string[][];
  /** Indexes pending documents until the timestamp `deadlineMs`. Returns true when none is left. */
  indexDocumentsUntil(deadlineMs: number): boolean;
}

/** Returns an empty index that can be filled in small steps, without blocking the interface. */
export function createSearchIndex(data: SearchData): SearchIndex {
  const analyzer = createAnalyzer(data);
  const knownTerms = new Set<string>();
  const documents = new Map(data.documents.map((document) => [document.id, document]));
  const miniSearch = new MiniSearch({
    fields: ['names', 'keywords'],
    ...PREANALYZED_TEXT,
    // A small `b` avoids penalizing common lamps for their long keyword lists.
    searchOptions: { boost: { names: 0.4 }, bm25: { k: 2, b: 0.2, d: 0.5 } },
  });

  const synonymSearch = new MiniSearch({ fields: ['stems'], ...PREANALYZED_TEXT });
  synonymSearch.addAll(
    data.synonyms.map((group) => ({
      id: stemWord(group[0]),
      stems: group.map(stemWord).join(' '),
    })),
  );

  const getPhraseTerms = memoize(({ names, keywords }: SearchDocument) =>
    [...names, ...keywords].map((phrase) => phrase.split(' ').map(analyzer.getTerm)),
  );

  function indexDocument(document: SearchDocument): void {
    const { id, names } = document;
    const phraseTerms = getPhraseTerms(document);
    const terms = phraseTerms.flat();
    terms.forEach((term) => knownTerms.add(term));
    miniSearch.add({
      id,
      names: [...new Set(phraseTerms.slice(0, names.length).flat())].join(' '),
      keywords: terms.join(' '),
    });
  }

  function indexDocumentsUntil(deadlineMs: number): boolean {
    while (miniSearch.documentCount < data.documents.length && Date.now() < deadlineMs) {
      indexDocument(data.documents[miniSearch.documentCount]);
    }
    return miniSearch.documentCount === data.documents.length;
  }

  return {
    analyzer,
    miniSearch,
    synonymSearch,
    knownTerms,
    documents,
    getPhraseTerms,
    indexDocumentsUntil,
  };
}
