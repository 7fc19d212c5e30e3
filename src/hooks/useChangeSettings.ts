import { useDisplay } from '../contexts/DisplayContext';
import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { getStrings } from '../i18n/languages';
import type { Settings } from '../types/settings';

/** Returns a function that applies the user's `changes` and reports a failure to store them. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { language } = useDisplay();
  const { updateSettings } = useSettings();
  const showToast = useShowToast();
  return async (changes) => {
    const wasStored = await updateSettings(changes);
    if (!wasStored) {
      showToast(getStrings(changes.language ?? language).settings.saveFailed);
    }
  };
}
