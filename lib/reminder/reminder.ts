import { getISODay } from 'date-fns/getISODay';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export interface ReminderSchedule {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export interface Reminder extends ReminderSchedule {
  enabled: boolean;
  notificationId: string | null;
}

export const DEFAULT_REMINDER: Reminder = {
  enabled: false,
  weekday: 1,
  hour: 8,
  minute: 0,
  notificationId: null,
};

/** Counts calendar days rather than hours, so that the local time holds across a clock change. */
export function getNextOccurrence(
  { weekday, hour, minute }: ReminderSchedule,
  currentTime: Date,
): Date {
  const getOccurrenceAfter = (dayCount: number): Date =>
    new Date(
      currentTime.getFullYear(),
      currentTime.getMonth(),
      currentTime.getDate() + dayCount,
      hour,
      minute,
    );
  const dayCount = (weekday - getISODay(currentTime) + 7) % 7;
  const occurrence = getOccurrenceAfter(dayCount);
  return occurrence > currentTime ? occurrence : getOccurrenceAfter(dayCount + 7);
}
