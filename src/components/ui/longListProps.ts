import type { ReactElement } from 'react';

import { SPACE } from '../../theme/metrics';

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
  /** Scrolls to the top and drops off-screen rows now, so that the coming change has less to do. */
  isFilterChangeExpected?: boolean;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement;
}
