import { splitWords } from './addressWords';
import { CITY_NAMES } from './cityNames';
import { STATE_NAMES } from './stateNames';

export interface NameIndex {
  /** Returns the key shared by all names in the row of `name`, or undefined if it is not listed. */
  findKey(name: string): string | undefined;
  /** Returns the normalized names that share `key`. */
  getNames(key: string): string[];
}

function normalizeName(name: string): string {
  return splitWords(name).join(' ');
}

function mapNamesToKeys(rows: string[][]): Map<string, string> {
  return new Map(
    rows.flatMap((names) => names.map((name) => [normalizeName(name), normalizeName(names[0])])),
  );
}

/** The map is built by the first lookup, so that it costs nothing at app start. */
function createNameIndex(rows: string[][]): NameIndex {
  let keysByName: Map<string, string> | undefined;
  return {
    findKey(name) {
      keysByName ??= mapNamesToKeys(rows);
      return keysByName.get(normalizeName(name));
    },
    getNames(key) {
      return rows.find((names) => normalizeName(names[0]) === key)?.map(normalizeName) ?? [];
    },
  };
}

export const cityIndex: NameIndex = createNameIndex(CITY_NAMES);
export const stateIndex: NameIndex = createNameIndex(STATE_NAMES);

/** Returns a key that is equal for all names of a city, whether or not it is listed. */
export function getCityKey(name: string): string {
  return cityIndex.findKey(name) ?? normalizeName(name);
}
