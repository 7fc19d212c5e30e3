import { expect, test } from '@playwright/test';

import { resolveWarning } from '../../src/guidance/warning';
import { getStrings } from '../../src/i18n/languages';
import { createAllGuides } from '../guides';
import { BENGALURU } from './helpers';
import { openScreen, SCREENS } from './screens';

const WHOLE_ELEMENT = { ratio: 0.99 };

/** Returns one URL for each distinct text of each state, overrides included. */
function listDistinctWarnings() {
  const entries = createAllGuides().flatMap((guide) =>
    guide.icons.map((icon) => {
      const { summary, stopIf, never, meaning } = resolveWarning(guide, icon);
      const { model, fuelType } = guide.vehicle;
      const url = `/lights/${icon.id}?model=${model?.id ?? ''}&fuel=${fuelType}`;
      const needsFirstStep = icon.severity === 'stop' && icon.condition === null;
      const testIds = ['verdict', stopIf && 'stop-if', needsFirstStep && 'step-1'].filter(Boolean);
      const key = [icon.id, summary, stopIf, needsFirstStep && [never, meaning]].join();
      return [key, { url, testIds, severity: icon.severity }];
    }),
  );
  return [...new Map(entries).values()];
}

/** Runs in the page. Returns each text that overflows its box or the screen's width. */
function findClippedText() {
  return [...document.querySelectorAll('[dir=auto]:not(input)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      // Glyphs may extend slightly beyond the line box without being cut off.
      const tolerance = parseFloat(getComputedStyle(element).fontSize) / 3;
      return (
        left < 0 ||
        right > innerWidth + 1 ||
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + tolerance
      );
    })
    .map((element) => element.textContent);
}

const distinctWarnings = listDistinctWarnings();

for (const language of ['en', 'hi']) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: `${language}-IN`, permissions: ['geolocation'], geolocation: BENGALURU });

    test('eight whole tiles show at 360×640', async ({ page }) => {
      await page.goto('/lights?model=hyundai-creta&fuel=diesel');
      await expect(page.getByTestId(/^tile-/).nth(7)).toBeInViewport(WHOLE_ELEMENT);
    });

    for (const severity of ['stop', 'caution', 'info']) {
      test(`every ${severity} verdict shows without scrolling at 360×640`, async ({ page }) => {
        test.setTimeout(900_000);
        for (const { url, testIds } of distinctWarnings.filter(
          (entry) => entry.severity === severity,
        )) {
          await page.goto(url);
          await expect.soft(page.getByTestId(testIds.at(-1)), url).toBeInViewport(WHOLE_ELEMENT);
        }
      });
    }

    for (const screen of SCREENS) {
      test(`nothing clips on ${screen.name} at 320 px with 250% text`, async ({
        page,
        context,
      }) => {
        const session = await context.newCDPSession(page);
        await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
        await page.setViewportSize({ width: 320, height: 640 });
        await openScreen(page, screen, { textSize: 'large' }, getStrings(language));
        await expect(page.locator('html')).toHaveCSS('font-size', '32px');
        expect(await page.evaluate(findClippedText)).toEqual([]);
      });
    }
  });
}

test('a wider screen has more columns', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 640 });
  await page.goto('/lights?fuel=petrol');
  const tiles = page.getByTestId(/^tile-/);
  expect((await tiles.nth(7).boundingBox()).y).toBe((await tiles.first().boundingBox()).y);
});
