import { createStore } from 'zustand/vanilla';

import { readDiaries } from '@/storage/diaryStorage';
import { ACTIVE_PROFILE_KEY } from '@/storage/keys';
import { isProfileId } from '@/storage/schemas';
import type { PersistentStore, ReadonlyStore } from '@/stores/recordStore';

import { syncProfileHeight, type DiaryDependencies, type DiaryState } from './diaryState';
import { createEntryActions, type EntryActions } from './entryActions';
import { createGoalActions, type GoalActions } from './goalActions';
import { createPreferenceActions, type PreferenceActions } from './preferenceActions';
import { createProfileActions, type ProfileActions } from './profileActions';

export type DiaryStore = ReadonlyStore<DiaryState> &
  PersistentStore &
  ProfileActions &
  PreferenceActions &
  EntryActions &
  GoalActions;

export function createDiaryStore(
  externalDependencies: Omit<DiaryDependencies, 'store'>,
): DiaryStore {
  const store = createStore<DiaryState>(() => ({ diaries: [], activeProfileId: null }));
  const dependencies = { ...externalDependencies, store };
  return {
    ...store,
    ...createProfileActions(dependencies),
    ...createPreferenceActions(dependencies),
    ...createEntryActions(dependencies),
    ...createGoalActions(dependencies),
    hydrate: (snapshot) =>
      store.setState({
        diaries: readDiaries(snapshot).map(syncProfileHeight),
        activeProfileId: snapshot.readValue(ACTIVE_PROFILE_KEY, isProfileId),
      }),
  };
}
