import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useServices } from '@/context/servicesContext';

export function BenefitsCard(): ReactNode {
  const { healthStore } = useServices();
  return (
    <Card>
      <InfoRow
        icon="stats-chart-outline"
        title="Trends and growth charts"
        description="With a report for the doctor"
      />
      <InfoRow icon="time-outline" title="Complete history" description="Beyond the last 30 days" />
      <InfoRow
        icon="flag-outline"
        title="Adult goals and estimates"
        description="Forecast, body fat and energy"
      />
      {healthStore && (
        <InfoRow
          icon="heart-outline"
          title="Apple Health"
          description="Import and write body weight"
        />
      )}
    </Card>
  );
}
