import type { StoreEntitlement } from '@/lib/entitlement/entitlement';
import type { Product, ProductId } from '@/lib/entitlement/products';

export interface StoreUnreachable {
  status: 'unreachable';
}

export type ProductsResult = { status: 'loaded'; products: Product[] } | StoreUnreachable;

export type EntitlementResult =
  { status: 'checked'; entitlement: StoreEntitlement } | StoreUnreachable;

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' }
  | StoreUnreachable;

/** The app store's subscription billing. No method rejects. */
export interface Billing {
  getProducts: () => Promise<ProductsResult>;
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  restore: () => Promise<EntitlementResult>;
  getEntitlement: () => Promise<EntitlementResult>;
  openManage: () => Promise<{ status: 'opened' } | StoreUnreachable>;
  /** Calls `listener` when the store reports a transaction. Returns the function that unsubscribes. */
  addTransactionListener: (listener: () => void) => () => void;
}
