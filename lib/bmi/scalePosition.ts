import { pairs } from 'd3-array';

import { clampToRange } from '@/lib/math/range';

import { ADULT_THRESHOLDS } from './adultBmi';
import type { Assessment } from './assessment';
import { roundBmi } from './bmi';
import { CHILD_THRESHOLDS } from './childBmi';

/** The edges of the four equally wide bands: BMI for an adult, percentile for a child. */
const BAND_EDGES = {
  adult: [14, ADULT_THRESHOLDS.normal, ADULT_THRESHOLDS.preObesity, ADULT_THRESHOLDS.obesity1, 45],
  child: [
    0,
    CHILD_THRESHOLDS.healthyWeight,
    CHILD_THRESHOLDS.overweight,
    CHILD_THRESHOLDS.obesity,
    100,
  ],
};

export interface ScalePosition {
  bandIndex: number;
  /** The position within the band, in [0, 1]. */
  bandFraction: number;
}

export function getScalePosition(assessment: Assessment): ScalePosition {
  const value = assessment.kind === 'adult' ? roundBmi(assessment.bmi) : assessment.percentile;
  const fractions = pairs(
    BAND_EDGES[assessment.kind],
    (start, end) => (value - start) / (end - start),
  );
  const bandIndex = Math.max(
    fractions.findLastIndex((fraction) => fraction >= 0),
    0,
  );
  return { bandIndex, bandFraction: clampToRange(fractions[bandIndex] ?? 0, { min: 0, max: 1 }) };
}
