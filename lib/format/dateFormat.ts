import { format } from 'date-fns/format';

import { getAgeYears, getMonthsSinceBirthday } from '@/lib/dates/age';
import { countDaysBetween, getLocalNoon, type CalendarDate } from '@/lib/dates/calendarDate';
import type { DateOrder, DeviceLocale } from '@/lib/locale/locale';
import type { Range } from '@/lib/math/range';

import { formatCount } from './numberFormat';

const DATE_PATTERNS = {
  long: { dmy: 'd MMMM yyyy', mdy: 'MMMM d, yyyy', ymd: 'yyyy MMMM d' },
  medium: { dmy: 'd MMM yyyy', mdy: 'MMM d, yyyy', ymd: 'yyyy MMM d' },
  dayMonth: { dmy: 'd MMM', mdy: 'MMM d', ymd: 'MMM d' },
  month: { dmy: 'MMMM', mdy: 'MMMM', ymd: 'MMMM' },
  shortMonth: { dmy: 'MMM', mdy: 'MMM', ymd: 'MMM' },
  monthYear: { dmy: 'MMMM yyyy', mdy: 'MMMM yyyy', ymd: 'yyyy MMMM' },
} satisfies Record<string, Record<DateOrder, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];
const MAX_AGE_YEARS_WITH_MONTHS = 4;

export function formatDate(date: CalendarDate, style: DateStyle, locale: DeviceLocale): string {
  return format(getLocalNoon(date), DATE_PATTERNS[style][locale.dateOrder]);
}

export function formatWeekday(date: CalendarDate): string {
  return format(getLocalNoon(date), 'EEE');
}

/** Omits the year if it is the year of `currentDate`. */
export function formatShortDate(
  date: CalendarDate,
  currentDate: CalendarDate,
  locale: DeviceLocale,
): string {
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'dayMonth' : 'medium', locale);
}

/** Returns "Today", "Yesterday", or undefined for any other day. */
export function getRelativeDayName(
  date: CalendarDate,
  currentDate: CalendarDate,
): string | undefined {
  return RELATIVE_DAY_NAMES[countDaysBetween(date, currentDate)];
}

/** Returns "37 years", or for a young child "3 years 4 months". */
export function formatAge(
  birthDate: CalendarDate,
  date: CalendarDate,
  locale: DeviceLocale,
): string {
  const yearCount = getAgeYears(birthDate, date);
  const monthCount = getMonthsSinceBirthday(birthDate, date);
  const yearsText = formatCount(yearCount, 'year', 'years', locale);
  const monthsText = formatCount(monthCount, 'month', 'months', locale);
  if (yearCount === 0) return monthsText;
  return yearCount > MAX_AGE_YEARS_WITH_MONTHS || monthCount === 0
    ? yearsText
    : `${yearsText} ${monthsText}`;
}

export function formatDateRange({ min, max }: Range<CalendarDate>, locale: DeviceLocale): string {
  const endText = formatDate(max, 'medium', locale);
  return min === max ? endText : `${formatShortDate(min, max, locale)} – ${endText}`;
}

export function formatTime(
  { hour, minute }: { hour: number; minute: number },
  locale: DeviceLocale,
): string {
  return format(new Date(2000, 0, 1, hour, minute), locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
}
