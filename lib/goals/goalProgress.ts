import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Goal, WeightEntry } from '@/lib/diary/types';
import { clampToRange } from '@/lib/math/range';
import { calculateRecentTrend } from '@/lib/trend/weightTrend';
import { getDisplayDifference, type WeightUnit } from '@/lib/units/units';

import { getGoalDirection } from './goalRules';

/** A goal is reached when the latest entry or the trend is at the target and the other is this close. */
const REACHED_TOLERANCE_KG = 0.5;
const MAINTENANCE_TOLERANCE_KG = 1;

export interface GoalProgress {
  status: 'inProgress' | 'reached' | 'maintaining' | 'offTarget';
  trendWeightKg: number;
  /** The displayed distance from the latest entry to the target, in kg or lb. */
  remainingDisplayValue: number;
  /** In [0, 1]. */
  completedFraction: number;
  /** The days until the target date: negative once it has passed, and null without one. */
  remainingDays: number | null;
}

/** `entries` is oldest first. */
export function calculateGoalProgress(
  goal: Goal,
  entries: readonly WeightEntry[],
  unit: WeightUnit,
  currentDate: CalendarDate,
): GoalProgress {
  const { startWeightKg, targetWeightKg, targetDate } = goal;
  const latestWeightKg = entries.at(-1)?.weightKg ?? startWeightKg;
  const trendWeightKg =
    calculateRecentTrend(entries, entries.length - 1).at(-1)?.trendWeightKg ?? startWeightKg;
  const remainingDays = targetDate === null ? null : countDaysBetween(currentDate, targetDate);
  const displayDifference = getDisplayDifference(targetWeightKg, latestWeightKg, unit);
  const direction = getGoalDirection(startWeightKg, targetWeightKg);
  const sharedFields = { trendWeightKg, remainingDays };

  if (direction === 0) {
    const distanceKg = Math.abs(targetWeightKg - trendWeightKg);
    return {
      ...sharedFields,
      status: distanceKg <= MAINTENANCE_TOLERANCE_KG ? 'maintaining' : 'offTarget',
      remainingDisplayValue: Math.abs(displayDifference),
      completedFraction: Math.min(MAINTENANCE_TOLERANCE_KG / distanceKg, 1),
    };
  }

  const remainingDisplayValue = Math.max(direction * displayDifference, 0);
  const trendRemainingKg = direction * (targetWeightKg - trendWeightKg);
  const latestRemainingKg =
    remainingDisplayValue === 0 ? 0 : Math.abs(targetWeightKg - latestWeightKg);
  const isReached =
    Math.min(latestRemainingKg, trendRemainingKg) <= 0 &&
    Math.max(latestRemainingKg, trendRemainingKg) <= REACHED_TOLERANCE_KG;
  const coveredFraction = (latestWeightKg - startWeightKg) / (targetWeightKg - startWeightKg);
  return {
    ...sharedFields,
    status: isReached ? 'reached' : 'inProgress',
    remainingDisplayValue,
    completedFraction: isReached ? 1 : clampToRange(coveredFraction, { min: 0, max: 1 }),
  };
}
