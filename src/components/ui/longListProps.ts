import type { ReactElement } from 'react';

import { SPACE } from '../../theme/metrics';

/** Off-screen rows are drawn only after this delay, so that they do not hold up visible ones. */
export const OVERDRAW_DELAY_MS = 100;

export const SCROLL_VIEW_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
} as const;

export interface LongListProps<T> {
  data: T[];
  renderItem: (row: { item: T; index: number }) => ReactElement;
  keyExtractor?: (item: T, index: number) => string;
  /** Rows are recycled only within one type. Unused on the web. */
  getItemType?: (item: T) => string;
  /** The number of rows in the first render. Unused on Android and iOS, which measure it. */
  initialRowCount?: number;
  /** The screen heights of rows to keep below the scroll position. Unused on Android and iOS. */
  renderAheadScreenCount?: number;
  /** The list scrolls to the top whenever this value changes. */
  filterKey?: string;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement;
}
