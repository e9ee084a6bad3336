import { useEffect, useState } from 'react';

import { usePendingAction } from '@/components/ui/usePendingAction';
import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import type { ProductId } from '@/lib/entitlement/products';
import type { ProductsResult, PurchaseResult } from '@/services/billing/billing';

export type TransactionStatus =
  Exclude<PurchaseResult['status'], 'purchased'> | 'purchasing' | 'restoring' | 'nothingToRestore';

export interface Paywall {
  productsResult: ProductsResult | { status: 'loading' };
  /** The state of the last purchase or restore, unless it succeeded. */
  transactionStatus: TransactionStatus | null;
  isPending: boolean;
  reloadProducts: () => Promise<void>;
  purchaseProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const { entitlementStore, analytics } = useStores();
  const { isPending, runAction } = usePendingAction();
  const [productsResult, setProductsResult] = useState<Paywall['productsResult']>({
    status: 'loading',
  });
  const [transactionStatus, setTransactionStatus] = useState<TransactionStatus | null>(null);

  useEffect(() => void billing.getProducts().then(setProductsResult), [billing]);

  return {
    productsResult,
    transactionStatus,
    isPending,
    async reloadProducts() {
      setProductsResult(await billing.getProducts());
      setTransactionStatus(null);
    },
    purchaseProduct: (productId) =>
      runAction(async () => {
        analytics.track('purchase_started', { productId });
        setTransactionStatus('purchasing');
        const { status } = await entitlementStore.purchaseProduct(productId);
        setTransactionStatus(status === 'purchased' ? null : status);
      }),
    restorePurchases: () =>
      runAction(async () => {
        setTransactionStatus('restoring');
        const result = await entitlementStore.restorePurchases();
        if (result.status === 'unreachable') setTransactionStatus('unreachable');
        else setTransactionStatus(result.entitlement.active ? null : 'nothingToRestore');
      }),
  };
}
