import { act, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp, restartApp, resumeApp } from '@/test/support/renderApp';
import { ADULT, createMeasurement } from '@/test/support/testData';
import { readStoredEntries } from '@/test/support/testServices';
import {
  getEntryRowLabels,
  openMoreRow,
  pickDate,
  pickOption,
  pressButton,
  selectRadio,
} from '@/test/support/userActions';

const DIARIES = [{ details: ADULT, measurements: [createMeasurement('2026-06-01', 70)] }];

async function openPaywallFromEstimates(billingBehavior = 'succeed') {
  const services = await renderApp({ diaries: DIARIES });
  services.billing.setBehavior(billingBehavior);
  await openMoreRow('Estimates');
  await pressButton('Unlock with Plus');
  return services;
}

async function emitTransaction(services, isSubscribed) {
  act(() => services.billing.emitTransaction(isSubscribed));
  await advanceTime();
}

describe('paywall', () => {
  it('returns to the requested feature after a purchase', async () => {
    await openPaywallFromEstimates();
    await selectRadio(/^Monthly/);

    await pressButton('Subscribe for £1.99 a month');
    await pressButton('Continue');

    expect(screen.getByText('32.2 %')).toBeVisible();
  });

  it.each([
    ['cancelled', /cancelled/],
    ['pending', /pending/],
    ['refused', /declined/],
    ['offline', /didn’t answer/],
  ])('stays locked and explains a purchase that is %s', async (behavior, expectedText) => {
    const services = await openPaywallFromEstimates();
    services.billing.setBehavior(behavior);

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const services = await openPaywallFromEstimates('pending');
    await pressButton(/^Subscribe/);

    await emitTransaction(services, true);

    expect(screen.getByText('Welcome to Plus')).toBeVisible();
  });

  it('offers Restore and a retry while the store is unreachable', async () => {
    const services = await openPaywallFromEstimates('offline');
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
    services.billing.setBehavior('succeed');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe for £14.99 a year' })).toBeEnabled();
  });

  it('restores an earlier purchase', async () => {
    const services = await openPaywallFromEstimates();
    await services.billing.purchase('stonecrop_plus_yearly');

    await pressButton('Restore purchases');

    expect(screen.getByText('Welcome to Plus')).toBeVisible();
  });
});

describe('gating', () => {
  it.each(['/trends', '/goals', '/goal', '/estimates', '/report', '/health-sync'])(
    'locks %s when the subscription lapses on it',
    async (url) => {
      const services = await renderApp({ diaries: DIARIES, hasPlus: true, url });
      expect(screen.queryByText('Unlock with Plus')).toBeNull();

      await emitTransaction(services, false);

      expect(screen.getByText('Unlock with Plus')).toBeVisible();
      expect(await readStoredEntries(services)).toHaveLength(1);
    },
  );

  it('locks a link to an entry before the free window', async () => {
    const services = await renderApp({ diaries: DIARIES });
    const [entry] = await readStoredEntries(services);

    await restartApp(services, `/entry/${entry.id}`);

    expect(screen.getByText('Unlock with Plus')).toBeVisible();
  });

  it('shows the lock banner when every entry is older', async () => {
    await renderApp({ diaries: DIARIES, url: '/history' });

    expect(screen.getByText('1 older entry')).toBeOnTheScreen();
    expect(getEntryRowLabels()).toEqual([]);
  });

  it('says where an entry before the free window went', async () => {
    const services = await renderApp({ diaries: DIARIES });
    await pickDate(services, /^Date/, '2026-12-09');

    await pressButton('Save entry');

    expect(screen.getByText(/Entry saved.*in your export/)).toBeVisible();
  });

  it('shows the cached entitlement during a slow check', async () => {
    const services = await renderApp({ diaries: DIARIES, hasPlus: true });
    services.billing.setBehavior('slow');

    await restartApp(services, '/estimates');

    expect(screen.getByText('32.2 %')).toBeVisible();
  });

  it('locks on resume once the cache is over 7 days old offline', async () => {
    const services = await renderApp({ diaries: DIARIES, hasPlus: true, url: '/estimates' });
    services.billing.setBehavior('offline');
    services.getCurrentTime.mockReturnValue(new Date('2027-01-15T09:42:00'));

    await resumeApp();

    expect(screen.getByText('Unlock with Plus')).toBeVisible();
  });
});

it('multiplies the resting energy by the chosen activity level', async () => {
  await renderApp({ diaries: DIARIES, hasPlus: true, url: '/estimates' });

  await pickOption('Activity level', 'moderate');

  expect(screen.getByText('2,196 kcal')).toBeVisible();
});
