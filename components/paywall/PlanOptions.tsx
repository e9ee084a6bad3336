import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionCard } from '@/components/ui/OptionCard';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import type { Product, ProductId } from '@/lib/entitlement/products';

import { describePlan, PLAN_LABELS } from './planText';

interface PlanOptionsProps {
  products: readonly Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanOptions({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {products.map((product) => (
        <OptionCard
          key={product.id}
          label={`${PLAN_LABELS[product.id].title}, ${product.displayPrice}, ${describePlan(product, products)}`}
          isSelected={product.id === selectedId}
          isDisabled={isDisabled}
          className="flex-row items-center gap-3 px-4 py-3"
          onPress={() => onSelect(product.id)}
        >
          <RadioIndicator isSelected={product.id === selectedId} />
          <View className="flex-1">
            <AppText variant="label">{PLAN_LABELS[product.id].title}</AppText>
            <AppText variant="small" color="muted">
              {describePlan(product, products)}
            </AppText>
          </View>
          <AppText variant="heading" maxFontSizeMultiplier={1.4}>
            {product.displayPrice}
          </AppText>
        </OptionCard>
      ))}
    </View>
  );
}
