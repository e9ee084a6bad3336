import { expect, test } from '@playwright/test';

import {
  fillField,
  getFirstEntryRow,
  openPreview,
  pickDate,
  pressButton,
  selectRadio,
  selectTab,
  swipeFirstEntryRow,
} from '../support/actions';

test('keeps the first entry of a new user after a reload', async ({ page }) => {
  await openPreview(page, '/');
  await pressButton(page, 'I understand');
  await fillField(page, 'Name', 'Sam');
  await selectRadio(page, 'Female');
  await pickDate(page, /^Birth date/, '1989-03-14');
  await pressButton(page, 'Create profile');
  await fillField(page, 'Weight in stones', '11');
  await fillField(page, 'Height in feet', '5');
  await fillField(page, 'Height in inches', '9');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Entry saved')).toBeVisible();

  await page.reload();
  await selectTab(page, 'History');

  await expect(getFirstEntryRow(page)).toHaveAccessibleName(
    '8 January 2027, 11 st 0 lb, Normal, BMI 22.7',
  );
});

test('logs a weight with two taps and its digits', async ({ page }) => {
  await openPreview(page, '/?diary=family');
  const weightField = page.getByRole('textbox', { name: 'Weight in kilograms' });

  const { x, y } = await weightField.boundingBox();
  await page.mouse.click(x + 10, y + 10);
  await expect(weightField).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('69.4');
  await pressButton(page, 'Save entry');

  await expect(page.getByText('Last entry today · 69.4 kg')).toBeVisible();
});

test('keeps the field, the result and Save in the height that a keyboard leaves', async ({
  page,
}) => {
  await openPreview(page, '/?diary=family');
  const heightField = page.getByRole('textbox', { name: 'Height in centimeters' });
  await heightField.focus();

  await page.setViewportSize({ width: 390, height: 440 });

  await expect(heightField).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Normal', { exact: true }).last()).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Save entry' })).toBeInViewport();
});

test('deletes an entry with a swipe', async ({ page }) => {
  await openPreview(page, '/history?diary=family');

  await swipeFirstEntryRow(page);
  await pressButton(page, 'Delete');

  await expect(getFirstEntryRow(page)).toHaveAccessibleName(/^6 January 2027/);
});

test('scrolls to the oldest of ten years of entries', async ({ page }) => {
  await openPreview(page, '/history?diary=ten-years&plus');
  await getFirstEntryRow(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 300_000);
    await expect(page.getByRole('button', { name: /^10 January 2017/ })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('validates and saves again after a save', async ({ page }) => {
  await openPreview(page, '/?diary=family');
  await fillField(page, 'Weight in kilograms', '71');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Entry saved')).toBeVisible();

  await fillField(page, 'Weight in kilograms', '');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Enter a weight.')).toBeVisible();

  await fillField(page, 'Weight in kilograms', '72');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('Last entry today · 72.0 kg')).toBeVisible();
});
