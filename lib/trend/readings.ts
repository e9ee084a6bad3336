import { getEpochDay } from '@/lib/dates/calendarDate';
import type { WeightEntry } from '@/lib/diary/types';

export interface Reading extends WeightEntry {
  epochDay: number;
  /** True if the weight is implausible beside its neighbours, as after a typing error. */
  isOutlier: boolean;
}

type TimedWeight = Pick<Reading, 'epochDay' | 'weightKg'>;

const MAX_SAME_DAY_CHANGE_KG = 4;
const MAX_DAILY_CHANGE_FRACTION = 0.0025;
const NEIGHBOR_COUNT = 4;

export function isPlausibleChange(first: TimedWeight, second: TimedWeight): boolean {
  const maxDailyChangeKg = MAX_DAILY_CHANGE_FRACTION * Math.min(first.weightKg, second.weightKg);
  const maxChangeKg =
    MAX_SAME_DAY_CHANGE_KG + maxDailyChangeKg * Math.abs(second.epochDay - first.epochDay);
  return Math.abs(second.weightKg - first.weightKg) <= maxChangeKg;
}

/** Returns true if `reading` lies implausibly far above or below both adjacent readings. */
function isSpike(
  previous: Reading | undefined,
  reading: Reading,
  next: Reading | undefined,
): boolean {
  if (!previous || !next) return false;
  const reversesDirection =
    (reading.weightKg - previous.weightKg) * (next.weightKg - reading.weightKg) < 0;
  return (
    reversesDirection && !isPlausibleChange(previous, reading) && !isPlausibleChange(reading, next)
  );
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
    reading.isOutlier =
      conflictCount > neighborhood.length / 2 ||
      isSpike(readings[index - 1], reading, readings[index + 1]);
  });
  return readings;
}
