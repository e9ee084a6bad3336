import type { ProgressListener } from '@/lib/async/batches';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { EntryError } from '@/lib/diary/entryRules';
import type { ProfileDetails } from '@/lib/diary/types';
import type { Unit } from '@/lib/units/units';

import type { Answers, OptionName, Question } from './questions';

export const MAX_FILE_BYTES = 10_000_000;
export const MAX_DATA_ROWS = 50_000;

/** A row with at least one value. Its cells are trimmed. */
export interface CsvRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export type CsvProfile = Omit<ProfileDetails, 'isDeviceOwner'>;

export interface ParsedRow {
  lineNumber: number;
  measuredAt: CalendarDate;
  /** Orders the readings of one day; 0 if the file gives no time. */
  secondOfDay: number;
  weightKg: number;
  heightCm?: number;
  profile?: CsvProfile;
}

export type SkipReason =
  | EntryError
  | 'missingDate'
  | 'missingWeight'
  | 'missingHeight'
  | 'invalidWeight'
  | 'invalidHeight'
  | 'invalidProfile'
  | 'extraCells'
  | 'markedDeleted'
  | 'otherMetric'
  | 'otherTable';

export interface RowProblem {
  reason: SkipReason;
  /** The value that caused the problem. */
  text?: string;
  /** The unit in which to state a limit. */
  unit?: Unit;
}

export interface SkippedRow extends RowProblem {
  lineNumber: number;
}

export interface ParseOptions extends Answers {
  currentDate: CalendarDate;
  onProgress?: ProgressListener;
}

export interface ParsedCsv {
  status: 'parsed';
  /** Oldest first. */
  rows: ParsedRow[];
  skippedRows: SkippedRow[];
  /** The profiles that the file describes; empty if it has no profile columns. */
  profiles: CsvProfile[];
  /** The questions that the options answered. */
  questions: Question[];
}

export interface AmbiguousCsv {
  status: 'ambiguous';
  requiredOptions: OptionName[];
  /** Both the open and the answered questions. */
  questions: Question[];
}

export interface RejectedCsv {
  status: 'rejected';
  reason:
    | 'fileTooLarge'
    | 'tooManyRows'
    | 'notUtf8Text'
    | 'unclosedQuote'
    | 'noRows'
    | 'noDates'
    | 'noWeights'
    | 'noValidRows';
  lineNumber?: number;
  firstProblem?: RowProblem;
}

export type ParseResult = ParsedCsv | AmbiguousCsv | RejectedCsv;
