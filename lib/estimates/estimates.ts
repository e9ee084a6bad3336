import { calculateBmi, roundBmi } from '@/lib/bmi/bmi';
import { getAgeYears } from '@/lib/dates/age';
import type { Measurement, Profile } from '@/lib/diary/types';
import { isInRange, type Range } from '@/lib/math/range';
import type { ActivityLevel } from '@/lib/settings/settings';

export const BODY_FAT_AGE_RANGE: Range = { min: 20, max: 83 };
export const BODY_FAT_BMI_RANGE: Range = { min: 13.9, max: 40.9 };
export const ENERGY_AGE_RANGE: Range = { min: 20, max: 78 };

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very_active: 1.9,
};

type Person = Pick<Profile, 'sex' | 'birthDate'>;

export type BodyFatEstimate =
  { status: 'estimated'; bodyFatPercent: number } | { status: 'outsideRange' };
export type EnergyEstimate =
  { status: 'estimated'; restingKcal: number; dailyKcal: number } | { status: 'outsideRange' };

/** Deurenberg et al. 1991. The range check uses the displayed BMI. */
export function estimateBodyFat(
  { sex, birthDate }: Person,
  { measuredAt, weightKg, heightCm }: Measurement,
): BodyFatEstimate {
  const ageYears = getAgeYears(birthDate, measuredAt);
  const bmi = calculateBmi(weightKg, heightCm);
  if (!isInRange(ageYears, BODY_FAT_AGE_RANGE) || !isInRange(roundBmi(bmi), BODY_FAT_BMI_RANGE)) {
    return { status: 'outsideRange' };
  }
  return {
    status: 'estimated',
    bodyFatPercent: 1.2 * bmi + 0.23 * ageYears - (sex === 'male' ? 10.8 : 0) - 5.4,
  };
}

/** Mifflin-St Jeor 1990, rounded to whole kilocalories. */
export function estimateEnergy(
  { sex, birthDate }: Person,
  { measuredAt, weightKg, heightCm }: Measurement,
  activityLevel: ActivityLevel,
): EnergyEstimate {
  const ageYears = getAgeYears(birthDate, measuredAt);
  const exactRestingKcal =
    10 * weightKg + 6.25 * heightCm - 5 * ageYears + (sex === 'male' ? 5 : -161);
  const restingKcal = Math.round(exactRestingKcal);
  if (!isInRange(ageYears, ENERGY_AGE_RANGE) || restingKcal <= 0) return { status: 'outsideRange' };
  return {
    status: 'estimated',
    restingKcal,
    dailyKcal: Math.round(exactRestingKcal * ACTIVITY_FACTORS[activityLevel]),
  };
}
