import type { PlaceRecord } from '../../places/placeRecord';
import type { BrandIndex } from './brands';
import { createRecord } from './createRecord';
import { DuplicateIndex, type IndexedPlace } from './duplicateIndex';
import { InputError, RowError } from './errors';
import { readSourceFile, type SourceFile } from './readSourceFile';

export type Logger = (message: string) => void;

export interface ImportResult {
  /** Sorted by id. */
  records: PlaceRecord[];
  refusedCount: number;
}

function convertRows(filePath: string, file: SourceFile, log: Logger): IndexedPlace[] {
  for (const header of file.ignoredHeaders) {
    log(`${filePath}: warning: unrecognized column "${header}" is ignored`);
  }

  const places: IndexedPlace[] = [];
  for (const row of file.rows) {
    const label = `${filePath} ${row.label}`;
    try {
      const { record, warnings } = createRecord(row.parse());
      warnings.forEach((warning) => log(`${label}: warning: ${warning}`));
      places.push({ record, label });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      log(`${label}: refused: ${error.message}`);
    }
  }
  if (places.length === 0) throw new InputError(`${filePath}: every row was refused`);
  return places;
}

/** Keeps the first of each set of duplicates, preferring a named place to an unnamed one. */
function removeDuplicates(places: IndexedPlace[], log: Logger): PlaceRecord[] {
  const namedPlaces = places.filter(({ record }) => record.name !== null);
  const unnamedPlaces = places.filter(({ record }) => record.name === null);
  const duplicateIndex = new DuplicateIndex();
  const records: PlaceRecord[] = [];
  for (const place of [...namedPlaces, ...unnamedPlaces]) {
    const original = duplicateIndex.findOriginal(place.record);
    if (original) {
      log(`${place.label}: refused: duplicate of ${original.label}`);
    } else {
      duplicateIndex.addPlace(place);
      records.push(place.record);
    }
  }
  return records;
}

/** Merges the places in `filePaths`, and calls `log` for each refused row and each warning. */
export function importPlaces(
  filePaths: string[],
  brandIndex: BrandIndex,
  log: Logger,
): ImportResult {
  // All files are read first, so that an unusable one fails before any row is converted.
  const files = filePaths.map((filePath) => readSourceFile(filePath, brandIndex));
  const places = files.flatMap((file, index) => convertRows(filePaths[index], file, log));
  const records = removeDuplicates(places, log).sort((a, b) => (a.id < b.id ? -1 : 1));
  const rowCount = files.reduce((sum, file) => sum + file.rows.length, 0);
  return { records, refusedCount: rowCount - records.length };
}
