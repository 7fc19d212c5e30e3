import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSettled } from '../../hooks/useIsSettled';

interface Props {
  /** Keeps the surrounding layout from shifting when `children` mounts. */
  reservedHeight?: number;
  /** A function, because creating an element already evaluates its component's module. */
  children: () => ReactNode;
}

/** Mounts `children` right after the screen's first frame, so that they do not delay it. */
export function DeferredMount({ reservedHeight, children }: Props): ReactNode {
  const hasFirstFramePassed = useIsSettled('mounted', 0);
  if (hasFirstFramePassed) {
    return children();
  }
  return reservedHeight !== undefined && <View style={{ height: reservedHeight }} />;
}
