import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { scheduleAfterFrame } from '../utils/scheduling';

/**
 * expo-router records the browser's first history entry without route keys, so going back to it
 * remounts the screen and loses its state. An empty navigation action records it again, with keys.
 */
export function useKeyedInitialHistoryEntry(): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      return scheduleAfterFrame(() => router.setParams({}));
    }
  }, []);
}
