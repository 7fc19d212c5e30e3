import { expect, test } from '@playwright/test';

import { NEXON, scrollUntilMounted } from './helpers';

/** Four rows of four tiles reach past the bottom of the viewport. */
const FIRST_SCREEN_TILE_COUNT = 16;

async function focusSearch(page) {
  await page.getByTestId('search').focus();
  await expect(page.getByTestId(/^tile-/)).toHaveCount(FIRST_SCREEN_TILE_COUNT);
}

test.describe('with off-screen rows mounted', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(`/lights?${NEXON}`);
    await page.getByTestId('tile-check-engine').waitFor();
  });

  test('focusing the search drops the rows below the first screen', async ({ page }) => {
    await focusSearch(page);
    await expect(page.getByTestId(/^tile-/).last()).toBeInViewport();
  });

  test('the whole grid can be scrolled while the search has the focus', async ({ page }) => {
    await focusSearch(page);
    await scrollUntilMounted(page, page.getByTestId('tile-high-beam'));
    await expect(page.getByTestId('search')).toBeFocused();
  });

  test('a tile opens while the empty search has the focus', async ({ page }) => {
    await focusSearch(page);
    await page.getByTestId('tile-door-open').click();
    await expect(page.getByTestId('verdict')).toBeVisible();
  });

  test('every match gets a tile', async ({ page }) => {
    await page.getByTestId('search').fill('brake');
    const matchCount = parseInt(await page.getByText('best first').textContent());
    await expect(page.getByTestId(/^(tile|emergency)-/)).toHaveCount(matchCount);
  });

  test('a keystroke that changes no match keeps the tiles mounted', async ({ page }) => {
    await page.getByTestId('search').fill('brake');
    const secondRowTile = await page
      .getByTestId(/^tile-/)
      .nth(4)
      .elementHandle();
    await page.keyboard.type(' ');
    expect(await secondRowTile.evaluate((element) => element.isConnected)).toBe(true);
  });
});

test('a grid that was covered after its first frame adds its rows on return', async ({ page }) => {
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      const tile = document.querySelector('[data-testid="tile-oil-pressure"]');
      if (tile) {
        observer.disconnect();
        requestAnimationFrame(() => setTimeout(() => tile.click()));
      }
    });
    observer.observe(document, { childList: true, subtree: true });
  });
  await page.goto(`/lights?${NEXON}`);
  await page.getByTestId('manual').waitFor();
  // The router pushes the history entry after it renders the screen.
  await page.waitForURL(/oil-pressure/);
  await page.goBack();
  await expect(page.getByTestId('tile-check-engine')).toBeAttached();
});
