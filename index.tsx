import Constants from 'expo-constants';

import { createBundledPlaceSearch } from './places/bundledPlaceSearch';
import { registerApp } from './src/registerApp';
import { deviceLocation } from './src/services/deviceLocation';
import type { PlaceSearch } from './src/services/placeSearch';

function createPlaceSearch(placeSource: unknown): PlaceSearch {
  if (placeSource === 'bundled') {
    return createBundledPlaceSearch(() => require('./places/places.json'));
  }
  throw new Error(`Unknown extra.placeSource "${placeSource}" in app.config.ts`);
}

registerApp({
  placeSearch: createPlaceSearch(Constants.expoConfig?.extra?.placeSource),
  location: deviceLocation,
});
