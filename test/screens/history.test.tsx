import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { ADULT, CHILD, createMeasurement, CURRENT_DATE } from '@/test/support/testData';
import { readStoredEntries } from '@/test/support/testServices';
import {
  emitEvent,
  fillField,
  getEntryRowLabels,
  pickDate,
  pressButton,
  selectRadio,
  selectTab,
} from '@/test/support/userActions';

async function openHistory() {
  const measurements = [
    createMeasurement('2026-12-21', 70.5),
    createMeasurement('2027-01-02', 70.03),
  ];
  const services = await renderApp({ diaries: [{ details: ADULT, measurements }] });
  await selectTab('History');
  return services;
}

function deleteByAccessibilityAction(name) {
  return emitEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
}

it('lists entries newest first with their change', async () => {
  await openHistory();

  expect(getEntryRowLabels()).toEqual([
    '2 January 2027, 70.0 kg, Normal, BMI 24.2 · −0.5 kg',
    '21 December 2026, 70.5 kg, Normal, BMI 24.4',
  ]);
});

it('heads each month', async () => {
  await openHistory();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'January 2027',
    'December 2026',
  ]);
});

it('adds the percentile and height for a child', async () => {
  await renderApp({
    url: '/history',
    diaries: [{ details: CHILD, measurements: [createMeasurement(CURRENT_DATE, 25, 125)] }],
  });

  expect(getEntryRowLabels()).toEqual([
    '8 January 2027, 25.0 kg, Healthy weight, BMI 16.0, Percentile 54.0 · 125 cm',
  ]);
});

it('deletes an entry through its accessibility action', async () => {
  await openHistory();

  await deleteByAccessibilityAction(/^2 January/);

  expect(getEntryRowLabels()).toEqual([expect.stringMatching(/^21 December/)]);
});

it('restores a deleted entry on Undo', async () => {
  const services = await openHistory();
  const entriesBefore = await readStoredEntries(services);
  await pressButton(/^2 January/);
  await pressButton('Delete entry');

  await pressButton('Undo');

  expect(await readStoredEntries(services)).toEqual(entriesBefore);
});

it('shows an entry that was moved to another month', async () => {
  const services = await openHistory();
  await pressButton(/^2 January/);
  await pickDate(services, /^Date/, '2026-12-20');

  await pressButton('Save changes');

  expect(getEntryRowLabels()).toEqual([
    expect.stringMatching(/^21 December/),
    expect.stringMatching(/^20 December/),
  ]);
});

it('reverts an edit on Undo', async () => {
  const services = await openHistory();
  await pressButton(/^2 January/);
  await fillField('Weight in kilograms', '80');
  await pressButton('Save changes');

  await pressButton('Undo');

  expect((await readStoredEntries(services))[1].weightKg).toBe(70.03);
});

it('keeps the stored values when an entry is saved in other units', async () => {
  const services = await openHistory();
  await pressButton(/^2 January/);
  await selectRadio('Stones and pounds');
  await selectRadio('Feet and inches');

  await pressButton('Save changes');

  expect((await readStoredEntries(services))[1]).toMatchObject({ weightKg: 70.03, heightCm: 170 });
});

it('leaves an edited entry only after a confirmation', async () => {
  await openHistory();
  await pressButton(/^2 January/);
  await fillField('Weight in kilograms', '80');

  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();

  await pressButton('Discard');
  expect(screen).toHavePathname('/history');
});
