import type { ReactNode } from 'react';

import { GoalOverview } from '@/components/goals/GoalOverview';
import { TabHeader } from '@/components/navigation/TabHeader';
import { PlusGate } from '@/components/paywall/PlusGate';
import { AdultGate } from '@/components/profiles/AdultGate';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary, useCurrentDate, useHasPlus } from '@/context/storesContext';
import { formatShortDate } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';

export default function GoalsScreen(): ReactNode {
  const { profile, goal } = useActiveDiary();
  const hasPlus = useHasPlus();
  const locale = useLocale();
  const currentDate = useCurrentDate();

  function getSubtitle(): string {
    if (!goal || !hasPlus || profile.kind === 'child') return profile.name;
    const dateText = formatShortDate(goal.startDate, currentDate, locale);
    return `${profile.name} · from ${formatMeasurement(goal.startWeightKg, profile.weightUnit, locale)} on ${dateText}`;
  }

  return (
    <Screen header={<TabHeader title="Goals" subtitle={getSubtitle()} />}>
      <AdultGate>
        <PlusGate feature="goals">
          <GoalOverview />
        </PlusGate>
      </AdultGate>
    </Screen>
  );
}
