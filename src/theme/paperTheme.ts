import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palette';

export function createPaperTheme(palette: Palette): MD3Theme {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.page,
      surface: palette.surface,
      surfaceVariant: palette.field,
      onSurface: palette.text,
      onSurfaceVariant: palette.quietText,
      outline: palette.outline,
      error: palette.danger,
    },
  };
}
