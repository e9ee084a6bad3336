import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StatusLine, type StatusLineProps } from '@/components/ui/StatusLine';
import { TextLink } from '@/components/ui/TextLink';
import type { Product } from '@/lib/entitlement/products';

import { PLAN_LABELS } from './planText';
import type { Paywall, TransactionStatus } from './usePaywall';

const STATUS_LINES: Record<TransactionStatus, StatusLineProps> = {
  purchasing: { icon: 'card-outline', tone: 'info', text: 'Waiting for the store…' },
  restoring: { icon: 'refresh', tone: 'info', text: 'Checking your store account…' },
  pending: {
    icon: 'hourglass-outline',
    tone: 'info',
    text: 'Purchase pending. Plus unlocks once the payment is approved.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    tone: 'info',
    text: 'Purchase cancelled. You weren’t charged.',
  },
  refused: {
    icon: 'card-outline',
    tone: 'warning',
    text: 'The store declined the purchase. Check your payment method, then try again.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    text: 'The store didn’t answer. Check your connection, then try again.',
  },
  nothingToRestore: {
    icon: 'search',
    tone: 'info',
    text: 'Nothing to restore. Check that you’re using the store account that subscribed.',
  },
};

interface PurchaseFooterProps {
  paywall: Paywall;
  product: Product | undefined;
}

export function PurchaseFooter({ paywall, product }: PurchaseFooterProps): ReactNode {
  const status = paywall.transactionStatus;
  const productsStatus = paywall.productsResult.status;
  return (
    <>
      {status && <StatusLine {...STATUS_LINES[status]} />}
      {productsStatus === 'loading' && (
        <Notice
          icon="hourglass-outline"
          title="Loading plans"
          description="Getting prices from your store."
        />
      )}
      {productsStatus === 'unreachable' && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title="Can’t reach the store"
          description="Check your connection."
        >
          <Button label="Try again" onPress={paywall.reloadProducts} />
        </Notice>
      )}
      {product && (
        <>
          <Button
            label={`Subscribe for ${product.displayPrice} a ${PLAN_LABELS[product.id].period}`}
            isDisabled={paywall.isPending}
            onPress={() => paywall.purchaseProduct(product.id)}
          />
          <AppText
            variant="small"
            color="muted"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            Renews automatically until you cancel in the store.
          </AppText>
        </>
      )}
      <View className="-my-2 flex-row flex-wrap justify-center">
        <TextLink
          role="button"
          label="Restore purchases"
          isDisabled={paywall.isPending}
          onPress={() => void paywall.restorePurchases()}
        />
        <TextLink label="Terms" onPress={() => router.navigate('/terms')} />
        <TextLink label="Privacy" onPress={() => router.navigate('/privacy')} />
      </View>
    </>
  );
}
