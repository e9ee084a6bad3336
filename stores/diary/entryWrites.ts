import { group } from 'd3-array';
import type { StoreApi } from 'zustand/vanilla';

import { getCalendarMonth, type CalendarMonth } from '@/lib/dates/calendarDate';
import { compareEntries, getMonthEntries, replaceMonths } from '@/lib/diary/entryList';
import type { Entry } from '@/lib/diary/types';
import type { Writer } from '@/storage/database';
import { getMonthKey } from '@/storage/keys';

import { updateDiaryState, type Diary, type DiaryState } from './diaryState';

export interface WriteTarget {
  store: StoreApi<DiaryState>;
  writer: Writer;
  diary: Diary;
}

interface EntryChanges {
  added?: readonly Entry[];
  removed?: readonly Entry[];
}

function getEntryMonth(entry: Entry): CalendarMonth {
  return getCalendarMonth(entry.measuredAt);
}

/** Returns the new content of each month that the changes touch. */
function applyChanges(
  entries: readonly Entry[],
  { added = [], removed = [] }: EntryChanges,
): Map<CalendarMonth, Entry[]> {
  const addedByMonth = group(added, getEntryMonth);
  const removedIds = new Set(removed.map((entry) => entry.id));
  const entriesByMonth = new Map<CalendarMonth, Entry[]>();
  for (const month of new Set([...addedByMonth.keys(), ...removed.map(getEntryMonth)])) {
    const retained = getMonthEntries(entries, month).filter((entry) => !removedIds.has(entry.id));
    entriesByMonth.set(month, retained.concat(addedByMonth.get(month) ?? []).sort(compareEntries));
  }
  return entriesByMonth;
}

/** Precedes every entry write; otherwise deleting a moved entry would bring its old copy back. */
async function rewriteStaleMonths({ store, writer, diary }: WriteTarget): Promise<void> {
  if (diary.staleMonths.length === 0) return;
  for (const month of diary.staleMonths) {
    await writer.writeValue(
      getMonthKey(diary.profile.id, month),
      getMonthEntries(diary.entries, month),
    );
  }
  updateDiaryState(store, diary.profile.id, { staleMonths: [] });
}

/** Writes month by month. After a failure the state holds exactly the months that were written. */
export async function writeEntryChanges(target: WriteTarget, changes: EntryChanges): Promise<void> {
  const { store, writer, diary } = target;
  await rewriteStaleMonths(target);
  const changedMonths = applyChanges(diary.entries, changes);
  const writtenMonths = new Map<CalendarMonth, Entry[]>();
  try {
    for (const [month, monthEntries] of changedMonths) {
      await writer.writeValue(getMonthKey(diary.profile.id, month), monthEntries);
      writtenMonths.set(month, monthEntries);
    }
  } finally {
    if (writtenMonths.size > 0) {
      updateDiaryState(store, diary.profile.id, {
        entries: replaceMonths(diary.entries, writtenMonths),
      });
    }
  }
}

/** Replaces `previousEntry` with `entry`. The write to the month of `entry` commits the change. */
export async function writeEntryReplacement(
  target: WriteTarget,
  previousEntry: Entry,
  entry: Entry,
): Promise<void> {
  const { store, writer, diary } = target;
  await rewriteStaleMonths(target);
  const month = getEntryMonth(entry);
  const changedMonths = applyChanges(diary.entries, { added: [entry], removed: [previousEntry] });
  await writer.writeValue(getMonthKey(diary.profile.id, month), changedMonths.get(month));

  const changes = {
    entries: replaceMonths(diary.entries, changedMonths),
    staleMonths: [...changedMonths.keys()].filter((changedMonth) => changedMonth !== month),
  };
  updateDiaryState(store, diary.profile.id, changes);
  // A failure leaves the old month in `staleMonths`, and the next entry write retries it.
  await rewriteStaleMonths({ ...target, diary: { ...diary, ...changes } }).catch(() => undefined);
}
