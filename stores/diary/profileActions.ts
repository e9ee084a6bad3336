import { getCalendarDate } from '@/lib/dates/calendarDate';
import { getNextTimestamp } from '@/lib/diary/entryFactory';
import { findEntriesOutsideAgeRange } from '@/lib/diary/entryRules';
import {
  findBirthDateError,
  findNameError,
  isSameProfile,
  type BirthDateError,
  type NameError,
} from '@/lib/diary/profileRules';
import {
  NO_HEALTH_LINK,
  type HealthLink,
  type Profile,
  type ProfileDetails,
} from '@/lib/diary/types';
import type { Writer } from '@/storage/database';
import { removeDiary, writeProfile } from '@/storage/diaryStorage';

import {
  findOwnerDiary,
  runOnDiary,
  updateDiaryState,
  type DiaryDependencies,
  type DiaryFailure,
  type DiaryWriteResult,
} from './diaryState';
import { writeEntryChanges } from './entryWrites';

type DetailsError = NameError | BirthDateError | 'duplicateProfile';

export type SaveProfileResult =
  | { status: 'saved'; profile: Profile }
  | { status: DetailsError | 'kindLocked' | 'entriesOutsideAgeRange' }
  | DiaryFailure;

export type HealthLinkResult = DiaryWriteResult | { status: 'noHealthAccess' };

export interface ProfileActions {
  /** Creates a profile with the default units. A new device owner replaces the previous one. */
  createProfile: (
    details: ProfileDetails,
    options?: { allowsFormerChild: boolean },
  ) => Promise<SaveProfileResult>;
  /** Refuses a birth date that puts entries outside the age range unless `deletesEntries` is set. */
  updateProfile: (
    profileId: string,
    details: ProfileDetails,
    options?: { deletesEntries: boolean },
  ) => Promise<SaveProfileResult>;
  deleteProfile: (profileId: string) => Promise<DiaryWriteResult>;
  setHealthLink: (profileId: string, link: HealthLink) => Promise<HealthLinkResult>;
}

function normalizeDetails({
  name,
  kind,
  sex,
  birthDate,
  isDeviceOwner,
}: ProfileDetails): ProfileDetails {
  return {
    name: name.trim(),
    kind,
    sex,
    birthDate,
    isDeviceOwner: isDeviceOwner && kind === 'adult',
  };
}

export function createProfileActions(dependencies: DiaryDependencies): ProfileActions {
  const { store, database, settings, getCurrentTime, createId } = dependencies;

  function findDetailsError(
    details: ProfileDetails,
    allowsFormerChild: boolean,
    profileId?: string,
  ): DetailsError | null {
    const normalizedDetails = normalizeDetails(details);
    // Import identifies a profile by name, kind and birth date, so two equal ones would merge on restore.
    const isDuplicate = store
      .getState()
      .diaries.some(
        ({ profile }) => profile.id !== profileId && isSameProfile(profile, normalizedDetails),
      );
    if (isDuplicate) return 'duplicateProfile';
    const currentDate = getCalendarDate(getCurrentTime());
    return (
      findNameError(details.name) ?? findBirthDateError(details, { currentDate, allowsFormerChild })
    );
  }

  async function replaceProfile(writer: Writer, profile: Profile): Promise<void> {
    await writeProfile(writer, profile);
    updateDiaryState(store, profile.id, { profile });
  }

  /** Runs before `profile` is written, so that an interruption never leaves two device owners. */
  async function demotePreviousOwner(writer: Writer, profile: Profile): Promise<void> {
    const owner = findOwnerDiary(store.getState().diaries)?.profile;
    if (!profile.isDeviceOwner || !owner || owner.id === profile.id) return;
    await replaceProfile(writer, { ...owner, isDeviceOwner: false, ...NO_HEALTH_LINK });
  }

  return {
    createProfile: (details, options) =>
      database.runExclusive<SaveProfileResult>(async (writer) => {
        const error = findDetailsError(details, options?.allowsFormerChild ?? false);
        if (error) return { status: error };
        const { weightUnit, heightUnit } = settings.getState();
        const lastCreatedAt = store.getState().diaries.at(-1)?.profile.createdAt;
        const profile: Profile = {
          ...normalizeDetails(details),
          id: createId(),
          weightUnit,
          heightUnit,
          ...NO_HEALTH_LINK,
          heightCm: null,
          createdAt: getNextTimestamp(getCurrentTime().toISOString(), lastCreatedAt),
        };
        await demotePreviousOwner(writer, profile);
        await writeProfile(writer, profile);
        const diary = {
          profile,
          entries: [],
          goal: null,
          staleMonths: [],
          unreadableMonths: [],
        };
        store.setState(({ diaries }) => ({ diaries: [...diaries, diary] }));
        return { status: 'saved', profile };
      }),

    updateProfile: (profileId, details, options) =>
      runOnDiary<SaveProfileResult>(dependencies, profileId, async (diary, writer) => {
        if (details.kind !== diary.profile.kind && diary.entries.length > 0) {
          return { status: 'kindLocked' };
        }
        const error = findDetailsError(details, diary.profile.kind === 'child', profileId);
        if (error) return { status: error };
        const changesAgeRange =
          details.kind !== diary.profile.kind || details.birthDate !== diary.profile.birthDate;
        // Unreadable entries cannot be checked against the new age range.
        if (changesAgeRange && diary.unreadableMonths.length > 0) {
          return { status: 'unreadableData' };
        }
        const removed = findEntriesOutsideAgeRange(diary.entries, details);
        if (removed.length > 0 && !options?.deletesEntries) {
          return { status: 'entriesOutsideAgeRange' };
        }

        const normalizedDetails = normalizeDetails(details);
        const linkChanges = normalizedDetails.isDeviceOwner ? {} : NO_HEALTH_LINK;
        const profile = { ...diary.profile, ...normalizedDetails, ...linkChanges };
        // Entries are removed first, so that no stored entry is ever outside its profile's age range.
        try {
          await writeEntryChanges({ store, writer, diary }, { removed });
          await demotePreviousOwner(writer, profile);
          await replaceProfile(writer, profile);
        } catch (writeError) {
          // The old birth date remains, so the affected months get their original content back.
          await writeEntryChanges({ store, writer, diary }, { removed, added: removed });
          throw writeError;
        }
        return { status: 'saved', profile };
      }),

    deleteProfile: (profileId) =>
      runOnDiary<DiaryWriteResult>(dependencies, profileId, async (_diary, writer) => {
        await removeDiary(writer, profileId);
        store.setState(({ diaries }) => ({
          diaries: diaries.filter((diary) => diary.profile.id !== profileId),
        }));
        return { status: 'saved' };
      }),

    setHealthLink: (profileId, link) =>
      runOnDiary<HealthLinkResult>(dependencies, profileId, async ({ profile }, writer) => {
        if (link.healthLinked && !profile.isDeviceOwner) return { status: 'noHealthAccess' };
        await replaceProfile(writer, { ...profile, ...link });
        return { status: 'saved' };
      }),
  };
}
