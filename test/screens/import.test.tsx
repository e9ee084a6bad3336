import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { ADULT, createMeasurement } from '@/test/support/testData';
import { readStoredEntries } from '@/test/support/testServices';
import { fillField, pickCsvFile, pressButton, selectRadio } from '@/test/support/userActions';

const DIARY = { details: ADULT, measurements: [createMeasurement('2026-03-01', 70)] };

async function reviewFile(csvText, diary = DIARY) {
  const services = await renderApp({ diaries: [diary], url: '/import-export' });
  await pickCsvFile(services, 'Choose a CSV file', csvText);
  return services;
}

it('previews the destination, range and counts without writing', async () => {
  const services = await reviewFile('date,kg\n2026-03-01,70\n2026-03-02,71\n2027-01-07,72');

  expect(screen.getByText('2 Mar 2026 – 7 Jan 2027 · into Sam')).toBeVisible();
  expect(screen.getByLabelText('New: 2')).toBeVisible();
  expect(screen.getByLabelText('Duplicate: 1')).toBeVisible();
  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('blocks the import until an unknown unit is chosen', async () => {
  await reviewFile('Date,Weight\n2026-03-02,162.4');

  expect(screen.getByRole('button', { name: 'Answer to continue' })).toBeDisabled();
});

it('previews the import in the chosen unit', async () => {
  await reviewFile('Date,Weight\n2026-03-02,162.4');

  await selectRadio('lb');

  expect(screen.getByText('73.7 kg')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
});

it('asks for the height of a profile that has none', async () => {
  const services = await reviewFile('date,kg\n2026-03-02,71', { details: ADULT });
  await fillField('Height in centimeters', '168');

  await pressButton('Import 1 entry');

  expect(await readStoredEntries(services)).toMatchObject([{ weightKg: 71, heightCm: 168 }]);
});

it('undoes an import from the result screen', async () => {
  const services = await reviewFile('date,kg\n2026-03-02,71');
  await pressButton('Import 1 entry');

  await pressButton('Undo import');

  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('completes a failed import on retry', async () => {
  const services = await reviewFile('date,kg\n2026-03-02,71');
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressButton('Import 1 entry');
  services.keyValueStorage.setItem.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('1 entry imported')).toBeVisible();
  expect(await readStoredEntries(services)).toHaveLength(2);
});

it('names the cause when no row can be read', async () => {
  await reviewFile('date,lb\n2026-03-02,1624');

  expect(screen.getByText(/^Line 2: “1624 lb” is outside 4.5 lb – 881.8 lb./)).toBeVisible();
});

it('refuses a file over the size limit', async () => {
  const services = await renderApp({ diaries: [DIARY], url: '/import-export' });
  services.files.pickFile.mockResolvedValue({ status: 'tooLarge' });

  await pressButton('Choose a CSV file');

  expect(screen.getByText(/over 10 MB.*split it/)).toBeVisible();
});
