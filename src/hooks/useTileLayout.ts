import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../contexts/DisplayContext';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';

export const TILE_GAP = SPACE.sm;
/** At a text scale of 1, this fits the longest word of a name or badge. */
const MIN_TILE_WIDTH = 75;

/** Returns how many tiles fit across the screen at the current text size, and their width. */
export function useTileLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { textScale } = useDisplay();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - left - right - 2 * SPACE.md + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_TILE_WIDTH * textScale + TILE_GAP)));
  return { columnCount, tileWidth: Math.floor(rowWidth / columnCount - TILE_GAP) };
}
