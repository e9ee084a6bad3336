import type { ReactNode } from 'react';

import { PlusGate } from '@/components/paywall/PlusGate';
import { ReportPreview } from '@/components/report/ReportPreview';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ReportScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Doctor’s report" />}>
      <PlusGate feature="report">
        <ReportPreview />
      </PlusGate>
    </Screen>
  );
}
