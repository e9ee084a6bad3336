import { createStore } from 'zustand/vanilla';

import { getCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';

import type { ReadonlyStore } from './recordStore';

export interface ClockState {
  currentTime: Date;
  currentDate: CalendarDate;
}

/** Makes the time observable, so that screens follow midnight and an ageing entitlement cache. */
export interface ClockStore extends ReadonlyStore<ClockState> {
  refreshClock: () => void;
}

export function createClockStore(getCurrentTime: () => Date): ClockStore {
  function readClock(): ClockState {
    const currentTime = getCurrentTime();
    return { currentTime, currentDate: getCalendarDate(currentTime) };
  }
  const store = createStore<ClockState>(readClock);
  return { ...store, refreshClock: () => store.setState(readClock()) };
}
