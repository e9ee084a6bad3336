import { screen } from 'expo-router/testing-library';

import { renderApp, restartApp } from '@/test/support/renderApp';
import { ADULT, CHILD, createMeasurement, FORMER_CHILD, US_LOCALE } from '@/test/support/testData';
import { readStoredDiaries, readStoredEntries } from '@/test/support/testServices';
import {
  deleteAllData,
  fillProfileForm,
  openProfileEditor,
  pickDate,
  pressButton,
  selectRadio,
  selectTab,
  setSwitch,
  switchProfile,
} from '@/test/support/userActions';

const FAMILY = [
  { details: ADULT },
  {
    details: CHILD,
    measurements: [
      createMeasurement('2022-02-01', 14, 95),
      createMeasurement('2026-02-01', 23, 122),
    ],
  },
];

async function openSettings() {
  await selectTab('More');
  await pressButton('Settings');
}

describe('onboarding', () => {
  it.each(['/', '/history', '/settings', '/profile/new'])(
    'shows the disclaimer first for a link to %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('Screening, not a diagnosis')).toBeVisible();
    },
  );

  it('takes the units from the locale', async () => {
    const services = await renderApp({ locale: US_LOCALE });
    await pressButton('I understand');
    await fillProfileForm(services, ADULT);

    await pressButton('Create profile');

    expect(screen.getByRole('radio', { name: 'Pounds' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Feet and inches' })).toBeChecked();
  });
});

describe('profiles', () => {
  it('opens the last selected profile after a restart', async () => {
    const services = await renderApp({ diaries: FAMILY });
    await switchProfile('Maya');

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Maya' })).toBeVisible();
  });

  it('asks before it changes the device owner', async () => {
    await renderApp({
      diaries: [...FAMILY, { details: { ...ADULT, name: 'Robin', isDeviceOwner: false } }],
    });
    await openProfileEditor('Robin');
    await setSwitch('This is me, the device owner', true);

    await pressButton('Save profile');

    expect(screen.getByText('Sam will no longer be the device owner.')).toBeVisible();
  });

  async function submitLaterBirthDate() {
    const services = await renderApp({ diaries: FAMILY });
    await openProfileEditor('Maya');
    await pickDate(services, /^Birth date/, '2021-01-08');
    await pressButton('Save profile');
    return services;
  }

  it('asks before it deletes the entries that a new birth date excludes', async () => {
    const services = await submitLaterBirthDate();

    expect(screen.getByText('1 Feb 2022')).toBeVisible();
    expect(await readStoredEntries(services)).toHaveLength(2);
  });

  it('deletes the excluded entries once confirmed', async () => {
    const services = await submitLaterBirthDate();

    await pressButton('Delete and save');

    expect(await readStoredEntries(services)).toMatchObject([{ measuredAt: '2026-02-01' }]);
  });

  it('opens another profile after the selected one is deleted', async () => {
    await renderApp({ diaries: FAMILY });
    await openProfileEditor('Sam');
    await pressButton('Delete profile');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Maya' })).toBeVisible();
  });

  it('returns to onboarding after the last profile is deleted', async () => {
    await renderApp({ diaries: [{ details: ADULT }] });
    await openProfileEditor('Sam');
    await pressButton('Delete profile');

    await pressButton('Delete');

    expect(screen.getByText('Before you start')).toBeVisible();
  });

  it('keeps the confirmation open after a failed deletion', async () => {
    const services = await renderApp({ diaries: FAMILY });
    await openProfileEditor('Sam');
    await pressButton('Delete profile');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressButton('Delete');

    expect(screen.getByText('Delete Sam?')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
  });

  it('offers a prefilled adult profile to a child who has turned 20', async () => {
    const services = await renderApp({ diaries: [{ details: FORMER_CHILD }] });
    await pressButton('Create adult profile');

    await pressButton('Create profile');

    expect((await readStoredDiaries(services)).map((diary) => diary.profile)).toMatchObject([
      FORMER_CHILD,
      { ...FORMER_CHILD, kind: 'adult' },
    ]);
  });
});

describe('settings', () => {
  it('changes the unit of the current profile only', async () => {
    const services = await renderApp({ diaries: FAMILY });
    await openSettings();

    await selectRadio('Pounds');

    expect((await readStoredDiaries(services)).map((diary) => diary.profile.weightUnit)).toEqual([
      'lb',
      'kg',
    ]);
  });

  it('applies the dark appearance', async () => {
    await renderApp({ diaries: FAMILY, url: '/settings' });

    await selectRadio('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f8fafc' });
  });

  it('removes the diary and cached exports on Delete all data', async () => {
    const services = await renderApp({ diaries: FAMILY });
    await openSettings();
    await pressButton('Delete all data');
    services.files.deleteCachedExports.mockClear();

    await pressButton('Delete');

    expect(await readStoredDiaries(services)).toEqual([]);
    expect(services.files.deleteCachedExports).toHaveBeenCalledTimes(1);
  });

  it('returns to onboarding on Delete all data', async () => {
    await renderApp({ diaries: FAMILY });

    await deleteAllData();

    expect(screen.getByText('Before you start')).toBeVisible();
  });
});
