import { useState } from 'react';

import { useIsSettled } from './useIsSettled';

/** Content that mounts within this time of a press is treated as opened by that press. */
const MAX_RENDER_DELAY_MS = 2000;

let lastPressTime = 0;

export function recordPress(): void {
  lastPressTime = Date.now();
}

/** In a component that a press mounted, returns true until `durationMs` after its first frame. */
export function useIsJustOpenedByPress(durationMs = 0): boolean {
  const [wasOpenedByPress] = useState(() => Date.now() - lastPressTime < MAX_RENDER_DELAY_MS);
  const hasDurationElapsed = useIsSettled('mounted', durationMs);
  return wasOpenedByPress && !hasDurationElapsed;
}
