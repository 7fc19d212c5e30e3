import { enums, nullable, string, type, type Struct } from 'superstruct';

import { LANGUAGES } from '../types/language';
import {
  DEFAULT_SETTINGS,
  RADII_KM,
  TEXT_SIZES,
  THEME_NAMES,
  type Settings,
} from '../types/settings';
import { createRecordId, readRecords, writeRecord } from './recordStorage';

const settingsSchema: Struct<Settings> = type({
  textSize: enums(TEXT_SIZES),
  radiusKm: enums(RADII_KM),
  lastCarId: nullable(string()),
  language: nullable(enums(LANGUAGES)),
  theme: nullable(enums(THEME_NAMES)),
});

export interface SettingsStore {
  initialSettings: Settings;
  /** Rejects when the write fails, and always after a failed read. */
  writeSettings(settings: Settings): Promise<void>;
}

/** Reads the settings. When no record is readable, the first write creates one with a new id. */
export async function openSettingsStore(): Promise<SettingsStore> {
  try {
    const { records } = await readRecords('settings', settingsSchema);
    let recordId: string | undefined = records[0]?.id;
    return {
      initialSettings: records[0]?.data ?? DEFAULT_SETTINGS,
      writeSettings: (settings) => {
        recordId ??= createRecordId();
        return writeRecord('settings', recordId, settings);
      },
    };
  } catch (readError) {
    return { initialSettings: DEFAULT_SETTINGS, writeSettings: () => Promise.reject(readError) };
  }
}
