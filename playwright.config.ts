import { defineConfig } from '@playwright/test';

import { findChromium } from './test/chromium';

const HOST = '127.0.0.1:4173';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['dot'], ['json', { outputFile: 'playwright-results.json' }]],
  use: {
    baseURL: `http://${HOST}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve dist --single --no-compression --no-clipboard --listen tcp://${HOST}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${HOST}`,
  },
});
