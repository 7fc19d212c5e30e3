import { useState } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Returns the browser's font size setting as a scale; react-native-web always reports 1. */
export function useSystemFontScale(): number {
  const [rootFontSize] = useState(() => getComputedStyle(document.documentElement).fontSize);
  return parseFloat(rootFontSize) / DEFAULT_ROOT_FONT_SIZE;
}
