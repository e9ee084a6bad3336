import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/components/ui/tones';
import type { BmiCategory } from '@/lib/bmi/assessment';
import { CATEGORY_LABELS } from '@/lib/format/bmiFormat';

const CATEGORY_TONES: Record<BmiCategory, Tone> = {
  underweight: 'info',
  normal: 'accent',
  healthyWeight: 'accent',
  preObesity: 'warning',
  overweight: 'warning',
  obesity: 'danger',
  obesity1: 'danger',
  obesity2: 'danger',
  obesity3: 'danger',
};

export function CategoryChip({ category }: { category: BmiCategory }): ReactNode {
  return <Chip label={CATEGORY_LABELS[category]} tone={CATEGORY_TONES[category]} />;
}
