import { pickCsvFile, pressButton, selectRadio } from '../support/actions';
import { suspendTimers, type Scene } from '../support/scene';

const IMPORT_URL = '/import-export?diary=family';
const UNITLESS_CSV =
  'Date,Weight\n2025-02-03,162.4\n2025-02-05,161.8\n2025-02-30,162\n2025-02-09,162.7\n2025-03-01,1624\n2026-01-07,160';
const FAMILY_CSV =
  'date,weight_kg,height_cm,profile,kind,sex,birth_date\n2020-03-02,71.4,175,Sam,adult,female,1989-03-14\n2026-03-02,31,135,Noor,child,female,2016-05-01';

async function importFamily(page) {
  await pickCsvFile(page, FAMILY_CSV);
  await pressButton(page, 'Import 2 entries');
}

export const CSV_SCENES: Scene[] = [
  { name: 'csv-menu', url: IMPORT_URL, expectedText: 'Export all profiles' },
  {
    name: 'csv-question',
    url: IMPORT_URL,
    prepare: (page) => pickCsvFile(page, 'Date,Weight (st)\n02/03/2026,12.11'),
    expectedText: 'Answer to continue',
  },
  {
    name: 'csv-column-question',
    url: IMPORT_URL,
    prepare: (page) => pickCsvFile(page, 'Date,Ann,Bob\n2026-03-02,61,88'),
    expectedText: 'Ann: 61',
  },
  {
    name: 'csv-review',
    url: IMPORT_URL,
    async prepare(page) {
      await pickCsvFile(page, UNITLESS_CSV);
      await selectRadio(page, 'lb');
    },
    expectedText: 'Import 4 entries',
  },
  {
    name: 'csv-review-profiles',
    url: IMPORT_URL,
    prepare: (page) => pickCsvFile(page, FAMILY_CSV),
    expectedText: 'new child profile',
  },
  {
    name: 'csv-review-childhood',
    url: IMPORT_URL,
    prepare: (page) => pickCsvFile(page, 'date,kg,cm\n2005-03-02,55,168'),
    expectedText: 'before age 20',
  },
  {
    name: 'csv-height',
    url: '/import-export?diary=edge-cases&profile=Empty',
    prepare: (page) => pickCsvFile(page, 'date,kg\n2026-03-02,70'),
    expectedText: 'How tall',
  },
  {
    name: 'csv-progress',
    url: IMPORT_URL,
    async prepare(page) {
      const resumeTimers = await suspendTimers(page, 0);
      await pickCsvFile(page, `date,kg\n${'2026-03-02,70\n'.repeat(3000)}`);
      await page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
      await resumeTimers();
    },
    expectedText: 'Reading the file',
  },
  {
    name: 'csv-rejected',
    url: IMPORT_URL,
    prepare: (page) => pickCsvFile(page, 'Date,Steps\n2026-03-02,300'),
    expectedText: 'No weights found',
  },
  { name: 'csv-done', url: IMPORT_URL, prepare: importFamily, expectedText: '2 entries imported' },
  {
    name: 'csv-failed',
    url: `${IMPORT_URL}&storage=full`,
    prepare: importFamily,
    expectedText: 'didn’t finish',
  },
  {
    name: 'csv-first-profile',
    url: '/',
    async prepare(page) {
      await pressButton(page, 'I understand');
      await pickCsvFile(page, 'date,kg\n2026-03-02,70', 'Restore from a file');
    },
    expectedText: 'Whose weights are these?',
  },
];
