import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/settings/settings';
import type { Services } from '@/services/services';
import type { Database, Writer } from '@/storage/database';
import type { Diary } from '@/storage/diaryStorage';
import type { StorageFailure } from '@/storage/storageFailure';
import type { ReadonlyStore } from '@/stores/recordStore';

export type { Diary };

export interface DiaryState {
  diaries: readonly Diary[];
  activeProfileId: string | null;
}

export interface DiaryDependencies extends Pick<Services, 'getCurrentTime' | 'createId'> {
  store: StoreApi<DiaryState>;
  database: Database;
  settings: ReadonlyStore<Settings>;
}

export type DiaryFailure = StorageFailure | { status: 'notFound' };

export type DiaryWriteResult = { status: 'saved' } | DiaryFailure;

export function findDiary(
  state: DiaryState,
  profileId: string | null | undefined,
): Diary | undefined {
  return state.diaries.find((diary) => diary.profile.id === profileId);
}

/** Falls back to the first diary if the selected profile no longer exists. */
export function findActiveDiary(state: DiaryState): Diary | undefined {
  return findDiary(state, state.activeProfileId) ?? state.diaries[0];
}

export function findOwnerDiary(diaries: readonly Diary[]): Diary | undefined {
  return diaries.find((diary) => diary.profile.isDeviceOwner);
}

/** Sets `profile.heightCm` to the height of the latest entry. */
export function syncProfileHeight(diary: Diary): Diary {
  const heightCm = diary.entries.at(-1)?.heightCm ?? null;
  return heightCm === diary.profile.heightCm
    ? diary
    : { ...diary, profile: { ...diary.profile, heightCm } };
}

export function updateDiaryState(
  store: StoreApi<DiaryState>,
  profileId: string,
  changes: Partial<Diary>,
): void {
  store.setState(({ diaries }) => ({
    diaries: diaries.map((diary) =>
      diary.profile.id === profileId ? syncProfileHeight({ ...diary, ...changes }) : diary,
    ),
  }));
}

/** Runs `operation` in the write queue, on the diary as it is after all earlier writes. */
export function runOnDiary<Result>(
  { store, database }: { store: ReadonlyStore<DiaryState>; database: Database },
  profileId: string,
  operation: (diary: Diary, writer: Writer) => Promise<Result>,
): Promise<Result | DiaryFailure> {
  return database.runExclusive<Result | DiaryFailure>(async (writer) => {
    const diary = findDiary(store.getState(), profileId);
    return diary ? operation(diary, writer) : { status: 'notFound' };
  });
}
