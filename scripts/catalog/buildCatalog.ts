import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { symbolArtwork } from '../../catalog/artwork';
import { compileCatalog } from './compileCatalog';
import { readCatalog } from './readCatalog';
import { validateCatalog } from './validateCatalog';

const CATALOG_DIRECTORY = path.resolve(__dirname, '../../catalog');
const OUTPUT_DIRECTORY = path.join(CATALOG_DIRECTORY, 'generated');

function buildCatalog(): void {
  const source = readCatalog(CATALOG_DIRECTORY);
  const errors = validateCatalog(source, Object.keys(symbolArtwork));
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of Object.entries(compileCatalog(source))) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(content));
  }
  const { lamps, manuals, index } = source;
  const stateCount = lamps.flatMap((lamp) => lamp.states).length;
  console.log(
    `Catalog ${index.version}: ${lamps.length} lamps, ${stateCount} states, ${manuals.length} manuals`,
  );
}

try {
  buildCatalog();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
