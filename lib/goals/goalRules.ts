import { classifyAdultBmi } from '@/lib/bmi/adultBmi';
import { calculateBmi } from '@/lib/bmi/bmi';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Entry, Goal } from '@/lib/diary/types';

/** A target closer than this to the start weight is a goal to maintain it. */
const MAINTENANCE_THRESHOLD_KG = 0.25;

export type GoalTarget = Pick<Goal, 'targetWeightKg' | 'targetDate'>;

/** Returns -1 for a loss, 1 for a gain and 0 for maintenance. */
export function getGoalDirection(startWeightKg: number, targetWeightKg: number): number {
  const differenceKg = targetWeightKg - startWeightKg;
  return Math.abs(differenceKg) < MAINTENANCE_THRESHOLD_KG ? 0 : Math.sign(differenceKg);
}

/** Returns true for a target that is both underweight and below the current weight. */
export function isTargetTooLow(targetWeightKg: number, latestEntry: Entry): boolean {
  return (
    targetWeightKg < latestEntry.weightKg &&
    classifyAdultBmi(calculateBmi(targetWeightKg, latestEntry.heightCm)) === 'underweight'
  );
}

/** An edited goal keeps its start, unless the new target lies in another direction from the current weight. */
export function createGoal(
  target: GoalTarget,
  latestEntry: Entry,
  previousGoal: Goal | null,
  currentDate: CalendarDate,
): Goal {
  const { targetWeightKg } = target;
  const keepsStart =
    previousGoal &&
    (previousGoal.targetWeightKg === targetWeightKg ||
      getGoalDirection(previousGoal.startWeightKg, targetWeightKg) ===
        getGoalDirection(latestEntry.weightKg, targetWeightKg));
  return keepsStart
    ? { ...previousGoal, ...target }
    : {
        ...target,
        profileId: latestEntry.profileId,
        startWeightKg: latestEntry.weightKg,
        startDate: currentDate,
      };
}
