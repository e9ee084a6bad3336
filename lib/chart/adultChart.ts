import { countEntriesBefore } from '@/lib/diary/entryList';
import { joinQuantityParts } from '@/lib/format/measurementFormat';
import type { Range } from '@/lib/math/range';
import { calculateRecentTrend } from '@/lib/trend/weightTrend';

import type { ChartModel, ChartRequest } from './chartModel';
import { createEntryPoints } from './metrics';
import { getPeriodRange } from './periods';
import { createDateAxis } from './timeAxis';
import { createValueAxis, getPaddedRange } from './valueAxis';

/** The goal is left off the axis if including it would stretch the axis by more than this factor. */
const MAX_GOAL_STRETCH = 2;

function chooseValueRange(values: number[], goalValue: number | undefined): Range {
  const dataRange = getPaddedRange(values);
  if (goalValue === undefined) return dataRange;
  const rangeWithGoal = getPaddedRange(values.concat(goalValue));
  return rangeWithGoal.max - rangeWithGoal.min <= MAX_GOAL_STRETCH * (dataRange.max - dataRange.min)
    ? rangeWithGoal
    : dataRange;
}

export function createAdultChart({
  entries,
  goal,
  metric,
  period,
  currentDate,
  locale,
}: ChartRequest): ChartModel {
  const dateRange = getPeriodRange(period, entries, currentDate);
  const startIndex = countEntriesBefore(entries, dateRange.min);
  const entryPoints = createEntryPoints(entries.slice(startIndex), metric);
  const trend = calculateRecentTrend(entries, startIndex);
  const trendPoints = entryPoints.map(
    ({ x, entry: { measuredAt, heightCm, weightKg } }, index) => ({
      x,
      y: metric.getValue({
        measuredAt,
        heightCm,
        weightKg: trend[index]?.trendWeightKg ?? weightKg,
      }),
    }),
  );

  const latestEntry = entries.at(-1);
  const goalValue =
    goal && latestEntry
      ? metric.getValue({ ...latestEntry, weightKg: goal.targetWeightKg })
      : undefined;
  const values = trendPoints.concat(entryPoints).map((point) => point.y);
  return {
    xAxis: createDateAxis(dateRange, locale),
    yAxis: createValueAxis(chooseValueRange(values, goalValue), metric.unit, locale),
    entryPoints,
    trendPoints,
    referenceCurves: [],
    goal:
      goalValue === undefined
        ? null
        : { value: goalValue, label: `Goal ${joinQuantityParts(metric.formatValue(goalValue))}` },
  };
}
