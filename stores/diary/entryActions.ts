import { forEachBatch, type ProgressListener } from '@/lib/async/batches';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import { createEntries, reviseEntry, type EntryDraft } from '@/lib/diary/entryFactory';
import { getDayEntries } from '@/lib/diary/entryList';
import {
  findDuplicateEntry,
  exceedsTotalLimit,
  partitionMeasurements,
  type EntryError,
  type MeasurementPartition,
} from '@/lib/diary/entryRules';
import type { Entry, EntrySource, Measurement } from '@/lib/diary/types';
import type { Writer } from '@/storage/database';

import {
  findDiary,
  runOnDiary,
  type Diary,
  type DiaryDependencies,
  type DiaryFailure,
  type DiaryWriteResult,
} from './diaryState';
import { writeEntryChanges, writeEntryReplacement } from './entryWrites';

export type SaveEntryResult =
  /** `previousEntry` is the version that `entry` replaced, or null if `entry` is new. */
  | { status: 'saved'; entry: Entry; previousEntry: Entry | null }
  | { status: EntryError | 'duplicate' | 'totalLimitReached' }
  | DiaryFailure;

export type AddEntriesResult =
  | { status: 'saved'; addedCount: number; rejectedCount: number }
  | { status: 'totalLimitReached' }
  | DiaryFailure;

export interface AddEntriesOptions {
  source: EntrySource;
  onProgress?: ProgressListener;
}

export interface EntryActions {
  /** Adds a manual entry. A duplicate with another height corrects the existing entry instead. */
  saveEntry: (profileId: string, measurement: Measurement) => Promise<SaveEntryResult>;
  updateEntry: (
    profileId: string,
    entryId: string,
    measurement: Measurement,
  ) => Promise<SaveEntryResult>;
  setHealthSampleId: (entry: Entry, healthSampleId: string) => Promise<DiaryWriteResult>;
  /** Reinserts a deleted entry with its id and position. */
  restoreEntry: (entry: Entry) => Promise<SaveEntryResult>;
  /** Adds the drafts that `partitionMeasurements` accepts. A failure keeps the months already written. */
  addEntries: (
    profileId: string,
    drafts: readonly EntryDraft[],
    options: AddEntriesOptions,
  ) => Promise<AddEntriesResult>;
  deleteEntries: (profileId: string, entryIds: readonly string[]) => Promise<DiaryWriteResult>;
}

export function createEntryActions(dependencies: DiaryDependencies): EntryActions {
  const { store, getCurrentTime, createId } = dependencies;

  function partitionDrafts(
    diary: Diary,
    drafts: readonly EntryDraft[],
  ): MeasurementPartition<EntryDraft> {
    return partitionMeasurements(drafts, {
      ...diary,
      currentDate: getCalendarDate(getCurrentTime()),
    });
  }

  function findRejection(
    diary: Diary,
    measurement: Measurement,
  ): EntryError | 'duplicate' | undefined {
    const { duplicates, rejected } = partitionDrafts(diary, [measurement]);
    return duplicates.length > 0 ? 'duplicate' : rejected[0]?.error;
  }

  function lacksCapacity(addedCount: number): boolean {
    return exceedsTotalLimit(store.getState().diaries, addedCount);
  }

  function buildEntries(
    { profile, entries }: Diary,
    drafts: readonly EntryDraft[],
    source: EntrySource,
  ): Entry[] {
    return createEntries(drafts, {
      profileId: profile.id,
      entries,
      source,
      currentTime: getCurrentTime(),
      createId,
    });
  }

  async function insertEntry(diary: Diary, writer: Writer, entry: Entry): Promise<SaveEntryResult> {
    const rejection = findRejection(diary, entry);
    if (rejection) return { status: rejection };
    if (lacksCapacity(1)) return { status: 'totalLimitReached' };
    await writeEntryChanges({ store, writer, diary }, { added: [entry] });
    return { status: 'saved', entry, previousEntry: null };
  }

  async function replaceEntry(
    diary: Diary,
    writer: Writer,
    previousEntry: Entry,
    measurement: Measurement,
  ): Promise<SaveEntryResult> {
    const dayEntries = getDayEntries(diary.entries, measurement.measuredAt);
    const otherEntries = dayEntries.filter((entry) => entry !== previousEntry);
    const rejection = findRejection({ ...diary, entries: otherEntries }, measurement);
    if (rejection) return { status: rejection };
    const entry = reviseEntry(previousEntry, measurement, getCurrentTime());
    await writeEntryReplacement({ store, writer, diary }, previousEntry, entry);
    return { status: 'saved', entry, previousEntry };
  }

  return {
    saveEntry: (profileId, measurement) =>
      runOnDiary(dependencies, profileId, (diary, writer) => {
        const duplicate = findDuplicateEntry(diary.entries, measurement);
        if (duplicate && duplicate.heightCm !== measurement.heightCm) {
          return replaceEntry(diary, writer, duplicate, measurement);
        }
        const [entry] = buildEntries(diary, [measurement], 'manual') as [Entry];
        return insertEntry(diary, writer, entry);
      }),

    updateEntry: (profileId, entryId, measurement) =>
      runOnDiary<SaveEntryResult>(dependencies, profileId, async (diary, writer) => {
        const previousEntry = diary.entries.findLast((entry) => entry.id === entryId);
        return previousEntry
          ? replaceEntry(diary, writer, previousEntry, measurement)
          : { status: 'notFound' };
      }),

    setHealthSampleId: ({ profileId, id }, healthSampleId) =>
      runOnDiary<DiaryWriteResult>(dependencies, profileId, async (diary, writer) => {
        const entry = diary.entries.findLast((candidate) => candidate.id === id);
        if (!entry) return { status: 'notFound' };
        await writeEntryReplacement({ store, writer, diary }, entry, { ...entry, healthSampleId });
        return { status: 'saved' };
      }),

    restoreEntry: (entry) =>
      runOnDiary(dependencies, entry.profileId, (diary, writer) =>
        insertEntry(diary, writer, entry),
      ),

    addEntries: (profileId, drafts, { source, onProgress }) =>
      runOnDiary<AddEntriesResult>(dependencies, profileId, async (initialDiary, writer) => {
        // The exact count takes a pass over all drafts, which only a nearly full diary needs.
        if (
          lacksCapacity(drafts.length) &&
          lacksCapacity(partitionDrafts(initialDiary, drafts).accepted.length)
        ) {
          return { status: 'totalLimitReached' };
        }
        const result: AddEntriesResult = {
          status: 'saved',
          addedCount: 0,
          rejectedCount: 0,
        };
        const addBatch = async (batch: EntryDraft[]): Promise<void> => {
          const diary = findDiary(store.getState(), profileId) ?? initialDiary;
          const { accepted, rejected } = partitionDrafts(diary, batch);
          const added = buildEntries(diary, accepted, source);
          await writeEntryChanges({ store, writer, diary }, { added });
          result.addedCount += added.length;
          result.rejectedCount += rejected.length;
        };
        await forEachBatch(drafts, addBatch, onProgress);
        return result;
      }),

    deleteEntries: (profileId, entryIds) =>
      runOnDiary<DiaryWriteResult>(dependencies, profileId, async (diary, writer) => {
        const removedIds = new Set(entryIds);
        const removed = diary.entries.filter((entry) => removedIds.has(entry.id));
        await writeEntryChanges({ store, writer, diary }, { removed });
        return { status: 'saved' };
      }),
  };
}
