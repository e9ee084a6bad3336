import { waitForDelay } from '@/lib/async/timers';
import { NO_SUBSCRIPTION, type StoreEntitlement } from '@/lib/entitlement/entitlement';
import type { Product, ProductId } from '@/lib/entitlement/products';
import type { Billing, StoreUnreachable } from '@/services/billing/billing';
import { addMonths } from 'date-fns/addMonths';

export const BILLING_BEHAVIORS = [
  'succeed',
  'cancelled',
  'pending',
  'refused',
  'offline',
  'slow',
] as const;
export const SLOW_ANSWER_DELAY_MS = 6000;

type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export interface FakeBilling extends Billing {
  setBehavior: (behavior: BillingBehavior) => void;
  /** Changes the subscription outside the app, as an approval, renewal or lapse does. */
  emitTransaction: (isSubscribed: boolean) => void;
}

const PRODUCTS: Product[] = [
  { id: 'stonecrop_plus_yearly', displayPrice: '£14.99', price: 14.99, currencyCode: 'GBP' },
  { id: 'stonecrop_plus_monthly', displayPrice: '£1.99', price: 1.99, currencyCode: 'GBP' },
];

function createSubscription(productId: ProductId = 'stonecrop_plus_yearly'): StoreEntitlement {
  const monthCount = productId === 'stonecrop_plus_yearly' ? 12 : 1;
  return { active: true, productId, expiresAt: addMonths(new Date(), monthCount).toISOString() };
}

export function createFakeBilling(
  options: { isSubscribed?: boolean; behavior?: BillingBehavior } = {},
): FakeBilling {
  const listeners = new Set<() => void>();
  let behavior = options.behavior ?? 'succeed';
  let entitlement = options.isSubscribed ? createSubscription() : NO_SUBSCRIPTION;

  async function answerRequest<const Result>(
    getResult: () => Result,
  ): Promise<Result | StoreUnreachable> {
    if (behavior === 'slow') await waitForDelay(SLOW_ANSWER_DELAY_MS);
    return behavior === 'offline' ? { status: 'unreachable' } : getResult();
  }

  const getEntitlement: Billing['getEntitlement'] = () =>
    answerRequest(() => ({ status: 'checked', entitlement }));

  return {
    getEntitlement,
    restore: getEntitlement,
    getProducts: () => answerRequest(() => ({ status: 'loaded', products: PRODUCTS })),
    openManage: () => answerRequest(() => ({ status: 'opened' })),
    purchase: (productId) =>
      answerRequest(() => {
        if (behavior === 'cancelled' || behavior === 'pending' || behavior === 'refused') {
          return { status: behavior };
        }
        entitlement = createSubscription(productId);
        return { status: 'purchased', entitlement };
      }),
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    emitTransaction(isSubscribed) {
      entitlement = isSubscribed ? createSubscription() : NO_SUBSCRIPTION;
      for (const listener of listeners) listener();
    },
  };
}
