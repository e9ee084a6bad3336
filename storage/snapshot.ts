import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

import { KEY_PREFIX } from './keys';

export type TypeGuard<Value> = (value: unknown) => value is Value;

/** The content of storage at the time of one load. */
export interface Snapshot {
  keys: readonly string[];
  /** Returns null if `key` is absent or unreadable. An unreadable key is recorded and write-protected. */
  readValue: <Value>(key: string, isValid: TypeGuard<Value>) => Value | null;
}

/** The stored text of each key; null where the read failed. */
export type TextsByKey = Map<string, string | null>;

export async function listAppKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function readAllTexts(storage: KeyValueStorage): Promise<TextsByKey> {
  const keys = await listAppKeys(storage);
  if (keys.length === 0) return new Map();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One failing key rejects the whole batch; separate reads isolate it.
    const textsByKey: TextsByKey = new Map();
    for (const key of keys) textsByKey.set(key, await storage.getItem(key).catch(() => null));
    return textsByKey;
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createSnapshot(
  textsByKey: TextsByKey,
  onUnreadable: (key: string) => void,
): Snapshot {
  return {
    keys: [...textsByKey.keys()].sort(),
    readValue(key, isValid) {
      const text = textsByKey.get(key);
      if (text === undefined) return null;
      const value = text === null ? undefined : parseJson(text);
      if (isValid(value)) return value;
      onUnreadable(key);
      return null;
    },
  };
}
