import type { PropsWithChildren, ReactNode } from 'react';

import { openTab } from '@/components/navigation/routing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveDiary } from '@/context/storesContext';

/** Keeps goals, forecasts and estimates from a child profile, whichever route leads to them. */
export function AdultGate({ children }: PropsWithChildren): ReactNode {
  if (useActiveDiary().profile.kind === 'adult') return children;
  return (
    <EmptyState
      icon="happy-outline"
      title="This is for adults"
      description="Children are still growing, so Stonecrop follows their growth chart instead."
    >
      <Button label="Open Trends" onPress={() => openTab('/trends')} />
    </EmptyState>
  );
}
