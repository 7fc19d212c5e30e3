import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/source-maps');
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function runPackageBinary(...parameters: string[]): string {
  return execFileSync('npx', parameters, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

function findBundledPackages(): string[] {
  const exportOptions = ['--source-maps', '--no-bytecode', '--output-dir', EXPORT_DIRECTORY];
  runPackageBinary('expo', 'export', ...exportOptions);
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .map((fileName) => readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources)
    .flatMap((sourcePath) => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? []);
}

function findAutolinkedPackages(platform: 'android' | 'ios'): string[] {
  const [expoConfig, reactNativeConfig] = ['resolve', 'react-native-config'].map((command) =>
    JSON.parse(runPackageBinary('expo-modules-autolinking', command, '--json', '-p', platform)),
  );
  return [
    ...expoConfig.modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

/** Returns the sorted names of the packages whose JavaScript, native code or artwork ships. */
export function findShippedPackages(): string[] {
  const packageNames = new Set([
    ...Object.keys(dependencies),
    ...findBundledPackages(),
    ...findAutolinkedPackages('android'),
    ...findAutolinkedPackages('ios'),
  ]);
  return [...packageNames].sort();
}
