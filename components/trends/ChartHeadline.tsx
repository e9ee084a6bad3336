import type { ReactNode } from 'react';

import { CategoryChip } from '@/components/result/CategoryChip';
import { Headline } from '@/components/ui/Headline';
import { assessMeasurement } from '@/lib/bmi/assessment';
import type { ChartSummary } from '@/lib/chart/chartSummary';
import type { Metric } from '@/lib/chart/metrics';
import type { ProfileWithEntries } from '@/lib/diary/types';
import { BMI_UNIT } from '@/lib/format/bmiFormat';

import { WeeklyRateChip } from './WeeklyRateChip';

interface ChartHeadlineProps {
  diary: ProfileWithEntries;
  metric: Metric;
  summary: ChartSummary;
}

export function ChartHeadline({
  diary: { profile, entries },
  metric,
  summary,
}: ChartHeadlineProps): ReactNode {
  const parts =
    metric.name === 'bmi'
      ? summary.current.map((part) => ({ ...part, unit: BMI_UNIT }))
      : summary.current;
  if (profile.kind === 'adult') {
    return (
      <Headline label={metric.name === 'bmi' ? 'Trend BMI' : 'Trend weight'} parts={parts}>
        <WeeklyRateChip entries={entries} unit={profile.weightUnit} />
      </Headline>
    );
  }
  if (metric.unit) return <Headline label={`Latest ${metric.name}`} parts={parts} />;
  return (
    <Headline label={`BMI-for-age · ${profile.sex === 'female' ? 'girls' : 'boys'}`} parts={parts}>
      <CategoryChip category={assessMeasurement(profile, summary.latestEntry).category} />
    </Headline>
  );
}
