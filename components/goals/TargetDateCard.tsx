import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/servicesContext';
import { useCurrentDate } from '@/context/storesContext';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/format/dateFormat';

const DEFAULT_MONTHS_AHEAD = 3;
const MAX_MONTHS_AHEAD = 120;

interface TargetDateCardProps {
  value: CalendarDate | null;
  errorMessage: string | undefined;
  onChange: (value: CalendarDate | null) => void;
}

export function TargetDateCard({ value, errorMessage, onChange }: TargetDateCardProps): ReactNode {
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const defaultDate = addCalendarMonths(currentDate, DEFAULT_MONTHS_AHEAD);
  return (
    <Card>
      <SwitchRow
        label="Aim for a date"
        description="Optional. Shows the weekly pace it would take."
        value={value !== null}
        onChange={(hasDate) => onChange(hasDate ? defaultDate : null)}
      />
      {value !== null && (
        <DateField
          label="Target date"
          icon="calendar-outline"
          value={value}
          valueText={formatDate(value, 'medium', locale)}
          range={{
            min: addCalendarDays(currentDate, 1),
            max: addCalendarMonths(currentDate, MAX_MONTHS_AHEAD),
          }}
          onChange={onChange}
        />
      )}
      <FieldError message={errorMessage} />
    </Card>
  );
}
