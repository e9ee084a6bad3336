import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '@/dev/billing.fake';
import { createMemoryStorage } from '@/dev/memoryStorage';
import { createFakeNotifications } from '@/dev/notifications.fake';
import { seedStorage } from '@/dev/seedStorage';
import { createStores } from '@/stores/createStores';
import { createFakeAnalytics } from '@/test/analytics.fake';
import { createFakeHealthStore } from '@/test/health.fake';

import { CURRENT_DATE, METRIC_LOCALE } from './testData';

/** Returns fakes for every service, with `diaries` already stored. The clock stands at 09:41 local time. */
export async function createTestServices({ diaries = [], hasPlus = false, ...overrides } = {}) {
  const services = {
    keyValueStorage: createMemoryStorage(),
    locale: METRIC_LOCALE,
    getCurrentTime: jest.fn(() => new Date(`${CURRENT_DATE}T09:41:00`)),
    createId: randomUUID,
    dateTimePicker: { presentation: 'dialog', openDialog: jest.fn() },
    haptics: { playLightImpact: jest.fn() },
    files: {
      pickFile: jest.fn(),
      shareCsv: jest.fn(async () => ({ status: 'presented' })),
      sharePdf: jest.fn(async () => ({ status: 'presented' })),
      deleteCachedExports: jest.fn(),
    },
    billing: createFakeBilling({ isSubscribed: hasPlus }),
    notifications: createFakeNotifications(),
    healthStore: createFakeHealthStore(),
    analytics: createFakeAnalytics(),
    ...overrides,
  };
  if (diaries.length > 0) await seedStorage(services, diaries);
  return services;
}

/** Creates and loads the stores, as a launch does. */
export async function launchStores(services) {
  const stores = createStores(services);
  await stores.persistenceStore.loadData();
  return stores;
}

export async function setUpStores(options) {
  const services = await createTestServices(options);
  const stores = await launchStores(services);
  return { services, ...stores, profileId: stores.diaryStore.getState().diaries[0]?.profile.id };
}

export async function readStoredDiaries(services) {
  return (await launchStores(services)).diaryStore.getState().diaries;
}

export async function readStoredEntries(services) {
  return (await readStoredDiaries(services)).flatMap((diary) => diary.entries);
}
