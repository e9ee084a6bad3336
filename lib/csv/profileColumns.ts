import Joi from 'joi';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { findBirthDateError, findNameError, isSameProfile } from '@/lib/diary/profileRules';
import { PROFILE_KINDS, SEXES } from '@/lib/diary/types';
import type { DateOrder } from '@/lib/locale/locale';

import { findColumn } from './chooseColumns';
import { parseDateOrSerialCell, type DateCell } from './dateCell';
import { resolveDateCell } from './dateOrder';
import { getCell, type Column, type Table } from './findTable';
import { unescapeSpreadsheetText } from './spreadsheetText';
import type { CsvProfile, CsvRow } from './types';

export type ProfileColumns = Record<keyof CsvProfile, Column>;

export interface ProfileReader {
  /** The distinct valid profiles read so far. */
  profiles: CsvProfile[];
  /** Returns an element of `profiles`, or null if the row's profile is invalid. */
  readProfile: (row: CsvRow) => CsvProfile | null;
}

const profileSchema = Joi.object<CsvProfile>({
  // U+FFFD marks a name that was saved in an encoding other than UTF-8.
  name: Joi.string().pattern(/\uFFFD/, { invert: true }),
  kind: Joi.valid(...PROFILE_KINDS),
  sex: Joi.valid(...SEXES),
  birthDate: Joi.string().required(),
});

/** Returns null unless the file has all four columns of an export of all profiles. */
export function findProfileColumns(table: Table): ProfileColumns | null {
  const name = findColumn(table, 'profile');
  const kind = findColumn(table, 'kind');
  const sex = findColumn(table, 'sex');
  const birthDate = findColumn(table, 'birthDate');
  return name && kind && sex && birthDate ? { name, kind, sex, birthDate } : null;
}

export function readBirthDateCells(rows: readonly CsvRow[], columns: ProfileColumns): DateCell[] {
  const texts = new Set(rows.map((row) => getCell(row, columns.birthDate)));
  return [...texts].flatMap((text) => parseDateOrSerialCell(text) ?? []);
}

export function createProfileReader(
  columns: ProfileColumns,
  dateOrder: DateOrder,
  currentDate: CalendarDate,
): ProfileReader {
  const profiles: CsvProfile[] = [];
  const profilesByCells = new Map<string, CsvProfile | null>();

  function parseProfile(row: CsvRow): CsvProfile | null {
    const birthDateCell = parseDateOrSerialCell(getCell(row, columns.birthDate));
    const validation = profileSchema.validate({
      name: unescapeSpreadsheetText(getCell(row, columns.name)),
      kind: getCell(row, columns.kind).toLowerCase(),
      sex: getCell(row, columns.sex).toLowerCase(),
      birthDate: birthDateCell && resolveDateCell(birthDateCell, dateOrder, currentDate)?.date,
    });
    if (validation.error) return null;
    const profile = validation.value;
    if (
      findNameError(profile.name) ??
      findBirthDateError(profile, { currentDate, allowsFormerChild: true })
    ) {
      return null;
    }

    const knownProfile = profiles.find((other) => isSameProfile(other, profile));
    if (!knownProfile) profiles.push(profile);
    return knownProfile ?? profile;
  }

  return {
    profiles,
    readProfile(row) {
      const cacheKey = Object.values(columns)
        .map((column) => getCell(row, column))
        .join('\0');
      if (!profilesByCells.has(cacheKey)) profilesByCells.set(cacheKey, parseProfile(row));
      return profilesByCells.get(cacheKey) ?? null;
    },
  };
}
