import { Platform } from 'react-native';

import type { NearbyPlace } from '../types/place';

export const EMERGENCY_NUMBER = '112';
export const HIGHWAY_NUMBER = '1033';
export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function getCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

/** Returns a maps link that holds the destination only, never the user's position. */
export function getDirectionsUrl(place: NearbyPlace): string {
  const destination = encodeURIComponent(
    place.isApproximate
      ? [place.name, place.address].filter(Boolean).join(', ')
      : `${place.lat},${place.lon}`,
  );
  return Platform.select({
    android: `geo:0,0?q=${destination}`,
    ios: `https://maps.apple.com/?daddr=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}
