import { z } from 'zod/v3';

import { LANGUAGES } from '../types/language';
import { DEFAULT_SETTINGS, TEXT_SIZES, THEME_NAMES, type Settings } from '../types/settings';
import { createRecordId, readRecords, writeRecord } from './recordStorage';

const settingsSchema: z.ZodType<Settings> = z
  .object({
    textSize: z.enum(TEXT_SIZES),
    radiusKm: z.union([z.literal(5), z.literal(10), z.literal(25)]),
    lastCarId: z.string().nullable(),
    language: z.enum(LANGUAGES).nullable(),
    theme: z.enum(THEME_NAMES).nullable(),
  })
  .passthrough();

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
