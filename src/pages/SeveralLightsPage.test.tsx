import { screen } from 'expo-router/testing-library';

import { pressButton, pressTestId, renderApp, typeText } from '../../test/renderApp';

beforeEach(() => renderApp('/several-lights?fuel=petrol'));

test('the worst selected light gives the verdict', async () => {
  await pressTestId('tile-door-open');
  await pressTestId('tile-oil-pressure');
  await pressButton('See what to do (2)');
  expect(screen.getByTestId('verdict')).toHaveTextContent(/ruin the engine/);
});

test('an emergency found by search opens at once', async () => {
  await typeText('Search warning lights', 'car on fire');
  await pressTestId('emergency-fire');
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Smoke or fire/);
});
