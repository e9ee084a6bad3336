import type { ProgressListener } from '@/lib/async/batches';
import { findDuplicateEntry } from '@/lib/diary/entryRules';
import { MIN_BIRTH_DATE } from '@/lib/diary/profileRules';
import { findDiary } from '@/stores/diary/diaryState';
import type { AddEntriesResult } from '@/stores/diary/entryActions';

import { getLinkedAccess, logSamples, type HealthDependencies } from './healthAccess';

export interface HealthImportRequest {
  profileId: string;
  /** Stored with every imported weight. */
  heightCm: number;
  onProgress?: ProgressListener;
}

export type HealthImportResult =
  | { status: 'imported'; newCount: number; duplicateCount: number; skippedCount: number }
  | { status: 'noSamples' }
  | { status: 'healthReadFailed' | 'noHealthAccess' }
  | Exclude<AddEntriesResult, { status: 'saved' }>;

/** Imports the whole history, except the samples that were imported or written before. */
export async function importWeights(
  dependencies: HealthDependencies,
  { profileId, heightCm, onProgress }: HealthImportRequest,
): Promise<HealthImportResult> {
  const { diaryStore, sampleLog } = dependencies;
  const readResult = await getLinkedAccess(dependencies, profileId)?.healthStore.readWeights(
    MIN_BIRTH_DATE,
  );
  // Access can end while the query runs.
  const access = getLinkedAccess(dependencies, profileId);
  if (!readResult || !access) return { status: 'noHealthAccess' };
  if (readResult.status === 'failed') return { status: 'healthReadFailed' };
  if (readResult.samples.length === 0) return { status: 'noSamples' };

  const unloggedSamples = readResult.samples.filter(
    (sample) => !sampleLog.hasSample(profileId, sample),
  );
  // An interrupted import can have stored entries whose samples are not logged yet.
  const storedSampleIds = new Set(access.ownerDiary.entries.map((entry) => entry.healthSampleId));
  const drafts = unloggedSamples
    .filter((sample) => !storedSampleIds.has(sample.id))
    .map(({ id, measuredAt, weightKg }) => ({
      measuredAt,
      weightKg,
      heightCm,
      healthSampleId: id,
    }));
  const addResult = await diaryStore.addEntries(profileId, drafts, {
    source: 'health',
    onProgress,
  });

  // Rejected samples stay out of the log, so that they can be imported after a birth date is corrected.
  const entries = findDiary(diaryStore.getState(), profileId)?.entries ?? [];
  const storedSamples = unloggedSamples.filter(
    (sample) => storedSampleIds.has(sample.id) || findDuplicateEntry(entries, sample),
  );
  const logResult = await logSamples(dependencies, profileId, storedSamples);
  if (addResult.status !== 'saved') return addResult;
  if (logResult.status !== 'saved') return logResult;

  const { addedCount, rejectedCount } = addResult;
  return {
    status: 'imported',
    newCount: addedCount,
    skippedCount: rejectedCount,
    duplicateCount: readResult.samples.length - addedCount - rejectedCount,
  };
}
