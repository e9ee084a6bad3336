import { createStore } from 'zustand/vanilla';

import {
  NO_SUBSCRIPTION,
  type Entitlement,
  type StoreEntitlement,
} from '@/lib/entitlement/entitlement';
import type { ProductId } from '@/lib/entitlement/products';
import type { EntitlementResult, PurchaseResult } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import { ENTITLEMENT_KEY } from '@/storage/keys';
import { isEntitlement } from '@/storage/schemas';

import type { PersistentStore, ReadonlyStore } from './recordStore';

/** Only an answer from the app store changes the cached entitlement and its `checkedAt`. */
export interface EntitlementStore extends ReadonlyStore<Entitlement>, PersistentStore {
  refreshEntitlement: () => Promise<void>;
  purchaseProduct: (productId: ProductId) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<EntitlementResult>;
}

const UNCHECKED_ENTITLEMENT: Entitlement = {
  ...NO_SUBSCRIPTION,
  checkedAt: new Date(0).toISOString(),
};

export function createEntitlementStore(
  database: Database,
  { billing, getCurrentTime }: Services,
): EntitlementStore {
  const store = createStore<Entitlement>(() => UNCHECKED_ENTITLEMENT);
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  /** Ignores an answer that is older than the one already applied, such as a slow check before a purchase. */
  async function applyAnswer(
    storeEntitlement: StoreEntitlement,
    sequenceNumber: number,
  ): Promise<void> {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const entitlement = { ...storeEntitlement, checkedAt: getCurrentTime().toISOString() };
    // The state changes first: a subscriber has access even if the cache cannot be written.
    store.setState(entitlement);
    await database.runExclusive((writer) => writer.writeValue(ENTITLEMENT_KEY, entitlement));
  }

  return {
    ...store,
    hydrate: (snapshot) =>
      store.setState(snapshot.readValue(ENTITLEMENT_KEY, isEntitlement) ?? store.getState()),
    async refreshEntitlement() {
      const sequenceNumber = ++lastSequenceNumber;
      const result = await billing.getEntitlement();
      if (result.status === 'checked') await applyAnswer(result.entitlement, sequenceNumber);
    },
    async purchaseProduct(productId) {
      const result = await billing.purchase(productId);
      if (result.status === 'purchased') {
        await applyAnswer(result.entitlement, ++lastSequenceNumber);
      }
      return result;
    },
    async restorePurchases() {
      const result = await billing.restore();
      if (result.status === 'checked') await applyAnswer(result.entitlement, ++lastSequenceNumber);
      return result;
    },
  };
}
