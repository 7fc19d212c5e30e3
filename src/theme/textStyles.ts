import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '../types/language';
import { memoize } from '../utils/memoize';
import { FONT_SIZES, type FontSizeName } from './metrics';
import type { Palette } from './palette';

/** Devanagari needs more room above and below the line for vowel signs. */
const LINE_HEIGHT_RATIOS: Record<Language, number> = { en: 1.35, hi: 1.5 };

type SizeStyles = Record<FontSizeName, TextStyle>;

const sizeStylesCache = new Map<string, SizeStyles>();

function createSizeStyles(scale: number, language: Language): SizeStyles {
  const entries = Object.entries(FONT_SIZES).map(([name, baseSize]) => {
    const fontSize = baseSize * scale;
    return [name, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIOS[language] }];
  });
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Returns the same style sheet for the same `scale` and `language`. */
export function getTextSizeStyles(scale: number, language: Language): SizeStyles {
  const cacheKey = `${language}:${scale}`;
  const styles = sizeStylesCache.get(cacheKey) ?? createSizeStyles(scale, language);
  sizeStylesCache.set(cacheKey, styles);
  return styles;
}

export const getTextColorStyles = memoize((palette: Palette) =>
  StyleSheet.create({
    primary: { color: palette.text },
    secondary: { color: palette.secondaryText },
  }),
);
