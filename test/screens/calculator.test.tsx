import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp, restartApp, resumeApp } from '@/test/support/renderApp';
import {
  ADULT,
  CHILD,
  createMeasurement,
  FORMER_CHILD,
  GERMAN_LOCALE,
} from '@/test/support/testData';
import { readStoredEntries } from '@/test/support/testServices';
import {
  emitEvent,
  fillField,
  getEntryRowLabels,
  pickDate,
  pressButton,
  pressLink,
  selectRadio,
  switchProfile,
  typeText,
} from '@/test/support/userActions';

const ADULT_DIARY = { details: ADULT, measurements: [createMeasurement('2027-01-07', 70)] };
const CHILD_DIARY = { details: CHILD, measurements: [createMeasurement('2026-10-09', 25.4, 126)] };

it('updates the result while typing, without saving', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });

  await fillField('Weight in kilograms', '80');

  expect(screen.getByText('27.7 kg/m²')).toBeVisible();
  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('repeats the result beside the Save button while a field has focus', async () => {
  await renderApp({ diaries: [ADULT_DIARY] });

  await typeText('Weight in kilograms', '80');

  expect(screen.getAllByText('27.7 kg/m²')).toHaveLength(2);
});

it('finds an entry saved with the prefilled height in History after a restart', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  await typeText('Weight in kilograms', '69.5');
  await pressButton('Save entry');

  await restartApp(services, '/history');

  expect(getEntryRowLabels()[0]).toBe('8 January 2027, 69.5 kg, Normal, BMI 24.0 · −0.5 kg');
});

it('removes a saved entry on Undo', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  await pressButton('Save entry');

  await pressButton('Undo');

  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('shows a range error only after typing ends', async () => {
  await renderApp({ diaries: [ADULT_DIARY] });
  await selectRadio('Pounds');

  await typeText('Weight in pounds', '1');
  expect(screen.queryByRole('alert')).toBeNull();

  await emitEvent(screen.getByLabelText('Weight in pounds'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight within 4.5 lb – 881.8 lb.');
});

it('names each empty field when Save is pressed', async () => {
  await renderApp({ diaries: [{ details: ADULT }] });

  await pressButton('Save entry');

  expect(screen.getByText('Enter a weight.')).toBeVisible();
  expect(screen.getByText('Enter a height.')).toBeVisible();
});

it('keeps the typed weight after a failed write', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await fillField('Weight in kilograms', '68,4');

  await pressButton('Save entry');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('68,4');
});

it('saves the typed value after the unit is toggled', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  await fillField('Weight in kilograms', '70.03');
  await selectRadio('Stones and pounds');

  await pressButton('Save entry');

  expect((await readStoredEntries(services))[1].weightKg).toBe(70.03);
});

it('steps the weight by 0.1 with the decimal separator of the device', async () => {
  await renderApp({ diaries: [ADULT_DIARY], locale: GERMAN_LOCALE });

  await pressButton('Decrease weight');

  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('69,9');
});

it('repeats the step until the button is released', async () => {
  await renderApp({ diaries: [ADULT_DIARY] });
  const button = screen.getByRole('button', { name: 'Increase weight' });

  await emitEvent(button, 'longPress');
  await advanceTime(80);
  await advanceTime(80);
  await emitEvent(button, 'pressOut');
  await advanceTime(500);

  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('70.2');
});

it('moves the date on when the app resumes after midnight', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  services.getCurrentTime.mockReturnValue(new Date('2027-01-09T00:01:00'));

  await resumeApp();

  expect(screen.getByText('Today, 9 Jan')).toBeVisible();
});

it('refuses a future date', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });

  await pickDate(services, /^Date/, '2027-01-09');

  expect(screen.getByRole('alert')).toHaveTextContent('The date can’t be in the future.');
});

it('shows an old height of a child as a hint instead of a prefill', async () => {
  await renderApp({ diaries: [CHILD_DIARY] });

  expect(screen.getByLabelText('Height in centimeters')).toHaveDisplayValue('');
  expect(screen.getByText('Last height: 126 cm on 9 Oct 2026')).toBeVisible();
});

it('adds the extended percentile from the 95th percentile', async () => {
  await renderApp({ diaries: [CHILD_DIARY] });

  await fillField('Height in centimeters', '100');

  expect(screen.getByText('123% of the 95th percentile')).toBeVisible();
  expect(screen.getByText('CDC 2022 extended percentile: 99.0')).toBeVisible();
});

it('remembers the unit toggle per profile', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY, CHILD_DIARY] });
  await selectRadio('Pounds');

  await restartApp(services);
  expect(screen.getByRole('radio', { name: 'Pounds' })).toBeChecked();

  await switchProfile('Maya');
  expect(screen.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
});

it('does not carry a typed weight to another profile', async () => {
  await renderApp({ diaries: [ADULT_DIARY, CHILD_DIARY] });
  await fillField('Weight in kilograms', '80');

  await switchProfile('Maya');

  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('25.4');
});

it('opens the seven sources from the disclaimer', async () => {
  await renderApp({ diaries: [ADULT_DIARY] });

  await pressLink(/not a diagnosis/);

  expect(screen.getAllByRole('link')).toHaveLength(7);
});

it('saves a back-dated entry once on a slow double tap', async () => {
  const services = await renderApp({ diaries: [ADULT_DIARY] });
  await pickDate(services, /^Date/, '2027-01-05');

  await pressButton('Save entry');
  await pressButton('Save entry');

  expect(await readStoredEntries(services)).toHaveLength(2);
});

it('refuses an entry for today from a child who has turned 20', async () => {
  await renderApp({ diaries: [{ details: FORMER_CHILD }] });
  await fillField('Weight in kilograms', '70');
  await fillField('Height in centimeters', '177');

  await pressButton('Save entry');

  expect(screen.getByRole('alert')).toHaveTextContent(/outside this profile’s ages/);
});

it('shows an error after a unit change removes the focused field', async () => {
  await renderApp({ diaries: [ADULT_DIARY] });
  await selectRadio('Stones and pounds');
  await typeText('Weight in stones', '99');

  await selectRadio('Kilograms');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the weight as a number.');
});
