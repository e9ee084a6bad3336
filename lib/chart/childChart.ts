import { range } from 'd3-array';

import { calculateBmiAtZScore, CDC_AGE_RANGE_MONTHS, interpolateLms } from '@/lib/bmi/cdcReference';
import { P95_Z_SCORE } from '@/lib/bmi/childBmi';
import { DAYS_PER_MONTH, getBirthday } from '@/lib/dates/age';
import {
  addCalendarDays,
  countDaysBetween,
  getEpochDay,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import { getEntriesBetween } from '@/lib/diary/entryList';
import { MIN_ADULT_AGE_YEARS, MIN_CHILD_AGE_YEARS } from '@/lib/diary/profileRules';
import { clampToRange, type Range } from '@/lib/math/range';

import type { ChartModel, ChartRequest, ReferenceCurve } from './chartModel';
import { createEntryPoints } from './metrics';
import { getPeriodRange } from './periods';
import { createAgeAxis } from './timeAxis';
import { createValueAxis, getPaddedRange } from './valueAxis';

const CDC_CURVES = [
  { percentile: 95, zScore: P95_Z_SCORE, bandColor: 'chartRaised' },
  { percentile: 85, zScore: 1.0364334, bandColor: 'chartHealthy' },
  { percentile: 50, zScore: 0, bandColor: null },
  { percentile: 5, zScore: -P95_Z_SCORE, bandColor: 'chartLow' },
] as const;

const CURVE_SEGMENT_COUNT = 48;
/** The part of the period's length that is added on each side. */
const CONTEXT_FRACTION = 0.15;
/** The margin keeps a dot at percentile 0 or 100 inside the chart. */
const PERCENTILE_AXIS = { range: { min: -4, max: 104 }, ticks: [] };

/** Adds context around the period, and keeps the range within the ages that the CDC curves cover. */
function getVisibleRange(
  { profile, entries, period }: ChartRequest,
  periodRange: Range<CalendarDate>,
): Range<CalendarDate> {
  const endDate =
    period === 'All' ? (entries.at(-1)?.measuredAt ?? periodRange.max) : periodRange.max;
  const contextDays = Math.ceil(
    CONTEXT_FRACTION * countDaysBetween(periodRange.min, periodRange.max),
  );
  const min = addCalendarDays(periodRange.min, -contextDays);
  const max = addCalendarDays(endDate, contextDays);
  const childhood = {
    min: getBirthday(profile.birthDate, MIN_CHILD_AGE_YEARS),
    max: getBirthday(profile.birthDate, MIN_ADULT_AGE_YEARS),
  };
  return { min: clampToRange(min, childhood), max: clampToRange(max, childhood) };
}

function createReferenceCurves(
  { profile, metric }: ChartRequest,
  dayRange: Range,
): ReferenceCurve[] {
  if (metric.unit) return [];
  const samples = range(CURVE_SEGMENT_COUNT + 1).map((index) => {
    const x = dayRange.min + ((dayRange.max - dayRange.min) * index) / CURVE_SEGMENT_COUNT;
    const ageMonths = (x - getEpochDay(profile.birthDate)) / DAYS_PER_MONTH;
    return { x, lms: interpolateLms(profile.sex, clampToRange(ageMonths, CDC_AGE_RANGE_MONTHS)) };
  });
  return CDC_CURVES.map(({ percentile, zScore, bandColor }) => ({
    label: `${percentile}th`,
    bandColor,
    points: samples.map(({ x, lms }) => ({
      x,
      y: metric.name === 'bmi' ? calculateBmiAtZScore(zScore, lms) : percentile,
    })),
  }));
}

export function createChildChart(request: ChartRequest): ChartModel {
  const { profile, entries, metric, period, currentDate, locale } = request;
  const periodRange = getPeriodRange(period, entries, currentDate);
  const xAxis = createAgeAxis(getVisibleRange(request, periodRange), profile.birthDate, locale);
  const entryPoints = createEntryPoints(
    getEntriesBetween(entries, periodRange.min, periodRange.max),
    metric,
  );
  const referenceCurves = createReferenceCurves(request, xAxis.range);
  const values = referenceCurves
    .flatMap((curve) => curve.points)
    .concat(entryPoints)
    .map((point) => point.y);
  const yAxis =
    metric.name === 'percentile'
      ? PERCENTILE_AXIS
      : createValueAxis(getPaddedRange(values), metric.unit, locale);
  return { xAxis, yAxis, entryPoints, trendPoints: null, referenceCurves, goal: null };
}
