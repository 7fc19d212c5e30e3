import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 8_000_000;

async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { count, warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The default ignores node_modules, which is where the export puts the icon font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    swDest: path.join(outputDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    clientsClaim: true,
    skipWaiting: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means that a file was skipped, so the app would not work offline.
  if (warnings.length > 0) {
    throw new Error(warnings.join('\n'));
  }
  console.log(`Service worker precaches ${count} files`);
}

buildServiceWorker(process.argv[2]);
