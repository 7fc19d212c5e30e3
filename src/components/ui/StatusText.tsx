import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** A line about a list's results, which screen readers announce when it changes. */
export function StatusText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="status" size="small" isSecondary>
      {message}
    </AppText>
  );
}
