import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useIsSettled } from '../../hooks/useIsSettled';
import { OVERDRAW_DELAY_MS, SCROLL_VIEW_PROPS, type LongListProps } from './longListProps';

/** Uses FlatList: FlashList recycles rows out of DOM order, so the Tab key skips most of them. */
export function LongList<T>({
  data,
  filterKey = '',
  initialRowCount = 10,
  getItemType,
  ...listProps
}: LongListProps<T>): ReactNode {
  const listRef = useRef<FlatList<T>>(null);
  const scrollOffset = useRef(0);
  const isSettled = useIsSettled(filterKey, OVERDRAW_DELAY_MS);

  useEffect(() => {
    // Scrolling forces a layout, so it is skipped when the list is already at the top.
    if (scrollOffset.current > 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [filterKey]);

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={isSettled ? data : data.slice(0, initialRowCount)}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={Math.ceil(initialRowCount / 2)}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...SCROLL_VIEW_PROPS}
      {...listProps}
    />
  );
}
