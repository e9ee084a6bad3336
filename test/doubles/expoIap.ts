import { Platform } from 'react-native';

// Behaves as the source of expo-iap 5.8.1 does, for the calls that the billing adapter makes.

const updateListeners = new Set();
const errorListeners = new Set();

export const appStore = {};

export function resetAppStore() {
  updateListeners.clear();
  errorListeners.clear();
  Object.assign(appStore, {
    isReachable: true,
    knownSkus: ['stonecrop_plus_monthly', 'stonecrop_plus_yearly'],
    /** A purchase state or an error code. */
    nextOutcome: 'purchased',
    returnsEmptyResult: false,
    purchases: [],
    unsyncedPurchases: [],
    finishedIds: [],
  });
}

export function createPurchase(overrides) {
  const platformFields =
    Platform.OS === 'ios'
      ? { expirationDateIOS: Date.parse('2099-01-01') }
      : { isAcknowledgedAndroid: false };
  return {
    id: 'transaction-1',
    productId: 'stonecrop_plus_monthly',
    purchaseState: 'purchased',
    ...platformFields,
    ...overrides,
  };
}

function createPlayProduct(id) {
  if (!appStore.knownSkus.includes(id)) {
    return { id, platform: 'android', displayPrice: '', subscriptionOffers: [] };
  }
  const trialPhase = {
    recurrenceMode: 2,
    formattedPrice: 'Free',
    priceAmountMicros: '0',
    priceCurrencyCode: 'EUR',
  };
  const recurringPhase = {
    recurrenceMode: 1,
    formattedPrice: '€2.49',
    priceAmountMicros: '2490000',
    priceCurrencyCode: 'EUR',
  };
  const createOffer = (offerId, pricingPhaseList) => ({
    id: offerId,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${offerId}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  return {
    id,
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [
      createOffer('trial', [trialPhase, recurringPhase]),
      createOffer('base', [recurringPhase]),
    ],
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const purchaseUpdatedListener = (listener) => addListener(updateListeners, listener);
export const purchaseErrorListener = (listener) => addListener(errorListeners, listener);
export const deepLinkToSubscriptions = jest.fn();

export async function initConnection() {
  if (!appStore.isReachable && Platform.OS === 'android') {
    throw Object.assign(new Error('Not connected'), { code: 'init-connection' });
  }
  return appStore.isReachable;
}

export async function fetchProducts({ skus, type }) {
  if (type !== 'subs') return [];
  if (Platform.OS === 'android') return skus.map(createPlayProduct);
  return appStore.knownSkus.map((id) => ({
    id,
    platform: 'ios',
    displayPrice: '€2.49',
    price: 2.49,
    currency: 'EUR',
  }));
}

/** Delivers each outcome twice: to the listeners, and through the promise. */
export async function requestPurchase({ request }) {
  const lacksOfferToken =
    Platform.OS === 'android' && request.google.subscriptionOffers[0]?.offerToken !== 'base-token';
  const isDeferred = appStore.nextOutcome === 'pending' && Platform.OS === 'ios';
  const outcome =
    (lacksOfferToken && 'sku-offer-mismatch') ||
    (isDeferred && 'deferred-payment') ||
    appStore.nextOutcome;
  if (outcome !== 'purchased' && outcome !== 'pending') {
    errorListeners.forEach((listener) => listener({ code: outcome }));
    if (appStore.returnsEmptyResult) return [];
    throw Object.assign(new Error(outcome), { code: outcome });
  }
  const purchase = createPurchase({
    productId: Platform.OS === 'ios' ? request.apple.sku : request.google.skus[0],
    purchaseState: outcome,
  });
  appStore.purchases.push(purchase);
  updateListeners.forEach((listener) => listener({ ...purchase }));
  return appStore.returnsEmptyResult ? [] : [{ ...purchase }];
}

export async function finishTransaction({ purchase }) {
  appStore.finishedIds.push(purchase.id);
  if (Platform.OS === 'android') {
    appStore.purchases.find(({ id }) => id === purchase.id).isAcknowledgedAndroid = true;
  }
}

export async function getAvailablePurchases() {
  return appStore.purchases;
}

export async function getActiveSubscriptions() {
  return (await appStore.purchases).map((purchase) => ({
    ...purchase,
    isActive: purchase.expirationDateIOS > Date.now(),
  }));
}

export async function restorePurchases() {
  appStore.purchases.push(...appStore.unsyncedPurchases);
}
