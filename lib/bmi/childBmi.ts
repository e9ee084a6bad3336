import { errorFunction } from 'simple-statistics';

import { DAYS_PER_MONTH, getExactAgeMonths } from '@/lib/dates/age';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Sex } from '@/lib/diary/types';
import { roundHalfUp } from '@/lib/math/rounding';

import {
  calculateBmiAtZScore,
  calculateZScore,
  CDC_AGE_RANGE_MONTHS,
  interpolateLms,
} from './cdcReference';

export type ChildCategory = 'underweight' | 'healthyWeight' | 'overweight' | 'obesity';

export interface ChildMeasurement {
  sex: Sex;
  birthDate: CalendarDate;
  measuredAt: CalendarDate;
  bmi: number;
}

/** All values are unrounded. */
export interface ChildBmiResult {
  ageMonths: number;
  percentile: number;
  category: ChildCategory;
  /** CDC's 2022 extended percentile; equal to `percentile` below the 95th. */
  extendedPercentile: number;
  percentOfP95: number;
}

/** The lowest percentile of each CDC category above underweight. */
export const CHILD_THRESHOLDS = { healthyWeight: 5, overweight: 85, obesity: 95 } as const;

export const P95_Z_SCORE = 1.6448536;

/** A second birthday can fall on day 730, half a day before the table's first row. */
const EARLIEST_SECOND_BIRTHDAY_MONTHS = 730 / DAYS_PER_MONTH;

function calculateNormalCdf(zScore: number): number {
  return (1 + errorFunction(zScore / Math.SQRT2)) / 2;
}

export function classifyPercentile(percentile: number): ChildCategory {
  if (percentile < CHILD_THRESHOLDS.healthyWeight) return 'underweight';
  if (percentile < CHILD_THRESHOLDS.overweight) return 'healthyWeight';
  if (percentile < CHILD_THRESHOLDS.obesity) return 'overweight';
  return 'obesity';
}

/** Rounds to one decimal without crossing a category boundary: 84.96 becomes 84.9. */
export function roundPercentile(percentile: number): number {
  const rounded = roundHalfUp(percentile, 1);
  return classifyPercentile(rounded) === classifyPercentile(percentile)
    ? rounded
    : roundHalfUp(rounded - 0.1, 1);
}

/** Throws a RangeError if the age at `measuredAt` is outside the CDC table. */
export function assessChildBmi({
  sex,
  birthDate,
  measuredAt,
  bmi,
}: ChildMeasurement): ChildBmiResult {
  const ageMonths = getExactAgeMonths(birthDate, measuredAt);
  const lookupAgeMonths =
    ageMonths === EARLIEST_SECOND_BIRTHDAY_MONTHS ? CDC_AGE_RANGE_MONTHS.min : ageMonths;
  const lms = interpolateLms(sex, lookupAgeMonths);
  const percentile = 100 * calculateNormalCdf(calculateZScore(bmi, lms));
  const p95Bmi = calculateBmiAtZScore(P95_Z_SCORE, lms);
  return {
    ageMonths,
    percentile,
    category: classifyPercentile(percentile),
    extendedPercentile:
      bmi < p95Bmi ? percentile : 90 + 10 * calculateNormalCdf((bmi - p95Bmi) / lms.sigma),
    percentOfP95: (100 * bmi) / p95Bmi,
  };
}
