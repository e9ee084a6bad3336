import { createContext } from 'react';
import { useStore } from 'zustand';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { MIN_BIRTH_DATE } from '@/lib/diary/profileRules';
import { getFreeHistoryStartDate, isEntitlementActive } from '@/lib/entitlement/entitlement';
import type { Settings } from '@/lib/settings/settings';
import type { Stores } from '@/stores/createStores';
import { findActiveDiary, type Diary } from '@/stores/diary/diaryState';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSettings(): Settings {
  return useStore(useStores().settingsStore);
}

export function useDiaries(): readonly Diary[] {
  return useStore(useStores().diaryStore, (state) => state.diaries);
}

export function useHasProfile(): boolean {
  return useStore(useStores().diaryStore, (state) => state.diaries.length > 0);
}

/** For the routes that the root navigator shows only while a profile exists. */
export function useActiveDiary(): Diary {
  const diary = useStore(useStores().diaryStore, findActiveDiary);
  if (!diary) throw new Error('useActiveDiary requires at least one profile');
  return diary;
}

export function useUnreadableKeys(): readonly string[] {
  return useStore(useStores().persistenceStore, (state) => state.unreadableKeys);
}

export function useCurrentDate(): CalendarDate {
  return useStore(useStores().clockStore, (state) => state.currentDate);
}

export function useHasPlus(): boolean {
  const { entitlementStore, clockStore } = useStores();
  const entitlement = useStore(entitlementStore);
  return useStore(clockStore, (state) => isEntitlementActive(entitlement, state.currentTime));
}

/** Returns the earliest date whose entries the current tier shows. */
export function useHistoryStartDate(): CalendarDate {
  const currentDate = useCurrentDate();
  return useHasPlus() ? MIN_BIRTH_DATE : getFreeHistoryStartDate(currentDate);
}
