import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useSystemFontScale } from '../hooks/useSystemFontScale';
import { useSystemLanguageCode } from '../hooks/useSystemLanguageCode';
import { getStrings } from '../i18n/languages';
import type { Strings } from '../i18n/locales/en';
import { STACKED_LAYOUT_TEXT_SCALE } from '../theme/metrics';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme/palette';
import type { Language } from '../types/language';
import { useSettings } from './SettingsContext';

const LARGE_TEXT_SCALE = 1.25;

/** The user's settings resolved against the phone's. */
interface Display {
  language: Language;
  strings: Strings;
  palette: Palette;
  /** The text size setting multiplied by the system's font scale. */
  textScale: number;
  isStackedLayout: boolean;
}

const DisplayContext = createContext<Display | null>(null);

export function DisplayProvider({ children }: { children: ReactNode }): ReactNode {
  const { settings } = useSettings();
  const systemLanguageCode = useSystemLanguageCode();
  const systemTheme = useColorScheme();
  const systemFontScale = useSystemFontScale();

  useEffect(() => {
    // Applies the theme to native UI, such as the keyboard and the share sheet.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(settings.theme ?? 'unspecified');
    }
  }, [settings.theme]);

  const language = settings.language ?? (systemLanguageCode === 'hi' ? 'hi' : 'en');
  const palette = (settings.theme ?? systemTheme) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const settingScale = settings.textSize === 'large' ? LARGE_TEXT_SCALE : 1;
  const textScale = settingScale * systemFontScale;

  const display = useMemo<Display>(
    () => ({
      language,
      strings: getStrings(language),
      palette,
      textScale,
      isStackedLayout: textScale > STACKED_LAYOUT_TEXT_SCALE,
    }),
    [language, palette, textScale],
  );

  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export function useDisplay(): Display {
  return useRequiredContext(DisplayContext, 'DisplayProvider');
}
