import Papa from 'papaparse';

import type { Measurement, ProfileWithEntries } from '@/lib/diary/types';

import { escapeSpreadsheetText } from './spreadsheetText';

const ENTRY_HEADER = ['date', 'weight_kg', 'height_cm'];
const PROFILE_HEADER = ['profile', 'kind', 'sex', 'birth_date'];

function getEntryCells({ measuredAt, weightKg, heightCm }: Measurement): (string | number)[] {
  return [measuredAt, weightKg, heightCm];
}

export function createProfileCsv(entries: readonly Measurement[]): string {
  return Papa.unparse([ENTRY_HEADER, ...entries.map(getEntryCells)]);
}

/** A profile without entries gets one row with empty measurement cells, so that it is restored too. */
export function createAllProfilesCsv(diaries: readonly ProfileWithEntries[]): string {
  const rows = diaries.flatMap(({ profile, entries }) => {
    const profileCells = [
      escapeSpreadsheetText(profile.name),
      profile.kind,
      profile.sex,
      profile.birthDate,
    ];
    const entryRows = entries.length > 0 ? entries.map(getEntryCells) : [['', '', '']];
    return entryRows.map((entryCells) => entryCells.concat(profileCells));
  });
  // Without the byte order mark, Excel does not read names as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([[...ENTRY_HEADER, ...PROFILE_HEADER], ...rows]);
}
