import { useEffect, useMemo } from 'react';

import { searchGuide, type SearchMatch } from '../guidance/search/searchGuide';
import { createSearchIndex } from '../guidance/search/searchIndex';
import type { VehicleGuide } from '../guidance/vehicleGuide';
import { getSearchData } from '../services/catalog';
import { memoize } from '../utils/memoize';

/** Indexing waits for the grid to be drawn, then runs in slices shorter than a frame. */
const INDEXING_DELAY_MS = 300;
const INDEXING_SLICE_MS = 8;

const getSearchIndex = memoize(createSearchIndex);

/** Returns the matches for `query`, or null when there is nothing to search for. */
export function useLampSearch(guide: VehicleGuide, query: string): SearchMatch[] | null {
  useEffect(() => {
    function indexSlice(): void {
      const deadline = Date.now() + INDEXING_SLICE_MS;
      const index = getSearchIndex(getSearchData());
      while (index.indexNextDocument()) {
        if (Date.now() >= deadline) {
          timer = setTimeout(indexSlice);
          return;
        }
      }
    }
    let timer = setTimeout(indexSlice, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return useMemo(
    () => (query === '' ? null : searchGuide(getSearchIndex(getSearchData()), guide, query)),
    [guide, query],
  );
}
