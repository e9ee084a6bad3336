import type { Range } from '@/lib/math/range';

import { calculateWeightAtBmi, roundBmi } from './bmi';

export type AdultCategory =
  'underweight' | 'normal' | 'preObesity' | 'obesity1' | 'obesity2' | 'obesity3';

/** The lowest BMI of each WHO category above underweight. */
export const ADULT_THRESHOLDS = {
  normal: 18.5,
  preObesity: 25,
  obesity1: 30,
  obesity2: 35,
  obesity3: 40,
} as const;

const HEALTHY_BMI_RANGE: Range = { min: ADULT_THRESHOLDS.normal, max: 24.9 };

export function classifyAdultBmi(bmi: number): AdultCategory {
  const roundedBmi = roundBmi(bmi);
  if (roundedBmi < ADULT_THRESHOLDS.normal) return 'underweight';
  if (roundedBmi < ADULT_THRESHOLDS.preObesity) return 'normal';
  if (roundedBmi < ADULT_THRESHOLDS.obesity1) return 'preObesity';
  if (roundedBmi < ADULT_THRESHOLDS.obesity2) return 'obesity1';
  if (roundedBmi < ADULT_THRESHOLDS.obesity3) return 'obesity2';
  return 'obesity3';
}

export function calculateHealthyRangeKg(heightCm: number): Range {
  return {
    min: calculateWeightAtBmi(HEALTHY_BMI_RANGE.min, heightCm),
    max: calculateWeightAtBmi(HEALTHY_BMI_RANGE.max, heightCm),
  };
}
