import { expect } from '@playwright/test';

export const NEXON = 'model=tata-nexon&fuel=petrol';
export const BENGALURU = { latitude: 12.971234, longitude: 77.594321 };

/** Opens `url` with `entries` in local storage. */
export async function openWithStorage(page, url, entries) {
  await page.goto('/icons/icon-192.png');
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
  await page.goto(url);
}

/** Returns the last button named `name`, which is the dialog's when one is open. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getTileIds(page) {
  return page
    .getByTestId(/^tile-/)
    .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.testid.replace('tile-', '')));
}

/** Scrolls the icon grid down from its top until `tile` exists. */
export async function scrollUntilMounted(page, tile) {
  await page.getByTestId('tile-oil-pressure').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await tile.count()).toBe(1);
  }).toPass({ intervals: [200] });
}

export async function pickModel(page, modelId) {
  await page.getByRole('searchbox').fill(modelId);
  await page.getByTestId(`model-${modelId}`).click();
}

export function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}
