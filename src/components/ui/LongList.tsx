import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { useIsSettled } from '../../hooks/useIsSettled';
import { SCROLL_VIEW_PROPS, type LongListProps } from './longListProps';

const NO_POSITION_ANCHORING = { disabled: true };
const OVERDRAW_DISTANCE = 250;
/** Off-screen rows are drawn only after this delay, so that they do not hold up visible ones. */
const OVERDRAW_DELAY_MS = 100;

/** A virtualized list with the screen's padding and keyboard behavior. */
export function LongList<T>({
  filterKey = '',
  isFilterChangeExpected = false,
  initialRowCount,
  renderAheadScreenCount,
  ...listProps
}: LongListProps<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null);
  const isSettled = useIsSettled(filterKey, OVERDRAW_DELAY_MS);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  useEffect(() => {
    if (isFilterChangeExpected) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [isFilterChangeExpected]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={isSettled && !isFilterChangeExpected ? OVERDRAW_DISTANCE : 0}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      {...SCROLL_VIEW_PROPS}
      {...listProps}
    />
  );
}
