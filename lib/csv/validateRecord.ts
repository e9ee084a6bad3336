import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { DateOrder } from '@/lib/locale/locale';

import type { MeasurementConverter } from './convertMeasurements';
import { resolveDateCell } from './dateOrder';
import type { ProfileReader } from './profileColumns';
import type { CsvRecord } from './readRecords';
import type { ParsedRow, RowProblem } from './types';

/** What was decided for the file as a whole. */
export interface RecordContext {
  currentDate: CalendarDate;
  dateOrder: DateOrder;
  convertWeight: MeasurementConverter;
  convertHeight: MeasurementConverter;
  profileReader: ProfileReader | null;
}

/** Returns null for the row with which an export lists a profile that has no entries. */
export function validateRecord(
  { row, dateText, dateCell, weightText, heightText }: CsvRecord,
  { currentDate, dateOrder, convertWeight, convertHeight, profileReader }: RecordContext,
): ParsedRow | RowProblem | null {
  const profile = profileReader?.readProfile(row);
  if (profile === null) return { reason: 'invalidProfile' };
  if (profile && !dateText && !weightText) return null;

  if (!dateText) return { reason: 'missingDate' };
  const dateTime = dateCell && resolveDateCell(dateCell, dateOrder, currentDate);
  if (!dateTime) return { reason: 'invalidDate', text: dateText };
  if (dateTime.date > currentDate) return { reason: 'futureDate', text: dateText };

  if (!weightText) return { reason: 'missingWeight' };
  const weightKg = convertWeight(weightText);
  if (typeof weightKg === 'object') return weightKg;
  const heightCm = heightText ? convertHeight(heightText) : undefined;
  if (typeof heightCm === 'object') return heightCm;

  return {
    lineNumber: row.lineNumber,
    measuredAt: dateTime.date,
    secondOfDay: dateTime.secondOfDay,
    weightKg,
    heightCm,
    profile,
  };
}
