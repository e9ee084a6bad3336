import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinQuantityParts, type QuantityPart } from '@/lib/format/measurementFormat';

import { AppText } from './AppText';
import { Quantity } from './Quantity';

interface ValueTileProps {
  label: string;
  parts: readonly QuantityPart[];
}

export function ValueTile({ label, parts }: ValueTileProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinQuantityParts(parts)}`}
      className="grow rounded-2xl bg-surfaceVariant pb-2 pl-3 pr-2 pt-2.5"
    >
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <Quantity parts={parts} />
    </View>
  );
}

/** Lays out two or three tiles in equal columns. A tile that needs more width takes it, or wraps. */
export function TileRow({ children }: PropsWithChildren): ReactNode {
  const widthClass = Children.count(children) === 3 ? 'min-w-[29%]' : 'min-w-[48%]';
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (tile) => (
        <View className={`grow ${widthClass}`}>{tile}</View>
      ))}
    </View>
  );
}
