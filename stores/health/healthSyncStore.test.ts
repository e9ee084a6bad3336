import { createFakeHealthStore } from '@/test/health.fake';
import { ADULT, CHILD, createMeasurement, CURRENT_DATE } from '@/test/support/testData';
import { launchStores, readStoredEntries, setUpStores } from '@/test/support/testServices';

const SCALE_WEIGHT = createMeasurement('2026-06-01', 72);
const NEW_MEASUREMENT = createMeasurement(CURRENT_DATE, 70);

async function setUpLinkedOwner(healthStore = createFakeHealthStore([SCALE_WEIGHT])) {
  const stores = await setUpStores({
    diaries: [{ details: ADULT }, { details: CHILD }],
    hasPlus: true,
    healthStore,
  });
  const { services, entitlementStore, diaryStore, healthSyncStore, profileId } = stores;
  await entitlementStore.refreshEntitlement();
  await diaryStore.setHealthLink(profileId, {
    healthLinked: true,
    healthWriteSince: services.getCurrentTime().toISOString(),
  });
  return {
    ...stores,
    healthStore,
    importWeights: (store = healthSyncStore) => store.importWeights({ profileId, heightCm: 170 }),
    async saveAndWriteEntry() {
      await diaryStore.saveEntry(profileId, NEW_MEASUREMENT);
      await healthSyncStore.writeUnsyncedEntries();
    },
  };
}

describe('import', () => {
  it('validates samples like any entry', async () => {
    const weights = [
      SCALE_WEIGHT,
      SCALE_WEIGHT,
      createMeasurement('2005-01-01', 55),
      createMeasurement('2026-07-01', 0.5),
    ];
    const { importWeights } = await setUpLinkedOwner(createFakeHealthStore(weights));

    expect(await importWeights()).toEqual({
      status: 'imported',
      newCount: 1,
      duplicateCount: 1,
      skippedCount: 2,
    });
  });

  it.each([
    ['deleted', (diaryStore, entry) => diaryStore.deleteEntries(entry.profileId, [entry.id])],
    [
      'edited',
      (diaryStore, entry) =>
        diaryStore.updateEntry(entry.profileId, entry.id, { ...entry, weightKg: 99 }),
    ],
  ])(
    'does not bring back a %s entry, imported or written, after a restart',
    async (_description, changeEntry) => {
      const { services, diaryStore, importWeights, saveAndWriteEntry } = await setUpLinkedOwner();
      await importWeights();
      await saveAndWriteEntry();
      for (const entry of await readStoredEntries(services)) await changeEntry(diaryStore, entry);

      const result = await importWeights((await launchStores(services)).healthSyncStore);

      expect(result).toMatchObject({ newCount: 0, duplicateCount: 2 });
    },
  );

  it('recovers the samples that an earlier installation wrote', async () => {
    const firstInstallation = await setUpLinkedOwner();
    await firstInstallation.saveAndWriteEntry();

    const secondInstallation = await setUpLinkedOwner(firstInstallation.healthStore);

    expect(await secondInstallation.importWeights()).toMatchObject({ newCount: 2 });
  });
});

describe('writing', () => {
  it('stores the id of the written sample in the entry', async () => {
    const { services, saveAndWriteEntry } = await setUpLinkedOwner();

    await saveAndWriteEntry();

    expect(await readStoredEntries(services)).toMatchObject([{ healthSampleId: 'sample-1' }]);
  });

  it('writes neither imported entries nor those of another profile', async () => {
    const { diaryStore, healthSyncStore, healthStore, profileId, importWeights } =
      await setUpLinkedOwner();
    await importWeights();
    await diaryStore.addEntries(profileId, [NEW_MEASUREMENT], { source: 'csv' });
    await diaryStore.saveEntry(
      diaryStore.getState().diaries[1].profile.id,
      createMeasurement(CURRENT_DATE, 25, 125),
    );

    await healthSyncStore.writeUnsyncedEntries();

    expect(healthStore.samples).toHaveLength(1);
  });

  it('does not write an entry that is undone during the query', async () => {
    const { diaryStore, healthStore, profileId, saveAndWriteEntry } =
      await setUpLinkedOwner(createFakeHealthStore());
    jest.spyOn(healthStore, 'readWeights').mockImplementationOnce(async () => {
      await diaryStore.deleteEntries(profileId, [diaryStore.getState().diaries[0].entries[0].id]);
      return { status: 'read', samples: [] };
    });

    await saveAndWriteEntry();

    expect(healthStore.samples).toEqual([]);
  });

  it('adds no duplicate when the query after a successful write failed', async () => {
    const { healthSyncStore, healthStore, saveAndWriteEntry } =
      await setUpLinkedOwner(createFakeHealthStore());
    jest
      .spyOn(healthStore, 'readWeights')
      .mockResolvedValueOnce({ status: 'read', samples: [] })
      .mockResolvedValueOnce({ status: 'failed' });
    await saveAndWriteEntry();

    await healthSyncStore.writeUnsyncedEntries();

    expect(healthStore.samples).toHaveLength(1);
  });
});

it.each([
  [
    'a lapse',
    ({ services, entitlementStore }) => {
      services.billing.emitTransaction(false);
      return entitlementStore.refreshEntitlement();
    },
  ],
  ['a change of owner', ({ diaryStore }) => diaryStore.createProfile({ ...ADULT, name: 'Robin' })],
])('stops all access after %s', async (_description, endAccess) => {
  const stores = await setUpLinkedOwner();
  const readWeights = jest.spyOn(stores.healthStore, 'readWeights');
  await endAccess(stores);

  await stores.importWeights();
  await stores.saveAndWriteEntry();

  expect(readWeights).not.toHaveBeenCalled();
  expect(stores.healthStore.samples).toHaveLength(1);
});
