import fc from 'fast-check';

import { createAllProfilesCsv } from '@/lib/csv/exportCsv';
import { addCalendarDays } from '@/lib/dates/calendarDate';
import { planCsvImport } from '@/test/support/planCsvImport';
import {
  ADULT,
  CHILD,
  createMeasurement,
  FORMER_CHILD,
  SEEDED_RUNS,
} from '@/test/support/testData';
import { readStoredDiaries, readStoredEntries, setUpStores } from '@/test/support/testServices';

const ADULT_DIARY = { details: ADULT, measurements: [createMeasurement('2026-03-01', 70, 171)] };

function getExportedFields(diaries) {
  return diaries.map(({ profile: { name, kind, sex, birthDate }, entries }) => ({
    name,
    kind,
    sex,
    birthDate,
    entries: entries.map(({ measuredAt, weightKg, heightCm }) => [measuredAt, weightKg, heightCm]),
  }));
}

async function importText(stores, csvText, context) {
  const plan = await planCsvImport(stores, csvText, context);
  await stores.csvImportStore.applyImport(plan);
  return plan;
}

it('restores any diary from its export', async () => {
  const nameArbitrary = fc
    .oneof(
      fc.constantFrom('=SUM(A1)', "'=1", "'", '#1', '007', 'a,"b";c', 'Ζωή 花子', 'date'),
      fc.string({ unit: 'grapheme', maxLength: 8 }),
    )
    .map((name) => name.trim())
    .filter((name) => name.length > 0 && name.length <= 40);
  const measurementArbitrary = fc.record({
    measuredAt: fc
      .constantFrom(0, 1, 45, 900)
      .map((dayCount) => addCalendarDays('2026-11-30', -dayCount)),
    weightKg: fc.integer({ min: 2000, max: 400_000 }).map((gramCount) => gramCount / 1000),
    heightCm: fc
      .integer({ min: 50_000, max: 250_000 })
      .map((thousandthCount) => thousandthCount / 1000),
  });
  const diaryArbitrary = fc.record({
    details: fc
      .tuple(fc.constantFrom(ADULT, CHILD, FORMER_CHILD), nameArbitrary)
      .map(([details, name]) => ({ ...details, name })),
    measurements: fc.array(measurementArbitrary),
  });

  const property = fc.asyncProperty(
    fc.uniqueArray(diaryArbitrary, {
      minLength: 1,
      maxLength: 4,
      selector: (diary) => diary.details.name,
    }),
    async (diaries) => {
      const originals = (await setUpStores({ diaries })).diaryStore.getState().diaries;
      const emptyStores = await setUpStores();

      await importText(emptyStores, createAllProfilesCsv(originals));

      expect(getExportedFields(await readStoredDiaries(emptyStores.services))).toEqual(
        getExportedFields(originals),
      );
    },
  );
  await fc.assert(property, SEEDED_RUNS);
});

it('adds nothing when a file is imported twice', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY] });
  await importText(stores, 'date,lb\n2026-03-16,179.4');

  expect(await importText(stores, 'date,lb\n2026-03-16,179.4')).toMatchObject({
    newEntryCount: 0,
    duplicateCount: 1,
  });
});

it('gives a row without a height the height of the adult profile', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY] });

  await importText(stores, 'date,kg\n2026-03-16,80');

  expect((await readStoredEntries(stores.services))[1]).toMatchObject({
    heightCm: 171,
    source: 'csv',
  });
});

it('skips the row of a child that has no height of its own', async () => {
  const stores = await setUpStores({
    diaries: [{ details: CHILD, measurements: [createMeasurement('2026-03-15', 24, 122)] }],
  });

  const { skippedRows } = await planCsvImport(stores, 'date,kg\n2026-03-16,25');

  expect(skippedRows).toEqual([{ lineNumber: 2, reason: 'missingHeight' }]);
});

it('skips and counts the rows of an adult from before age 20', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY] });

  const plan = await planCsvImport(stores, 'date,kg,cm\n2009-03-13,60,170');

  expect(plan).toMatchObject({
    childhoodRowCount: 1,
    skippedRows: [{ reason: 'outsideAgeRange' }],
  });
});

it('moves the rows from before age 20 to a child profile on request', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY] });

  await importText(stores, 'date,kg,cm\n2009-03-13,60,170', { includesChildhood: true });

  expect((await readStoredDiaries(stores.services))[1]).toMatchObject({
    profile: { name: 'Sam', kind: 'child' },
    entries: [{ weightKg: 60 }],
  });
});

it('removes the imported entries and profiles on undo', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY] });
  const diariesBefore = await readStoredDiaries(stores.services);
  await importText(
    stores,
    'date,weight_kg,height_cm,profile,kind,sex,birth_date\n2026-03-16,80,171,Sam,adult,female,1989-03-14\n2026-03-16,25,122,Maya,child,female,2019-01-08',
  );

  await stores.csvImportStore.undoImport();

  expect(await readStoredDiaries(stores.services)).toEqual(diariesBefore);
});

it('keeps its destination when the profile is switched during the import', async () => {
  const stores = await setUpStores({ diaries: [ADULT_DIARY, { details: CHILD }] });
  const completion = stores.csvImportStore.applyImport(
    await planCsvImport(stores, 'date,kg,cm\n2026-03-16,80,171'),
  );

  await stores.diaryStore.selectProfile(stores.diaryStore.getState().diaries[1].profile.id);
  await completion;

  expect((await readStoredDiaries(stores.services)).map((diary) => diary.entries.length)).toEqual([
    2, 0,
  ]);
});
