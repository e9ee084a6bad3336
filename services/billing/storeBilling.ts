import {
  deepLinkToSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';

import { rejectAfterTimeout } from '@/lib/async/timers';
import type { ProductId } from '@/lib/entitlement/products';

import type { Billing, EntitlementResult, PurchaseResult, StoreUnreachable } from './billing';
import { fetchOffers } from './storeOffers';
import {
  finishPurchase,
  isPaidPurchase,
  queryEntitlement,
  waitForPurchase,
} from './storePurchases';

const QUERY_TIMEOUT_MS = 15_000;
const UNREACHABLE: StoreUnreachable = { status: 'unreachable' };

/** Any other error code is a refusal. */
const RESULTS_BY_ERROR_CODE: Partial<Record<string, PurchaseResult>> = {
  'user-cancelled': { status: 'cancelled' },
  'deferred-payment': { status: 'pending' },
  pending: { status: 'pending' },
  'network-error': UNREACHABLE,
  'service-error': UNREACHABLE,
  'service-disconnected': UNREACHABLE,
  'service-timeout': UNREACHABLE,
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : 'unknown';
}

/** Connects before every query, so that a failed or dropped connection is retried. */
function queryStore<Result>(query: () => Promise<Result>): Promise<Result | null> {
  const result = initConnection().then((isConnected) => (isConnected ? query() : null));
  return rejectAfterTimeout(result, QUERY_TIMEOUT_MS).catch(() => null);
}

async function getEntitlement(): Promise<EntitlementResult> {
  const entitlement = await queryStore(queryEntitlement);
  return entitlement ? { status: 'checked', entitlement } : UNREACHABLE;
}

async function confirmOwnership(): Promise<PurchaseResult> {
  const entitlement = await queryStore(queryEntitlement);
  if (!entitlement) return UNREACHABLE;
  return entitlement.active ? { status: 'purchased', entitlement } : { status: 'pending' };
}

async function purchase(productId: ProductId): Promise<PurchaseResult> {
  const offer = (await queryStore(fetchOffers))?.find(({ product }) => product.id === productId);
  if (!offer) return UNREACHABLE;
  try {
    if (!isPaidPurchase(await waitForPurchase(offer))) return { status: 'pending' };
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'already-owned') return confirmOwnership();
    return RESULTS_BY_ERROR_CODE[errorCode] ?? { status: 'refused' };
  }
  const result = await confirmOwnership();
  // The user has paid, so a failed follow-up query must not withhold access.
  if (result.status !== 'unreachable') return result;
  return { status: 'purchased', entitlement: { active: true, productId, expiresAt: null } };
}

/** Call once per launch: the listener that finishes transactions is never removed. */
export function createStoreBilling(): Billing {
  // Attached before the first connection, which delivers the transactions left from earlier launches.
  purchaseUpdatedListener((updatedPurchase) => void finishPurchase(updatedPurchase));

  return {
    purchase,
    getEntitlement,
    async getProducts() {
      const offers = await queryStore(fetchOffers);
      return offers?.length
        ? { status: 'loaded', products: offers.map((offer) => offer.product) }
        : UNREACHABLE;
    },
    async restore() {
      const localResult = await getEntitlement();
      if (localResult.status === 'unreachable' || localResult.entitlement.active) {
        return localResult;
      }
      // No timeout applies, because the App Store can wait for the user to sign in.
      return restorePurchases().then(getEntitlement, () => UNREACHABLE);
    },
    async openManage() {
      const entitlement = await queryStore(queryEntitlement);
      return deepLinkToSubscriptions({ skuAndroid: entitlement?.productId }).then(
        () => ({ status: 'opened' }),
        () => UNREACHABLE,
      );
    },
    addTransactionListener(listener) {
      const subscription = purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
  };
}
