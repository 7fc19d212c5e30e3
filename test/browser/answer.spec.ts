import { expect, test } from '@playwright/test';

import { getButton, NEXON } from './helpers';

const OIL_URL = `/lights/oil-pressure?${NEXON}`;

/** Runs in the page. Headless Chromium has no voices, so this records the calls instead. */
function installSpeechRecorder(voices) {
  window.speechCalls = [];
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => voices;
  speechSynthesis.speak = ({ text }) => window.speechCalls.push(text);
  speechSynthesis.cancel = () => window.speechCalls.push('cancel');
}

async function startReading(page, lang) {
  await page.addInitScript(installSpeechRecorder, [{ voiceURI: lang, lang, localService: true }]);
  await page.goto(OIL_URL);
  await getButton(page, 'Read aloud').click();
}

function getLastSpeechCall(page) {
  return page.evaluate(() => window.speechCalls.at(-1) ?? '');
}

test('Hindi chosen on Home applies to the guidance after a reload', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'हिंदी').click();
  await page.goto(OIL_URL);
  await expect(page.getByTestId('step-1')).toContainText('इंजन बंद करें');
});

test('Read aloud speaks the verdict and steps', async ({ page }) => {
  await startReading(page, 'en-IN');
  await expect.poll(() => getLastSpeechCall(page)).toMatch(/Stop safely now.*1\. Pull over/s);
});

test('leaving the screen stops the speech', async ({ page }) => {
  await startReading(page, 'en-IN');
  await getButton(page, 'Back').click();
  await expect.poll(() => getLastSpeechCall(page)).toBe('cancel');
});

test('a missing voice is reported', async ({ page }) => {
  await startReading(page, 'fr-FR');
  await expect(page.getByText('This phone has no English voice')).toBeVisible();
});

test('Share passes plain text to the share sheet', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => (window.sharedText = text);
  });
  await page.goto(OIL_URL);
  await getButton(page, 'Share').click();
  expect(await page.evaluate(() => window.sharedText)).toMatch(/^Tata Nexon.*Stop safely now/s);
});
