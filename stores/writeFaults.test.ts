import fc from 'fast-check';

import { addCalendarDays } from '@/lib/dates/calendarDate';
import { planCsvImport } from '@/test/support/planCsvImport';
import {
  ADULT,
  CHILD,
  createMeasurement,
  CURRENT_DATE,
  SEEDED_RUNS,
} from '@/test/support/testData';
import {
  launchStores,
  readStoredDiaries,
  readStoredEntries,
  setUpStores,
} from '@/test/support/testServices';

const IMPORT_CSV = `date,weight_kg,height_cm,profile,kind,sex,birth_date
2025-01-01,99,170,Sam,adult,female,1989-03-14
2027-01-02,99,170,Sam,adult,female,1989-03-14
2026-05-01,30,130,Noor,child,female,2016-05-01`;

/** `target` is the first entry of the first profile. */
const OPERATIONS = {
  save: ({ diaryStore }, target) =>
    diaryStore.saveEntry(target.profileId, createMeasurement(CURRENT_DATE, 99)),
  'edit across months': ({ diaryStore }, target) =>
    diaryStore.updateEntry(target.profileId, target.id, createMeasurement('2025-01-01', 99)),
  import: async (stores) =>
    stores.csvImportStore.applyImport(await planCsvImport(stores, IMPORT_CSV)),
  'profile deletion': ({ diaryStore }, target) => diaryStore.deleteProfile(target.profileId),
  'delete all': ({ persistenceStore }) => persistenceStore.deleteAllData(),
};

const measurementsArbitrary = fc
  .uniqueArray(fc.nat(150), { minLength: 1 })
  .map((dayCounts) =>
    dayCounts.map((dayCount) => createMeasurement(addCalendarDays(CURRENT_DATE, -dayCount), 70)),
  );
const diariesArbitrary = fc.tuple(
  ...[ADULT, CHILD].map((details) =>
    measurementsArbitrary.map((measurements) => ({ details, measurements })),
  ),
);

/**
 * A failure rejects only the write at `faultIndex`; an interruption also rejects all later ones.
 * Keys are removed one at a time, as on iOS. The returned function ends the fault.
 */
function injectFault(storage, faultKind, faultIndex) {
  const { setItem, multiRemove } = storage;
  let writeCount = 0;
  function countWrite() {
    const writeIndex = writeCount++;
    if (faultKind === 'failure' ? writeIndex === faultIndex : writeIndex >= faultIndex) {
      throw new Error(`Write ${writeIndex} failed`);
    }
  }
  storage.setItem = async (key, text) => {
    countWrite();
    await setItem(key, text);
  };
  storage.multiRemove = async (keys) => {
    for (const key of keys) {
      countWrite();
      await multiRemove([key]);
    }
  };
  return () => {
    Object.assign(storage, { setItem, multiRemove });
    return { wasFaultReached: writeCount > faultIndex };
  };
}

/** Returns one line per profile and per entry, as read after a restart. */
async function readContent(services) {
  return (await readStoredDiaries(services)).flatMap(({ profile, entries }) => [
    profile.name,
    ...entries.map((entry) => `${profile.name} ${entry.measuredAt} ${entry.weightKg}`),
  ]);
}

async function runWithFault(diaries, runOperation, faultKind, faultIndex) {
  const stores = await setUpStores({ diaries });
  const { services } = stores;
  const [target] = await readStoredEntries(services);
  const contentBefore = await readContent(services);
  const endFault = injectFault(services.keyValueStorage, faultKind, faultIndex);
  const { status } = await runOperation(stores, target);
  return {
    stores,
    services,
    target,
    contentBefore,
    isConfirmed: status === 'saved',
    ...endFault(),
  };
}

/** Calls `checkRun` once for a fault at each write of the operation, on random diaries. */
function forEachFault(runOperation, faultKind, checkRun) {
  const property = fc.asyncProperty(diariesArbitrary, async (diaries) => {
    const contentAfter = await readContent(
      (await runWithFault(diaries, runOperation, faultKind, Infinity)).services,
    );
    for (let faultIndex = 0; ; faultIndex++) {
      const run = await runWithFault(diaries, runOperation, faultKind, faultIndex);
      if (!run.wasFaultReached) return;
      await checkRun({ ...run, contentAfter });
    }
  });
  expect.hasAssertions();
  return fc.assert(property, { ...SEEDED_RUNS, numRuns: 8 });
}

describe.each(['failure', 'interruption'])('after the %s of any write', (faultKind) => {
  it.each(['save', 'edit across months', 'profile deletion'])(
    'a restart shows the %s exactly if it was confirmed',
    (name) =>
      forEachFault(
        OPERATIONS[name],
        faultKind,
        async ({ services, isConfirmed, contentBefore, contentAfter }) => {
          expect(await readContent(services)).toEqual(isConfirmed ? contentAfter : contentBefore);
        },
      ),
  );

  it('a restart shows all data or none after delete all', () =>
    forEachFault(
      OPERATIONS['delete all'],
      faultKind,
      async ({ services, isConfirmed, contentBefore }) => {
        expect(isConfirmed ? [[]] : [[], contentBefore]).toContainEqual(
          await readContent(services),
        );
      },
    ));

  it('a restart shows each earlier entry once after an import', () =>
    forEachFault(OPERATIONS.import, faultKind, async ({ services, contentBefore }) => {
      expect((await readContent(services)).filter((line) => contentBefore.includes(line))).toEqual(
        contentBefore,
      );
    }));

  it.each(Object.keys(OPERATIONS))('a retry completes the %s', (name) =>
    forEachFault(OPERATIONS[name], faultKind, async ({ services, target, contentAfter }) => {
      await OPERATIONS[name](await launchStores(services), target);

      expect(await readContent(services)).toEqual(contentAfter);
    }),
  );

  it('a moved entry stays deleted', () =>
    forEachFault(
      OPERATIONS['edit across months'],
      faultKind,
      async ({ stores, services, target }) => {
        const { diaryStore } = faultKind === 'failure' ? stores : await launchStores(services);

        await diaryStore.deleteEntries(target.profileId, [target.id]);

        expect((await readStoredEntries(services)).map((entry) => entry.id)).not.toContain(
          target.id,
        );
      },
    ));

  it('an unfinished delete all does not remove later data', () =>
    forEachFault(OPERATIONS['delete all'], faultKind, async ({ stores, services }) => {
      await stores.diaryStore.createProfile({ ...ADULT, name: 'Robin' });

      expect(await readContent(services)).toContain('Robin');
    }));
});
