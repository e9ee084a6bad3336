import { getEpochDay } from '@/lib/dates/calendarDate';
import type { WeightEntry } from '@/lib/diary/types';

export interface Reading extends WeightEntry {
  epochDay: number;
  /** True if the weight is implausible beside most of its neighbours, as after a typing error. */
  isOutlier: boolean;
}

type TimedWeight = Pick<Reading, 'epochDay' | 'weightKg'>;

const MAX_SAME_DAY_CHANGE_KG = 4;
const MAX_DAILY_CHANGE_KG = 0.15;
const NEIGHBOR_COUNT = 4;

export function isPlausibleChange(first: TimedWeight, second: TimedWeight): boolean {
  const maxChangeKg =
    MAX_SAME_DAY_CHANGE_KG + MAX_DAILY_CHANGE_KG * Math.abs(second.epochDay - first.epochDay);
  return Math.abs(second.weightKg - first.weightKg) <= maxChangeKg;
}

/** Returns one reading per entry, oldest first. */
export function createReadings(entries: readonly WeightEntry[]): Reading[] {
  const readings = entries
    .map(({ measuredAt, weightKg }) => ({
      measuredAt,
      weightKg,
      epochDay: getEpochDay(measuredAt),
      isOutlier: false,
    }))
    .sort((first, second) => first.epochDay - second.epochDay);

  readings.forEach((reading, index) => {
    const startIndex = Math.max(
      Math.min(index - NEIGHBOR_COUNT / 2, readings.length - NEIGHBOR_COUNT - 1),
      0,
    );
    const neighborhood = readings.slice(startIndex, startIndex + NEIGHBOR_COUNT + 1);
    const conflictCount = neighborhood.filter(
      (neighbor) => !isPlausibleChange(neighbor, reading),
    ).length;
    reading.isOutlier = conflictCount > neighborhood.length / 2;
  });
  return readings;
}
