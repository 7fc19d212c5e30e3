import { screen } from 'expo-router/testing-library';

import { pickModel, pressButton, renderApp } from '../../test/renderApp';
import { createStoredCars } from '../../test/storedData';

test("a model with no link gets the glovebox line and its brand's portal", async () => {
  await renderApp('/manuals', { storage: createStoredCars({}) });
  expect(screen.getByTestId('manual-card')).toHaveTextContent(/glovebox.*Look on Tata’s website/);
});

test('a browsed model is listed before the saved cars', async () => {
  await renderApp('/manuals', { storage: createStoredCars({}) });
  await pressButton('Find a car’s manual');
  await pickModel('hyundai-creta');
  const [browsedCard, savedCard] = screen.getAllByTestId('manual-card');
  expect(browsedCard).toHaveTextContent(/Hyundai Creta.*Open manual/);
  expect(savedCard).toHaveTextContent(/Tata Nexon/);
});
