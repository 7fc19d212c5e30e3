import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` right after the screen's first render, so that they do not delay it. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const hasScreenRendered = useDeferredValue(true, false);
  return hasScreenRendered && children;
}
