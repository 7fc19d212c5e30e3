import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationSource } from './location';

export const deviceLocation: LocationSource = {
  async getPermission() {
    return (await getForegroundPermissionsAsync()).status;
  },
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).status;
  },
  async getPosition() {
    // On the web, expo-location defaults `maximumAge` to Infinity, which allows a stale position.
    // High accuracy selects GPS, the only source that works with no network signal.
    // Android's settings dialog is suppressed because it would run inside the caller's timeout.
    const options = { accuracy: Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };
    const { coords } = await getCurrentPositionAsync(options);
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
