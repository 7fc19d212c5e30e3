import { fireEvent, screen, within } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import {
  getTileIds,
  pickModel,
  pressButton,
  pressElement,
  readStorage,
  renderApp,
  typeText,
} from '../../test/renderApp';
import { createStoredCars } from '../../test/storedData';

test("a tile's label has its name, state and severity", async () => {
  await renderApp('/lights?fuel=petrol');
  expect(screen.getByTestId('tile-check-engine-flashing')).toHaveAccessibleName(
    /^Check engine, flashing, Stop/,
  );
});

test('a severity chip filters the tiles', async () => {
  await renderApp('/lights?fuel=petrol');
  await pressButton('Caution');
  expect(getTileIds()).toContain('check-engine');
  expect(getTileIds()).not.toContain('oil-pressure');
});

test('matches hidden by a chip can be shown', async () => {
  await renderApp('/lights?fuel=petrol');
  await pressButton('Info');
  await typeText('Search warning lights', 'genie lamp');
  await pressButton('Show the matches');
  expect(getTileIds()).toContain('oil-pressure');
});

test('the focused search box suggests a Hindi query', async () => {
  await renderApp('/lights?fuel=petrol');
  fireEvent(screen.getByTestId('search'), 'focus');
  expect(screen.getByPlaceholderText(/इंजन/)).toBeOnTheScreen();
});

test.each([
  ['oil-pressure', 'Stop', '#b91c1c'],
  ['check-engine', 'Caution', '#fbbf24'],
  ['high-beam', 'Info', '#047857'],
])('the search result %s has a %s tag on %s', async (iconId, label, backgroundColor) => {
  await renderApp('/lights?fuel=petrol');
  await typeText('Search warning lights', iconId);
  const tile = within(screen.getByTestId(`tile-${iconId}`));
  expect(tile.getByText(label)).toHaveStyle({ backgroundColor });
});

test('an empty search has no clear button', async () => {
  await renderApp('/lights?fuel=petrol');
  expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
});

test('the clear button restores the grid', async () => {
  await renderApp('/lights?fuel=petrol');
  await typeText('Search warning lights', 'seat belt');
  await pressButton('Clear search');
  expect(getTileIds()[0]).toBe('oil-pressure');
});

test('focusing the search scrolls the grid to the top', async () => {
  await renderApp('/lights?fuel=petrol');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  fireEvent(screen.getByTestId('search'), 'focus');
  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('a search with no results offers the full grid', async () => {
  await renderApp('/lights?fuel=petrol');
  await typeText('Search warning lights', 'asdfgh');
  await pressButton('Show all lights');
  expect(getTileIds()).toContain('oil-pressure');
});

test.each([
  ['hyundai-creta', 1],
  ['tata-nexon', 0],
])('%s shows the common icons line %i times', async (modelId, expectedCount) => {
  await renderApp(`/lights?model=${modelId}&fuel=diesel`);
  const line = 'No model-specific icons yet — showing common icons for diesel';
  expect(screen.queryAllByText(line)).toHaveLength(expectedCount);
});

test("the car switcher shows the other car's icons", async () => {
  const storage = createStoredCars({}, { modelId: 'tata-nexon-ev', fuelType: 'ev' });
  await renderApp('/', { storage });
  await pressElement(screen.getAllByTestId('car-card')[0]);
  await pressButton(/Switch car/);
  await pressButton(/Tata Nexon EV/);
  expect(getTileIds()).toContain('ev-battery-fault');
});

test('browsing without saving stores nothing', async () => {
  await renderApp();
  await pressButton('Browse without saving');
  await pickModel('hyundai-creta');
  await pressButton('Diesel');
  expect(getTileIds()).toContain('oil-pressure');
  expect(await readStorage()).toEqual({});
});

test('an unlisted car needs only its fuel', async () => {
  await renderApp('/browse');
  await pressButton(/My car isn't listed/);
  await pressButton('Electric');
  expect(getTileIds()).toContain('ev-battery-fault');
});
