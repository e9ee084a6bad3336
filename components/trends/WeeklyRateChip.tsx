import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/context/servicesContext';
import type { Entry } from '@/lib/diary/types';
import { formatWeeklyRate } from '@/lib/format/measurementFormat';
import { calculateWeeklyRate } from '@/lib/trend/weeklyRate';
import { getDisplayValue, type WeightUnit } from '@/lib/units/units';

interface WeeklyRateChipProps {
  entries: readonly Entry[];
  unit: WeightUnit;
}

export function WeeklyRateChip({ entries, unit }: WeeklyRateChipProps): ReactNode {
  const locale = useLocale();
  const rate = calculateWeeklyRate(entries);
  if (!rate) return null;
  if (getDisplayValue(Math.abs(rate.rateKg), unit) === 0) {
    return <Chip tone="neutral" icon="arrow-forward" label="Steady" />;
  }
  const rateText = formatWeeklyRate(rate.rateKg, unit, locale);
  return rate.rateKg < 0 ? (
    <Chip tone="neutral" icon="trending-down" label={`−${rateText}`} />
  ) : (
    <Chip tone="neutral" icon="trending-up" label={`+${rateText}`} />
  );
}
