import MiniSearch from 'minisearch';

import type { SearchData, SearchDocument } from '../../types/search';
import { createAnalyzer, type Analyzer } from './analyzer';

export interface IndexedDocument extends SearchDocument {
  /** Every name and keyword, separated by "|". */
  text: string;
  /** The terms of each name and keyword. */
  phraseTerms: string[][];
}

export interface SearchIndex {
  analyzer: Analyzer;
  miniSearch: MiniSearch;
  documents: Map<string, IndexedDocument>;
  /** Indexes one more document. Returns false when none was left. */
  indexNextDocument(): boolean;
}

/** Returns an empty index that can be filled in small steps, without blocking the interface. */
export function createSearchIndex(data: SearchData): SearchIndex {
  const analyzer = createAnalyzer(data);
  const documents = new Map<string, IndexedDocument>();
  const miniSearch = new MiniSearch({
    fields: ['names', 'keywords'],
    // Text reaches MiniSearch already analyzed.
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    // A small `b` avoids penalizing common lamps for their long keyword lists.
    searchOptions: { boost: { names: 0.4 }, bm25: { k: 2, b: 0.2, d: 0.5 } },
  });

  function indexNextDocument(): boolean {
    const document = data.documents[documents.size];
    if (!document) {
      return false;
    }
    const { id, names, keywords } = document;
    const phrases = [...names, ...keywords];
    const phraseTerms = phrases.map((phrase) => phrase.split(' ').map(analyzer.getTerm));
    documents.set(id, { ...document, text: phrases.join('|'), phraseTerms });
    miniSearch.add({
      id,
      names: [...new Set(phraseTerms.slice(0, names.length).flat())].join(' '),
      keywords: phraseTerms.flat().join(' '),
    });
    return true;
  }

  return { analyzer, miniSearch, documents, indexNextDocument };
}
