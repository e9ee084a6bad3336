import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { WeightEntry } from '@/lib/diary/types';

import {
  correctState,
  createInitialState,
  predictState,
  smoothState,
  type Estimate,
  type FilterState,
} from './kalmanFilter';
import { createReadings, isPlausibleChange, type Reading } from './readings';

/** Entries further back change the trend by less than its displayed precision. */
const WARM_UP_ENTRY_COUNT = 200;

export interface TrendPoint {
  measuredAt: CalendarDate;
  trendWeightKg: number;
}

interface FilterStep {
  reading: Reading;
  state: FilterState;
  /** True if the filter restarts here, because the weight has really moved to another level. */
  isRestart: boolean;
}

/** Returns true for an implausibly large change that the next reading confirms. */
function isLevelShift(previous: Reading, reading: Reading, next: Reading | undefined): boolean {
  return (
    !reading.isOutlier &&
    !isPlausibleChange(previous, reading) &&
    next !== undefined &&
    isPlausibleChange(reading, next)
  );
}

function filterForward(readings: Reading[]): FilterStep[] {
  const firstInlier = readings.find((reading) => !reading.isOutlier);
  const steps: FilterStep[] = [];
  let lastInlier: Reading | undefined;

  for (const [index, reading] of readings.entries()) {
    const previousStep = steps.at(-1);
    if (!previousStep || !lastInlier) {
      steps.push({
        reading,
        state: createInitialState((firstInlier ?? reading).weightKg),
        isRestart: true,
      });
    } else if (isLevelShift(lastInlier, reading, readings[index + 1])) {
      steps.push({ reading, state: createInitialState(reading.weightKg), isRestart: true });
    } else {
      const prediction = predictState(
        previousStep.state,
        reading.epochDay - previousStep.reading.epochDay,
      );
      steps.push({
        reading,
        state: reading.isOutlier ? prediction : correctState(prediction, reading.weightKg),
        isRestart: false,
      });
    }
    if (!reading.isOutlier) lastInlier = reading;
  }
  return steps;
}

/** Returns one trend point per entry, oldest first. docs/methods.md describes the method. */
export function calculateWeightTrend(entries: readonly WeightEntry[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  let later: { epochDay: number; estimate: Estimate } | null = null;

  for (const { reading, state, isRestart } of filterForward(createReadings(entries)).reverse()) {
    const { measuredAt, epochDay } = reading;
    const estimate: Estimate = later
      ? smoothState(state, later.epochDay - epochDay, later.estimate)
      : state;
    points.push({ measuredAt, trendWeightKg: estimate.level });
    later = isRestart ? null : { epochDay, estimate };
  }
  return points.reverse();
}

/** Returns the trend of `entries` (oldest first) from `startIndex`, at a cost independent of older entries. */
export function calculateRecentTrend(
  entries: readonly WeightEntry[],
  startIndex: number,
): TrendPoint[] {
  const warmUpCount = Math.min(startIndex, WARM_UP_ENTRY_COUNT);
  return calculateWeightTrend(entries.slice(startIndex - warmUpCount)).slice(warmUpCount);
}
