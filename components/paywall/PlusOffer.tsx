import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import type { ProductId } from '@/lib/entitlement/products';

import { BenefitsCard } from './BenefitsCard';
import { PlanOptions } from './PlanOptions';
import { PurchaseFooter } from './PurchaseFooter';
import { usePaywall } from './usePaywall';

export function PlusOffer(): ReactNode {
  const paywall = usePaywall();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const products =
    paywall.productsResult.status === 'loaded' ? paywall.productsResult.products : [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  return (
    <Screen footer={<PurchaseFooter paywall={paywall} product={selectedProduct} />}>
      <View className="items-center pt-3">
        <View className="absolute left-0 top-1">
          <IconButton icon="close" label="Close" onPress={navigateBack} />
        </View>
        <Logo size={64} />
        <AppText role="heading" variant="title" className="mt-3 text-center">
          Stonecrop Plus
        </AppText>
        <AppText color="secondary" className="text-center">
          See where you’re heading, not just today.
        </AppText>
      </View>
      <BenefitsCard />
      {selectedProduct && (
        <PlanOptions
          products={products}
          selectedId={selectedProduct.id}
          isDisabled={paywall.isPending}
          onSelect={setSelectedId}
        />
      )}
    </Screen>
  );
}
