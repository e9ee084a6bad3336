import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';

import { getCalendarDate, getLocalNoon, type CalendarDate } from '@/lib/dates/calendarDate';
import { clampToRange, type Range } from '@/lib/math/range';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

interface DateFieldProps extends Omit<DateTimeFieldProps, 'request' | 'onChange'> {
  mode?: 'date' | 'distantDate';
  value: CalendarDate;
  range: Range<CalendarDate>;
  onChange: (value: CalendarDate) => void;
}

/** Converts between calendar dates and the local instants that the native pickers use. */
export function DateField({
  mode = 'date',
  value,
  range,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const instantRange = {
    min: startOfDay(getLocalNoon(range.min)),
    max: endOfDay(getLocalNoon(range.max)),
  };
  return (
    <DateTimeField
      {...fieldProps}
      request={{ mode, value: getLocalNoon(clampToRange(value, range)), range: instantRange }}
      onChange={(instant) => onChange(getCalendarDate(instant))}
    />
  );
}
