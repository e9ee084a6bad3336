import { readFileSync } from 'node:fs';

import { range } from 'd3-array';

import { createMemoryStorage } from '@/dev/memoryStorage';
import { FORMAT_VERSION } from '@/storage/database';
import { ADULT, CHILD, createMeasurement } from '@/test/support/testData';
import { setUpStores } from '@/test/support/testServices';

function launchWithFixture(formatVersion) {
  const valuesByKey = JSON.parse(
    readFileSync(`test/fixtures/storage-format-${formatVersion}.json`, 'utf8'),
  );
  const textEntries = Object.entries(valuesByKey).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return setUpStores({ keyValueStorage: createMemoryStorage(Object.fromEntries(textEntries)) });
}

describe.each(range(1, FORMAT_VERSION + 1))('data stored in format version %i', (formatVersion) => {
  it('has no unreadable key', async () => {
    const { persistenceStore } = await launchWithFixture(formatVersion);

    expect(persistenceStore.getState()).toEqual({ status: 'ready', unreadableKeys: [] });
  });

  it('opens with its profiles, entries and goal', async () => {
    const { diaryStore } = await launchWithFixture(formatVersion);

    expect(diaryStore.getState().diaries).toMatchObject([
      {
        profile: { ...ADULT, weightUnit: 'st', healthLinked: true },
        entries: [
          { weightKg: 71.5, healthSampleId: 'sample-0' },
          createMeasurement('2027-01-07', 69.853, 175.26),
        ],
        goal: { targetWeightKg: 68, targetDate: '2027-03-31' },
      },
      { profile: CHILD, entries: [createMeasurement('2027-01-08', 25, 125)] },
    ]);
  });

  it('opens with its settings, reminder and entitlement', async () => {
    const { settingsStore, reminderStore, entitlementStore } =
      await launchWithFixture(formatVersion);

    expect(settingsStore.getState()).toMatchObject({ appearance: 'dark', analyticsEnabled: false });
    expect(reminderStore.getState().reminder).toMatchObject({ enabled: true, weekday: 6 });
    expect(entitlementStore.getState().active).toBe(true);
  });
});
