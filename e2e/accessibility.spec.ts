import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene, setColorScheme } from './support/scene';

async function findSeriousViolations(page, colorScheme) {
  await setColorScheme(page, colorScheme);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious or critical violation`, async ({ page }) => {
    await expect(await openScene(page, scene)).toBeVisible();

    expect(await findSeriousViolations(page, 'light')).toEqual([]);
    expect(await findSeriousViolations(page, 'dark')).toEqual([]);
  });
}
