import {
  Fragment,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Dimensions, ScrollView } from 'react-native';

import { scheduleAfterFrame } from '../../utils/scheduling';
import { SCROLL_VIEW_PROPS, type LongListProps } from './longListProps';

const MIN_BATCH_ROW_COUNT = 2;

/**
 * Adds rows as the user scrolls and never recycles them. On the web, FlashList's recycling breaks
 * Tab order, and FlatList adds rows in idle callbacks, which Chromium can postpone indefinitely.
 */
export function LongList<T>({
  data,
  renderItem,
  keyExtractor,
  filterKey = '',
  isFilterChangeExpected = false,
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
  const rows = data.slice(0, rendered.rowCount);
  const hasMoreRows = rows.length < data.length;
  const hasScrolled = useRef(false);

  /** Returns null on a covered screen, where the list has no height. */
  function getVisibleElement(): HTMLElement | null {
    const element: HTMLElement | undefined = scrollRef.current?.getScrollableNode();
    return element?.scrollHeight ? element : null;
  }

  function addRowsIfNeeded(): void {
    const element = hasMoreRows && getVisibleElement();
    if (!element) {
      return;
    }
    const requiredHeight =
      isFilterChangeExpected && element.scrollTop === 0
        ? element.clientHeight
        : element.scrollTop + renderAheadScreenCount * Dimensions.get('window').height;
    if (element.scrollHeight <= requiredHeight) {
      const rowCount = rows.length + Math.max(initialRowCount, MIN_BATCH_ROW_COUNT);
      startTransition(() => setRendered({ filterKey, rowCount }));
    }
  }

  const removeRowsBelowFirstScreen = useEffectEvent(() => {
    const element = getVisibleElement();
    if (element) {
      const rowCount = Math.ceil((rows.length * element.clientHeight) / element.scrollHeight);
      setRendered({ filterKey, rowCount });
    }
  });

  function scrollToTop(): void {
    // `scrollTo` forces a layout, so it is skipped while the list is still at the top.
    if (hasScrolled.current) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  function handleScroll(): void {
    hasScrolled.current = true;
    addRowsIfNeeded();
  }

  useEffect(() => scheduleAfterFrame(addRowsIfNeeded));

  useEffect(scrollToTop, [filterKey]);

  useEffect(() => {
    if (isFilterChangeExpected) {
      scrollToTop();
      return scheduleAfterFrame(() => removeRowsBelowFirstScreen());
    }
  }, [isFilterChangeExpected]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      onLayout={addRowsIfNeeded}
      {...SCROLL_VIEW_PROPS}
    >
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {rows.map((item, index) => (
        <Fragment key={keyExtractor?.(item, index) ?? index}>
          {renderItem({ item, index })}
        </Fragment>
      ))}
      {!hasMoreRows && ListFooterComponent}
    </ScrollView>
  );
}
