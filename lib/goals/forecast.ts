import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
} from '@/lib/dates/calendarDate';
import type { WeightEntry } from '@/lib/diary/types';
import type { Range } from '@/lib/math/range';
import { calculateWeeklyRate, MAX_GAP_DAYS } from '@/lib/trend/weeklyRate';

export const MIN_FORECAST_DAY_COUNT = 8;
export const MIN_FORECAST_SPAN_DAYS = 14;
const MIN_WEEKLY_RATE_KG = 0.05;
/** Even a perfectly steady pace is assumed to vary by this fraction in the future. */
const MIN_RATE_UNCERTAINTY = 0.2;
const MAX_FORECAST_DAYS = 730;

export type Forecast =
  | { status: 'projected'; months: Range<CalendarMonth>; weeklyRateKg: number }
  | {
      status:
        'tooFewEntries' | 'noRecentEntries' | 'noClearDirection' | 'movingAway' | 'tooDistant';
    };

/** Projects when the trend will have changed by `remainingKg`, which is negative for a loss. */
export function forecastGoal(
  entries: readonly WeightEntry[],
  remainingKg: number,
  currentDate: CalendarDate,
): Forecast {
  const rate = calculateWeeklyRate(entries);
  const latestDate = entries.at(-1)?.measuredAt ?? currentDate;
  const elapsedDays = countDaysBetween(latestDate, currentDate);
  if (elapsedDays > MAX_GAP_DAYS) return { status: 'noRecentEntries' };
  if (!rate || rate.dayCount < MIN_FORECAST_DAY_COUNT || rate.spanDays < MIN_FORECAST_SPAN_DAYS) {
    return { status: 'tooFewEntries' };
  }

  const isClear = rate.lowerRateKg >= MIN_WEEKLY_RATE_KG || rate.upperRateKg <= -MIN_WEEKLY_RATE_KG;
  const paceKg = Math.abs(rate.rateKg);
  if (!isClear) return { status: 'noClearDirection' };
  if (rate.rateKg * remainingKg < 0) return { status: 'movingAway' };

  const countDaysAtPace = (weeklyPaceKg: number): number =>
    Math.round((7 * Math.abs(remainingKg)) / weeklyPaceKg);
  if (countDaysAtPace(paceKg) > MAX_FORECAST_DAYS) return { status: 'tooDistant' };

  const pacesKg = [
    rate.lowerRateKg,
    rate.upperRateKg,
    paceKg * (1 - MIN_RATE_UNCERTAINTY),
    paceKg * (1 + MIN_RATE_UNCERTAINTY),
  ].map(Math.abs);
  const getDateAtPace = (weeklyPaceKg: number): CalendarDate =>
    addCalendarDays(latestDate, Math.max(countDaysAtPace(weeklyPaceKg), elapsedDays));
  const earliestDate = getDateAtPace(Math.max(...pacesKg));
  const firstMonth = getCalendarMonth(earliestDate);
  const lastMonth = getCalendarMonth(getDateAtPace(Math.min(...pacesKg)));
  const nextMonth = getCalendarMonth(addCalendarMonths(earliestDate, 1));
  return {
    status: 'projected',
    months: { min: firstMonth, max: lastMonth > firstMonth ? lastMonth : nextMonth },
    weeklyRateKg: rate.rateKg,
  };
}
