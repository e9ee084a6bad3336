import type { ReactNode } from 'react';

import { DetailList } from '@/components/ui/DetailList';
import { useLocale } from '@/context/servicesContext';
import type { ParsedRow } from '@/lib/csv/types';
import { formatDate } from '@/lib/format/dateFormat';
import { formatMeasurement } from '@/lib/format/measurementFormat';
import type { UnitPreferences } from '@/lib/units/units';

const SAMPLE_ROW_COUNT = 3;

interface SampleRowsProps {
  rows: readonly ParsedRow[];
  units: UnitPreferences;
}

/** Shows how the first rows were read, so that the user can check the dates and units. */
export function SampleRows({ rows, units }: SampleRowsProps): ReactNode {
  const locale = useLocale();
  if (rows.length === 0) return null;
  const detailRows = rows.slice(0, SAMPLE_ROW_COUNT).map(({ measuredAt, weightKg, heightCm }) => {
    const weightText = formatMeasurement(weightKg, units.weightUnit, locale);
    return {
      label: formatDate(measuredAt, 'medium', locale),
      value: heightCm
        ? `${weightText} · ${formatMeasurement(heightCm, units.heightUnit, locale)}`
        : weightText,
    };
  });
  return <DetailList rows={detailRows} />;
}
