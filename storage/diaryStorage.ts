import { ascending, group } from 'd3-array';

import { getCalendarMonth, type CalendarMonth } from '@/lib/dates/calendarDate';
import type { Entry, Goal, Profile, ProfileWithEntries } from '@/lib/diary/types';

import type { Writer } from './database';
import {
  getGoalKey,
  getMonthKey,
  getProfileBackupKey,
  getProfileKey,
  getProfilePrefix,
  parseProfileKey,
} from './keys';
import { createMonthGuard, isGoal, isProfile } from './schemas';
import type { Snapshot } from './snapshot';

/** Everything stored for one profile. */
export interface Diary extends ProfileWithEntries {
  goal: Goal | null;
  /** Months whose stored value still holds the old copy of an entry that moved to another month. */
  staleMonths: readonly CalendarMonth[];
  unreadableMonths: readonly CalendarMonth[];
}

/** Resolves an interrupted move between months: the copy with the later `updatedAt` wins. */
function removeStaleCopies(entries: Entry[]): Pick<Diary, 'entries' | 'staleMonths'> {
  // Only an edited entry can supersede a copy, which keeps this map small.
  const editedEntries = entries.filter((entry) => entry.updatedAt !== entry.createdAt);
  editedEntries.sort((first, second) => ascending(first.updatedAt, second.updatedAt));
  const latestCopiesById = new Map(editedEntries.map((entry) => [entry.id, entry]));

  const staleCopies = entries.filter(
    (entry) => (latestCopiesById.get(entry.id) ?? entry) !== entry,
  );
  if (staleCopies.length === 0) return { entries, staleMonths: [] };
  return {
    entries: entries.filter((entry) => !staleCopies.includes(entry)),
    staleMonths: staleCopies.map((entry) => getCalendarMonth(entry.measuredAt)),
  };
}

function readDiary(snapshot: Snapshot, profileId: string, months: CalendarMonth[]): Diary | null {
  const primaryProfile = snapshot.readValue(getProfileKey(profileId), isProfile);
  const backupProfile = snapshot.readValue(getProfileBackupKey(profileId), isProfile);
  const profile = primaryProfile ?? backupProfile;
  if (!profile) return null;

  const monthEntries = months.map((month) =>
    snapshot.readValue(getMonthKey(profileId, month), createMonthGuard(month)),
  );
  const readableMonths = monthEntries.filter((entries) => entries !== null);
  return {
    profile,
    unreadableMonths: months.filter((_month, index) => monthEntries[index] === null),
    goal: snapshot.readValue(getGoalKey(profileId), isGoal),
    ...removeStaleCopies(([] as Entry[]).concat(...readableMonths)),
  };
}

/** Returns the diaries in the order in which their profiles were created. */
export function readDiaries(snapshot: Snapshot): Diary[] {
  const profileKeys = snapshot.keys.flatMap((key) => parseProfileKey(key) ?? []);
  const diaries = [...group(profileKeys, (parts) => parts.profileId)].flatMap(
    ([profileId, keys]) => {
      const months = keys.flatMap(({ recordName, month }) =>
        recordName === 'entries' && month ? month : [],
      );
      return readDiary(snapshot, profileId, months) ?? [];
    },
  );
  return diaries.sort((first, second) =>
    ascending(first.profile.createdAt, second.profile.createdAt),
  );
}

export async function writeProfile(writer: Writer, profile: Profile): Promise<void> {
  await writer.writeValue(getProfileKey(profile.id), profile);
  // Entries cannot be interpreted without their profile, so a backup keeps one corrupt value from
  // hiding a whole diary. The profile is saved even if the backup fails.
  await writer.writeValue(getProfileBackupKey(profile.id), profile).catch(() => undefined);
}

export async function removeDiary(writer: Writer, profileId: string): Promise<void> {
  const keys = await writer.listKeys();
  await writer.removeKeys(keys.filter((key) => key.startsWith(getProfilePrefix(profileId))));
}
