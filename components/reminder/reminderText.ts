import { countDaysBetween, getCalendarDate } from '@/lib/dates/calendarDate';
import { formatDate, formatTime } from '@/lib/format/dateFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { getNextOccurrence, WEEKDAY_NAMES, type ReminderSchedule } from '@/lib/reminder/reminder';
import type { ReminderState } from '@/stores/reminderStore';

const UPCOMING_DAY_NAMES = ['today', 'tomorrow'];

function getWeekdayName({ weekday }: ReminderSchedule): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

export function describeNextOccurrence(
  schedule: ReminderSchedule,
  currentTime: Date,
  locale: DeviceLocale,
): string {
  const date = getCalendarDate(getNextOccurrence(schedule, currentTime));
  const dayText =
    UPCOMING_DAY_NAMES[countDaysBetween(getCalendarDate(currentTime), date)] ??
    `${getWeekdayName(schedule)}, ${formatDate(date, 'dayMonth', locale)}`;
  return `Next: ${dayText} at ${formatTime(schedule, locale)}`;
}

/** Returns the value of the menu row: "Mon 08:00", "Off" or "Blocked". */
export function summarizeReminder(
  { reminder, permission }: ReminderState,
  locale: DeviceLocale,
): string {
  if (!reminder.enabled) return 'Off';
  return permission === 'denied'
    ? 'Blocked'
    : `${getWeekdayName(reminder).slice(0, 3)} ${formatTime(reminder, locale)}`;
}
