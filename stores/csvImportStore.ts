import { createStore } from 'zustand/vanilla';

import type { ProgressListener } from '@/lib/async/batches';
import type { ImportPlan } from '@/lib/csv/planImport';
import type { CsvProfile } from '@/lib/csv/types';
import { isSameProfile } from '@/lib/diary/profileRules';

import { findDiary, type Diary, type DiaryState, type DiaryWriteResult } from './diary/diaryState';
import type { DiaryStore } from './diary/diaryStore';
import type { AddEntriesResult } from './diary/entryActions';
import type { SaveProfileResult } from './diary/profileActions';
import type { ReadonlyStore } from './recordStore';

export interface CsvFile {
  /** Distinguishes two picks of files with the same name. */
  id: string;
  fileName: string;
  csvText: string;
}

interface CsvImportState {
  file: CsvFile | null;
  /** The diaries before the first attempt to import `file`. */
  stateBeforeImport: DiaryState | null;
}

export type ImportResult = Pick<SaveProfileResult | AddEntriesResult, 'status'>;

export interface CsvImportStore extends ReadonlyStore<CsvImportState> {
  /** Holds the picked file in memory for the review screen. */
  setFile: (file: CsvFile | null) => void;
  /** Can be repeated after a failure: it finds the profiles it created and skips the entries it added. */
  applyImport: (plan: ImportPlan, onProgress?: ProgressListener) => Promise<ImportResult>;
  /** Removes what all attempts to import the file have added. */
  undoImport: () => Promise<DiaryWriteResult>;
}

export function createCsvImportStore(diaryStore: DiaryStore): CsvImportStore {
  const store = createStore<CsvImportState>(() => ({ file: null, stateBeforeImport: null }));

  async function findOrCreateProfile(profile: CsvProfile): Promise<SaveProfileResult> {
    const diary = diaryStore
      .getState()
      .diaries.find((candidate) => isSameProfile(candidate.profile, profile));
    if (diary) return { status: 'saved', profile: diary.profile };
    return diaryStore.createProfile(
      { ...profile, isDeviceOwner: false },
      { allowsFormerChild: true },
    );
  }

  async function applyImport(
    plan: ImportPlan,
    onProgress?: ProgressListener,
  ): Promise<ImportResult> {
    store.setState(({ stateBeforeImport }) => ({
      stateBeforeImport: stateBeforeImport ?? diaryStore.getState(),
    }));
    let completedCount = 0;
    for (const { profile, measurements } of plan.profileImports) {
      const profileResult = await findOrCreateProfile(profile);
      if (profileResult.status !== 'saved') return profileResult;
      if (plan.profileImports.length === 1) {
        await diaryStore.selectProfile(profileResult.profile.id);
      }

      const entriesResult = await diaryStore.addEntries(profileResult.profile.id, measurements, {
        source: 'csv',
        onProgress: (fraction) =>
          onProgress?.((completedCount + fraction * measurements.length) / plan.newEntryCount),
      });
      if (entriesResult.status !== 'saved') return entriesResult;
      completedCount += measurements.length;
    }
    return { status: 'saved' };
  }

  function removeImportedData(
    { profile, entries }: Diary,
    previousDiary: Diary | undefined,
  ): Promise<DiaryWriteResult> {
    const previousIds = new Set(previousDiary?.entries.map((entry) => entry.id));
    const importedIds = entries
      .filter((entry) => entry.source === 'csv' && !previousIds.has(entry.id))
      .map((entry) => entry.id);
    const isImportedProfile = !previousDiary && importedIds.length === entries.length;
    return isImportedProfile
      ? diaryStore.deleteProfile(profile.id)
      : diaryStore.deleteEntries(profile.id, importedIds);
  }

  async function undoImport(): Promise<DiaryWriteResult> {
    const { stateBeforeImport } = store.getState();
    if (!stateBeforeImport) return { status: 'notFound' };
    for (const diary of diaryStore.getState().diaries) {
      const result = await removeImportedData(
        diary,
        findDiary(stateBeforeImport, diary.profile.id),
      );
      if (result.status !== 'saved') return result;
    }
    return { status: 'saved' };
  }

  return {
    ...store,
    setFile: (file) => store.setState({ file, stateBeforeImport: null }),
    applyImport,
    undoImport,
  };
}
