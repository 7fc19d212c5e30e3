import { getProjectLicenses } from 'generate-license-file';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList } from '../../src/types/license';
import { collapseWhitespace } from '../../src/utils/text';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'assets/generated/licenses.json');

async function buildLicenses(): Promise<void> {
  const licenses = await getProjectLicenses(path.join(PROJECT_DIRECTORY, 'package.json'));
  const texts = licenses.map(({ content }) =>
    content
      .split(/\n\s*\n/)
      .map(collapseWhitespace)
      .filter(Boolean),
  );
  const paragraphs = [...new Set(texts.flat())];
  const notices = licenses.map(({ dependencies }, index) => ({
    packageNames: [...new Set(dependencies.map((name) => name.replace(/@[^@/]+$/, '')))],
    paragraphIndexes: texts[index].map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  const licenseList: LicenseList = { paragraphs, notices };
  mkdirSync(path.dirname(OUTPUT_FILE), { recursive: true });
  writeFileSync(OUTPUT_FILE, JSON.stringify(licenseList));
  console.log(`Licenses: ${notices.length} notices`);
}

buildLicenses();
