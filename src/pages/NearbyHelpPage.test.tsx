import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  advanceTime,
  pressButton,
  readStorage,
  renderApp,
  setOffline,
  typeText,
} from '../../test/renderApp';
import { createLocationStub, createPlaceSearchStub, FIXED_POSITION } from '../../test/stubs';

const HELP_URL = '/help?model=tata-nexon&fuel=petrol';

describe('before permission is decided', () => {
  const location = createLocationStub({
    getPermission: async () => 'undetermined',
    requestPermission: jest.fn(async () => 'granted'),
  });

  beforeEach(() => renderApp(HELP_URL, { location }));

  test('the reason shows and no prompt does', () => {
    expect(screen.getByText(/reads your location once/)).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('granting permission lists places', async () => {
    await pressButton('Use my location');
    expect(screen.getAllByTestId('place')).toHaveLength(2);
  });

  test('a city lists places', async () => {
    await typeText('City or PIN code', 'Pune');
    await pressButton('Search');
    expect(screen.getAllByTestId('place')).toHaveLength(2);
  });

  test('an incomplete PIN is explained', async () => {
    await typeText('City or PIN code', '4110');
    await pressButton('Search');
    expect(screen.getByText(/all 6 digits/)).toBeOnTheScreen();
  });
});

test.each([
  ['switched off', () => Promise.reject(new Error('Location services are disabled'))],
  ['taking too long', () => new Promise(() => {})],
])('location %s leads to the city field', async (reason, getPosition) => {
  await renderApp(HELP_URL, { location: createLocationStub({ getPosition }) });
  await advanceTime(12_000);
  expect(screen.getByText(reason, { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('City or PIN code')).toBeOnTheScreen();
});

test.each([
  [new Error('Source unavailable'), 'Nearby search needs internet'],
  [[], 'No service points found nearby'],
])('the response %p shows "%s" with the helpline', async (response, message) => {
  await renderApp(HELP_URL, { placeSearch: createPlaceSearchStub(response) });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /1800 209 8282/ })).toBeOnTheScreen();
});

test('the position is read once, although the radius widens', async () => {
  const getPosition = jest.fn(async () => FIXED_POSITION);
  await renderApp(HELP_URL, { location: createLocationStub({ getPosition }) });
  expect(getPosition).toHaveBeenCalledTimes(1);
});

test('a lookup stores nothing', async () => {
  await renderApp(HELP_URL);
  expect(await readStorage()).toEqual({});
});

test('going back during a lookup cancels the search', async () => {
  const getPosition = () => new Promise((resolve) => setTimeout(resolve, 5000, FIXED_POSITION));
  const placeSearch = { searchByCoords: jest.fn() };
  await renderApp(HELP_URL, { location: createLocationStub({ getPosition }), placeSearch });
  await pressButton('Back');
  await advanceTime(5000);
  expect(placeSearch.searchByCoords).not.toHaveBeenCalled();
});

test('with no Android maps key, the map mounts on iOS only', async () => {
  await renderApp(HELP_URL);
  const expectedTestId = { ios: 'place-map', android: 'place-plot' }[Platform.OS];
  expect(screen.getByTestId(/^place-(map|plot)$/)).toHaveProp('testID', expectedTestId);
});

test('offline, the places are listed as stored on this phone', async () => {
  setOffline();
  await renderApp(HELP_URL);
  expect(screen.getByText('Stored on this phone')).toBeOnTheScreen();
  expect(screen.getAllByTestId('place')).toHaveLength(2);
});
