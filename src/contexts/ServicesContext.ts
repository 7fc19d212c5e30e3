import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { LocationSource } from '../services/location';
import type { PlaceSearch } from '../services/placeSearch';

/** The implementations that an entry point injects into the app. */
export interface Services {
  placeSearch: PlaceSearch;
  location: LocationSource;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
