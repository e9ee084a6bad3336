import type { CalendarDate } from '@/lib/dates/calendarDate';

/** Every ASCII character but letters and digits, among them all that a path or URI treats specially. */
const UNSAFE_CHARACTERS_PATTERN = /[^a-zA-Z0-9\u00c0-\uffff]+/;

/** Returns, for example, "stonecrop-Sam-2027-01-08.csv". */
export function createFileName(
  subject: string,
  date: CalendarDate,
  extension: 'csv' | 'pdf',
): string {
  const words = subject.split(UNSAFE_CHARACTERS_PATTERN).filter(Boolean);
  return `${['stonecrop', ...words, date].join('-')}.${extension}`;
}
