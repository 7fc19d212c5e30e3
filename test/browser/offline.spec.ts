import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync } from 'node:fs';

import { serveDirectory } from '../staticServer';

test.use({ serviceWorkers: 'allow' });

async function visitUntilCached(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test('after one visit, an unvisited link opens offline', async ({ page, context }) => {
  await visitUntilCached(page, '/');
  await context.setOffline(true);
  await page.goto('/lights/dpf?model=tata-harrier&fuel=diesel');
  await expect(page.getByTestId('verdict')).toContainText('Drive with care');
});

test('the manifest meets the requirements for installation', async ({ page, context }) => {
  await visitUntilCached(page, '/');
  const session = await context.newCDPSession(page);
  const { errors, manifest } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Batti',
    display: 'kStandalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
});

test('a new release replaces the cached one', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('site');
  cpSync('dist', directory, { recursive: true });
  await visitUntilCached(page, await serveDirectory(directory));

  appendFileSync(`${directory}/index.html`, '<meta name="release" content="next">');
  execFileSync('npx', ['tsx', 'scripts/web/buildServiceWorker.ts', directory]);

  await expect(async () => {
    await page.reload();
    expect(await page.locator('meta[name=release]').count()).toBe(1);
  }).toPass({ intervals: [3000] });
});
