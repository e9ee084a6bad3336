import { range } from 'd3-array';
import fc from 'fast-check';

import { addCalendarDays } from '@/lib/dates/calendarDate';
import { compareEntries } from '@/lib/diary/entryList';
import { ADULT, createMeasurement, CURRENT_DATE, SEEDED_RUNS } from '@/test/support/testData';
import { readStoredDiaries, readStoredEntries, setUpStores } from '@/test/support/testServices';

function setUpDiary(measurements = []) {
  return setUpStores({ diaries: [{ details: ADULT, measurements }] });
}

it('saves once when the same measurement is submitted twice concurrently', async () => {
  const { diaryStore, profileId } = await setUpDiary();
  const measurement = createMeasurement(CURRENT_DATE, 70);

  const results = await Promise.all([
    diaryStore.saveEntry(profileId, measurement),
    diaryStore.saveEntry(profileId, measurement),
  ]);

  expect(results.map((result) => result.status)).toEqual(['saved', 'duplicate']);
});

it('corrects the height when a duplicate is saved with another height', async () => {
  const { services, diaryStore, profileId } = await setUpDiary([
    createMeasurement(CURRENT_DATE, 70, 107),
  ]);

  await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 70, 170));

  expect(await readStoredEntries(services)).toMatchObject([
    { heightCm: 170, bmi: expect.closeTo(24.22) },
  ]);
});

it('keeps the BMI of an old entry when a new height is saved', async () => {
  const { services, diaryStore, profileId } = await setUpDiary([
    createMeasurement('2026-01-01', 64, 160),
  ]);

  await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 64, 200));

  expect(await readStoredEntries(services)).toMatchObject([
    { bmi: expect.closeTo(25) },
    { bmi: 16 },
  ]);
});

it('takes the profile height from the latest entry, not the last saved one', async () => {
  const { services, diaryStore, profileId } = await setUpDiary([
    createMeasurement(CURRENT_DATE, 70, 171),
  ]);

  await diaryStore.saveEntry(profileId, createMeasurement('2020-01-01', 70, 165));

  expect((await readStoredDiaries(services))[0].profile.heightCm).toBe(171);
});

it('clears the profile height with the last entry', async () => {
  const { diaryStore, profileId } = await setUpDiary();
  const { entry } = await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 70));

  await diaryStore.deleteEntries(profileId, [entry.id]);

  expect(diaryStore.getState().diaries[0].profile.heightCm).toBeNull();
});

it('restores a deleted entry to its position within the day', async () => {
  const { services, diaryStore, profileId } = await setUpDiary(
    [72, 70, 71].map((weightKg) => createMeasurement(CURRENT_DATE, weightKg)),
  );
  const [, middleEntry] = await readStoredEntries(services);
  await diaryStore.deleteEntries(profileId, [middleEntry.id]);

  await diaryStore.restoreEntry(middleEntry);

  expect((await readStoredEntries(services)).map((entry) => entry.weightKg)).toEqual([72, 70, 71]);
});

it('refuses an edit that would duplicate another entry', async () => {
  const { diaryStore, profileId } = await setUpDiary([createMeasurement(CURRENT_DATE, 70)]);
  const { entry } = await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 71));

  expect(
    await diaryStore.updateEntry(profileId, entry.id, createMeasurement(CURRENT_DATE, 70)),
  ).toEqual({ status: 'duplicate' });
});

it('writes only the month of a saved entry', async () => {
  const { services, diaryStore, profileId } = await setUpDiary([
    createMeasurement('2026-12-31', 70),
  ]);
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

  await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 71));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    `stonecrop/profiles/${profileId}/entries/2027-01`,
  ]);
});

it('refuses the entry after the 50,000th', async () => {
  const dates = range(1, 1001).map((dayCount) => addCalendarDays(CURRENT_DATE, -dayCount));
  const { diaryStore, profileId } = await setUpDiary(
    dates.flatMap((date) => range(50, 100).map((weightKg) => createMeasurement(date, weightKg))),
  );

  expect(await diaryStore.saveEntry(profileId, createMeasurement(CURRENT_DATE, 70))).toEqual({
    status: 'totalLimitReached',
  });
});

it('keeps storage equal to the sorted state through any sequence of changes', async () => {
  const operationArbitrary = fc.record({
    action: fc.constantFrom('save', 'save', 'update', 'delete'),
    entryIndex: fc.nat(4),
    dayCount: fc.constantFrom(0, 7, 8, 38, 39, 400),
    weightKg: fc.integer({ min: 70, max: 72 }),
  });
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 25, size: 'max' }),
    async (operations) => {
      const { services, diaryStore, profileId } = await setUpDiary();
      const getEntries = () => diaryStore.getState().diaries[0].entries;

      for (const { action, entryIndex, dayCount, weightKg } of operations) {
        const measurement = createMeasurement(addCalendarDays(CURRENT_DATE, -dayCount), weightKg);
        const entryId = getEntries()[entryIndex]?.id;
        if (action === 'save') await diaryStore.saveEntry(profileId, measurement);
        if (action === 'update') await diaryStore.updateEntry(profileId, entryId, measurement);
        if (action === 'delete') await diaryStore.deleteEntries(profileId, [entryId]);
      }

      expect(getEntries()).toEqual(getEntries().toSorted(compareEntries));
      expect(await readStoredEntries(services)).toEqual(getEntries());
    },
  );
  await fc.assert(property, SEEDED_RUNS);
});
