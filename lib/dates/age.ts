import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInYears } from 'date-fns/differenceInYears';

import { countDaysBetween, getCalendarDate, getLocalNoon, type CalendarDate } from './calendarDate';

export const DAYS_PER_MONTH = 30.4375;

/** Returns completed years of age. */
export function getAgeYears(birthDate: CalendarDate, date: CalendarDate): number {
  return differenceInYears(getLocalNoon(date), getLocalNoon(birthDate));
}

/** Returns completed months since the last birthday, in [0, 11]. */
export function getMonthsSinceBirthday(birthDate: CalendarDate, date: CalendarDate): number {
  const monthCount = differenceInMonths(getLocalNoon(date), getLocalNoon(birthDate));
  // For a 29 February birth, date-fns completes the twelfth month one day before the year.
  return Math.min(monthCount - 12 * getAgeYears(birthDate, date), 11);
}

/** Returns the fractional age that the CDC table is indexed by. */
export function getExactAgeMonths(birthDate: CalendarDate, date: CalendarDate): number {
  return countDaysBetween(birthDate, date) / DAYS_PER_MONTH;
}

/** Returns the first day at age `ageYears`. A 29 February birthday falls on 1 March in a common year. */
export function getBirthday(birthDate: CalendarDate, ageYears: number): CalendarDate {
  const birthday = getLocalNoon(birthDate);
  birthday.setFullYear(birthday.getFullYear() + ageYears);
  return getCalendarDate(birthday);
}
