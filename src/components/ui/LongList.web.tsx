import { Fragment, startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import { Dimensions, ScrollView } from 'react-native';

import { scheduleAfterFrame } from '../../utils/scheduling';
import { OVERDRAW_DELAY_MS, SCROLL_VIEW_PROPS, type LongListProps } from './longListProps';

/**
 * Adds rows as the user scrolls and never recycles them. On the web, FlashList's recycling breaks
 * Tab order, and FlatList adds rows in idle callbacks, which Chromium can postpone indefinitely.
 */
export function LongList<T>({
  data,
  renderItem,
  keyExtractor,
  filterKey = '',
  initialRowCount = 10,
  renderAheadScreenCount = 4,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
}: LongListProps<T>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [rendered, setRendered] = useState({ filterKey, rowCount: initialRowCount });
  if (rendered.filterKey !== filterKey) {
    setRendered({ filterKey, rowCount: initialRowCount });
  }
  const { rowCount } = rendered;
  const hasMoreRows = rowCount < data.length;
  const hasScrolled = useRef(false);

  function addRowsIfNeeded(): void {
    const element: HTMLElement | undefined = scrollRef.current?.getScrollableNode();
    // A list on a covered screen has no height.
    if (!hasMoreRows || !element?.scrollHeight) {
      return;
    }
    const renderAheadHeight = renderAheadScreenCount * Dimensions.get('window').height;
    if (element.scrollHeight - element.scrollTop < renderAheadHeight) {
      startTransition(() => setRendered({ filterKey, rowCount: rowCount + initialRowCount }));
    }
  }

  function handleScroll(): void {
    hasScrolled.current = true;
    addRowsIfNeeded();
  }

  useEffect(() =>
    scheduleAfterFrame(addRowsIfNeeded, rowCount === initialRowCount ? OVERDRAW_DELAY_MS : 0),
  );

  useEffect(() => {
    // `scrollTo` forces a layout, so it is skipped while the list is still at the top.
    if (hasScrolled.current) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [filterKey]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      onLayout={() => scheduleAfterFrame(addRowsIfNeeded, OVERDRAW_DELAY_MS)}
      {...SCROLL_VIEW_PROPS}
    >
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {data.slice(0, rowCount).map((item, index) => (
        <Fragment key={keyExtractor?.(item, index) ?? index}>
          {renderItem({ item, index })}
        </Fragment>
      ))}
      {!hasMoreRows && ListFooterComponent}
    </ScrollView>
  );
}
