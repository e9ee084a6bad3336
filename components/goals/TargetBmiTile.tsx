import type { ReactNode } from 'react';

import { ValueTile } from '@/components/ui/ValueTile';
import { useLocale } from '@/context/servicesContext';
import { classifyAdultBmi } from '@/lib/bmi/adultBmi';
import { calculateBmi } from '@/lib/bmi/bmi';
import { CATEGORY_LABELS, formatBmi } from '@/lib/format/bmiFormat';

interface TargetBmiTileProps {
  targetWeightKg: number | null;
  heightCm: number;
}

export function TargetBmiTile({ targetWeightKg, heightCm }: TargetBmiTileProps): ReactNode {
  const locale = useLocale();
  const bmi = targetWeightKg === null ? null : calculateBmi(targetWeightKg, heightCm);
  const part =
    bmi === null
      ? { value: '–' }
      : { value: formatBmi(bmi, locale), unit: CATEGORY_LABELS[classifyAdultBmi(bmi)] };
  return <ValueTile label="BMI at target" parts={[part]} />;
}
