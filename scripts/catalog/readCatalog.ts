import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import type { z } from 'zod';

import {
  brandSchema,
  emergencySchema,
  indexSchema,
  lampSchema,
  manualSchema,
  overrideSchema,
  searchSchema,
  type CatalogSource,
  type Identified,
} from './schema';

/** Throws an error naming `filePath` and each invalid field. */
function readRecord<T>(directory: string, filePath: string, schema: z.ZodType<T>): T {
  const document = parseDocument(readFileSync(path.join(directory, filePath), 'utf8'));
  if (document.errors.length > 0) {
    throw new Error(`${filePath}: ${document.errors[0].message}`);
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${filePath}: ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(messages.join('\n'));
  }
  return result.data;
}

function readRecords<T>(
  directory: string,
  subdirectory: string,
  schema: z.ZodType<T>,
): Identified<T>[] {
  return readdirSync(path.join(directory, subdirectory))
    .filter((fileName) => /\.ya?ml$/.test(fileName))
    .sort()
    .map((fileName) => ({
      ...readRecord(directory, `${subdirectory}/${fileName}`, schema),
      id: path.parse(fileName).name,
    }));
}

/** Reads every YAML file under `directory` through its schema. */
export function readCatalog(directory: string): CatalogSource {
  return {
    index: readRecord(directory, 'index.yaml', indexSchema),
    search: readRecord(directory, 'search.yaml', searchSchema),
    brands: readRecords(directory, 'brands', brandSchema),
    lamps: readRecords(directory, 'lamps', lampSchema),
    emergencies: readRecords(directory, 'emergencies', emergencySchema),
    manuals: readRecords(directory, 'manuals', manualSchema),
    overrides: readRecords(directory, 'overrides', overrideSchema),
  };
}
