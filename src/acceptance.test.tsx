import { fireEvent, screen } from 'expo-router/testing-library';

import { getSearchableText } from '../test/guides';
import {
  getTileIds,
  pickModel,
  pressButton,
  pressTestId,
  renderApp,
  setOffline,
  typeText,
} from '../test/renderApp';
import { createLocationStub } from '../test/stubs';
import { createStoredCars, createStoredSettings } from '../test/storedData';

const NEXON = 'model=tata-nexon&fuel=petrol';

test('1. Empty start', async () => {
  await renderApp();
  expect(screen.getByText('Add your car to see its warning lights')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add car' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse without saving' })).toBeOnTheScreen();
});

test('2. Add a car', async () => {
  await renderApp();
  await pressButton('Add car');
  await pressTestId('brand-tata');
  await pressTestId('model-tata-altroz');
  await typeText('Nickname (optional)', 'Family car');
  await pressButton('Save');
  expect(screen.getByTestId('car-card')).toHaveTextContent(/Family car.*Tata Altroz · Petrol/);
});

test('3. Fuel filtering', async () => {
  await renderApp('/', { storage: createStoredCars({ modelId: 'tata-nexon-ev', fuelType: 'ev' }) });
  await pressTestId('car-card');
  expect(getTileIds()).toContain('ev-battery-fault');
  expect(getTileIds()).not.toContain('oil-pressure');
});

test('4. Stop verdict', async () => {
  await renderApp(`/lights?${NEXON}`);
  await pressTestId('tile-oil-pressure');
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Stop safely now/);
  expect(screen.getByTestId('verdict')).toHaveStyle({ backgroundColor: '#b91c1c' });
  expect(screen.getByTestId('step-1')).toHaveTextContent(
    'Pull over safely and switch off the engine',
  );
});

test('5. Offline guidance', async () => {
  setOffline();
  await renderApp(`/lights/coolant-hot?${NEXON}`);
  expect(screen.getAllByTestId(/^(verdict|meaning|step-[12]|manual)$/)).toHaveLength(5);
  await pressButton('Find help nearby');
  expect(screen.getByText('Nearby search needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /1800 209 8282/ })).toBeOnTheScreen();
});

test('6. Permission denied', async () => {
  const location = createLocationStub({ getPermission: async () => 'denied' });
  await renderApp(`/help?${NEXON}`, { location });
  expect(screen.getByLabelText('City or PIN code')).toBeOnTheScreen();
});

test('7. Radius widening', async () => {
  await renderApp(`/help?${NEXON}`, { storage: createStoredSettings({ radiusKm: 5 }) });
  expect(screen.getByText(/Nothing within 5 km.*widened to 25 km/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('place')[0]).toHaveTextContent(/Stub workshop.*12\.0 km/);
});

test('8. Missing manual', async () => {
  await renderApp(`/lights/abs?${NEXON}`);
  expect(screen.getByText('Check the booklet in your glovebox')).toBeOnTheScreen();
  expect(screen.queryByText('Open manual')).toBeNull();
});

test('9. Duplicate car', async () => {
  await renderApp('/cars/new', { storage: createStoredCars({}) });
  await pickModel('tata-nexon');
  await pressButton('Save');
  expect(screen.getByText('This car is already saved')).toBeOnTheScreen();
});

test('10. Delete a car', async () => {
  await renderApp('/', { storage: createStoredCars({ nickname: 'Old' }, { nickname: 'New' }) });
  fireEvent(screen.getAllByTestId('car-card')[0], 'longPress');
  await pressButton('Delete');
  await pressButton('Delete');
  await pressTestId('car-card');
  expect(screen.getByRole('button', { name: /^New .*Switch car/ })).toBeOnTheScreen();
});

test('11. Search', async () => {
  await renderApp(`/lights?${NEXON}`);
  await typeText('Search warning lights', 'brake');
  expect(getTileIds()).toContain('brake-system');
  expect(getTileIds().filter((id) => !getSearchableText(id).includes('brake'))).toEqual([]);
});
