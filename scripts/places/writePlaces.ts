import { existsSync, mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PlaceRecord } from '../../places/placeRecord';
import { getErrorMessage, InputError } from './errors';

/** Replaces `outputPath` atomically. One record per line keeps diffs small. */
export function writePlaces(outputPath: string, records: PlaceRecord[]): void {
  const json = `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  if (existsSync(outputPath) && !statSync(outputPath).isFile()) {
    throw new InputError(`cannot write ${outputPath}: not a regular file`);
  }
  try {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(temporaryPath, json);
    renameSync(temporaryPath, outputPath);
  } catch (error) {
    if (existsSync(temporaryPath)) rmSync(temporaryPath);
    throw new InputError(`cannot write ${outputPath}: ${getErrorMessage(error)}`);
  }
}
