import { getCalendarDate } from '@/lib/dates/calendarDate';
import { NO_OP_ANALYTICS } from '@/services/analytics/analytics';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import type { Services } from '@/services/services';
import { createFakeHealthStore, HEALTH_BEHAVIORS } from '@/test/health.fake';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'd3-array';

import { BILLING_BEHAVIORS, createFakeBilling } from './billing.fake';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFiles } from './browserFiles';
import { readBrowserLocale } from './browserLocale';
import { createMemoryStorage } from './memoryStorage';
import { createFakeNotifications, NOTIFICATION_BEHAVIORS } from './notifications.fake';
import { createSampleDiaries, SAMPLE_NAMES } from './sampleDiaries';
import { createWeightSeries } from './sampleMeasurements';
import { seedStorage } from './seedStorage';
import { injectStorageFault, STORAGE_FAULTS } from './storageFaults';

function readChoice<Choice extends string>(
  parameters: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  return choices.find((choice) => choice === parameters.get(name));
}

/** A sample diary lives in memory, so it never replaces what the browser has stored. */
async function createPreviewStorage(
  parameters: URLSearchParams,
  services: Services,
): Promise<KeyValueStorage> {
  const sampleName = readChoice(parameters, 'diary', SAMPLE_NAMES);
  if (!sampleName) return AsyncStorage;
  const keyValueStorage = createMemoryStorage();
  await seedStorage(
    { ...services, keyValueStorage },
    createSampleDiaries(sampleName, services.getCurrentTime()),
    parameters.get('profile'),
  );
  const fault = readChoice(parameters, 'storage', STORAGE_FAULTS);
  if (fault) await injectStorageFault(keyValueStorage, fault);
  return keyValueStorage;
}

function createPreviewHealthStore(parameters: URLSearchParams): Services['healthStore'] {
  if (parameters.get('health') === 'none') return null;
  const weights = createWeightSeries(getCalendarDate(new Date()), {
    dayOffsets: range(400, 150, -3),
    getWeightKg: () => 74,
  });
  return createFakeHealthStore(weights, readChoice(parameters, 'health', HEALTH_BEHAVIORS));
}

/** docs/development.md lists the URL parameters. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
  const services: Services = {
    keyValueStorage: AsyncStorage,
    locale: readBrowserLocale(),
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
    dateTimePicker: browserDateTimePicker,
    haptics: { playLightImpact: () => undefined },
    files: browserFiles,
    notifications: createFakeNotifications(
      readChoice(parameters, 'notifications', NOTIFICATION_BEHAVIORS),
    ),
    healthStore: createPreviewHealthStore(parameters),
    analytics: NO_OP_ANALYTICS,
    billing: createFakeBilling({
      isSubscribed: parameters.has('plus'),
      behavior: readChoice(parameters, 'billing', BILLING_BEHAVIORS),
    }),
  };
  return { ...services, keyValueStorage: await createPreviewStorage(parameters, services) };
}
