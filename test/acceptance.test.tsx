import { screen } from 'expo-router/testing-library';

import { createDeviceNotifications } from '@/services/notifications/deviceNotifications';

import {
  AlarmType,
  notificationSystem,
  RepeatFrequency,
  resetNotificationSystem,
  TriggerType,
} from './doubles/notifee';
import { renderApp, restartApp } from './support/renderApp';
import { ADULT, CHILD, createMeasurement } from './support/testData';
import { readStoredDiaries, readStoredEntries } from './support/testServices';
import {
  deleteAllData,
  fillField,
  fillProfileForm,
  getEntryRowLabels,
  openMoreRow,
  pickCsvFile,
  pressButton,
  selectRadio,
  selectTab,
  setSwitch,
} from './support/userActions';

jest.mock('@notifee/react-native', () => jest.requireActual('./doubles/notifee'));

it('check 1: a fresh install leads to an empty Home and History', async () => {
  const services = await renderApp();
  await pressButton('I understand');
  await fillProfileForm(services, ADULT);

  await pressButton('Create profile');
  expect(screen.getByRole('heading', { name: 'Hello, Sam' })).toBeVisible();
  expect(screen.getByText('No entries yet')).toBeVisible();

  await selectTab('History');
  expect(screen.getByRole('heading', { name: 'No entries yet' })).toBeVisible();

  await pressButton('Open calculator');
  expect(screen).toHavePathname('/');
});

it('check 2: 5 ft 9 in and 11 st 0 lb give BMI 22.7, Normal, and the range in stones', async () => {
  await renderApp({ diaries: [{ details: ADULT }] });
  await selectRadio('Feet and inches');
  await selectRadio('Stones and pounds');

  await fillField('Height in feet', '5');
  await fillField('Height in inches', '9');
  await fillField('Weight in stones', '11');
  await fillField('Weight in pounds', '0');

  expect(screen.getByText('22.7 kg/m²')).toBeVisible();
  expect(screen.getByText('Normal')).toBeVisible();
  expect(screen.getByText('8 st 13.3 lb – 12 st 0.6 lb')).toBeVisible();
});

it('check 3: 170 cm and 95 kg give BMI 32.9, Obesity I', async () => {
  await renderApp({ diaries: [{ details: ADULT }] });

  await fillField('Height in centimeters', '170');
  await fillField('Weight in kilograms', '95');

  expect(screen.getByText('32.9 kg/m²')).toBeVisible();
  expect(screen.getByText('Obesity I')).toBeVisible();
});

it('check 4: a girl of 8 years with BMI 16.0 is at percentile 54.0', async () => {
  await renderApp({ diaries: [{ details: CHILD }] });

  await fillField('Height in centimeters', '125');
  await fillField('Weight in kilograms', '25');

  expect(screen.getByText('16.0 kg/m²')).toBeVisible();
  expect(screen.getByText('54.0 percentile')).toBeVisible();
  expect(screen.getByText('96.0 months')).toBeVisible();
  expect(screen.getByText('Healthy weight')).toBeVisible();
});

it('check 5: a child aged 1.5 years is refused with an age message', async () => {
  const services = await renderApp();
  await pressButton('I understand');
  await fillProfileForm(services, { ...CHILD, birthDate: '2025-07-08' });

  await pressButton('Create profile');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 2 years old/);
  expect(await readStoredDiaries(services)).toEqual([]);
});

it('check 6: a free user sees 30 days of History, the lock banner, and the paywall on Trends', async () => {
  const measurements = ['2026-10-10', '2026-12-09', '2026-12-10', '2027-01-08'].map((date) =>
    createMeasurement(date, 70),
  );
  await renderApp({ diaries: [{ details: ADULT, measurements }] });

  await selectTab('History');
  expect(getEntryRowLabels()).toEqual([
    expect.stringMatching(/^8 January/),
    expect.stringMatching(/^10 December/),
  ]);
  expect(screen.getByText('2 older entries')).toBeOnTheScreen();

  await selectTab('Trends');
  await pressButton('Unlock with Plus');
  expect(screen).toHavePathname('/paywall');
});

it('check 7: both estimates are outside the validated range at age 85', async () => {
  const diary = {
    details: { ...ADULT, birthDate: '1941-06-01' },
    measurements: [createMeasurement('2027-01-08', 70)],
  };
  await renderApp({ diaries: [diary], hasPlus: true });

  await openMoreRow('Estimates');

  expect(screen.getAllByText('Outside validated range')).toHaveLength(2);
});

describe('check 8: export, delete all data and import restore the same entries', () => {
  const adultMeasurements = [
    createMeasurement('2020-05-01', 81.374),
    createMeasurement('2027-01-07', 70),
  ];
  const childMeasurements = [createMeasurement('2026-10-09', 25.4, 126)];

  async function exportDeleteAndPickFile(exportButtonName) {
    const services = await renderApp({
      diaries: [
        { details: ADULT, measurements: adultMeasurements },
        { details: CHILD, measurements: childMeasurements },
      ],
    });
    await openMoreRow('Import and export');
    await pressButton(exportButtonName);
    await pressButton('Back');
    await deleteAllData();
    await pressButton('I understand');
    await pickCsvFile(services, 'Restore from a file', services.files.shareCsv.mock.lastCall[1]);
    return services;
  }

  it('restores one profile', async () => {
    const services = await exportDeleteAndPickFile('Export Sam');
    await fillProfileForm(services, ADULT);
    await pressButton('Create profile');

    await pressButton('Import 2 entries');

    expect(await readStoredEntries(services)).toMatchObject(adultMeasurements);
  });

  it('restores several profiles', async () => {
    const services = await exportDeleteAndPickFile('Export all profiles');

    await pressButton('Import 3 entries');
    await pressButton('Open History');

    expect(screen).toHavePathname('/history');
    expect(await readStoredDiaries(services)).toMatchObject([
      { profile: { name: 'Sam', kind: 'adult' }, entries: adultMeasurements },
      { profile: CHILD, entries: childMeasurements },
    ]);
  });
});

it('check 9: a row with a bad date is reported as skipped, and the others are imported', async () => {
  const services = await renderApp({ diaries: [{ details: ADULT }], url: '/import-export' });

  await pickCsvFile(
    services,
    'Choose a CSV file',
    'date,weight_kg,height_cm\n2026-02-27,81,178\n2026-02-30,80,178\n2026-03-02,79,178',
  );
  expect(screen.getByLabelText('Skipped: 1')).toBeVisible();
  expect(screen.getByText('“2026-02-30” isn’t a real date.')).toBeVisible();

  await pressButton('Import 2 entries');
  expect(await readStoredEntries(services)).toMatchObject([{ weightKg: 81 }, { weightKg: 79 }]);
});

// The time zone runs repeat this test in Los Angeles and Auckland, whose clocks change in these weeks.
it.each([
  ['2027-01-08', '2027-01-11'],
  ['2027-03-09', '2027-03-15'],
  ['2027-03-30', '2027-04-05'],
])(
  'check 10: a reminder set on %s hands notifee a weekly trigger for %s at 08:00',
  async (currentDate, expectedDate) => {
    resetNotificationSystem();
    await renderApp({
      diaries: [{ details: ADULT }],
      notifications: createDeviceNotifications(),
      getCurrentTime: () => new Date(),
      url: '/reminder',
    });
    jest.setSystemTime(new Date(`${currentDate}T09:41:00`));

    await setSwitch('Weekly reminder', true);

    expect(Object.values(notificationSystem.scheduledById).map(({ trigger }) => trigger)).toEqual([
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(`${expectedDate}T08:00:00`),
        repeatFrequency: RepeatFrequency.WEEKLY,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  },
);

describe('check 11: Health Sync', () => {
  it('is unavailable for a child profile', async () => {
    await renderApp({ diaries: [{ details: CHILD }], hasPlus: true });

    await openMoreRow(/^Health Sync/);

    expect(screen.getByText('Not available for this profile')).toBeVisible();
  });

  it('stays off, with an explanation, when the owner denies authorization', async () => {
    const services = await renderApp({ diaries: [{ details: ADULT }], hasPlus: true });
    services.healthStore.setBehavior('denied');
    await openMoreRow(/^Health Sync/);

    await pressButton('Connect');
    await pressButton('Yes, this is my phone');

    expect(screen.getByText('Access wasn’t allowed')).toBeVisible();
    expect((await readStoredDiaries(services))[0].profile.healthLinked).toBe(false);
  });
});

it('check 12: paid features open offline with an entitlement cached 2 days ago', async () => {
  const services = await renderApp({
    diaries: [{ details: ADULT, measurements: [createMeasurement('2027-01-08', 70)] }],
    hasPlus: true,
  });
  services.billing.setBehavior('offline');
  services.getCurrentTime.mockReturnValue(new Date('2027-01-10T09:41:00'));

  await restartApp(services);
  await selectTab('Trends');

  expect(screen.getByText('Trend weight')).toBeVisible();
});
