import {
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { NO_SUBSCRIPTION, type StoreEntitlement } from '@/lib/entitlement/entitlement';
import { isProductId, PRODUCT_IDS } from '@/lib/entitlement/products';

import type { Offer } from './storeOffers';

/** A pending purchase is neither granted nor finished. */
export function isPaidPurchase(purchase: Purchase): boolean {
  return isProductId(purchase.productId) && purchase.purchaseState === 'purchased';
}

/**
 * Google Play refunds a purchase that is not acknowledged within three days. After a failure the next
 * entitlement query retries on Android, and the App Store delivers the transaction again.
 */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isPaidPurchase(purchase) || isAcknowledged) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function queryPlayEntitlement(): Promise<StoreEntitlement> {
  const purchases = await getAvailablePurchases();
  await Promise.all(purchases.map(finishPurchase));
  const paidPurchase = purchases.find(isPaidPurchase);
  return paidPurchase
    ? { active: true, productId: paidPurchase.productId, expiresAt: null }
    : NO_SUBSCRIPTION;
}

async function queryAppStoreEntitlement(): Promise<StoreEntitlement> {
  for (const { productId, expirationDateIOS, renewalInfoIOS } of await getActiveSubscriptions([
    ...PRODUCT_IDS,
  ])) {
    // `isActive` is false during a billing grace period, in which the subscriber keeps access.
    const accessEndTime = Math.max(
      expirationDateIOS ?? 0,
      renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
    );
    if (accessEndTime > Date.now()) {
      return { active: true, productId, expiresAt: new Date(accessEndTime).toISOString() };
    }
  }
  return NO_SUBSCRIPTION;
}

export function queryEntitlement(): Promise<StoreEntitlement> {
  return Platform.OS === 'android' ? queryPlayEntitlement() : queryAppStoreEntitlement();
}

/** The outcome arrives by listener, by promise or by both; the first one settles the result. */
export function waitForPurchase({ product, offerToken }: Offer): Promise<Purchase> {
  const sku = product.id;
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const resolveIfRequested = (purchase: Purchase | null): void => {
      if (purchase?.productId === sku) resolve(purchase);
    };
    subscriptions.push(purchaseUpdatedListener(resolveIfRequested), purchaseErrorListener(reject));
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).then((result) => [result].flat().forEach(resolveIfRequested), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}
