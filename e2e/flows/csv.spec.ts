import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openPreview, pickCsvFile, pressButton, selectTab } from '../support/actions';

test('restores an exported ten-year diary on a fresh install', async ({ page }) => {
  await openPreview(page, '/import-export?diary=ten-years');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export all profiles');
  const csvText = await readFile(await (await download).path(), 'utf8');

  await openPreview(page, '/?plus');
  await pressButton(page, 'I understand');
  await pickCsvFile(page, csvText, 'Restore from a file');
  await pressButton(page, 'Import 3,660 entries');
  await pressButton(page, 'Open History');

  await expect(page.getByText('Sam · 3,650 entries')).toBeVisible();
});

test('saves with the height that an import gave an empty profile', async ({ page }) => {
  await openPreview(page, '/?diary=edge-cases&profile=Empty');
  await selectTab(page, 'More');
  await pressButton(page, 'Import and export');
  await pickCsvFile(page, 'date,st,cm\n2027-01-02,11,170');
  await pressButton(page, 'Import 1 entry');
  await pressButton(page, 'Open History');
  await selectTab(page, 'Home');

  await pressButton(page, 'Save entry');

  await expect(page.getByText('Last entry today · 11 st 0 lb')).toBeVisible();
});
