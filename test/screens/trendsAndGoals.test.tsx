import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { ADULT, CHILD, createMeasurement, CURRENT_DATE } from '@/test/support/testData';
import { readStoredDiaries } from '@/test/support/testServices';
import { fillField, pressButton, selectRadio, setSwitch } from '@/test/support/userActions';
import { createLinearSeries } from '@/test/support/weightSeries';

const ADULT_DIARY = { details: ADULT, measurements: createLinearSeries(20, 7, -0.5) };
const CHILD_DIARY = { details: CHILD, measurements: [createMeasurement(CURRENT_DATE, 25, 125)] };
const GOAL = { targetWeightKg: 75, targetDate: null, startWeightKg: 85, startDate: '2026-10-30' };

function openWithPlus(url, diary = ADULT_DIARY) {
  return renderApp({ diaries: [diary], hasPlus: true, url });
}

it('displays a steady loss as 0.5 kg a week', async () => {
  await openWithPlus('/trends');

  expect(screen.getByText('−0.5 kg a week')).toBeVisible();
});

it('summarizes the chart of the chosen period for screen readers', async () => {
  await openWithPlus('/trends');

  await selectRadio('1 month');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /^Weight chart of 5 entries, 11 Dec 2026 – 8 Jan 2027.*Lowest 80.0 kg, highest 82.0 kg/,
  );
});

it('opens the trends of a child on the percentile', async () => {
  await openWithPlus('/trends', CHILD_DIARY);

  expect(screen.getByText('54.0 percentile')).toBeVisible();
});

it.each(['/goals', '/goal', '/estimates'])(
  'shows a child no goal, estimate or forecast at %s',
  async (url) => {
    await openWithPlus(url, { ...CHILD_DIARY, goal: GOAL });

    expect(screen.getByText('This is for adults')).toBeVisible();
    expect(screen.queryByText(/kg|kcal/)).toBeNull();
    expect(screen.queryByRole(/tab|button/, { name: 'Goals' })).toBeNull();
  },
);

it('sets a goal and shows its figures', async () => {
  await openWithPlus('/goals');
  await pressButton('Set a goal');
  await fillField('Target weight in kilograms', '70');
  await setSwitch('Aim for a date', true);

  await pressButton('Save goal');

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('10.0 kg to go');
  expect(screen.getByLabelText('BMI at target: 24.2 Normal')).toBeVisible();
  expect(screen.getByText('0.8 kg a week')).toBeVisible();
  expect(screen.getByText('Between May and July')).toBeVisible();
});

it('refuses an underweight target', async () => {
  const services = await openWithPlus('/goal');
  await fillField('Target weight in kilograms', '50');

  await pressButton('Save goal');

  expect(screen.getByRole('alert')).toHaveTextContent(/below the healthy range/);
  expect((await readStoredDiaries(services))[0].goal).toBeNull();
});

it('removes a goal', async () => {
  await openWithPlus('/goals', { ...ADULT_DIARY, goal: GOAL });
  await pressButton('Edit goal');
  await pressButton('Remove goal');

  await pressButton('Delete');

  expect(screen.getByText('No goal set')).toBeVisible();
});

it('shares the report as a PDF', async () => {
  const services = await openWithPlus('/report');

  await pressButton('Share PDF');

  expect(services.files.sharePdf).toHaveBeenCalledWith(
    'stonecrop-Sam-2027-01-08.pdf',
    expect.stringContaining('<h1>Sam</h1>'),
    { width: 595, height: 842, margin: 40 },
  );
});
