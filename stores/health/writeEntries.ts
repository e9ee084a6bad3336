import { getCalendarDate } from '@/lib/dates/calendarDate';
import { isDuplicate } from '@/lib/diary/entryRules';
import { isEntryUnsynced } from '@/lib/diary/healthRules';
import type { Entry } from '@/lib/diary/types';
import type { HealthSample } from '@/services/health/healthStore';

import {
  getLinkedAccess,
  getOwnerAccess,
  logSamples,
  type HealthDependencies,
} from './healthAccess';

type SampleLookup = { status: 'found'; sample: HealthSample } | { status: 'absent' | 'failed' };

async function findOwnSample(
  dependencies: HealthDependencies,
  entry: Entry,
): Promise<SampleLookup> {
  const result = await getLinkedAccess(dependencies, entry.profileId)?.healthStore.readWeights(
    entry.measuredAt,
  );
  if (result?.status !== 'read') return { status: 'failed' };
  const sample = result.samples.find(
    (candidate) => candidate.isOwn && isDuplicate(candidate, entry),
  );
  return sample ? { status: 'found', sample } : { status: 'absent' };
}

/** Queries before the write, so that a retry adds no duplicate, and after it, to learn the sample's id. */
async function writeEntry(dependencies: HealthDependencies, entry: Entry): Promise<void> {
  let lookup = await findOwnSample(dependencies, entry);
  if (lookup.status === 'absent') {
    // The entry can have been undone or edited during the query.
    const access = getLinkedAccess(dependencies, entry.profileId);
    if (!access?.ownerDiary.entries.includes(entry)) return;
    await access.healthStore.writeWeight(entry.weightKg, entry.measuredAt);
    lookup = await findOwnSample(dependencies, entry);
  }
  if (lookup.status !== 'found') return;
  const logResult = await logSamples(dependencies, entry.profileId, [lookup.sample]);
  if (logResult.status === 'saved') {
    await dependencies.diaryStore.setHealthSampleId(entry, lookup.sample.id);
  }
}

/** An entry that fails at any step stays unsynced, and the next call retries it. */
export async function writeUnsyncedEntries(dependencies: HealthDependencies): Promise<void> {
  const diary = getOwnerAccess(dependencies)?.ownerDiary;
  if (!diary?.profile.healthWriteSince) return;
  // After westward travel an entry can lie in the future, where a query would not find its sample.
  const currentDate = getCalendarDate(dependencies.services.getCurrentTime());
  const dueEntries = diary.entries.filter(
    (entry) => isEntryUnsynced(entry, diary.profile) && entry.measuredAt <= currentDate,
  );
  for (const entry of dueEntries) await writeEntry(dependencies, entry);
}
