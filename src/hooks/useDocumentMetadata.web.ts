import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDisplay } from '../contexts/DisplayContext';

/** Sets the document's title, language and color scheme while the screen is focused. */
export function useDocumentMetadata(title: string): void {
  const { language, palette, strings } = useDisplay();
  const { appName } = strings.common;

  useFocusEffect(
    useCallback(() => {
      document.title = title === appName ? appName : `${title} · ${appName}`;
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = palette.isDark ? 'dark' : 'light';
    }, [title, appName, language, palette]),
  );
}
