import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNetworkState } from 'expo-network';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '../src/AppProviders';
import { createLocationStub, createPlaceSearchStub } from './stubs';

const FRAME_DURATION_MS = 20;

/** Runs pending promises, then the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = FRAME_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `initialUrl`. `routes` adds or replaces routes by path. */
export async function renderApp(
  initialUrl = '/',
  {
    storage = {},
    placeSearch = createPlaceSearchStub(),
    location = createLocationStub(),
    routes = {},
  } = {},
) {
  await AsyncStorage.multiSet(Object.entries(storage));
  const services = { placeSearch, location };
  renderRouter(
    { appDir: './app', overrides: routes },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Presses the last button named `name`, which is the dialog's when one is open. */
export async function pressButton(name) {
  await pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export async function pressTestId(testId) {
  await pressElement(screen.getByTestId(testId));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pickModel(modelId) {
  await typeText('Search brand or model', modelId);
  await pressTestId(`model-${modelId}`);
}

export function getTileIds() {
  return screen.queryAllByTestId(/^tile-/).map(({ props }) => props.testID.replace('tile-', ''));
}

export async function readStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function readStoredRecords(collection) {
  return Object.entries(await readStorage())
    .filter(([key]) => key.startsWith(`batti.${collection}.`))
    .map(([, json]) => JSON.parse(json).data);
}

export function setOffline() {
  jest.mocked(useNetworkState).mockReturnValue({ isConnected: false });
}
