import { createDefaultSettings, type Settings } from '@/lib/settings/settings';
import type { Services } from '@/services/services';
import { createDatabase } from '@/storage/database';
import { SETTINGS_KEY } from '@/storage/keys';
import { isSettings } from '@/storage/schemas';

import { createClockStore, type ClockStore } from './clockStore';
import { createCsvImportStore, type CsvImportStore } from './csvImportStore';
import { createDiaryStore, type DiaryStore } from './diary/diaryStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createPersistenceStore, type PersistenceStore } from './persistenceStore';
import { createRecordStore, type RecordStore } from './recordStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  persistenceStore: PersistenceStore;
  settingsStore: RecordStore<Settings>;
  diaryStore: DiaryStore;
  entitlementStore: EntitlementStore;
  csvImportStore: CsvImportStore;
  clockStore: ClockStore;
  toastStore: ToastStore;
}

/** The stores hold their defaults until `persistenceStore.loadData` resolves. */
export function createStores(services: Services): Stores {
  const { getCurrentTime, createId } = services;
  const database = createDatabase(services.keyValueStorage);
  const settingsStore = createRecordStore(database, {
    key: SETTINGS_KEY,
    isValid: isSettings,
    defaultValue: createDefaultSettings(services.locale),
  });
  const diaryStore = createDiaryStore({
    database,
    settings: settingsStore,
    getCurrentTime,
    createId,
  });
  const entitlementStore = createEntitlementStore(database, services);
  const persistenceStore = createPersistenceStore({
    database,
    settings: settingsStore,
    entitlement: entitlementStore,
    erasableStores: [diaryStore],
    deleteExternalData: () => services.files.deleteCachedExports(),
  });
  return {
    persistenceStore,
    settingsStore,
    diaryStore,
    entitlementStore,
    csvImportStore: createCsvImportStore(diaryStore),
    clockStore: createClockStore(getCurrentTime),
    toastStore: createToastStore(),
  };
}
