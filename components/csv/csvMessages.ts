import type { Message } from '@/components/ui/InfoRow';
import {
  MAX_DATA_ROWS,
  MAX_FILE_BYTES,
  type RejectedCsv,
  type RowProblem,
  type SkipReason,
} from '@/lib/csv/types';
import { MAX_ENTRIES_PER_DAY } from '@/lib/diary/entryRules';
import { formatMeasurementRange } from '@/lib/format/measurementFormat';
import { formatNumber } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { getMetricLimits } from '@/lib/units/limits';

const MAX_QUOTED_LENGTH = 48;
const SPLIT_REMEDY = 'Keep only the dates and weights, or split it into smaller files.';

export function describeRowProblem(
  { reason, text = '', unit }: RowProblem,
  locale: DeviceLocale,
): string {
  const quotedText = `“${text.slice(0, MAX_QUOTED_LENGTH)}”`;
  const limitsText = unit
    ? formatMeasurementRange(getMetricLimits(unit), unit, locale)
    : 'the limits';
  const descriptions: Record<SkipReason, string> = {
    missingDate: 'It has no date.',
    missingWeight: 'It has no weight.',
    missingHeight: 'It has no height, which BMI needs.',
    invalidDate: `${quotedText} isn’t a real date.`,
    invalidWeight: `${quotedText} isn’t a weight.`,
    invalidHeight: `${quotedText} isn’t a height.`,
    invalidProfile:
      'Its profile, kind, sex or birth date isn’t valid. If the name has accents, save the file as CSV UTF-8.',
    futureDate: `${quotedText} is in the future.`,
    outsideAgeRange: `${quotedText} is outside this profile’s ages.`,
    weightOutOfRange: `${quotedText} is outside ${limitsText}.`,
    heightOutOfRange: `${quotedText} is outside ${limitsText}.`,
    dayLimitReached: `That day already has ${MAX_ENTRIES_PER_DAY} entries.`,
    extraCells:
      'It has more values than there are columns. Put quotes around a value with a comma.',
    unreadableData: 'The saved entries of that month can’t be read, so nothing is added to it.',
    markedDeleted: 'The file marks it as deleted.',
    otherMetric: `${quotedText} isn’t body weight.`,
    otherTable: 'It belongs to another table in the file.',
  };
  return descriptions[reason];
}

export function describeRejection(
  { reason, lineNumber = 1, firstProblem }: RejectedCsv,
  locale: DeviceLocale,
): Message {
  const problemText = firstProblem ? describeRowProblem(firstProblem, locale) : '';
  const texts: Record<RejectedCsv['reason'], [title: string, description: string]> = {
    fileTooLarge: [`This file is over ${MAX_FILE_BYTES / 1_000_000} MB`, SPLIT_REMEDY],
    tooManyRows: [
      `This file has over ${formatNumber(MAX_DATA_ROWS, 0, locale)} rows`,
      SPLIT_REMEDY,
    ],
    notUtf8Text: [
      'This isn’t a CSV UTF-8 file',
      'Unzip it if it’s an archive, or open it in a spreadsheet and save it as CSV UTF-8.',
    ],
    unclosedQuote: [
      'A quotation mark isn’t closed',
      `Close or remove the one on line ${lineNumber}, then try again.`,
    ],
    noRows: [
      'This file has no rows',
      'Export it again, and check that the period you choose has weights in it.',
    ],
    noDates: [
      'No dates found',
      'The file needs a column of dates, such as 2026-03-02, and a column of weights.',
    ],
    noWeights: [
      'No weights found',
      'The file needs a column of body weights with a heading such as “Weight (kg)”.',
    ],
    noValidRows: [
      'No rows could be read',
      `Line ${lineNumber}: ${problemText} Correct the file, then try again.`,
    ],
  };
  const [title, description] = texts[reason];
  return { icon: 'document-outline', tone: 'warning', title, description };
}
