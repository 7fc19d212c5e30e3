import { useEffect, useMemo } from 'react';

import { searchGuide, type SearchMatch } from '../guidance/search/searchGuide';
import { createSearchIndex } from '../guidance/search/searchIndex';
import type { VehicleGuide } from '../guidance/vehicleGuide';
import { getSearchData } from '../services/catalog';
import { memoize } from '../utils/memoize';
import { scheduleAfterFrame } from '../utils/scheduling';

/** Indexing waits for the grid to be drawn, then runs in slices shorter than a frame. */
const INDEXING_DELAY_MS = 300;
const INDEXING_SLICE_MS = 10;
/** Run once after indexing, so that the first keystroke does not load the search modules. */
const WARM_UP_QUERY = 'red engn';

const getSearchIndex = memoize(createSearchIndex);

/** Returns the matches for `query`, or null when there is nothing to search for. */
export function useLampSearch(guide: VehicleGuide, query: string): SearchMatch[] | null {
  useEffect(() => {
    function indexSlice(): void {
      const index = getSearchIndex(getSearchData());
      const isComplete = index.indexDocumentsUntil(Date.now() + INDEXING_SLICE_MS);
      if (isComplete) {
        searchGuide(index, guide, WARM_UP_QUERY);
      } else {
        cancelSlice = scheduleAfterFrame(indexSlice);
      }
    }
    let cancelSlice = scheduleAfterFrame(indexSlice, INDEXING_DELAY_MS);
    return () => cancelSlice();
  }, [guide]);

  return useMemo(
    () => (query === '' ? null : searchGuide(getSearchIndex(getSearchData()), guide, query)),
    [guide, query],
  );
}
