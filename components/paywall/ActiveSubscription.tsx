import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { useServices } from '@/context/servicesContext';
import { useCurrentDate, useStores } from '@/context/storesContext';
import { isProductId } from '@/lib/entitlement/products';

import { BenefitsCard } from './BenefitsCard';
import { describeActiveEntitlement, PLAN_LABELS } from './planText';

export function ActiveSubscription(): ReactNode {
  const { billing, locale } = useServices();
  const { entitlementStore, toastStore } = useStores();
  const entitlement = useStore(entitlementStore);
  const statusText = describeActiveEntitlement(entitlement, useCurrentDate(), locale);
  const planTitle = isProductId(entitlement.productId)
    ? PLAN_LABELS[entitlement.productId].title
    : 'Your';

  async function openManagement(): Promise<void> {
    const { status } = await billing.openManage();
    if (status === 'unreachable') {
      toastStore.showToast({
        message: 'The store didn’t open. Check your connection, then try again.',
        isError: true,
      });
    }
  }

  return (
    <>
      <Card>
        <MessageBlock
          icon="sparkles"
          iconSize="large"
          title={`${planTitle} plan`}
          description={`${statusText}. Change or cancel it in your store account. Your entries stay either way.`}
        />
        <Button
          label="Manage subscription"
          variant="secondary"
          trailingIcon="open-outline"
          onPress={openManagement}
        />
      </Card>
      <BenefitsCard />
    </>
  );
}
