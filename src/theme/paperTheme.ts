// Paper's Babel plugin has no mapping for MD3DarkTheme: importing it would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';

import type { Palette } from './palette';

/** Passed to each Paper component as `theme`. A root provider would load Paper at start-up. */
export function createPaperTheme(palette: Palette): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.page,
      surface: palette.surface,
      surfaceVariant: palette.field,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      error: palette.danger,
    },
  };
}
