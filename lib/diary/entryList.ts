import { bisector } from 'd3-array';

import type { CalendarDate, CalendarMonth } from '@/lib/dates/calendarDate';

import type { Entry } from './types';

// Every `entries` parameter is sorted by `compareEntries`, so each look-up is a binary search.

const dateBisector = bisector((entry: Entry) => entry.measuredAt);

/** Orders entries oldest first: by `measuredAt`, then by `createdAt`. */
export function compareEntries(first: Entry, second: Entry): number {
  if (first.measuredAt !== second.measuredAt) return first.measuredAt < second.measuredAt ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return 0;
}

export function countEntriesBefore(entries: readonly Entry[], date: CalendarDate): number {
  return dateBisector.left(entries, date);
}

/** Includes the entries on both `startDate` and `endDate`. */
export function getEntriesBetween(
  entries: readonly Entry[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): Entry[] {
  return entries.slice(dateBisector.left(entries, startDate), dateBisector.right(entries, endDate));
}

export function getDayEntries(entries: readonly Entry[], date: CalendarDate): Entry[] {
  return getEntriesBetween(entries, date, date);
}

export function getMonthEntries(entries: readonly Entry[], month: CalendarMonth): Entry[] {
  return getEntriesBetween(entries, `${month}-01`, `${month}-31`);
}

/** Returns `entries` with the content of each month in `entriesByMonth` replaced. */
export function replaceMonths(
  entries: readonly Entry[],
  entriesByMonth: ReadonlyMap<CalendarMonth, readonly Entry[]>,
): Entry[] {
  const segments: (readonly Entry[])[] = [];
  let startIndex = 0;
  for (const month of [...entriesByMonth.keys()].sort()) {
    segments.push(entries.slice(startIndex, dateBisector.left(entries, `${month}-01`)));
    segments.push(entriesByMonth.get(month) ?? []);
    startIndex = dateBisector.right(entries, `${month}-31`);
  }
  return ([] as Entry[]).concat(...segments, entries.slice(startIndex));
}
