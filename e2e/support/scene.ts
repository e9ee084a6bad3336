import type { Page } from '@playwright/test';

import { openPreview } from './actions';

/** One state of one screen, for the screenshots and the accessibility audit. */
export interface Scene {
  name: string;
  url: string;
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that proves that the state has been reached. */
  expectedText: string | RegExp;
}

/** Returns the locator of the scene's expected text. */
export async function openScene(page: Page, { url, prepare, expectedText }: Scene) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, url);
  await prepare?.(page);
  return page.getByText(expectedText).filter({ visible: true }).last();
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (isDark) => document.body.style.backgroundColor.startsWith('rgb(11,') === isDark,
    colorScheme === 'dark',
  );
  await page.evaluate(async () => {
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/**
 * Discards new timers of `delayMs`, which holds the app in a transient state.
 * Returns the function that lets later timers run again.
 */
export async function suspendTimers(page: Page, delayMs: number) {
  const originalSetTimeout = await page.evaluateHandle((suspendedDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, requestedDelayMs) =>
      requestedDelayMs === suspendedDelayMs ? 0 : startTimer(callback, requestedDelayMs);
    return startTimer;
  }, delayMs);
  return () => originalSetTimeout.evaluate((startTimer) => void (window.setTimeout = startTimer));
}
