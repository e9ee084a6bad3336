import type { ReactNode } from 'react';

import { Estimates } from '@/components/estimates/Estimates';
import { PlusGate } from '@/components/paywall/PlusGate';
import { AdultGate } from '@/components/profiles/AdultGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function EstimatesScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Estimates" />}>
      <AdultGate>
        <PlusGate feature="estimates">
          <Estimates />
        </PlusGate>
      </AdultGate>
    </Screen>
  );
}
