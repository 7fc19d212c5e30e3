import { getProjectLicenses } from 'generate-license-file';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList } from '../../src/types/license';
import { collapseWhitespace } from '../../src/utils/text';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'assets/generated/licenses.json');

/** Tools that Expo's CLI installs. None of their code is in a bundle. */
const BUILD_TOOL_PREFIXES = [
  'argparse',
  'baseline-browser-mapping',
  'caniuse-lite',
  'chrome-launcher',
  'chromium-edge-launcher',
  'detect-libc',
  'exponential-backoff',
  'human-signals',
  'lightningcss',
  'marky',
  'node-forge',
  'sprintf-js',
  'terser',
  'typescript',
  'xcode',
];

function isBuildTool(packageName: string): boolean {
  return BUILD_TOOL_PREFIXES.some((prefix) => packageName.startsWith(prefix));
}

async function buildLicenses(): Promise<void> {
  const allLicenses = await getProjectLicenses(path.join(PROJECT_DIRECTORY, 'package.json'));
  const licenses = allLicenses.filter(({ dependencies }) => !dependencies.every(isBuildTool));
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
