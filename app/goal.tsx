import type { ReactNode } from 'react';

import { GoalForm } from '@/components/goals/GoalForm';
import { NoEntriesState } from '@/components/history/NoEntriesState';
import { PlusGate } from '@/components/paywall/PlusGate';
import { AdultGate } from '@/components/profiles/AdultGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveDiary, useHasPlus } from '@/context/storesContext';

export default function EditGoalScreen(): ReactNode {
  const { profile, entries, goal } = useActiveDiary();
  const latestEntry = entries.at(-1);
  if (useHasPlus() && profile.kind === 'adult' && latestEntry) {
    return <GoalForm profile={profile} goal={goal} latestEntry={latestEntry} />;
  }
  return (
    <Screen header={<ScreenHeader title="Goal" />}>
      <AdultGate>
        <PlusGate feature="goals">
          <NoEntriesState description="Save a weight before you set a goal." />
        </PlusGate>
      </AdultGate>
    </Screen>
  );
}
