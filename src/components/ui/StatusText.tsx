import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/**
 * A line about a list's results, which screen readers announce when it changes. Keep it mounted
 * with a null `message`: browsers announce only the changes inside an existing live region.
 */
export function StatusText({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="status">
      {message !== null && (
        <AppText size="small" isSecondary>
          {message}
        </AppText>
      )}
    </View>
  );
}
