import type { ReactNode } from 'react';

import { useLocale } from '@/context/servicesContext';
import {
  BODY_FAT_AGE_RANGE,
  BODY_FAT_BMI_RANGE,
  type BodyFatEstimate,
} from '@/lib/estimates/estimates';
import { formatBmi } from '@/lib/format/bmiFormat';
import { formatNumber } from '@/lib/format/numberFormat';

import { EstimateCard } from './EstimateCard';

const HEADING = { icon: 'body-outline', tone: 'info', title: 'Body fat' } as const;

export function BodyFatCard({ estimate }: { estimate: BodyFatEstimate }): ReactNode {
  const locale = useLocale();
  if (estimate.status === 'outsideRange') {
    const ageText = `${BODY_FAT_AGE_RANGE.min} to ${BODY_FAT_AGE_RANGE.max}`;
    const bmiText = `${formatBmi(BODY_FAT_BMI_RANGE.min, locale)} to ${formatBmi(BODY_FAT_BMI_RANGE.max, locale)}`;
    return (
      <EstimateCard
        {...HEADING}
        quantity={null}
        description={`The formula applies to ages ${ageText} with a BMI of ${bmiText}.`}
      />
    );
  }
  return (
    <EstimateCard
      {...HEADING}
      quantity={{ value: formatNumber(estimate.bodyFatPercent, 1, locale), unit: '%' }}
      description="Estimated from BMI, age and sex. It is typically off by about 4 points."
    />
  );
}
