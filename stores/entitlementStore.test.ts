import { NO_SUBSCRIPTION } from '@/lib/entitlement/entitlement';
import { setUpStores } from '@/test/support/testServices';

it('keeps the cache and its check time while the store is unreachable', async () => {
  const { services, entitlementStore } = await setUpStores({ hasPlus: true });
  await entitlementStore.refreshEntitlement();
  const cachedEntitlement = entitlementStore.getState();
  services.billing.setBehavior('offline');
  services.getCurrentTime.mockReturnValue(new Date('2027-01-10T12:00:00'));

  await entitlementStore.refreshEntitlement();

  expect(entitlementStore.getState()).toEqual(cachedEntitlement);
});

it('ignores a slow check that started before a purchase', async () => {
  const { services, entitlementStore } = await setUpStores();
  let resolveCheck;
  services.billing.getEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
  const refresh = entitlementStore.refreshEntitlement();
  await entitlementStore.purchaseProduct('stonecrop_plus_monthly');

  resolveCheck({ status: 'checked', entitlement: NO_SUBSCRIPTION });
  await refresh;

  expect(entitlementStore.getState().active).toBe(true);
});

it('grants a purchase whose cache cannot be written', async () => {
  const { services, entitlementStore } = await setUpStores();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await entitlementStore.purchaseProduct('stonecrop_plus_monthly');

  expect(entitlementStore.getState().active).toBe(true);
});
