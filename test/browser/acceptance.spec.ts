import { expect, test } from '@playwright/test';

import { getSearchableText } from '../guides';
import { serveDirectory } from '../staticServer';
import { createStoredCars } from '../storedData';
import { getButton, getTileIds, NEXON, openWithStorage, pickModel } from './helpers';

test('1. Empty start', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Add your car to see its warning lights')).toBeVisible();
  await expect(getButton(page, 'Add car')).toBeVisible();
  await expect(getButton(page, 'Browse without saving')).toBeVisible();
});

test('2. Add a car', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Add car').click();
  await page.getByTestId('brand-tata').click();
  await page.getByTestId('model-tata-altroz').click();
  await page.getByRole('radio', { name: 'Petrol' }).click();
  await page.getByLabel('Nickname').fill('Family car');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('car-card')).toHaveText([/Family car.*Tata Altroz · Petrol/]);
});

test('3. Fuel filtering', async ({ page }) => {
  await openWithStorage(page, '/', createStoredCars({ modelId: 'tata-nexon-ev', fuelType: 'ev' }));
  await page.getByTestId('car-card').click();
  await expect(page.getByTestId('tile-ev-battery-fault')).toBeVisible();
  // Not every tile is mounted, so absence is checked in a search that would rank the icon first.
  await page.getByTestId('search').fill('oil pressure');
  await expect(page.getByTestId('tile-ev-battery-fault')).toBeHidden();
  await expect(page.getByTestId('tile-oil-pressure')).toBeHidden();
});

test('4. Stop verdict', async ({ page }) => {
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('tile-oil-pressure').click();
  await expect(page.getByTestId('verdict')).toContainText('Stop safely now');
  await expect(page.getByTestId('verdict')).toHaveCSS('background-color', 'rgb(185, 28, 28)');
  await expect(page.getByTestId('step-1')).toHaveText('Pull over safely and switch off the engine');
});

test('5. Offline guidance', async ({ page, context }) => {
  await page.goto(`/lights?${NEXON}`);
  await context.setOffline(true);
  await page.getByTestId('tile-coolant-hot').click();
  await expect(page.getByTestId(/^(verdict|meaning|step-[12]|manual)$/)).toHaveCount(5);
  await getButton(page, 'Find help nearby').click();
  await expect(page.getByText('Nearby search needs internet')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Tata roadside help' })).toHaveAttribute(
    'href',
    'tel:18002098282',
  );
});

test('6. Permission denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto(`/help?${NEXON}`);
  await expect(page.getByText('not allowed to use your location')).toBeVisible();
  await expect(page.getByLabel('City or PIN code')).toBeVisible();
});

test('7. Radius widening', async ({ page }) => {
  const stubAppOrigin = await serveDirectory('dev/dist');
  await page.goto(`${stubAppOrigin}/settings`);
  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await page.goto(`${stubAppOrigin}/help?${NEXON}`);
  await expect(page.getByText(/Nothing within 5 km.*widened to 25 km/)).toBeVisible();
  await expect(page.getByTestId('place')).toHaveText([/workshop.*12\.0 km/, /garage.*12\.0 km/]);
});

test('8. Missing manual', async ({ page }) => {
  await page.goto(`/lights/abs?${NEXON}`);
  await expect(page.getByTestId('manual')).toContainText('Check the booklet in your glovebox');
  await expect(getButton(page, 'Open manual')).toBeHidden();
});

test('9. Duplicate car', async ({ page }) => {
  await openWithStorage(page, '/cars/new', createStoredCars({}));
  await pickModel(page, 'tata-nexon');
  await getButton(page, 'Save').click();
  await expect(page.getByText('This car is already saved', { exact: true })).toBeVisible();
});

test('10. Delete a car', async ({ page }) => {
  await openWithStorage(page, '/', createStoredCars({ nickname: 'Old' }, { nickname: 'New' }));
  await page.getByTestId('car-card').first().hover();
  await page.mouse.down();
  await getButton(page, 'Delete').waitFor();
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByTestId('car-card')).toHaveCount(1);
  await page.getByTestId('car-card').click();
  await expect(page.getByRole('button', { name: /^New .*Switch car/ })).toBeVisible();
});

test('11. Search', async ({ page }) => {
  await page.setViewportSize({ width: 840, height: 1200 });
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('search').fill('brake');
  const matchCount = parseInt(await page.getByRole('status').textContent(), 10);
  await expect(page.getByTestId(/^tile-/)).toHaveCount(matchCount);
  const tileIds = await getTileIds(page);
  expect(tileIds).toContain('brake-system');
  expect(tileIds.filter((id) => !getSearchableText(id).includes('brake'))).toEqual([]);
});
