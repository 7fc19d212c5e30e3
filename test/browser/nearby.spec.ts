import { expect, test } from '@playwright/test';

for (const [text, expectedCity] of [
  ['Bangalore', 'Bengaluru'],
  ['bengaluru ', 'Bengaluru'],
  ['560 001', 'Bengaluru'],
  ['पुणे', 'Pune'],
]) {
  test(`"${text}" lists bundled places in ${expectedCity}`, async ({ page }) => {
    await page.goto('/help?model=tata-nexon-ev&fuel=ev');
    await page.getByLabel('City or PIN code').fill(text);
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('place').first()).toContainText(expectedCity);
  });
}

test('the results of a city search scroll into view', async ({ page }) => {
  await page.goto('/help?model=tata-nexon-ev&fuel=ev');
  await page.getByLabel('City or PIN code').fill('Pune');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('place').first()).toBeInViewport();
});

test('the summary of a city search is an alert, so that screen readers announce it', async ({
  page,
}) => {
  await page.goto('/help?model=tata-nexon-ev&fuel=ev');
  await page.getByLabel('City or PIN code').fill('Pune');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/within \d+ km/i);
});
