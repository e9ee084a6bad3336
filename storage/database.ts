import { createTaskQueue } from '@/lib/async/taskQueue';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

import { FORMAT_VERSION_KEY, REMOVAL_JOURNAL_KEY } from './keys';
import { isFormatVersion, isStringList } from './schemas';
import {
  createSnapshot,
  listAppKeys,
  readAllTexts,
  type Snapshot,
  type TextsByKey,
} from './snapshot';
import { StorageError, throwWriteFailure, type StorageFailure } from './storageFailure';

export const FORMAT_VERSION = 1;

export type LoadResult =
  { status: 'ready'; unreadableKeys: string[] } | { status: 'readFailed' | 'newerFormat' };

/** Each method throws a StorageError on failure, which `runExclusive` returns as a StorageFailure. */
export interface Writer {
  writeValue: (key: string, value: unknown) => Promise<void>;
  /** Atomic: after an interruption either all of `keys` are gone or none is. */
  removeKeys: (keys: readonly string[]) => Promise<void>;
  listKeys: () => Promise<string[]>;
}

export interface Database {
  /** Reads all values and passes them to `hydrate`, unless the format is newer or the read fails. */
  load: (hydrate: (snapshot: Snapshot) => void) => Promise<LoadResult>;
  /** Runs `operation` after every earlier one has settled. A nested call deadlocks. */
  runExclusive: <Result>(
    operation: (writer: Writer) => Promise<Result>,
  ) => Promise<Result | StorageFailure>;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const unreadableKeys = new Set<string>();
  let storedVersion: number | null = null;
  let journaledKeys: readonly string[] = [];
  const enqueueTask = createTaskQueue();

  async function flushRemovalJournal(): Promise<void> {
    if (journaledKeys.length === 0) return;
    await storage.multiRemove(journaledKeys);
    await storage.multiRemove([REMOVAL_JOURNAL_KEY]);
    journaledKeys = [];
  }

  /** A failure is not reported: journaled keys count as removed, and the next write or load retries. */
  async function tryFlushRemovalJournal(): Promise<void> {
    await flushRemovalJournal().catch(() => undefined);
  }

  function isNewerFormat(): boolean {
    return storedVersion !== null && storedVersion > FORMAT_VERSION;
  }

  async function prepareWrite(): Promise<void> {
    if (isNewerFormat()) throw new StorageError('newerFormat');
    await flushRemovalJournal().catch(throwWriteFailure);
  }

  async function writeUnlessUnreadable(key: string, value: unknown): Promise<void> {
    if (unreadableKeys.has(key)) throw new StorageError('unreadableData');
    await storage.setItem(key, JSON.stringify(value)).catch(throwWriteFailure);
  }

  const writer: Writer = {
    async writeValue(key, value) {
      await prepareWrite();
      if (storedVersion === null) {
        await writeUnlessUnreadable(FORMAT_VERSION_KEY, FORMAT_VERSION);
        storedVersion = FORMAT_VERSION;
      }
      await writeUnlessUnreadable(key, value);
    },
    async removeKeys(keys) {
      if (keys.length === 0) return;
      await prepareWrite();
      await storage.setItem(REMOVAL_JOURNAL_KEY, JSON.stringify(keys)).catch(throwWriteFailure);
      journaledKeys = keys;
      for (const key of keys) unreadableKeys.delete(key);
      await tryFlushRemovalJournal();
    },
    listKeys: () => listAppKeys(storage).catch(throwWriteFailure),
  };

  function openSnapshot(textsByKey: TextsByKey): Snapshot {
    return createSnapshot(textsByKey, (key) => unreadableKeys.add(key));
  }

  async function loadSnapshot(hydrate: (snapshot: Snapshot) => void): Promise<LoadResult> {
    const textsByKey = await readAllTexts(storage).catch(() => null);
    if (!textsByKey) return { status: 'readFailed' };

    unreadableKeys.clear();
    const metadata = openSnapshot(textsByKey);
    storedVersion = metadata.readValue(FORMAT_VERSION_KEY, isFormatVersion);
    if (isNewerFormat()) return { status: 'newerFormat' };

    journaledKeys = metadata.readValue(REMOVAL_JOURNAL_KEY, isStringList) ?? [];
    for (const key of journaledKeys) {
      textsByKey.delete(key);
      unreadableKeys.delete(key);
    }
    await tryFlushRemovalJournal();

    hydrate(openSnapshot(textsByKey));
    return { status: 'ready', unreadableKeys: [...unreadableKeys] };
  }

  return {
    load: (hydrate) => enqueueTask(() => loadSnapshot(hydrate)),
    runExclusive: (operation) =>
      enqueueTask(() => operation(writer)).catch((error: unknown) => {
        if (error instanceof StorageError) return { status: error.status };
        throw error;
      }),
  };
}
