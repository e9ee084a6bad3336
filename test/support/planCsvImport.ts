import { parseEntriesCsv } from '@/lib/csv/parseEntriesCsv';
import { planImport } from '@/lib/csv/planImport';

import { CURRENT_DATE } from './testData';

/** Plans an import of `csvText` into the first profile. */
export async function planCsvImport({ diaryStore }, csvText, contextOverrides = {}) {
  const { diaries } = diaryStore.getState();
  return planImport(await parseEntriesCsv(csvText, { currentDate: CURRENT_DATE }), {
    diaries,
    currentDate: CURRENT_DATE,
    destination: diaries[0]?.profile,
    enteredHeightCm: null,
    includesChildhood: false,
    ...contextOverrides,
  });
}
