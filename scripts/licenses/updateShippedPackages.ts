import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findShippedPackages } from './findShippedPackages';

// The list is committed, because finding it takes an export and the export needs the licenses.
writeFileSync(
  path.join(__dirname, 'shippedPackages.json'),
  `${JSON.stringify(findShippedPackages(), null, 2)}\n`,
);
