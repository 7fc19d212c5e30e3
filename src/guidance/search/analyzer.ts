import { LIT_COLORS, type LitColor } from '../../types/guidance';
import type { SearchVocabulary } from '../../types/search';
import { MAX_INPUT_LENGTH } from '../../utils/text';
import { splitIntoWords, stemWord } from './words';

/** Synonym groups that describe how a lamp is lit, not which lamp it is. */
const STATE_WORDS = ['flashing', 'steady'];
const MAX_STOP_WORD_PREFIX_LENGTH = 3;

export interface ParsedQuery {
  /** True for blank text, and for text whose words are all stop words. */
  isEmpty: boolean;
  colors: LitColor[];
  /** The words that identify a lamp: all but stop words, colors and state words. */
  words: string[];
  /** The terms of every word that is not a stop word or a color. */
  terms: string[];
  /** The only word, when it is probably unfinished: one letter, or a stop word such as "ke" (key). */
  prefix: string | null;
}

export interface Analyzer {
  /** Returns the index term of a normalized word: its stem, or its synonym group's. */
  getTerm(word: string): string;
  parseQuery(query: string): ParsedQuery;
}

function getOnlyWord(words: string[], maxLength: number): string | null {
  return words.length === 1 && words[0].length <= maxLength ? words[0] : null;
}

export function createAnalyzer({ stopWords, synonyms }: SearchVocabulary): Analyzer {
  const termCache = new Map<string, string>();
  const stopWordSet = new Set(stopWords);
  const headWords = new Map(synonyms.flatMap((group) => group.map((word) => [word, group[0]])));

  function getHeadWord(word: string): string {
    return headWords.get(word) ?? word;
  }

  function isInGroup(word: string, groupNames: readonly string[]): boolean {
    return groupNames.includes(getHeadWord(word));
  }

  function getTerm(word: string): string {
    const term = termCache.get(word) ?? stemWord(getHeadWord(word));
    termCache.set(word, term);
    return term;
  }

  function parseQuery(query: string): ParsedQuery {
    const allWords = splitIntoWords(query.slice(0, MAX_INPUT_LENGTH));
    const words = allWords.filter((word) => !stopWordSet.has(word));
    const lampWords = words.filter((word) => !isInGroup(word, [...LIT_COLORS, ...STATE_WORDS]));
    return {
      isEmpty: query.trim() === '' || (allWords.length > 0 && words.length === 0),
      colors: LIT_COLORS.filter((color) => words.map(getHeadWord).includes(color)),
      words: lampWords,
      terms: words.filter((word) => !isInGroup(word, LIT_COLORS)).map(getTerm),
      prefix:
        words.length > 0
          ? getOnlyWord(lampWords, 1)
          : getOnlyWord(allWords, MAX_STOP_WORD_PREFIX_LENGTH),
    };
  }

  return { getTerm, parseQuery };
}
