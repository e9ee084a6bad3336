import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Message } from '@/components/ui/InfoRow';
import { Quantity } from '@/components/ui/Quantity';
import type { QuantityPart } from '@/lib/format/measurementFormat';

interface EstimateCardProps extends Message, PropsWithChildren {
  /** Null outside the validated range. */
  quantity: QuantityPart | null;
}

export function EstimateCard({
  icon,
  tone,
  title,
  description,
  quantity,
  children,
}: EstimateCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="caption" color="muted">
            {title}
          </AppText>
          {quantity ? (
            <Quantity variant="display" parts={[quantity]} />
          ) : (
            <AppText variant="heading">Outside validated range</AppText>
          )}
        </View>
        <IconCircle icon={icon} tone={tone} />
      </View>
      <AppText color="secondary" className="-mt-2">
        {description}
      </AppText>
      {children}
    </Card>
  );
}
