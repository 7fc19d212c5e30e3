import path from 'node:path';
import { parseArgs } from 'node:util';

import { PLACE_KINDS } from '../../src/types/place';
import { loadBrandIndex } from './brands';
import { getErrorMessage, InputError } from './errors';
import { importPlaces, type ImportResult, type Logger } from './importPlaces';
import { writePlaces } from './writePlaces';

interface BuildOptions {
  inputPaths: string[];
  outputPath: string;
  isHelp: boolean;
}

const USAGE = 'Usage: npm run places -- [--output FILE] [CSV or Overpass JSON files...]';
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_PATH = path.join(PROJECT_DIRECTORY, 'places/source.csv');
const DEFAULT_OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'places/places.json');
const BRANDS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'catalog/brands');

function parseOptions(args: string[]): BuildOptions {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { output: { type: 'string' }, help: { type: 'boolean' } },
    });
    return {
      inputPaths: [SOURCE_PATH, ...positionals],
      outputPath: values.output ?? DEFAULT_OUTPUT_PATH,
      isHelp: values.help ?? false,
    };
  } catch (error) {
    throw new InputError(`${getErrorMessage(error)}\n${USAGE}`);
  }
}

function formatSummary({ records, refusedCount }: ImportResult): string {
  const kindCounts = PLACE_KINDS.map(
    (kind) => `${kind}: ${records.filter((record) => record.kind === kind).length}`,
  );
  const approximateCount = records.filter((record) => record.isApproximate).length;
  return [...kindCounts, `located by PIN: ${approximateCount}`, `refused: ${refusedCount}`].join(
    ', ',
  );
}

/** Runs `npm run places` with `args`. Throws `InputError` without changing the output file. */
export function runBuild(args: string[], log: Logger): void {
  const { inputPaths, outputPath, isHelp } = parseOptions(args);
  if (isHelp) {
    log(USAGE);
    return;
  }
  if (inputPaths.some((inputPath) => path.resolve(inputPath) === path.resolve(outputPath))) {
    throw new InputError(`output file ${outputPath} is also an input file`);
  }
  // Guards against `--output extra.csv`, where the output name was left out.
  if (/\.[ct]sv$/i.test(outputPath)) {
    throw new InputError(`--output ${outputPath} names a CSV file, but the output is JSON`);
  }

  const result = importPlaces(inputPaths, loadBrandIndex(BRANDS_DIRECTORY), log);
  writePlaces(outputPath, result.records);
  log(`Wrote ${result.records.length} places to ${outputPath} (${formatSummary(result)})`);
}
