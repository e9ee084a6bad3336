import { Platform } from 'react-native';

import {
  appStore,
  createPurchase,
  deepLinkToSubscriptions,
  resetAppStore,
} from '@/test/doubles/expoIap';

import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap', () => jest.requireActual('@/test/doubles/expoIap'));

const MONTHLY_ID = 'stonecrop_plus_monthly';

beforeEach(resetAppStore);
afterEach(() => jest.restoreAllMocks());

it('lists only known products, at their recurring price', async () => {
  appStore.knownSkus = [MONTHLY_ID];

  const { products } = await createStoreBilling().getProducts();

  expect(products).toEqual([
    { id: MONTHLY_ID, displayPrice: '€2.49', price: 2.49, currencyCode: 'EUR' },
  ]);
});

it('connects again after a failed connection', async () => {
  const billing = createStoreBilling();
  appStore.isReachable = false;
  expect(await billing.getProducts()).toEqual({ status: 'unreachable' });

  appStore.isReachable = true;

  expect(await billing.getProducts()).toMatchObject({ status: 'loaded' });
});

describe.each([false, true])('with returnsEmptyResult = %s', (returnsEmptyResult) => {
  it('grants a purchase and finishes it once', async () => {
    Object.assign(appStore, { returnsEmptyResult });

    const result = await createStoreBilling().purchase(MONTHLY_ID);

    expect(result).toMatchObject({
      status: 'purchased',
      entitlement: { active: true, productId: MONTHLY_ID },
    });
    expect(appStore.finishedIds).toEqual(['transaction-1']);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['network-error', 'unreachable'],
    ['pending', 'pending'],
    ['purchase-error', 'refused'],
  ])('reports the outcome %s as %s', async (nextOutcome, status) => {
    Object.assign(appStore, { returnsEmptyResult, nextOutcome });

    expect(await createStoreBilling().purchase(MONTHLY_ID)).toEqual({ status });
  });
});

it('neither grants nor finishes a pending purchase', async () => {
  const billing = createStoreBilling();
  appStore.nextOutcome = 'pending';

  await billing.purchase(MONTHLY_ID);

  expect((await billing.getEntitlement()).entitlement.active).toBe(false);
  expect(appStore.finishedIds).toEqual([]);
});

it('queries again if the product is already owned', async () => {
  Object.assign(appStore, { nextOutcome: 'already-owned', purchases: [createPurchase()] });

  expect(await createStoreBilling().purchase(MONTHLY_ID)).toMatchObject({ status: 'purchased' });
});

it('queries after a restore', async () => {
  appStore.unsyncedPurchases = [createPurchase()];

  expect((await createStoreBilling().restore()).entitlement.active).toBe(true);
});

it('reports a query that never settles as unreachable', async () => {
  jest.useFakeTimers();
  appStore.purchases = new Promise(() => undefined);

  const result = createStoreBilling().getEntitlement();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unreachable' });
});

it('acknowledges a Google Play purchase that it finds unacknowledged', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  appStore.purchases = [createPurchase()];

  const { entitlement } = await createStoreBilling().getEntitlement();

  expect(entitlement).toEqual({ active: true, productId: MONTHLY_ID, expiresAt: null });
  expect(appStore.finishedIds).toEqual(['transaction-1']);
});

it.each([
  ['2099-01-01', true],
  ['2020-01-16', false],
])(
  'reports whether an App Store grace period that ends on %s is active',
  async (graceEndDate, active) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.parse(graceEndDate) };
    appStore.purchases = [
      createPurchase({ expirationDateIOS: Date.parse('2020-01-01'), renewalInfoIOS }),
    ];

    expect((await createStoreBilling().getEntitlement()).entitlement).toMatchObject({ active });
  },
);

it('opens the management page of the owned product', async () => {
  appStore.purchases = [createPurchase()];
  deepLinkToSubscriptions.mockResolvedValue();

  await createStoreBilling().openManage();

  expect(deepLinkToSubscriptions).toHaveBeenCalledWith({ skuAndroid: MONTHLY_ID });
});
