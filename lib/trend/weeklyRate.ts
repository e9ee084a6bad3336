import { flatRollup, mean, quantileSorted } from 'd3-array';

import type { WeightEntry } from '@/lib/diary/types';

import { createReadings } from './readings';

const WINDOW_DAYS = 42;
/** With sparse entries the window extends to this many measured days, but not across a long gap. */
const PREFERRED_DAY_COUNT = 9;
const MAX_WINDOW_DAYS = 120;
export const MAX_GAP_DAYS = 45;
const MIN_DAY_COUNT = 3;
const MIN_SPAN_DAYS = 7;
/** Bounds the work for a long diary; the window holds more only above 12 entries a day. */
const MAX_ENTRY_COUNT = 500;
const Z_SCORE_90_PERCENT = 1.645;

/** Rates are in kg per week, negative for a loss. */
export interface WeeklyRate {
  rateKg: number;
  /** The ends of the 90% confidence interval. */
  lowerRateKg: number;
  upperRateKg: number;
  dayCount: number;
  spanDays: number;
}

interface DailyWeight {
  epochDay: number;
  weightKg: number;
}

/** Returns the mean weight of each recent day, newest first, without outliers. */
function getRecentDays(entries: readonly WeightEntry[]): DailyWeight[] {
  const inliers = createReadings(entries.slice(-MAX_ENTRY_COUNT)).filter(
    (reading) => !reading.isOutlier,
  );
  const dailyMeans = flatRollup(
    inliers,
    (readings) => mean(readings, ({ weightKg }) => weightKg) ?? 0,
    ({ epochDay }) => epochDay,
  );
  const days: DailyWeight[] = [];
  for (const [epochDay, weightKg] of dailyMeans.reverse()) {
    const ageDays = (days[0]?.epochDay ?? epochDay) - epochDay;
    const gapDays = (days.at(-1)?.epochDay ?? epochDay) - epochDay;
    const windowDays = days.length < PREFERRED_DAY_COUNT ? MAX_WINDOW_DAYS : WINDOW_DAYS;
    if (gapDays > MAX_GAP_DAYS || ageDays > windowDays) break;
    days.push({ epochDay, weightKg });
  }
  return days;
}

/** Returns the Theil-Sen slope of the recent `entries` (oldest first), or null if there are too few. */
export function calculateWeeklyRate(entries: readonly WeightEntry[]): WeeklyRate | null {
  const days = getRecentDays(entries);
  const dayCount = days.length;
  const spanDays = (days[0]?.epochDay ?? 0) - (days.at(-1)?.epochDay ?? 0);
  if (dayCount < MIN_DAY_COUNT || spanDays < MIN_SPAN_DAYS) return null;

  const pairRates = days
    .flatMap((later, index) =>
      days
        .slice(index + 1)
        .map(
          (earlier) =>
            (7 * (later.weightKg - earlier.weightKg)) / (later.epochDay - earlier.epochDay),
        ),
    )
    .sort((first, second) => first - second);
  // Sen's interval: the ranks follow from the variance of Kendall's statistic.
  const rankSpread =
    Z_SCORE_90_PERCENT * Math.sqrt((dayCount * (dayCount - 1) * (2 * dayCount + 5)) / 18);
  const lowerIndex = Math.max(Math.round((pairRates.length - rankSpread) / 2), 0);
  return {
    rateKg: quantileSorted(pairRates, 0.5) ?? 0,
    lowerRateKg: pairRates[lowerIndex] ?? 0,
    upperRateKg: pairRates.at(-1 - lowerIndex) ?? 0,
    dayCount,
    spanDays,
  };
}
