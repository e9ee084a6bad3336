import { useState, type ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/routing';
import { ActiveSubscription } from '@/components/paywall/ActiveSubscription';
import { PlusOffer } from '@/components/paywall/PlusOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useHasPlus } from '@/context/storesContext';

export default function PaywallScreen(): ReactNode {
  const hasPlus = useHasPlus();
  const [hadPlusWhenOpened] = useState(hasPlus);
  if (!hasPlus) return <PlusOffer />;
  return (
    <Screen header={<ScreenHeader title="Stonecrop Plus" />}>
      {hadPlusWhenOpened ? (
        <ActiveSubscription />
      ) : (
        <EmptyState
          icon="sparkles"
          title="Welcome to Plus"
          description="Everything is unlocked for every profile on this phone."
        >
          <Button label="Continue" trailingIcon="arrow-forward" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
