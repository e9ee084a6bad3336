import type { Page } from '@playwright/test';

const PREVIEW_TIME = new Date('2027-01-08T09:41:00Z');

export async function openPreview(page: Page, url: string) {
  await page.clock.setSystemTime(PREVIEW_TIME);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.blur();
}

export async function pickDate(page: Page, fieldName: RegExp, date: string) {
  await pressButton(page, fieldName);
  await page.getByLabel('Picker').fill(date);
  await pressButton(page, 'Done');
}

export function getFirstEntryRow(page: Page) {
  return page.getByRole('button', { name: /\d{4}, .* BMI / }).first();
}

export async function swipeFirstEntryRow(page: Page) {
  await getFirstEntryRow(page).hover();
  const { x, y, width, height } = await getFirstEntryRow(page).evaluate((row) =>
    row.getBoundingClientRect(),
  );
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete', exact: true }).hover();
}

export async function pickCsvFile(page: Page, csvText: string, buttonName = 'Choose a CSV file') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'weight.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) });
}
