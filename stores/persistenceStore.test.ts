import { ADULT, createMeasurement, CURRENT_DATE } from '@/test/support/testData';
import { launchStores, readStoredEntries, setUpStores } from '@/test/support/testServices';

const DIARY = {
  details: ADULT,
  measurements: [createMeasurement('2026-12-01', 71), createMeasurement('2027-01-01', 70)],
};
const JANUARY_KEY = 'stonecrop/profiles/PROFILE_ID/entries/2027-01';

async function launchWithStoredText(keyTemplate, text) {
  const { services, profileId } = await setUpStores({ diaries: [DIARY] });
  const key = keyTemplate.replace('PROFILE_ID', profileId);
  await services.keyValueStorage.setItem(key, text);
  return { services, profileId, key, ...(await launchStores(services)) };
}

it.each(['[{"id":', '', 'null', '{}', '[null]', '[{"id":"a"}]'])(
  'reports the month text %j and loads the other months',
  async (text) => {
    const { persistenceStore, diaryStore, key } = await launchWithStoredText(JANUARY_KEY, text);

    expect(persistenceStore.getState().unreadableKeys).toEqual([key]);
    expect(diaryStore.getState().diaries[0].entries).toMatchObject([{ weightKg: 71 }]);
  },
);

it('never overwrites an unreadable month', async () => {
  const { services, diaryStore, profileId, key } = await launchWithStoredText(
    JANUARY_KEY,
    '[{"id":',
  );

  const result = await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 69));

  expect(result).toEqual({ status: 'unreadableData' });
  expect(await services.keyValueStorage.getItem(key)).toBe('[{"id":');
});

it('refuses a new birth date while entries are unreadable', async () => {
  const { diaryStore, profileId } = await launchWithStoredText(JANUARY_KEY, '[{"id":');

  expect(await diaryStore.updateProfile(profileId, { ...ADULT, birthDate: '1990-01-01' })).toEqual({
    status: 'unreadableData',
  });
});

it('opens a diary from the backup of a corrupt profile', async () => {
  const { services } = await launchWithStoredText('stonecrop/profiles/PROFILE_ID/details', '{');

  expect(await readStoredEntries(services)).toHaveLength(2);
});

it('isolates the key whose read fails', async () => {
  const { services, persistenceStore } = await setUpStores({ diaries: [DIARY] });
  const { getItem } = services.keyValueStorage;
  services.keyValueStorage.multiGet = () => Promise.reject(new Error('Row too big'));
  services.keyValueStorage.getItem = (key) =>
    key.endsWith('2027-01') ? Promise.reject(new Error('Row too big')) : getItem(key);

  await persistenceStore.loadData();

  expect(persistenceStore.getState().unreadableKeys).toEqual([expect.stringMatching(/2027-01$/)]);
});

it('refuses to write to a newer format', async () => {
  const { diaryStore } = await launchWithStoredText('stonecrop/formatVersion', '2');

  expect(await diaryStore.createProfile(ADULT)).toEqual({ status: 'newerFormat' });
});

it('refuses to write while the format version is unreadable', async () => {
  const { settingsStore } = await launchWithStoredText('stonecrop/formatVersion', '?');

  expect(await settingsStore.saveChanges({ appearance: 'dark' })).toEqual({
    status: 'unreadableData',
  });
});

it('keeps only the analytics opt-out of the settings when all data is deleted', async () => {
  const { services, settingsStore, persistenceStore } = await setUpStores({ diaries: [DIARY] });
  await settingsStore.saveChanges({ analyticsEnabled: false, appearance: 'dark' });

  await persistenceStore.deleteAllData();

  expect((await launchStores(services)).settingsStore.getState()).toMatchObject({
    analyticsEnabled: false,
    appearance: 'system',
    disclaimerAcceptedAt: null,
  });
});

it('imports around an unreadable month', async () => {
  const { diaryStore, profileId } = await launchWithStoredText(JANUARY_KEY, '[{"id":');
  const drafts = [createMeasurement('2027-01-02', 70), createMeasurement('2026-11-02', 70)];

  expect(await diaryStore.addEntries(profileId, drafts, { source: 'csv' })).toEqual({
    status: 'saved',
    addedCount: 1,
    rejectedCount: 1,
  });
});
