import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { LampSearch } from '../../hooks/useLampSearch';
import { SearchField } from '../ui/SearchField';

interface Props {
  search: LampSearch;
  testID: string;
}

export function LampSearchField({ search, testID }: Props): ReactNode {
  const { grid } = useDisplay().strings;
  return (
    <SearchField
      testID={testID}
      label={grid.searchLabel}
      // Drawing its Hindi example loads the Devanagari font before the first keystroke needs it.
      example={search.isFocused ? grid.focusedSearchPlaceholder : grid.searchPlaceholder}
      value={search.query}
      onChangeText={search.setQuery}
      onFocusChange={search.setIsFocused}
    />
  );
}
