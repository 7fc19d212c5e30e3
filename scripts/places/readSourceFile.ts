import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { BrandIndex } from './brands';
import { getCsvRows } from './csvRows';
import { parseCsvTable } from './csvTable';
import { getErrorMessage, InputError } from './errors';
import { assertFileSize } from './limits';
import { getOverpassRows } from './overpassRows';
import type { SourceRow } from './sourceRow';

export interface SourceFile {
  rows: SourceRow[];
  ignoredHeaders: string[];
}

const EXTENSIONS = ['.csv', '.tsv', '.txt', '.json'];

function readText(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new InputError('file not found');
  if (!stats.isFile()) throw new InputError('not a regular file');
  if (stats.size === 0) throw new InputError('the file is empty');
  assertFileSize(stats.size);

  const bytes = readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError('the encoding is not UTF-8; in a spreadsheet, save as "CSV UTF-8"');
  }
}

function parseFile(filePath: string, brandIndex: BrandIndex): SourceFile {
  const extension = path.extname(filePath).toLowerCase();
  if (!EXTENSIONS.includes(extension)) {
    throw new InputError(`extension "${extension}" is not one of ${EXTENSIONS.join(', ')}`);
  }

  const text = readText(filePath);
  if (extension === '.json') return { rows: getOverpassRows(text, brandIndex), ignoredHeaders: [] };
  const table = parseCsvTable(text);
  return { rows: getCsvRows(table, brandIndex), ignoredHeaders: table.ignoredHeaders };
}

/** Reads a CSV file or an Overpass export. Throws `InputError`, naming `filePath`, on failure. */
export function readSourceFile(filePath: string, brandIndex: BrandIndex): SourceFile {
  try {
    const file = parseFile(filePath, brandIndex);
    if (file.rows.length === 0) throw new InputError('the file has no data rows');
    return file;
  } catch (error) {
    throw new InputError(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}
