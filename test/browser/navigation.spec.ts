import { expect, test } from '@playwright/test';

import { createNumberedCars } from '../storedData';
import { getButton, NEXON, openWithStorage, pickModel, scrollUntilMounted } from './helpers';

test('coming back from a detail keeps the search', async ({ page }) => {
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('search').fill('brake');
  await page.getByTestId('tile-abs').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('search')).toHaveValue('brake');
});

test('coming back from a detail keeps the scroll position', async ({ page }) => {
  await page.goto(`/lights?${NEXON}`);
  const tile = page.getByTestId('tile-high-beam');
  await scrollUntilMounted(page, tile);
  await tile.hover();
  const { y } = await tile.boundingBox();
  await tile.click();
  await page.getByTestId('manual').waitFor();
  // Lets the hidden list process its layout events, as it does while a person reads.
  await page.waitForTimeout(500);
  await page.goBack();
  await expect.poll(async () => (await tile.boundingBox())?.y).toBeCloseTo(y, -1);
});

test('a double tap on a tile opens one detail', async ({ page }) => {
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('tile-oil-pressure').evaluate((tile) => [tile.click(), tile.click()]);
  await expect(page.getByTestId('verdict')).toHaveCount(1);
});

test('the second tap of a double tap does not change the verdict', async ({ page }) => {
  await page.clock.install();
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('tile-brake-system').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByTestId('tile-brake-system').click();
  await page.getByRole('radio', { name: 'handbrake on' }).click({ force: true });
  await page.clock.resume();
  await expect(page.getByTestId('verdict')).toContainText('Stop safely now');
});

test("answering a lamp's question updates the URL", async ({ page }) => {
  await page.goto(`/lights/check-engine?${NEXON}`);
  await page.getByRole('radio', { name: 'Flashing' }).click();
  await expect(page).toHaveURL(`/lights/check-engine-flashing?${NEXON}`);
});

test('Back from a linked screen leads to Home', async ({ page }) => {
  await page.goto(`/lights/abs?${NEXON}`);
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('the last used car is first after a reload', async ({ page }) => {
  await openWithStorage(page, '/', createNumberedCars(2));
  await page.getByTestId('car-card').last().click();
  await page.goto('/');
  await expect(page.getByTestId('car-card')).toHaveText([/Car 1/, /Car 0/]);
});

test('markup in a nickname stays text', async ({ page }) => {
  await page.goto('/cars/new');
  await pickModel(page, 'hyundai-creta');
  await page.getByLabel('Nickname').fill('<b>Car</b> & %s');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('car-card')).toContainText('<b>Car</b> & %s');
});

for (const [name, url, expectedText] of [
  ['upper case and spaces', '/lights/ABS?model=%20Tata-Nexon&fuel=Petrol', 'Drive with care'],
  ['a malformed escape', '/lights?model=%E0%A4&fuel=petrol', 'We don’t know that car model'],
  ['a very long model', `/lights?model=${'x'.repeat(5000)}`, 'We don’t know that car model'],
  ['an unknown car id', '/cars/unknown', 'This car is not saved'],
  ['no lit icons', '/several-lights/answer?fuel=petrol', 'We don’t have that light'],
  ["the router's sitemap path", '/_sitemap', 'This page does not exist'],
]) {
  test(`a link with ${name} shows "${expectedText}"`, async ({ page }) => {
    await page.goto(url);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
