import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';

const NO_POSITION_ANCHORING = { disabled: true };

interface Props<T> extends FlashListProps<T> {
  /** The list scrolls to the top whenever this value changes. */
  filterKey?: string;
}

/** A virtualized list with the screen's padding and keyboard behavior. */
export function LongList<T>({ filterKey, ...listProps }: Props<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null);

  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
