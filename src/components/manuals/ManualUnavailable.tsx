import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';

export function ManualUnavailable({ onRetry }: { onRetry: () => void }): ReactNode {
  const { common, manual } = useDisplay().strings;
  return (
    <ScrollContent>
      <EmptyState
        glyph="cloud-offline-outline"
        title={manual.unavailable}
        body={manual.unavailableBody}
      >
        <ActionButton variant="outlined" label={common.retry} onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
