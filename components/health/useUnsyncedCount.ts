import { useStore } from 'zustand';

import { useHasPlus, useStores } from '@/context/storesContext';
import { isEntryUnsynced } from '@/lib/diary/healthRules';
import type { Entry, Profile } from '@/lib/diary/types';

/** Counts the entries whose write to the health store has failed. A write in progress is not a failure. */
export function useUnsyncedCount(profile: Profile, entries: readonly Entry[]): number {
  const hasPlus = useHasPlus();
  const unsyncedCount = hasPlus
    ? entries.filter((entry) => isEntryUnsynced(entry, profile)).length
    : 0;
  return useStore(useStores().healthSyncStore, (state) => (state.isWriting ? 0 : unsyncedCount));
}
