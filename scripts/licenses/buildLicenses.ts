import { getProjectLicenses } from 'generate-license-file';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList } from '../../src/types/license';
import { collapseWhitespace } from '../../src/utils/text';
import shippedPackages from './shippedPackages.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'assets/generated/licenses.json');

function removeVersion(packageId: string): string {
  return packageId.replace(/@[^@/]+$/, '');
}

/** Quotation marks are unified, because many paragraphs differ in nothing else. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/[“”]/g, '"')
    .replace(/['‘](Software|AS IS)['’]/g, '"$1"')
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

async function buildLicenses(): Promise<void> {
  const allLicenses = await getProjectLicenses(path.join(PROJECT_DIRECTORY, 'package.json'));
  const licenses = allLicenses
    .map((license) => ({
      ...license,
      dependencies: license.dependencies
        .map(removeVersion)
        .filter((name) => shippedPackages.includes(name)),
    }))
    .filter(({ dependencies }) => dependencies.length > 0);
  const texts = licenses.map(({ content }) => splitParagraphs(content));
  const paragraphs = [...new Set(texts.flat())];
  const notices = licenses.map(({ dependencies }, index) => ({
    packageNames: [...new Set(dependencies)],
    paragraphIndexes: texts[index].map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  notices.sort((a, b) => a.packageNames[0].localeCompare(b.packageNames[0]));
  const licenseList: LicenseList = { paragraphs, notices };
  mkdirSync(path.dirname(OUTPUT_FILE), { recursive: true });
  writeFileSync(OUTPUT_FILE, JSON.stringify(licenseList));
  console.log(`Licenses: ${notices.length} notices`);
}

buildLicenses();
