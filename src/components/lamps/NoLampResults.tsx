import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';

export function NoLampResults({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { grid } = useDisplay().strings;
  return (
    <EmptyState glyph="search" title={grid.noResultsTitle} body={grid.noResultsBody}>
      <ActionButton label={grid.showAll} onPress={onShowAll} />
    </EmptyState>
  );
}

/** Shown when a search has matches but the severity chip hides all of them. */
export function HiddenLampResults({ onShowMatches }: { onShowMatches: () => void }): ReactNode {
  const { grid } = useDisplay().strings;
  return (
    <EmptyState glyph="funnel-outline" title={grid.hiddenTitle} body={grid.hiddenBody}>
      <ActionButton label={grid.showMatches} onPress={onShowMatches} />
    </EmptyState>
  );
}
