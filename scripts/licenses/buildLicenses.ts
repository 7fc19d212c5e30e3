import { getProjectLicenses } from 'generate-license-file';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList } from '../../src/types/license';
import { collapseWhitespace } from '../../src/utils/text';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'assets/generated/licenses.json');

/** Tools that Expo's CLI installs. None of their code is in a bundle. */
const BUILD_TOOL_PREFIXES = [
  '@expo/xcpretty',
  '@istanbuljs',
  '@jridgewell',
  '@sinclair/typebox',
  '@sinonjs',
  '@testing-library',
  '@xmldom',
  'argparse',
  'babel-',
  'baseline-browser-mapping',
  'big-integer',
  'caniuse-lite',
  'chrome-launcher',
  'chromium-edge-launcher',
  'detect-libc',
  'esprima',
  'exponential-backoff',
  'fb-dotslash',
  'fb-watchman',
  'glob',
  'human-signals',
  'istanbul-',
  'jest-',
  'js-yaml',
  'lightningcss',
  'lru-cache',
  'makeerror',
  'marky',
  'minimatch',
  'node-forge',
  'resolve-workspace-root',
  'source-map',
  'sprintf-js',
  'stream-buffers',
  'terser',
  'typescript',
  'walker',
  'wcwidth',
  'xcode',
];

function isBuildTool(packageName: string): boolean {
  return BUILD_TOOL_PREFIXES.some((prefix) => packageName.startsWith(prefix));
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
      dependencies: license.dependencies.filter((name) => !isBuildTool(name)),
    }))
    .filter(({ dependencies }) => dependencies.length > 0);
  const texts = licenses.map(({ content }) => splitParagraphs(content));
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
