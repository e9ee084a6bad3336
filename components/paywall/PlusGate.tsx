import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHasPlus } from '@/context/storesContext';

import { FeatureIllustration, type IllustrationName } from './FeatureIllustration';

const FEATURES = {
  trends: {
    illustration: 'chart',
    title: 'See the whole picture',
    description: 'Trends and growth charts are part of Stonecrop Plus.',
  },
  goals: {
    illustration: 'ring',
    title: 'Set a goal',
    description: 'A target weight, your progress and a forecast are part of Stonecrop Plus.',
  },
  estimates: {
    illustration: 'rows',
    title: 'Body fat and energy',
    description: 'Estimates from your latest entry are part of Stonecrop Plus.',
  },
  report: {
    illustration: 'chart',
    title: 'Take it to the doctor',
    description: 'A PDF with the chart and entries is part of Stonecrop Plus.',
  },
  health: {
    illustration: 'rows',
    title: 'Connect Apple Health',
    description: 'Importing and writing body weight is part of Stonecrop Plus.',
  },
  history: {
    illustration: 'rows',
    title: 'An older entry',
    description: 'History beyond the last 30 days is part of Stonecrop Plus.',
  },
} satisfies Record<string, { illustration: IllustrationName; title: string; description: string }>;

/** Renders `children` only with an active entitlement. Every paid screen puts its content inside one. */
export function PlusGate({
  feature,
  children,
}: PropsWithChildren<{ feature: keyof typeof FEATURES }>): ReactNode {
  if (useHasPlus()) return children;
  const { illustration, ...texts } = FEATURES[feature];
  return (
    <EmptyState
      icon="lock-closed"
      illustration={<FeatureIllustration name={illustration} />}
      {...texts}
    >
      <Button label="Unlock with Plus" onPress={() => router.navigate('/paywall')} />
    </EmptyState>
  );
}
