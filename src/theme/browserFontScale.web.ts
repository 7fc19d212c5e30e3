const DEFAULT_ROOT_FONT_SIZE = 16;

/** Returns the browser's font size setting as a scale, which react-native-web does not apply. */
export function getBrowserFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}
