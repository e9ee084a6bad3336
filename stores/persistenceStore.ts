import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/lib/settings/settings';
import type { Database, LoadResult } from '@/storage/database';
import { ENTITLEMENT_KEY, FORMAT_VERSION_KEY, SETTINGS_KEY } from '@/storage/keys';
import { createSnapshot } from '@/storage/snapshot';
import type { WriteResult } from '@/storage/storageFailure';

import type { PersistentStore, ReadonlyStore, RecordStore } from './recordStore';

export interface PersistenceState {
  status: 'loading' | LoadResult['status'];
  unreadableKeys: readonly string[];
}

/** The operations that span all stored data. */
export interface PersistenceStore extends ReadonlyStore<PersistenceState> {
  /** Loads every store from storage: at launch, and to retry a failed read. */
  loadData: () => Promise<void>;
  deleteUnreadableData: () => Promise<WriteResult>;
  /** Retains only the analytics opt-out and the cached entitlement. */
  deleteAllData: () => Promise<WriteResult>;
}

interface PersistenceDependencies {
  database: Database;
  settings: RecordStore<Settings>;
  entitlement: PersistentStore;
  /** The stores that `deleteAllData` empties. */
  erasableStores: readonly PersistentStore[];
  /** Removes what the app keeps outside key-value storage. Must not reject. */
  deleteExternalData: () => Promise<void>;
}

const RETAINED_KEYS = [FORMAT_VERSION_KEY, SETTINGS_KEY, ENTITLEMENT_KEY];

export function createPersistenceStore(dependencies: PersistenceDependencies): PersistenceStore {
  const { database, settings, entitlement, erasableStores, deleteExternalData } = dependencies;
  const store = createStore<PersistenceState>(() => ({ status: 'loading', unreadableKeys: [] }));

  async function loadData(): Promise<void> {
    const result = await database.load((snapshot) => {
      for (const persistentStore of [settings, entitlement, ...erasableStores]) {
        persistentStore.hydrate(snapshot);
      }
    });
    store.setState({ unreadableKeys: [], ...result });
  }

  async function deleteUnreadableData(): Promise<WriteResult> {
    const result = await database.runExclusive<WriteResult>(async (writer) => {
      await writer.removeKeys(store.getState().unreadableKeys);
      return { status: 'saved' };
    });
    if (result.status === 'saved') await loadData();
    return result;
  }

  async function deleteAllData(): Promise<WriteResult> {
    const result = await database.runExclusive<WriteResult>(async (writer) => {
      const { unreadableKeys } = store.getState();
      const keys = await writer.listKeys();
      await writer.removeKeys(
        keys.filter((key) => !RETAINED_KEYS.includes(key) || unreadableKeys.includes(key)),
      );
      const emptySnapshot = createSnapshot(new Map(), () => undefined);
      store.setState({ unreadableKeys: [] });
      for (const erasableStore of erasableStores) erasableStore.hydrate(emptySnapshot);
      return { status: 'saved' };
    });
    if (result.status !== 'saved') return result;
    await deleteExternalData();
    return settings.saveChanges({
      ...settings.getInitialState(),
      analyticsEnabled: settings.getState().analyticsEnabled,
    });
  }

  return { ...store, loadData, deleteUnreadableData, deleteAllData };
}
