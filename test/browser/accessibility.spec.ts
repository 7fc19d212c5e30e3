import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { getStrings } from '../../src/i18n/languages';
import { createGuide, getIconIds } from '../guides';
import { BENGALURU, getButton } from './helpers';
import { openScreen, SCREENS } from './screens';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];
const CONTROL_SELECTOR = 'a, button, input, [role=button], [role=radio], [role=checkbox]';

test.use({ permissions: ['geolocation'], geolocation: BENGALURU });

for (const screen of SCREENS) {
  for (const language of ['en', 'hi']) {
    test(`axe finds nothing on ${screen.name} in ${language}, light or dark`, async ({ page }) => {
      await openScreen(page, screen, { language }, getStrings(language));
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        const { violations } = await new AxeBuilder({ page }).withTags(AXE_TAGS).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
      }
    });
  }

  test(`touch targets on ${screen.name} are at least 48 dp`, async ({ page }) => {
    await openScreen(page, screen, {}, getStrings('en'));
    const smallControls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
          .map((control) => control.ariaLabel ?? control.textContent),
      );
    expect(smallControls).toEqual([]);
  });
}

test('Tab visits every tile in grid order', async ({ page }) => {
  await page.goto('/lights?fuel=diesel');
  await getButton(page, 'Several lights').focus();
  for (const iconId of getIconIds(createGuide(null, 'diesel'))) {
    const tile = page.getByTestId(`tile-${iconId}`);
    await tile.waitFor();
    await page.keyboard.press('Tab');
    await expect(tile).toBeFocused();
  }
});

for (const key of ['Space', 'Enter']) {
  test(`${key} answers a lamp's question`, async ({ page }) => {
    await page.goto('/lights/check-engine?fuel=petrol');
    await page.getByRole('radio', { name: 'Flashing' }).press(key);
    await expect(page.getByTestId('verdict')).toContainText('Stop safely now');
  });
}

test('Escape closes a dialog and returns the focus', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Clear all my cars').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Clear all my cars')).toBeFocused();
});
