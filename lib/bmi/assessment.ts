import type { Measurement, Profile } from '@/lib/diary/types';

import { classifyAdultBmi, type AdultCategory } from './adultBmi';
import { calculateBmi } from './bmi';
import { assessChildBmi, type ChildBmiResult, type ChildCategory } from './childBmi';

export type BmiCategory = AdultCategory | ChildCategory;

export interface AdultAssessment {
  kind: 'adult';
  bmi: number;
  category: AdultCategory;
}

export interface ChildAssessment extends ChildBmiResult {
  kind: 'child';
  bmi: number;
}

export type Assessment = AdultAssessment | ChildAssessment;

/** Applies the rules of the profile's kind: WHO for an adult, CDC for a child. */
export function assessMeasurement(
  { kind, sex, birthDate }: Pick<Profile, 'kind' | 'sex' | 'birthDate'>,
  { measuredAt, weightKg, heightCm }: Measurement,
): Assessment {
  const bmi = calculateBmi(weightKg, heightCm);
  if (kind === 'adult') return { kind, bmi, category: classifyAdultBmi(bmi) };
  return { kind, bmi, ...assessChildBmi({ sex, birthDate, measuredAt, bmi }) };
}
