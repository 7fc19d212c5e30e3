import { useEffect, useState } from 'react';

import { useServices, type Services } from '../contexts/ServicesContext';
import { findNearbyPlaces, type NearbyQuery, type NearbyResult } from '../services/nearbyPlaces';
import { readPosition, type LocationError } from '../services/location';
import type { Coordinates } from '../types/place';

type LookupRequest = { type: 'position'; canPrompt: boolean } | { type: 'text'; cityOrPin: string };

export type LookupState =
  | { status: 'searching' }
  | { status: 'no-position'; error: LocationError }
  | { status: 'failed' }
  | { status: 'found'; result: NearbyResult; position: Coordinates | null };

export interface NearbyLookup {
  state: LookupState;
  isTextSearch: boolean;
  searchByPosition(): void;
  searchByText(cityOrPin: string): void;
  retrySearch(): void;
}

type Filters = Omit<NearbyQuery, 'origin'>;

/** Resolves to null when `signal` aborts before the position is known. */
async function runLookup(
  { location, placeSearch }: Services,
  request: LookupRequest,
  filters: Filters,
  signal: AbortSignal,
): Promise<LookupState | null> {
  if (request.type === 'text') {
    const result = await findNearbyPlaces(placeSearch, { ...filters, origin: request.cityOrPin });
    return { status: 'found', result, position: null };
  }
  const reading = await readPosition(location, request.canPrompt);
  if (signal.aborted) {
    return null;
  }
  if ('error' in reading) {
    return { status: 'no-position', error: reading.error };
  }
  const result = await findNearbyPlaces(placeSearch, { ...filters, origin: reading.position });
  return { status: 'found', result, position: reading.position };
}

/** Searches at once when permission is already granted; otherwise waits for the user. */
export function useNearbyLookup({ brand, fuelType, radiusKm }: Filters): NearbyLookup {
  const services = useServices();
  const [request, setRequest] = useState<LookupRequest>({ type: 'position', canPrompt: false });
  const [response, setResponse] = useState<{ request: LookupRequest; state: LookupState }>();

  useEffect(() => {
    const controller = new AbortController();
    runLookup(services, request, { brand, fuelType, radiusKm }, controller.signal)
      .catch((): LookupState => ({ status: 'failed' }))
      .then((state) => {
        if (state && !controller.signal.aborted) {
          setResponse({ request, state });
        }
      });
    return () => controller.abort();
  }, [services, request, brand, fuelType, radiusKm]);

  return {
    state: response?.request === request ? response.state : { status: 'searching' },
    isTextSearch: request.type === 'text',
    searchByPosition: () => setRequest({ type: 'position', canPrompt: true }),
    searchByText: (cityOrPin) => setRequest({ type: 'text', cityOrPin }),
    retrySearch: () => setRequest({ ...request }),
  };
}
