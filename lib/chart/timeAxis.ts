import { range } from 'd3-array';

import { DAYS_PER_MONTH, getBirthday } from '@/lib/dates/age';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getEpochDay,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import { MIN_ADULT_AGE_YEARS } from '@/lib/diary/profileRules';
import { formatDate } from '@/lib/format/dateFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { isInRange, type Range } from '@/lib/math/range';

import type { Axis } from './chartModel';

const MAX_TICK_COUNT = 5;
const MAX_DAYS_WITH_DAY_TICKS = 62;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];
const LARGEST_MONTH_STEP = 300;

interface DateTick {
  date: CalendarDate;
  label: string;
}

function createAxis(dateRange: Range<CalendarDate>, candidates: DateTick[]): Axis {
  return {
    range: { min: getEpochDay(dateRange.min), max: getEpochDay(dateRange.max) },
    ticks: candidates
      .filter(({ date }) => isInRange(date, dateRange))
      .map(({ date, label }) => ({ value: getEpochDay(date), label })),
  };
}

function chooseMonthStep({ min, max }: Range<CalendarDate>): number {
  const monthCount = countDaysBetween(min, max) / DAYS_PER_MONTH;
  return MONTH_STEPS.find((step) => monthCount / step <= MAX_TICK_COUNT) ?? LARGEST_MONTH_STEP;
}

/** Returns an axis proportional to time, with ticks on round days, months or years. */
export function createDateAxis(dateRange: Range<CalendarDate>, locale: DeviceLocale): Axis {
  const dayCount = countDaysBetween(dateRange.min, dateRange.max);
  if (dayCount <= MAX_DAYS_WITH_DAY_TICKS) {
    const tickDays = dayCount / 7 <= MAX_TICK_COUNT ? ['01', '08', '15', '22'] : ['01', '15'];
    const dates = range(dayCount + 1)
      .map((offset) => addCalendarDays(dateRange.min, offset))
      .filter((date) => tickDays.includes(date.slice(8)));
    return createAxis(
      dateRange,
      dates.map((date) => ({ date, label: formatDate(date, 'dayMonth', locale) })),
    );
  }

  // Months are counted from January 2000, so that multiples of a step are round months and years.
  const step = chooseMonthStep(dateRange);
  const countSteps = (date: CalendarDate): number =>
    countDaysBetween('2000-01-01', date) / DAYS_PER_MONTH / step;
  const dates = range(Math.floor(countSteps(dateRange.min)), countSteps(dateRange.max) + 1).map(
    (index) => addCalendarMonths('2000-01-01', index * step),
  );
  return createAxis(
    dateRange,
    dates.map((date) => ({
      date,
      label: date.endsWith('-01-01') ? date.slice(0, 4) : formatDate(date, 'shortMonth', locale),
    })),
  );
}

/** Labels birthdays if `dateRange` spans more than two years, and dates otherwise. */
export function createAgeAxis(
  dateRange: Range<CalendarDate>,
  birthDate: CalendarDate,
  locale: DeviceLocale,
): Axis {
  const stepYears = chooseMonthStep(dateRange) / 12;
  if (stepYears < 1) return createDateAxis(dateRange, locale);
  const ticks = range(0, MIN_ADULT_AGE_YEARS + 1, stepYears).map((ageYears) => ({
    date: getBirthday(birthDate, ageYears),
    label: `${ageYears} y`,
  }));
  return createAxis(dateRange, ticks);
}
