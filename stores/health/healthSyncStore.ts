import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/taskQueue';
import { createHealthSampleLog } from '@/storage/healthSampleLog';
import type { HealthLinkResult } from '@/stores/diary/profileActions';
import type { PersistentStore, ReadonlyStore } from '@/stores/recordStore';

import { getOwnerAccess, type HealthDependencies } from './healthAccess';
import { importWeights, type HealthImportRequest, type HealthImportResult } from './importWeights';
import { writeUnsyncedEntries } from './writeEntries';

export type ConnectResult = HealthLinkResult | { status: 'denied' } | { status: 'unavailable' };

export interface HealthSyncStore extends ReadonlyStore<{ isWriting: boolean }>, PersistentStore {
  /** Requests authorization and links the device owner. */
  connectOwner: () => Promise<ConnectResult>;
  importWeights: (request: HealthImportRequest) => Promise<HealthImportResult>;
  writeUnsyncedEntries: () => Promise<void>;
}

export function createHealthSyncStore(
  externalDependencies: Omit<HealthDependencies, 'sampleLog'>,
): HealthSyncStore {
  const dependencies = { ...externalDependencies, sampleLog: createHealthSampleLog() };
  const store = createStore(() => ({ isWriting: false }));
  // An import between a write and its logging would take the new sample for an unknown one.
  const enqueueTask = createTaskQueue();

  return {
    ...store,
    hydrate: dependencies.sampleLog.hydrate,
    async connectOwner() {
      const access = getOwnerAccess(dependencies);
      if (!access) return { status: 'noHealthAccess' };
      const { status } = await access.healthStore.requestAuthorization();
      if (status !== 'authorized') return { status };
      return dependencies.diaryStore.setHealthLink(access.ownerDiary.profile.id, {
        healthLinked: true,
        healthWriteSince: null,
      });
    },
    importWeights: (request) => enqueueTask(() => importWeights(dependencies, request)),
    writeUnsyncedEntries() {
      store.setState({ isWriting: true });
      return enqueueTask(() => writeUnsyncedEntries(dependencies)).finally(() =>
        store.setState({ isWriting: false }),
      );
    },
  };
}
