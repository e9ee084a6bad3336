import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { QuantityPart } from '@/lib/format/measurementFormat';

import { AppText } from './AppText';
import { Quantity } from './Quantity';

interface HeadlineProps extends PropsWithChildren {
  label: string;
  parts: readonly QuantityPart[];
}

/** The main number of a card. `children` is a chip, shown beside the label. */
export function Headline({ label, parts, children }: HeadlineProps): ReactNode {
  return (
    <View className="-my-1.5">
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="caption" color="muted" className="py-[7px]">
          {label}
        </AppText>
        {children}
      </View>
      <Quantity parts={parts} variant="display" isTabular />
    </View>
  );
}
