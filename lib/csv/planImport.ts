import { extent, group, sum } from 'd3-array';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import {
  exceedsTotalLimit,
  partitionMeasurements,
  type EntryDestination,
} from '@/lib/diary/entryRules';
import { getEntryDateRange, isSameProfile } from '@/lib/diary/profileRules';
import type { Measurement, ProfileWithEntries } from '@/lib/diary/types';
import { isInRange, type Range } from '@/lib/math/range';

import { compareLineNumbers } from './parseEntriesCsv';
import type { CsvProfile, ParsedRow, ParsedCsv, SkippedRow } from './types';

export interface ImportContext {
  diaries: readonly (ProfileWithEntries & Pick<EntryDestination, 'unreadableMonths'>)[];
  currentDate: CalendarDate;
  /** Receives the rows of a file without profile columns. */
  destination: CsvProfile | undefined;
  /** The height that the user entered for a `destination` that has none. */
  enteredHeightCm: number | null;
  /** Moves an adult's rows from before age 20 to a child profile of the same person. */
  includesChildhood: boolean;
}

/** What an import adds to one profile. */
export interface ProfileImport {
  profile: CsvProfile;
  isNewProfile: boolean;
  measurements: Measurement[];
  duplicateCount: number;
  skippedRows: SkippedRow[];
}

export interface ImportPlan {
  profileImports: ProfileImport[];
  newEntryCount: number;
  newProfileCount: number;
  duplicateCount: number;
  skippedRows: SkippedRow[];
  /** The first and last date of the new entries; null if there are none. */
  dateRange: Range<CalendarDate> | null;
  /** The number of rows that `includesChildhood` moves. */
  childhoodRowCount: number;
  exceedsTotalLimit: boolean;
}

function planProfileImport(
  profile: CsvProfile,
  rows: ParsedRow[],
  context: ImportContext,
): ProfileImport {
  const diary = context.diaries.find((candidate) => isSameProfile(candidate.profile, profile));
  const defaultHeightCm =
    profile.kind === 'adult' ? (diary?.profile.heightCm ?? context.enteredHeightCm) : null;
  const candidates: (Measurement & { lineNumber: number })[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const { lineNumber, measuredAt, weightKg, heightCm = defaultHeightCm } of rows) {
    if (heightCm === null) skippedRows.push({ lineNumber, reason: 'missingHeight' });
    else candidates.push({ lineNumber, measuredAt, weightKg, heightCm });
  }

  const { accepted, duplicates, rejected } = partitionMeasurements(candidates, {
    profile,
    entries: diary?.entries ?? [],
    unreadableMonths: diary?.unreadableMonths,
    currentDate: context.currentDate,
  });
  for (const { measurement, error } of rejected) {
    skippedRows.push({
      lineNumber: measurement.lineNumber,
      reason: error,
      text: measurement.measuredAt,
    });
  }
  return {
    profile,
    isNewProfile: !diary,
    measurements: accepted,
    duplicateCount: duplicates.length,
    skippedRows,
  };
}

/** Returns an adult's rows that a child profile could hold: ages 2 to 19, with their own height. */
function findChildhoodRows(
  profile: CsvProfile,
  rows: ParsedRow[],
  currentDate: CalendarDate,
): Set<ParsedRow> {
  if (profile.kind === 'child') return new Set();
  const childhood = getEntryDateRange({ ...profile, kind: 'child' }, currentDate);
  return new Set(
    rows.filter((row) => row.heightCm !== undefined && isInRange(row.measuredAt, childhood)),
  );
}

/** Computes what importing `parsed` would change. Nothing is written. */
export function planImport(parsed: ParsedCsv, context: ImportContext): ImportPlan {
  const { destination, includesChildhood, currentDate } = context;
  const profiles = parsed.profiles.length === 0 && destination ? [destination] : parsed.profiles;
  const rowsByProfile = group(parsed.rows, (row) => row.profile ?? destination);
  const profileImports: ProfileImport[] = [];
  let childhoodRowCount = 0;

  for (const profile of profiles) {
    const rows = rowsByProfile.get(profile) ?? [];
    const childhoodRows = findChildhoodRows(profile, rows, currentDate);
    const movesRows = includesChildhood && childhoodRows.size > 0;
    childhoodRowCount += childhoodRows.size;
    profileImports.push(
      planProfileImport(
        profile,
        movesRows ? rows.filter((row) => !childhoodRows.has(row)) : rows,
        context,
      ),
    );
    if (movesRows) {
      profileImports.push(
        planProfileImport({ ...profile, kind: 'child' }, [...childhoodRows], context),
      );
    }
  }

  const newMeasurements = profileImports.flatMap(({ measurements }) => measurements);
  const [firstDate, lastDate] = extent(newMeasurements, ({ measuredAt }) => measuredAt);
  return {
    profileImports,
    newEntryCount: newMeasurements.length,
    newProfileCount: profileImports.filter(({ isNewProfile }) => isNewProfile).length,
    duplicateCount: sum(profileImports, ({ duplicateCount }) => duplicateCount),
    skippedRows: [parsed, ...profileImports]
      .flatMap(({ skippedRows }) => skippedRows)
      .sort(compareLineNumbers),
    dateRange: firstDate === undefined ? null : { min: firstDate, max: lastDate },
    childhoodRowCount,
    exceedsTotalLimit: exceedsTotalLimit(context.diaries, newMeasurements.length),
  };
}
