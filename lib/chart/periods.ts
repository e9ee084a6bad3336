import { addCalendarMonths, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Entry } from '@/lib/diary/types';
import type { Range } from '@/lib/math/range';

export type Period = '1M' | '3M' | '1Y' | 'All';

/** "All" covers at least one month. */
const PERIOD_MONTHS: Record<Period, number> = { '1M': 1, '3M': 3, '1Y': 12, All: 1 };

export function getPeriodRange(
  period: Period,
  entries: readonly Entry[],
  currentDate: CalendarDate,
): Range<CalendarDate> {
  const startDate = addCalendarMonths(currentDate, -PERIOD_MONTHS[period]);
  const firstDate = entries[0]?.measuredAt ?? startDate;
  // After westward travel the latest entry can be dated tomorrow.
  const lastDate = entries.at(-1)?.measuredAt ?? currentDate;
  return {
    min: period === 'All' && firstDate < startDate ? firstDate : startDate,
    max: lastDate > currentDate ? lastDate : currentDate,
  };
}
