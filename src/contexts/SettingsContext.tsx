import { createContext, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { SettingsStore } from '../services/settingsStorage';
import type { Settings } from '../types/settings';

interface SettingsState {
  settings: Settings;
  /** Applies `changes` immediately, and resolves to whether they were also stored. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

const SettingsContext = createContext<SettingsState | null>(null);

interface Props {
  store: SettingsStore;
  children: ReactNode;
}

export function SettingsProvider({ store, children }: Props): ReactNode {
  const [settings, setSettings] = useState(store.initialSettings);
  const latestSettings = useRef(settings);

  const updateSettings = useCallback(
    async (changes: Partial<Settings>): Promise<boolean> => {
      latestSettings.current = { ...latestSettings.current, ...changes };
      setSettings(latestSettings.current);
      try {
        await store.writeSettings(latestSettings.current);
        return true;
      } catch {
        return false;
      }
    },
    [store],
  );

  const state = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);
  return <SettingsContext value={state}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
