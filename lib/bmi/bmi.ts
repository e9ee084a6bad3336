import { roundHalfUp } from '@/lib/math/rounding';

/** Returns the unrounded BMI in kg/m². */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

export function calculateWeightAtBmi(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}

/** Returns the value that is both displayed and classified. */
export function roundBmi(bmi: number): number {
  return roundHalfUp(bmi, 1);
}
