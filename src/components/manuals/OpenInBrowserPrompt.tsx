import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScreenFrame';

export function OpenInBrowserPrompt(): ReactNode {
  const { manual } = useDisplay().strings;
  return (
    <ScrollContent>
      <EmptyState glyph="book-outline" title={manual.externalTitle} body={manual.externalBody} />
    </ScrollContent>
  );
}
