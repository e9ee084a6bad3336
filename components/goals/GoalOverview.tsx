import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoEntriesState } from '@/components/history/NoEntriesState';
import { DisclaimerLink } from '@/components/result/DisclaimerLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { useLocale } from '@/context/servicesContext';
import { useActiveDiary, useCurrentDate } from '@/context/storesContext';
import { forecastGoal } from '@/lib/goals/forecast';
import { calculateGoalProgress } from '@/lib/goals/goalProgress';

import { GoalCard } from './GoalCard';
import { describeForecast, describeRequiredRate, GOAL_STATUS_MESSAGES } from './goalMessages';

export function GoalOverview(): ReactNode {
  const { profile, entries, goal } = useActiveDiary();
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const latestEntry = entries.at(-1);
  const unit = profile.weightUnit;

  if (!latestEntry) {
    return (
      <NoEntriesState description="A goal starts from your latest weight, so save one first." />
    );
  }
  if (!goal) {
    return (
      <EmptyState
        icon="flag-outline"
        title="No goal set"
        description="Choose a weight to move toward, or one to keep."
      >
        <Button label="Set a goal" onPress={() => router.navigate('/goal')} />
      </EmptyState>
    );
  }

  const progress = calculateGoalProgress(goal, entries, unit, currentDate);
  const requiredRateMessage =
    progress.status === 'inProgress' && describeRequiredRate(progress, unit, locale);
  const outlookMessage =
    progress.status === 'inProgress'
      ? describeForecast(
          forecastGoal(entries, goal.targetWeightKg - progress.trendWeightKg, currentDate),
          unit,
          currentDate,
          locale,
        )
      : GOAL_STATUS_MESSAGES[progress.status];
  return (
    <>
      <GoalCard goal={goal} progress={progress} latestEntry={latestEntry} unit={unit} />
      <Card>
        <InfoRow {...outlookMessage} />
        {requiredRateMessage && <InfoRow {...requiredRateMessage} />}
      </Card>
      <MenuGroup>
        <MenuRow icon="flame-outline" label="Estimates" href="/estimates" />
      </MenuGroup>
      <DisclaimerLink />
    </>
  );
}
