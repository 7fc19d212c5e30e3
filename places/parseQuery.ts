import { isRoadWord, splitSegments } from './addressWords';
import { cityIndex, stateIndex } from './nameIndex';
import { normalizeText } from './normalizeText';

/** The parts of a typed city, PIN or address. */
export interface Query {
  pin: string | null;
  /** The cities of `CITY_NAMES`, in typed order. */
  cityKeys: string[];
  stateKey: string | null;
  /** The comma-separated segments, without the PIN and the state. */
  segments: string[][];
  /** The words of `segments` that do not name a city. */
  localityWords: string[];
}

interface Term {
  words: string[];
  cityKey?: string;
  stateKey?: string;
}

const PIN_PATTERN = /(^|\D)([1-9]\d{2}) ?(\d{3})(?!\d)/;
const MAX_NAME_WORD_COUNT = 3;
const MAX_QUERY_LENGTH = 200;
const LOCALITY_SUFFIXES = new Set(['nagar', 'colony', 'gate', 'naka', 'chowk']);

/** Reads the longest city or state name at `startIndex`, or else a single word. */
function readTerm(segment: string[], startIndex: number): Term {
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const words = segment.slice(startIndex, startIndex + wordCount);
    const cityKey = cityIndex.findKey(words.join(' '));
    const stateKey = stateIndex.findKey(words.join(' '));
    if (cityKey || stateKey) return { words, cityKey, stateKey };
  }
  return { words: [segment[startIndex]] };
}

/** True for the city names in "Trichy-Madurai Main Road", "Kalyan Nagar" and "Delhi Gate". */
function isInLocalityName(terms: Term[], index: number): boolean {
  const nextTerm = terms.slice(index + 1).find((term) => !term.cityKey && term.words[0] !== 'main');
  const nextWord = nextTerm?.words[0] ?? '';
  return isRoadWord(nextWord) || LOCALITY_SUFFIXES.has(nextWord);
}

function readTerms(segment: string[]): Term[] {
  const terms: Term[] = [];
  let wordIndex = 0;
  while (wordIndex < segment.length) {
    const term = readTerm(segment, wordIndex);
    terms.push(term);
    wordIndex += term.words.length;
  }
  return terms.map((term, index) =>
    isInLocalityName(terms, index) ? { words: term.words } : term,
  );
}

function getWords(terms: Term[]): string[] {
  return terms.flatMap((term) => term.words);
}

export function parseQuery(text: string): Query {
  const normalizedText = text.slice(0, MAX_QUERY_LENGTH).split(',').map(normalizeText).join(',');
  const pinMatch = PIN_PATTERN.exec(normalizedText);
  const allSegments = splitSegments(normalizedText.replace(PIN_PATTERN, '$1 ')).map(readTerms);
  const segments = allSegments
    .map((terms) => terms.filter((term) => !term.stateKey))
    .filter((terms) => terms.length > 0);

  return {
    pin: pinMatch ? pinMatch[2] + pinMatch[3] : null,
    cityKeys: segments.flat().flatMap((term) => term.cityKey ?? []),
    stateKey: allSegments.flat().find((term) => term.stateKey)?.stateKey ?? null,
    segments: segments.map(getWords),
    localityWords: getWords(segments.flat().filter((term) => !term.cityKey)),
  };
}
