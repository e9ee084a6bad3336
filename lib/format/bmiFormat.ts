import type { Assessment, BmiCategory } from '@/lib/bmi/assessment';
import { roundPercentile } from '@/lib/bmi/childBmi';
import type { DeviceLocale } from '@/lib/locale/locale';

import type { QuantityPart } from './measurementFormat';
import { formatNumber } from './numberFormat';

export const BMI_UNIT = 'kg/m²';

export const CATEGORY_LABELS: Record<BmiCategory, string> = {
  underweight: 'Underweight',
  normal: 'Normal',
  preObesity: 'Pre-obesity',
  obesity1: 'Obesity I',
  obesity2: 'Obesity II',
  obesity3: 'Obesity III',
  healthyWeight: 'Healthy weight',
  overweight: 'Overweight',
  obesity: 'Obesity',
};

export function formatBmi(bmi: number, locale: DeviceLocale): string {
  return formatNumber(bmi, 1, locale);
}

export function formatPercentile(percentile: number, locale: DeviceLocale): string {
  if (percentile < 0.1) return `<${formatNumber(0.1, 1, locale)}`;
  if (percentile > 99.9) return `>${formatNumber(99.9, 1, locale)}`;
  return formatNumber(roundPercentile(percentile), 1, locale);
}

/** Returns the main result: the BMI of an adult, the percentile of a child. */
export function getAssessmentPart(assessment: Assessment, locale: DeviceLocale): QuantityPart {
  return assessment.kind === 'adult'
    ? { value: formatBmi(assessment.bmi, locale), unit: BMI_UNIT }
    : { value: formatPercentile(assessment.percentile, locale), unit: 'percentile' };
}
