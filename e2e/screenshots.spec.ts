import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { openScene, setColorScheme } from './support/scene';

const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

/** Returns false if the screen does not overflow. */
function scrollDownOnePage(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.scrollHeight > element.clientHeight + 24 &&
        !element.closest('[aria-hidden=true]'),
    );
    for (const scrollView of scrollViews) scrollView.scrollTop += scrollView.clientHeight;
    return scrollViews.length > 0;
  });
}

async function captureColorSchemes(page, pathPrefix) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.png` });
  }
}

async function captureScreen(page, pathPrefix) {
  await captureColorSchemes(page, pathPrefix);
  if (await scrollDownOnePage(page)) await captureColorSchemes(page, `${pathPrefix}.scrolled`);
}

for (const { viewport, insets } of DEVICES) {
  for (const scene of SCENES) {
    test(`${scene.name} at width ${viewport.width}`, async ({ page }) => {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);

      await expect(await openScene(page, scene)).toBeVisible();

      await captureScreen(page, `build/screenshots/${viewport.width}/${scene.name}`);
    });
  }
}
