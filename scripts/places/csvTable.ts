import { CsvError, parse, type Options } from 'csv-parse/sync';

import { normalizeText } from '../../places/normalizeText';
import { InputError } from './errors';
import { assertRowCount } from './limits';

/** The accepted headers of each column, in lower case without spaces or punctuation. */
const COLUMN_HEADERS = {
  name: ['name'],
  kind: ['kind', 'type', 'category'],
  brand: ['brand', 'brandid', 'make'],
  address: ['address', 'street'],
  city: ['city', 'town'],
  state: ['state'],
  pin: ['pin', 'pincode', 'postcode', 'postalcode'],
  pinFrom: ['pinfrom'],
  phone: ['phone', 'phoneno', 'phonenumber', 'telephone'],
  source: ['source'],
  asOf: ['asof', 'year'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  access: ['access'],
};

export type Column = keyof typeof COLUMN_HEADERS;

export interface CsvRecord {
  /** The line on which the record starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The column at each cell index; undefined for an unrecognized header. */
  columns: (Column | undefined)[];
  ignoredHeaders: string[];
  records: CsvRecord[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
const MAX_RECORD_LENGTH = 20_000;
const PARSE_OPTIONS = {
  max_record_size: MAX_RECORD_LENGTH,
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
} satisfies Options;

function findColumn(header: string): Column | undefined {
  const key = normalizeText(header).replaceAll(' ', '');
  const columns = Object.keys(COLUMN_HEADERS) as Column[];
  return columns.find((column) => COLUMN_HEADERS[column].includes(key));
}

/** Returns no cells if `line` is not valid CSV, as a title row need not be. */
function splitLine(line: string, delimiter: string): string[] {
  try {
    return parse(line, { ...PARSE_OPTIONS, delimiter })[0] ?? [];
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = splitLine(line, delimiter);
      const columns = cells.map(findColumn);
      if (columns.includes('name') && columns.includes('kind')) {
        return { lineIndex, delimiter, cells };
      }
    }
  }
  throw new InputError(
    `no header row with the columns "name" and "kind" in the first ${MAX_HEADER_LINE_NUMBER} ` +
      'lines; separate columns with commas, semicolons, tabs or pipes',
  );
}

function assertValidColumns(columns: (Column | undefined)[]): void {
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (duplicate) throw new InputError(`the header has more than one "${duplicate}" column`);
  if (columns.includes('lat') !== columns.includes('lon')) {
    throw new InputError('the header has only one of the columns "lat" and "lon"');
  }
  if (!columns.includes('lat') && !columns.includes('pin')) {
    throw new InputError('the header needs a "pin" column, or "lat" and "lon" columns');
  }
}

function parseRecords(lines: string[], { lineIndex, delimiter }: Header): CsvRecord[] {
  const lineOffset = lineIndex + 1;
  const records: CsvRecord[] = [];
  let lastLineNumber = lineOffset;
  try {
    parse(lines.slice(lineOffset).join('\n'), {
      ...PARSE_OPTIONS,
      delimiter,
      on_record: (cells, context) => {
        lastLineNumber = lineOffset + context.lines;
        const lineBreakCount = cells.join('').split('\n').length - 1;
        records.push({ lineNumber: lastLineNumber - lineBreakCount, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `invalid CSV in the row after line ${lastLineNumber} (${error.code}); check its quotes`,
    );
  }
  return records;
}

/** Parses CSV `text`, skipping title rows, blank rows and repeated header rows. */
export function parseCsvTable(text: string): CsvTable {
  const lines = text.split(/\r\n|\r|\n/);
  assertRowCount(lines.length);
  const longLineIndex = lines.findIndex((line) => line.length > MAX_RECORD_LENGTH);
  if (longLineIndex >= 0) {
    throw new InputError(`line ${longLineIndex + 1} exceeds ${MAX_RECORD_LENGTH} characters`);
  }

  const header = findHeader(lines);
  const columns = header.cells.map(findColumn);
  assertValidColumns(columns);
  return {
    columns,
    ignoredHeaders: header.cells.filter((cell, index) => cell !== '' && !columns[index]),
    records: parseRecords(lines, header)
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''))
      .filter(({ cells }) => cells.join() !== header.cells.join()),
  };
}
