import { expect, test } from '@playwright/test';

import { createPlace } from '../stubs';
import { BENGALURU, getButton, pickModel, readStorage } from './helpers';

test.use({ permissions: ['geolocation'], geolocation: BENGALURU, serviceWorkers: 'allow' });

async function runFullJourney(page) {
  await page.goto('/');
  await getButton(page, 'Add car').click();
  await pickModel(page, 'tata-nexon-ev');
  await getButton(page, 'Save').click();
  await page.getByTestId('car-card').click();
  await page.getByTestId('search').fill('battery');
  await page.getByTestId('tile-ev-battery-fault').click();
  await getButton(page, 'Open manual').click();
  await page.getByRole('link', { name: 'Open in browser' }).waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Find help nearby').click();
  await page.getByTestId('place').first().waitFor();
}

test('no request goes to another host', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await runFullJourney(page);
  for (const url of [
    '/manuals',
    '/settings',
    '/about',
    '/about/licenses',
    '/emergencies?fuel=ev',
  ]) {
    await page.goto(url, { waitUntil: 'networkidle' });
  }
  expect([...origins]).toEqual([baseURL]);
});

test('the position reaches no storage, log, URL or link', async ({ page, context }) => {
  const records = [];
  page.on('console', (message) => records.push(message.text()));
  context.on('request', (request) => records.push(request.url()));
  await runFullJourney(page);
  records.push(
    page.url(),
    await readStorage(page),
    await context.storageState({ indexedDB: true }),
    await page.evaluate(() => [
      { ...sessionStorage },
      history.state,
      [...document.links].map(String),
    ]),
  );
  expect(JSON.stringify(records)).not.toMatch(/12\.9712|77\.5943/);
});

test('the production bundle holds no stub', async ({ page, request }) => {
  await page.goto('/');
  const response = await request.get(await page.locator('script[src]').getAttribute('src'));
  const bundle = await response.text();
  expect(bundle.includes('Stop safely now')).toBe(true);
  expect(bundle.includes(createPlace().name)).toBe(false);
});
