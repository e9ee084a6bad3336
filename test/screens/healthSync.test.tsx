import { screen } from 'expo-router/testing-library';

import { createFakeHealthStore } from '@/test/health.fake';
import { renderApp } from '@/test/support/renderApp';
import { ADULT, createMeasurement } from '@/test/support/testData';
import { readStoredEntries } from '@/test/support/testServices';
import {
  fillField,
  getEntryRowLabels,
  openMoreRow,
  pressButton,
  selectTab,
  setSwitch,
} from '@/test/support/userActions';

async function connectHealth(healthStore, measurements = []) {
  const services = await renderApp({
    diaries: [{ details: ADULT, measurements }],
    hasPlus: true,
    healthStore,
    url: '/health-sync',
  });
  await pressButton('Connect');
  await pressButton('Yes, this is my phone');
  return services;
}

async function saveEntryWithWritingOn(healthStore) {
  const services = await connectHealth(healthStore, [createMeasurement('2027-01-01', 70)]);
  services.getCurrentTime.mockReturnValue(new Date('2027-01-08T10:00:00'));
  await setSwitch('Write new entries', true);
  await pressButton('Back');
  await pressButton('Save entry');
}

it('asks for a height and imports with it', async () => {
  const services = await connectHealth(
    createFakeHealthStore([createMeasurement('2020-01-01', 72)]),
  );
  await fillField('Height in centimeters', '168');

  await pressButton('Import weights');

  expect(screen.getByLabelText('New: 1')).toBeVisible();
  expect(await readStoredEntries(services)).toMatchObject([
    { heightCm: 168, source: 'health', healthSampleId: 'sample-0' },
  ]);
});

it('names both causes of an empty import', async () => {
  await connectHealth(createFakeHealthStore(), [createMeasurement('2027-01-01', 70)]);

  await pressButton('Import weights');

  expect(
    screen.getByText(/Either Apple Health has none, or Stonecrop isn’t allowed/),
  ).toBeVisible();
});

it('writes only the entries saved after writing was turned on', async () => {
  const healthStore = createFakeHealthStore();

  await saveEntryWithWritingOn(healthStore);

  expect(healthStore.samples).toMatchObject([{ measuredAt: '2027-01-08', weightKg: 70 }]);
});

it('marks an entry whose write failed in History', async () => {
  await saveEntryWithWritingOn(createFakeHealthStore([], 'write-fails'));

  await selectTab('History');

  expect(getEntryRowLabels()[0]).toMatch(/^8 January.*Not synced/);
});

it('retries a failed write', async () => {
  const healthStore = createFakeHealthStore([], 'write-fails');
  await saveEntryWithWritingOn(healthStore);
  healthStore.setBehavior('authorized');
  await openMoreRow(/^Health Sync/);

  await pressButton('Try again');

  expect(healthStore.samples).toHaveLength(1);
  expect(screen.queryByText(/not synced/)).toBeNull();
});

it.each(['/more', '/paywall', '/privacy', '/profile/new', '/health-sync'])(
  'shows no trace of the feature at %s without a health store',
  async (url) => {
    await renderApp({ diaries: [{ details: ADULT }], healthStore: null, url });

    expect(screen.queryByText(/Apple|Health Sync/)).toBeNull();
  },
);
