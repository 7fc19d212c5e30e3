import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { SearchField } from '../ui/SearchField';

interface Props {
  query: string;
  onChange: (query: string) => void;
  testID: string;
}

export function LampSearchField({ query, onChange, testID }: Props): ReactNode {
  const { strings } = useDisplay();
  return (
    <SearchField
      testID={testID}
      label={strings.grid.searchLabel}
      example={strings.grid.searchPlaceholder}
      value={query}
      onChangeText={onChange}
    />
  );
}
