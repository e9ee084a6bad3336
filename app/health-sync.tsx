import type { ReactNode } from 'react';

import { HealthSync } from '@/components/health/HealthSync';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function HealthSyncScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Health Sync" />}>
      <HealthSync />
    </Screen>
  );
}
