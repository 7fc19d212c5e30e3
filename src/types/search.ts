import type { LitColor } from './guidance';

/** The searchable text of one lamp or emergency. */
export interface SearchDocument {
  /** A lamp id or an emergency id. */
  id: string;
  /** Every color that the lamp has on some dashboard; empty for an emergency. */
  colors: LitColor[];
  /** 0 for the most common lamps. */
  prevalenceRank: number;
  /** Display names in both languages, as normalized words. */
  names: string[];
  /** Keywords in both languages, as normalized words. */
  keywords: string[];
  /** For each state id, the words that put that state first. */
  stateKeywords: Record<string, string[]>;
}

export interface SearchVocabulary {
  stopWords: string[];
  /** Each group is indexed as its first word. Colors and "flashing" are groups too. */
  synonyms: string[][];
}

export interface SearchData extends SearchVocabulary {
  documents: SearchDocument[];
}
