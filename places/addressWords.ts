import { normalizeText } from './normalizeText';

const ROAD_WORDS = new Set(['road', 'marg', 'street', 'highway', 'expressway', 'bypass', 'रोड']);
const FILLER_WORDS = new Set([
  'city',
  'district',
  'ncr',
  'near',
  'india',
  'pin',
  'code',
  'pincode',
  'भारत',
  'शहर',
  'पिन',
]);

export function isRoadWord(word: string): boolean {
  return ROAD_WORDS.has(word);
}

/** Splits `text` into normalized words. "Sector 15" is one word, so that "Plot 15" differs. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/\bsector (?=\d)/g, 'sector')
    .replace(/\brd\b/g, 'road')
    .split(' ')
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
}

/** Splits `address` at its commas, and each segment into words. */
export function splitSegments(address: string): string[][] {
  return address.split(',').map(splitWords);
}

/** Returns the words of `segment` after its last road word: none for "Pune-Satara Road". */
export function removeRoadName(segment: string[]): string[] {
  return segment.slice(segment.map(isRoadWord).lastIndexOf(true) + 1);
}
