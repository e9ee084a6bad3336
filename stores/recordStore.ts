import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/storage/database';
import type { Snapshot, TypeGuard } from '@/storage/snapshot';
import type { WriteResult } from '@/storage/storageFailure';

/** The part of a zustand store that screens see: state changes only through actions. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistentStore {
  /** Replaces the state with the content of `snapshot`. */
  hydrate: (snapshot: Snapshot) => void;
}

export interface RecordStore<Value> extends ReadonlyStore<Value>, PersistentStore {
  /** Writes the merged record, and changes the state only after the write resolves. */
  saveChanges: (changes: Partial<Value>) => Promise<WriteResult>;
}

interface RecordDefinition<Value> {
  key: string;
  isValid: TypeGuard<Value>;
  defaultValue: Value;
}

/** Creates a store for one small object that is stored under one key. */
export function createRecordStore<Value extends object>(
  database: Database,
  { key, isValid, defaultValue }: RecordDefinition<Value>,
): RecordStore<Value> {
  const store = createStore<Value>(() => defaultValue);
  return {
    ...store,
    hydrate: (snapshot) => store.setState(snapshot.readValue(key, isValid) ?? defaultValue, true),
    saveChanges: (changes) =>
      database.runExclusive<WriteResult>(async (writer) => {
        const value = { ...store.getState(), ...changes };
        await writer.writeValue(key, value);
        store.setState(value, true);
        return { status: 'saved' };
      }),
  };
}
