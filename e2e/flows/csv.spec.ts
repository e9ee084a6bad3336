import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openPreview, pickCsvFile, pressButton } from '../support/actions';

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
