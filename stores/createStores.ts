import { createDefaultSettings, type Settings } from '@/lib/settings/settings';
import type { Analytics } from '@/services/analytics/analytics';
import type { Services } from '@/services/services';
import { createDatabase } from '@/storage/database';
import { SETTINGS_KEY } from '@/storage/keys';
import { isSettings } from '@/storage/schemas';

import { createClockStore, type ClockStore } from './clockStore';
import { createCsvImportStore, type CsvImportStore } from './csvImportStore';
import { createDiaryStore, type DiaryStore } from './diary/diaryStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createHealthSyncStore, type HealthSyncStore } from './health/healthSyncStore';
import { applyOptOut } from './optOutAnalytics';
import { createPersistenceStore, type PersistenceStore } from './persistenceStore';
import { createRecordStore, type RecordStore } from './recordStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  persistenceStore: PersistenceStore;
  settingsStore: RecordStore<Settings>;
  diaryStore: DiaryStore;
  entitlementStore: EntitlementStore;
  reminderStore: ReminderStore;
  healthSyncStore: HealthSyncStore;
  analytics: Analytics;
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
  const reminderStore = createReminderStore(database, services);
  const healthSyncStore = createHealthSyncStore({
    services,
    database,
    diaryStore,
    entitlementStore,
  });
  const persistenceStore = createPersistenceStore({
    database,
    settings: settingsStore,
    entitlement: entitlementStore,
    erasableStores: [diaryStore, reminderStore, healthSyncStore],
    deleteExternalData() {
      services.files.deleteCachedExports();
      return reminderStore.synchronizeReminder();
    },
  });
  return {
    persistenceStore,
    settingsStore,
    diaryStore,
    entitlementStore,
    reminderStore,
    healthSyncStore,
    analytics: applyOptOut(services.analytics, settingsStore),
    csvImportStore: createCsvImportStore(diaryStore),
    clockStore: createClockStore(getCurrentTime),
    toastStore: createToastStore(),
  };
}
