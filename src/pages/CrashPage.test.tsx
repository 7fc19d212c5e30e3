import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../test/renderApp';

function CrashingScreen() {
  throw new Error('Render failed');
}

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp('/crash', { routes: { crash: CrashingScreen } });
});

test('a crashed screen offers 112', () => {
  expect(screen.getByRole('link', { name: 'Call 112' })).toBeOnTheScreen();
});

test('a crashed screen leads back to Home', async () => {
  await pressButton('Go to my cars');
  expect(screen.getByRole('button', { name: 'Add car' })).toBeOnTheScreen();
});
