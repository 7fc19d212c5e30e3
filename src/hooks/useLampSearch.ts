import { useEffect, useMemo, useState } from 'react';

import { searchGuide, type SearchMatch } from '../guidance/search/searchGuide';
import { createSearchIndex } from '../guidance/search/searchIndex';
import type { VehicleGuide } from '../guidance/vehicleGuide';
import { getSearchData } from '../services/catalog';
import { memoize } from '../utils/memoize';
import { scheduleAfterFrame } from '../utils/scheduling';

/** Indexing waits for the grid to be drawn, or for the focus, then runs in short slices. */
const INDEXING_DELAY_MS = 1000;
const INDEXING_SLICE_MS = 10;
/** One for each matching strategy (prefix, phrase, typo), and one in Devanagari. */
const WARM_UP_QUERIES = ['e', 'oil', 'red engn', 'इंजन'];

const getSearchIndex = memoize(createSearchIndex);

function findMatches(guide: VehicleGuide, query: string): SearchMatch[] | null {
  return query === '' ? null : searchGuide(getSearchIndex(getSearchData()), guide, query);
}

/** Runs once for a guide, so that the first keystroke does not load the search modules. */
const warmUpSearch = memoize((guide: VehicleGuide) =>
  WARM_UP_QUERIES.map((query) => findMatches(guide, query)),
);

export interface LampSearch {
  query: string;
  /** Null when `query` has nothing to search for. */
  matches: SearchMatch[] | null;
  isFocused: boolean;
  setQuery: (query: string) => void;
  setIsFocused: (isFocused: boolean) => void;
}

/** Holds the state of a search box over the icons and emergencies of `guide`. */
export function useLampSearch(guide: VehicleGuide): LampSearch {
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    function indexSlice(): void {
      const index = getSearchIndex(getSearchData());
      const isComplete = index.indexDocumentsUntil(Date.now() + INDEXING_SLICE_MS);
      if (isComplete) {
        warmUpSearch(guide);
      } else {
        cancelSlice = scheduleAfterFrame(indexSlice);
      }
    }
    let cancelSlice = scheduleAfterFrame(indexSlice, isFocused ? 0 : INDEXING_DELAY_MS);
    return () => cancelSlice();
  }, [guide, isFocused]);

  const matches = useMemo(() => findMatches(guide, query), [guide, query]);
  return { query, matches, isFocused, setQuery, setIsFocused };
}
