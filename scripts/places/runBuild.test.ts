import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PlaceRecord } from '../../places/placeRecord';
import { runBuild } from './runBuild';

const COMMITTED_PATH = path.join(__dirname, '../../places/places.json');
const HEADER = 'name,kind,address,pin,lat,lon';

let directory: string;
let outputPath: string;
let messages: string[];

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'places-'));
  outputPath = path.join(directory, 'output.json');
  messages = [];
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeInput(fileName: string, content: string | Buffer): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function writeCsv(...rows: string[]): string {
  return writeInput('extra.csv', [HEADER, ...rows].join('\n'));
}

function buildPlaces(...inputPaths: string[]): void {
  runBuild(['--output', outputPath, ...inputPaths], (message) => messages.push(message));
}

function readRecords(filePath: string): PlaceRecord[] {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getAddedNames(): (string | null)[] {
  const committedIds = new Set(readRecords(COMMITTED_PATH).map((record) => record.id));
  const addedRecords = readRecords(outputPath).filter((record) => !committedIds.has(record.id));
  return addedRecords.map((record) => record.name).sort();
}

describe('places/source.csv', () => {
  it('matches the committed places.json (update it with npm run places)', () => {
    buildPlaces();
    expect(readRecords(COMMITTED_PATH)).toEqual(readRecords(outputPath));
  });

  it('builds without refusals or warnings', () => {
    buildPlaces();
    expect(messages).toEqual([expect.stringContaining('refused: 0')]);
  });
});

describe('additional files', () => {
  it('imports a CSV file that starts with a byte order mark', () => {
    buildPlaces(writeInput('extra.csv', '\ufeff"name",kind,pin\nA,garage,570001'));
    expect(getAddedNames()).toEqual(['A']);
  });

  it('imports an Overpass export', () => {
    const element = { type: 'node', id: 1, lat: 12.3, lon: 76.6, tags: { shop: 'car_repair' } };
    buildPlaces(writeInput('extra.json', JSON.stringify({ elements: [element] })));
    expect(getAddedNames()).toEqual([null]);
  });

  it('reports a refused row with its line and reason', () => {
    const inputPath = writeCsv('A,garage,,,12.3,76.6', 'B,garage,,,6.93,79.85');
    buildPlaces(inputPath);
    expect(messages).toContain(`${inputPath} line 3: refused: point 6.93, 79.85 is outside India`);
  });
});

describe('duplicates', () => {
  it.each([
    ['an identical row', 'A,garage,,570001,,', 'A,garage,,570001,,'],
    ['the same name 50 m away', 'A,garage,,,12.2998,76.6', 'a,garage,,,12.3002,76.6'],
    ['an unnamed place beside a named one', ',garage,,,12.3,76.6', 'A,garage,,,12.3001,76.6'],
    [
      'the same address without a point',
      'A,garage,Plot 4,570001,12.3,76.6',
      'A,garage,Plot 4,570001,,',
    ],
  ])('drops %s', (_description, firstRow, secondRow) => {
    buildPlaces(writeCsv(firstRow, secondRow));
    expect(getAddedNames()).toEqual(['A']);
  });

  it.each([
    ['neighbors with different names', 'A,garage,,,12.3,76.6', 'B,garage,,,12.3001,76.6'],
    ['different Urdu names', 'الف,garage,,570001,,', 'جیم,garage,,570001,,'],
    ['a garage and its charger', 'A,garage,,,12.3,76.6', 'A,charger,,,12.3,76.6'],
    ['branches 1 km apart', 'A,garage,,,12.3,76.6', 'A,garage,,,12.31,76.6'],
    ['branches in one PIN', 'A,garage,Plot 4,570001,,', 'A,garage,Plot 9,570001,,'],
  ])('keeps %s', (_description, firstRow, secondRow) => {
    buildPlaces(writeCsv(firstRow, secondRow));
    expect(getAddedNames()).toHaveLength(2);
  });

  it('reports the row that a duplicate repeats', () => {
    const inputPath = writeCsv('A,garage,,570001,,', 'A,garage,,570001,,');
    buildPlaces(inputPath);
    expect(messages).toContain(`${inputPath} line 3: refused: duplicate of ${inputPath} line 2`);
  });
});

describe('unusable input', () => {
  it.each([
    ['empty.csv', 'the file is empty', ''],
    ['header.csv', 'the file has no data rows', HEADER],
    ['refused.csv', 'every row was refused', `${HEADER}\nA,garage,,,,`],
    ['utf16.csv', 'the encoding is not UTF-8', Buffer.from(`\ufeff${HEADER}`, 'utf16le')],
    ['book.xlsx', 'extension ".xlsx" is not one of', 'PK'],
    ['large.csv', 'the file exceeds 32 MB', Buffer.alloc(33 * 1024 * 1024)],
    ['long.json', 'the file exceeds 100000 rows', JSON.stringify({ elements: Array(100_001) })],
    ['long.csv', 'the file exceeds 100000 rows', HEADER + '\nA,garage,,570001,,'.repeat(100_001)],
  ])('rejects %s: %s', (fileName, expected, content) => {
    const inputPath = writeInput(fileName, content);
    expect(() => buildPlaces(inputPath)).toThrow(`${inputPath}: ${expected}`);
  });

  it('leaves the existing output unchanged', () => {
    writeFileSync(outputPath, 'previous output');
    expect(() => buildPlaces(path.join(directory, 'missing.csv'))).toThrow('file not found');
    expect(readFileSync(outputPath, 'utf8')).toBe('previous output');
  });

  it('refuses to overwrite an input file', () => {
    expect(() => buildPlaces(outputPath)).toThrow('is also an input file');
  });

  it('shows the usage for an unknown option', () => {
    expect(() => buildPlaces('--force')).toThrow('Usage: npm run places');
  });
});
