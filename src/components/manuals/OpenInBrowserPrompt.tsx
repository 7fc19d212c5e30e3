import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { ManualUnavailable } from './ManualUnavailable';

export function OpenInBrowserPrompt(): ReactNode {
  const { manual } = useDisplay().strings;
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <ManualUnavailable onRetry={() => showToast(manual.stillOffline)} />;
  }
  return (
    <ScrollContent>
      <EmptyState glyph="book-outline" title={manual.externalTitle} body={manual.externalBody} />
    </ScrollContent>
  );
}
