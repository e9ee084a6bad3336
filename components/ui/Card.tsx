import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const PADDING_CLASSES = { regular: 'gap-3 p-4', compact: 'gap-2 p-3', none: 'overflow-hidden' };

interface CardProps extends ViewProps {
  padding?: keyof typeof PADDING_CLASSES;
}

export function Card({ padding = 'regular', className = '', ...viewProps }: CardProps): ReactNode {
  return (
    <View
      className={`rounded-3xl border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`}
      {...viewProps}
    />
  );
}
