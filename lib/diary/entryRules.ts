import { sum } from 'd3-array';

import { isCalendarDate, type CalendarDate, type CalendarMonth } from '@/lib/dates/calendarDate';
import { isInRange, type Range } from '@/lib/math/range';
import { roundHalfUp } from '@/lib/math/rounding';
import { HEIGHT_LIMITS_CM, WEIGHT_LIMITS_KG } from '@/lib/units/limits';

import { getDayEntries } from './entryList';
import { getEntryDateRange, type AgeDetails } from './profileRules';
import type { Entry, Measurement, ProfileWithEntries, WeightEntry } from './types';

export const MAX_ENTRIES_PER_DAY = 50;
export const MAX_TOTAL_ENTRIES = 50_000;

export type EntryError =
  | 'invalidDate'
  | 'futureDate'
  | 'outsideAgeRange'
  | 'weightOutOfRange'
  | 'heightOutOfRange'
  | 'unreadableData'
  | 'dayLimitReached';

export interface EntryDestination {
  profile: AgeDetails;
  /** The profile's existing entries, oldest first. */
  entries: readonly Entry[];
  unreadableMonths?: readonly CalendarMonth[];
  currentDate: CalendarDate;
}

export interface MeasurementPartition<Item extends Measurement> {
  accepted: Item[];
  duplicates: Item[];
  rejected: { measurement: Item; error: EntryError }[];
}

export function exceedsTotalLimit(
  diaries: readonly ProfileWithEntries[],
  addedCount: number,
): boolean {
  return sum(diaries, (diary) => diary.entries.length) + addedCount > MAX_TOTAL_ENTRIES;
}

/** The one duplicate rule for manual, CSV and Health entries: same date, same weight to 0.01 kg. */
export function isDuplicate(first: WeightEntry, second: WeightEntry): boolean {
  return (
    first.measuredAt === second.measuredAt &&
    roundHalfUp(first.weightKg, 2) === roundHalfUp(second.weightKg, 2)
  );
}

export function findDuplicateEntry(
  entries: readonly Entry[],
  measurement: WeightEntry,
): Entry | undefined {
  const dayEntries = getDayEntries(entries, measurement.measuredAt);
  return dayEntries.find((entry) => isDuplicate(entry, measurement));
}

export function findDateError(
  measuredAt: CalendarDate,
  dateRange: Range<CalendarDate>,
  currentDate: CalendarDate,
): EntryError | null {
  if (!isCalendarDate(measuredAt)) return 'invalidDate';
  if (measuredAt > currentDate) return 'futureDate';
  return isInRange(measuredAt, dateRange) ? null : 'outsideAgeRange';
}

function findValueError({ weightKg, heightCm }: Measurement): EntryError | null {
  if (!isInRange(weightKg, WEIGHT_LIMITS_KG)) return 'weightOutOfRange';
  if (!isInRange(heightCm, HEIGHT_LIMITS_CM)) return 'heightOutOfRange';
  return null;
}

/**
 * Applies the rules that every new entry passes, whatever its source. Each measurement is compared
 * with the existing entries and with the measurements accepted before it.
 */
export function partitionMeasurements<Item extends Measurement>(
  measurements: readonly Item[],
  { profile, entries, unreadableMonths = [], currentDate }: EntryDestination,
): MeasurementPartition<Item> {
  const dateRange = getEntryDateRange(profile, currentDate);
  const partition: MeasurementPartition<Item> = { accepted: [], duplicates: [], rejected: [] };
  const measurementsByDate = new Map<CalendarDate, Measurement[]>();

  for (const measurement of measurements) {
    const { measuredAt } = measurement;
    const dayMeasurements =
      measurementsByDate.get(measuredAt) ?? getDayEntries(entries, measuredAt);
    const error = findDateError(measuredAt, dateRange, currentDate) ?? findValueError(measurement);
    if (error) {
      partition.rejected.push({ measurement, error });
    } else if (unreadableMonths.some((month) => measuredAt.startsWith(month))) {
      partition.rejected.push({ measurement, error: 'unreadableData' });
    } else if (dayMeasurements.some((other) => isDuplicate(other, measurement))) {
      partition.duplicates.push(measurement);
    } else if (dayMeasurements.length >= MAX_ENTRIES_PER_DAY) {
      partition.rejected.push({ measurement, error: 'dayLimitReached' });
    } else {
      partition.accepted.push(measurement);
      dayMeasurements.push(measurement);
      measurementsByDate.set(measuredAt, dayMeasurements);
    }
  }
  return partition;
}

/** Returns the entries whose date does not fit the age range of `profile`. */
export function findEntriesOutsideAgeRange(
  entries: readonly Entry[],
  profile: AgeDetails,
): Entry[] {
  const latestEntry = entries.at(-1);
  if (!latestEntry) return [];
  // The range ends at the latest entry, which can be after the current date following westward travel.
  const dateRange = getEntryDateRange(profile, latestEntry.measuredAt);
  return entries.filter((entry) => !isInRange(entry.measuredAt, dateRange));
}
