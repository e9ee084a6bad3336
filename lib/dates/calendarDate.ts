import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

/** A day as `YYYY-MM-DD`, with no time zone. String order is chronological order. */
export type CalendarDate = string;

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function splitCalendarDate(date: CalendarDate): { year: number; monthIndex: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    monthIndex: Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const { year, monthIndex, day } = splitCalendarDate(text);
  return isExists(year, monthIndex, day);
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function getCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns noon rather than midnight, which a daylight saving change can skip. */
export function getLocalNoon(date: CalendarDate): Date {
  const { year, monthIndex, day } = splitCalendarDate(date);
  return new Date(year, monthIndex, day, 12);
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Returns the days since 1970-01-01. `Date.parse` reads a date-only string as UTC in every zone. */
export function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(getLocalNoon(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getCalendarDate(addMonths(getLocalNoon(date), monthCount));
}
