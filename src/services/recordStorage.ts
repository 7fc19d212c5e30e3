import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { is as matchesSchema, type Struct } from 'superstruct';
import { v4 as createUuid } from 'uuid';

import { applyTimeout } from '../utils/timeout';

// Each record has its own key, `batti.<collection>.<id>`, holding `{ version, data }`. Only new ids
// and ids that were read successfully are ever written, so an unreadable record is never replaced.

const FORMAT_VERSION = 1;
const READ_TIMEOUT_MS = 3000;

type Collection = 'car' | 'settings';

export interface ReadResult<T> {
  records: { id: string; data: T }[];
  /** Records that are corrupt or in another format version. */
  unreadableCount: number;
}

function getKey(collection: Collection, id: string): string {
  return `batti.${collection}.${id}`;
}

async function listKeys(collection: Collection): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKey(collection, '')));
}

function parseRecord<T>(json: string | null, schema: Struct<T>): T | null {
  try {
    const { version, data } = JSON.parse(json ?? '');
    return version === FORMAT_VERSION && matchesSchema(data, schema) ? data : null;
  } catch {
    return null;
  }
}

export function createRecordId(): string {
  return createUuid({ random: getRandomBytes(16) });
}

/** Rejects when storage fails or exceeds `READ_TIMEOUT_MS`. */
export async function readRecords<T>(
  collection: Collection,
  schema: Struct<T>,
): Promise<ReadResult<T>> {
  const pendingEntries = listKeys(collection).then((keys) =>
    keys.length > 0 ? AsyncStorage.multiGet(keys) : [],
  );
  const entries = await applyTimeout(pendingEntries, READ_TIMEOUT_MS);
  const records = entries.flatMap(([key, json]) => {
    const data = parseRecord(json, schema);
    return data === null ? [] : [{ id: key.slice(getKey(collection, '').length), data }];
  });
  return { records, unreadableCount: entries.length - records.length };
}

export function writeRecord(collection: Collection, id: string, data: object): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, data });
  return AsyncStorage.setItem(getKey(collection, id), json);
}

export function deleteRecord(collection: Collection, id: string): Promise<void> {
  return AsyncStorage.removeItem(getKey(collection, id));
}

export async function deleteCollection(collection: Collection): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(collection));
}
