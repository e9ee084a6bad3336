import type { ReactNode } from 'react';

import { TextTile } from '@/components/ui/TextTile';
import { useLocale } from '@/context/servicesContext';
import { calculateHealthyRangeKg } from '@/lib/bmi/adultBmi';
import { formatMeasurement, formatMeasurementRange } from '@/lib/format/measurementFormat';
import type { UnitPreferences } from '@/lib/units/units';

interface HealthyRangeTileProps {
  heightCm: number;
  units: UnitPreferences;
}

export function HealthyRangeTile({ heightCm, units }: HealthyRangeTileProps): ReactNode {
  const locale = useLocale();
  return (
    <TextTile
      label={`Healthy range for ${formatMeasurement(heightCm, units.heightUnit, locale)}`}
      text={formatMeasurementRange(calculateHealthyRangeKg(heightCm), units.weightUnit, locale)}
    />
  );
}
