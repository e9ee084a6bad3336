import { fireEvent, screen } from 'expo-router/testing-library';

import { injectStorageFault } from '@/dev/storageFaults';
import { advanceTime, launchApp, renderApp } from '@/test/support/renderApp';
import { ADULT, CHILD, createMeasurement, METRIC_LOCALE } from '@/test/support/testData';
import {
  createTestServices,
  readStoredDiaries,
  readStoredEntries,
} from '@/test/support/testServices';
import { fillProfileForm, pressButton } from '@/test/support/userActions';

const DIARIES = [
  {
    details: ADULT,
    measurements: [createMeasurement('2026-12-20', 71), createMeasurement('2027-01-02', 70)],
  },
];

async function launchWithFault(fault) {
  const services = await createTestServices({ diaries: DIARIES });
  const workingMethods = { ...services.keyValueStorage };
  await injectStorageFault(services.keyValueStorage, fault);
  await launchApp(services);
  return { services, repairStorage: () => Object.assign(services.keyValueStorage, workingMethods) };
}

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

it('names a corrupt month and exports the rest', async () => {
  const { services } = await launchWithFault('corrupt');
  await pressButton(/^Unreadable data/);
  expect(screen.getByText('Sam’s entries for January 2027')).toBeVisible();

  await pressButton('Export the rest');
  await pressButton('Export Sam');

  expect(services.files.shareCsv.mock.lastCall[1]).toBe(
    'date,weight_kg,height_cm\r\n2026-12-20,71,170',
  );
});

it('saves to a corrupt month once the user has deleted it', async () => {
  const { services } = await launchWithFault('corrupt');
  await pressButton(/^Unreadable data/);
  await pressButton('Delete this data');
  await pressButton('Delete');
  await pressButton('Go to Home');

  await pressButton('Save entry');

  expect(await readStoredEntries(services)).toMatchObject([
    { measuredAt: '2026-12-20' },
    { measuredAt: '2027-01-08' },
  ]);
});

it('opens the diary when a failed read is retried', async () => {
  const { repairStorage } = await launchWithFault('unreadable');
  repairStorage();

  await pressButton('Try again');

  expect(screen.getByText('Hello, Sam')).toBeVisible();
});

it('asks for an update when the format is newer', async () => {
  await launchWithFault('newer');

  expect(screen.getByText('Update Stonecrop')).toBeVisible();
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp({
    diaries: DIARIES,
    locale: { ...METRIC_LOCALE, dateOrder: 'invalid' },
  });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  services.locale.dateOrder = 'dmy';
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Hello, Sam')).toBeVisible();
});

it.each(['/entry/unknown', '/profile/unknown', '/unknown'])(
  'leads from the link %s back to Home',
  async (url) => {
    await renderApp({ diaries: DIARIES, url });

    await pressButton('Go to Home');

    expect(screen.getByText('Hello, Sam')).toBeVisible();
  },
);

it('saves one entry, without an error, on a double tap', async () => {
  const services = await renderApp({ diaries: DIARIES });

  await pressTwice('Save entry');

  expect(await readStoredEntries(services)).toHaveLength(3);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('creates one profile on a double tap', async () => {
  const services = await renderApp({ diaries: DIARIES, url: '/profile/new' });
  await fillProfileForm(services, CHILD);

  await pressTwice('Create profile');

  expect(await readStoredDiaries(services)).toHaveLength(2);
});
