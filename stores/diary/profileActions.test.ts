import { ADULT, CHILD, createMeasurement, FORMER_CHILD } from '@/test/support/testData';
import { readStoredDiaries, setUpStores } from '@/test/support/testServices';

const ADULT_DIARY = { details: ADULT, measurements: [createMeasurement('2010-01-01', 70)] };

it('demotes and unlinks the previous device owner', async () => {
  const { services, diaryStore, profileId } = await setUpStores({ diaries: [ADULT_DIARY] });
  await diaryStore.setHealthLink(profileId, { healthLinked: true });

  await diaryStore.createProfile({ ...ADULT, name: 'Robin' });

  expect((await readStoredDiaries(services)).map((diary) => diary.profile)).toMatchObject([
    { name: 'Sam', isDeviceOwner: false, healthLinked: false },
    { name: 'Robin', isDeviceOwner: true, healthLinked: false },
  ]);
});

it('never makes a child the device owner', async () => {
  const { diaryStore } = await setUpStores();

  const { profile } = await diaryStore.createProfile({ ...CHILD, isDeviceOwner: true });

  expect(profile.isDeviceOwner).toBe(false);
});

it('links only the device owner to the health store', async () => {
  const { diaryStore, profileId } = await setUpStores({ diaries: [{ details: CHILD }] });

  expect(await diaryStore.setHealthLink(profileId, { healthLinked: true })).toEqual({
    status: 'noHealthAccess',
  });
});

it('refuses a second profile with the same name, kind and birth date', async () => {
  const { diaryStore } = await setUpStores({ diaries: [ADULT_DIARY] });

  expect(await diaryStore.createProfile({ ...ADULT, name: ' Sam ' })).toEqual({
    status: 'duplicateProfile',
  });
});

it.each([
  ['kindLocked', CHILD],
  ['entriesOutsideAgeRange', { ...ADULT, birthDate: '1999-01-01' }],
])('refuses an edit of a profile that has entries with %s', async (status, details) => {
  const { diaryStore, profileId } = await setUpStores({ diaries: [ADULT_DIARY] });

  expect(await diaryStore.updateProfile(profileId, details)).toEqual({ status });
});

it('keeps the profile of a child who has turned 20 editable', async () => {
  const { diaryStore, profileId } = await setUpStores({ diaries: [{ details: FORMER_CHILD }] });

  expect(await diaryStore.updateProfile(profileId, { ...FORMER_CHILD, name: 'Al' })).toMatchObject({
    status: 'saved',
  });
});

it('removes every key of a deleted profile', async () => {
  const { services, diaryStore, profileId } = await setUpStores({ diaries: [ADULT_DIARY] });

  await diaryStore.deleteProfile(profileId);

  expect(await services.keyValueStorage.getAllKeys()).toEqual([
    'stonecrop/formatVersion',
    'stonecrop/settings',
  ]);
});

it('restores the excluded entries if the new birth date cannot be written', async () => {
  const { services, diaryStore, profileId } = await setUpStores({ diaries: [ADULT_DIARY] });
  const diariesBefore = await readStoredDiaries(services);
  const { setItem } = services.keyValueStorage;
  services.keyValueStorage.setItem = (key, text) =>
    key.endsWith('/details') ? Promise.reject(new Error('Disk full')) : setItem(key, text);

  const result = await diaryStore.updateProfile(
    profileId,
    { ...ADULT, birthDate: '1999-01-01' },
    { deletesEntries: true },
  );

  expect(result).toEqual({ status: 'writeFailed' });
  expect(await readStoredDiaries(services)).toEqual(diariesBefore);
});
