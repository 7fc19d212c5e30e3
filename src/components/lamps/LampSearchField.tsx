import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { LampSearch } from '../../hooks/useLampSearch';
import { SearchField } from '../ui/SearchField';

interface Props {
  search: LampSearch;
  testID: string;
}

export function LampSearchField({ search, testID }: Props): ReactNode {
  const { strings } = useDisplay();
  return (
    <SearchField
      testID={testID}
      label={strings.grid.searchLabel}
      example={strings.grid.searchPlaceholder}
      value={search.query}
      onChangeText={search.setQuery}
      onFocusChange={search.setIsFocused}
    />
  );
}
