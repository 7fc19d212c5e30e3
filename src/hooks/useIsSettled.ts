import { startTransition, useEffect, useState } from 'react';

import { scheduleAfterFrame } from '../utils/scheduling';

/** Returns true once `key` has been on screen, unchanged, for `delayMs`. */
export function useIsSettled(key: string, delayMs: number): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(
    () => scheduleAfterFrame(() => startTransition(() => setSettledKey(key)), delayMs),
    [key, delayMs],
  );
  return settledKey === key;
}
