import { expect, test } from '@playwright/test';

import { openPreview, selectRadio } from '../support/actions';

test('redraws the trend line when the period changes', async ({ page }) => {
  await openPreview(page, '/trends?diary=family&plus');
  const trendLine = page.locator('[role=img] path[stroke-width="3"]');
  const initialPath = await trendLine.evaluate((path) => path.getAttribute('d'));

  await selectRadio(page, '1 year');

  await expect(trendLine).not.toHaveAttribute('d', initialPath);
});

test('reads out the latest entry when dragged to the right edge', async ({ page }) => {
  await openPreview(page, '/trends?diary=family&plus');
  await page.getByRole('img', { name: /chart/ }).hover();

  await page.mouse.down();
  await page.mouse.move(355, 330, { steps: 8 });

  await expect(page.getByText('7 Jan · 70.0 kg')).toBeVisible();
});
