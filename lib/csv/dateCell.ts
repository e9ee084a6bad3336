import { millisecondsInDay } from 'date-fns/constants';

import type { DateOrder } from '@/lib/locale/locale';

import { splitTimeSuffix, type TimeOfDay } from './timeCell';
import { normalizeValueText } from './valueText';

/** A date as written in a cell. It has the form of a date, but may not exist. */
export interface DateCell {
  /** Year, month and day, in the order in which they are written. */
  parts: [number, number, number];
  /** Undefined if the spelling leaves the order open, as in 02/03/2026. */
  order: DateOrder | undefined;
  time: TimeOfDay | undefined;
}

const MONTH_PREFIXES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

const DATE_SPELLINGS: { pattern: RegExp; order: DateOrder | undefined }[] = [
  { pattern: /^(\d{4})[-/.年 ] ?(\d{1,2}|[a-z]{3,9})[-/.月 ] ?(\d{1,2})[.日]?$/i, order: 'ymd' },
  { pattern: /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{4}|\d{2})\.?$/, order: undefined },
  { pattern: /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d{2})$/i, order: 'dmy' },
  { pattern: /^([a-z]{3,9})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/i, order: 'mdy' },
  { pattern: /^(19\d{2}|20\d{2})(\d{2})(\d{2})$/, order: 'ymd' },
];

const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;

const SPREADSHEET_SERIAL_OF_EPOCH = 25_569;

function parseDatePart(text = ''): number {
  const value = Number(text);
  return Number.isNaN(value) ? MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 : value;
}

function parseDateCell(text: string): DateCell | null {
  const { dateText, time } = splitTimeSuffix(
    normalizeValueText(text).replace(WEEKDAY_PREFIX_PATTERN, ''),
  );
  for (const { pattern, order } of DATE_SPELLINGS) {
    const match = pattern.exec(dateText);
    if (!match) continue;
    const parts: DateCell['parts'] = [
      parseDatePart(match[1]),
      parseDatePart(match[2]),
      parseDatePart(match[3]),
    ];
    // "12 stone 11" has the form of a date, but no month.
    return parts[order === 'mdy' ? 0 : 1] === 0 ? null : { parts, order, time };
  }
  return null;
}

export function isDateCell(text: string): boolean {
  return parseDateCell(text) !== null;
}

/** Also reads Unix timestamps and spreadsheet serial numbers, for a column that is known to hold dates. */
export function parseDateOrSerialCell(text: string): DateCell | null {
  if (!/^(\d{5}([.,]\d+)?|\d{10}|\d{13})$/.test(text)) return parseDateCell(text);
  const serial = Number(text.replace(',', '.'));
  if (serial < 100_000) {
    // A spreadsheet serial is a local time, so the UTC designator is dropped.
    return parseDateCell(
      new Date((serial - SPREADSHEET_SERIAL_OF_EPOCH) * millisecondsInDay)
        .toISOString()
        .slice(0, -1),
    );
  }
  return parseDateCell(new Date(text.length === 10 ? serial * 1000 : serial).toISOString());
}
