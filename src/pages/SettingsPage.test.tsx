import { useLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { pressButton, pressElement, readStoredRecords, renderApp } from '../../test/renderApp';
import { createNumberedCars } from '../../test/storedData';

test.each([
  ['Large', { textSize: 'large' }],
  ['25 km', { radiusKm: 25 }],
  ['हिंदी', { language: 'hi' }],
  ['Dark', { theme: 'dark' }],
])('choosing %s stores %j', async (name, expected) => {
  await renderApp('/settings');
  await pressElement(screen.getByRole('radio', { name }));
  expect(await readStoredRecords('settings')).toMatchObject([expected]);
});

test.each([
  [1, 20],
  [2, 40],
])('at a system font scale of %i, Large body text is %i px', async (fontScale, fontSize) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderApp('/settings');
  await pressElement(screen.getByRole('radio', { name: 'Large' }));
  expect(screen.getByText('Text size')).toHaveStyle({ fontSize });
});

test("the language follows the phone's until one is chosen", async () => {
  useLocales.mockReturnValue([{ languageCode: 'hi' }]);
  await renderApp('/settings');
  expect(screen.getByText('सेटिंग')).toBeOnTheScreen();
});

test.each([
  ['Clear all', 0],
  ['Cancel', 2],
])('"Clear all my cars" then "%s" leaves %i cars', async (answer, expectedCount) => {
  await renderApp('/settings', { storage: createNumberedCars(2) });
  await pressButton('Clear all my cars');
  await pressButton(answer);
  expect(await readStoredRecords('car')).toHaveLength(expectedCount);
});
