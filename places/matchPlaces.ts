import { isRoadWord, removeRoadName, splitSegments } from './addressWords';
import { cityIndex, getCityKey, stateIndex } from './nameIndex';
import { mayContainWord } from './normalizeText';
import type { PlaceRecord } from './placeRecord';

/** Filters `places` by `field`, calling `isMatch` once for each distinct value. */
function filterByField(
  places: PlaceRecord[],
  field: 'city' | 'state',
  isMatch: (value: string) => boolean,
): PlaceRecord[] {
  const values = Array.from(new Set(places.map((place) => place[field])));
  const matchingValues = new Set(values.filter((value) => isMatch(value ?? '')));
  return places.filter((place) => matchingValues.has(place[field]));
}

export function matchCity(places: PlaceRecord[], cityKey: string): PlaceRecord[] {
  return filterByField(places, 'city', (city) => getCityKey(city) === cityKey);
}

function endsWithName(segment: string[], name: string): boolean {
  const wordsWithoutPin = segment.filter((word) => !/^\d+$/.test(word));
  return ` ${wordsWithoutPin.join(' ')}`.endsWith(` ${name}`);
}

/**
 * Returns the places with an address segment that ends in a name of the city `cityKey`:
 * "Ranigunj, Secunderabad" matches, but "Mysore Bank Circle" and "Meerut Road" do not.
 */
export function matchCityInAddress(places: PlaceRecord[], cityKey: string): PlaceRecord[] {
  const names = cityIndex.getNames(cityKey);
  const firstWords = names.map((name) => name.split(' ')[0]);
  const candidates = places.filter((place) =>
    firstWords.some((word) => mayContainWord(place.address, word)),
  );
  return candidates.filter((place) =>
    splitSegments(place.address).some((segment) =>
      names.some((name) => endsWithName(segment, name)),
    ),
  );
}

/** Returns the places in the state `stateKey`, and those whose state is unknown. */
export function matchState(places: PlaceRecord[], stateKey: string): PlaceRecord[] {
  return filterByField(places, 'state', (state) => {
    const placeStateKey = stateIndex.findKey(state);
    return placeStateKey === undefined || placeStateKey === stateKey;
  });
}

/** Returns the places in the postal zone (first digit) of `pin`, and those with no PIN. */
export function matchPostalZone(places: PlaceRecord[], pin: string): PlaceRecord[] {
  return places.filter((place) => place.pin === null || place.pin[0] === pin[0]);
}

/** `prefix` is a whole PIN or its leading digits. */
export function matchPinPrefix(places: PlaceRecord[], prefix: string): PlaceRecord[] {
  return places.filter((place) => place.pin?.startsWith(prefix));
}

/** Joins each road word to the word before it, so that "Delhi Road" differs from "Road, Delhi". */
function joinRoadWords(words: string[]): string[] {
  return words.map((word, index) =>
    isRoadWord(word) ? `${words[index - 1] ?? ''} ${word}` : word,
  );
}

/**
 * Returns the places whose address has all of `words`. Roads are named after distant towns, so
 * road names are searched only when `words` includes a road word.
 */
export function matchAddress(places: PlaceRecord[], words: string[]): PlaceRecord[] {
  const hasLetters = words.some((word) => /\D/.test(word));
  if (!hasLetters) return [];

  const queryTerms = joinRoadWords(words);
  const getSegmentTerms = words.some(isRoadWord) ? joinRoadWords : removeRoadName;
  // `splitWords` rewrites "Rd" and "Sector 15", so neither can serve as the pre-filter.
  const filterWord = words.find((word) => !isRoadWord(word) && !/\d/.test(word)) ?? '';
  return places
    .filter((place) => mayContainWord(place.address, filterWord))
    .filter((place) => {
      const addressTerms = splitSegments(place.address).flatMap(getSegmentTerms);
      return queryTerms.every((term) => addressTerms.includes(term));
    });
}
