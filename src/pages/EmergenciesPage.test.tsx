import { screen } from 'expo-router/testing-library';

import { pressButton, pressTestId, renderApp } from '../../test/renderApp';

test('112 is offered before the fuel is known', async () => {
  await renderApp();
  await pressButton('Smoke, gas or flood?');
  expect(screen.getByRole('link', { name: 'Call 112' })).toBeOnTheScreen();
});

test('an emergency has its own first step', async () => {
  await renderApp('/emergencies?fuel=petrol');
  await pressTestId('emergency-fire');
  expect(screen.getByTestId('step-1')).toHaveTextContent(/get everyone out/);
});
