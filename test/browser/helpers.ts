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

export async function pickModel(page, modelId) {
  await page.getByRole('searchbox').fill(modelId);
  await page.getByTestId(`model-${modelId}`).click();
}

export function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}
