import { calculateBmi } from '@/lib/bmi/bmi';
import { assessChildBmi } from '@/lib/bmi/childBmi';
import { getEpochDay } from '@/lib/dates/calendarDate';
import type { Entry, Measurement, Profile } from '@/lib/diary/types';
import { formatBmi, formatPercentile } from '@/lib/format/bmiFormat';
import { getMeasurementParts, type QuantityPart } from '@/lib/format/measurementFormat';
import { formatSignedNumber } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { roundHalfUp } from '@/lib/math/rounding';
import { convertToBase, UNIT_DEFINITIONS, type Unit } from '@/lib/units/units';

import type { EntryPoint } from './chartModel';

export type MetricName = 'weight' | 'height' | 'bmi' | 'percentile';

export const METRIC_LABELS: Record<MetricName, string> = {
  weight: 'Weight',
  height: 'Height',
  bmi: 'BMI',
  percentile: 'Percentile',
};

/** A quantity that a chart can plot for one profile. */
export interface Metric {
  name: MetricName;
  /** Null for a BMI or a percentile. */
  unit: Unit | null;
  getValue: (measurement: Measurement) => number;
  formatValue: (value: number) => QuantityPart[];
}

export function createMetric(name: MetricName, profile: Profile, locale: DeviceLocale): Metric {
  const getBmi = ({ weightKg, heightCm }: Measurement): number => calculateBmi(weightKg, heightCm);
  if (name === 'bmi') {
    return {
      name,
      unit: null,
      getValue: getBmi,
      formatValue: (bmi) => [{ value: formatBmi(bmi, locale) }],
    };
  }
  if (name === 'percentile') {
    const { sex, birthDate } = profile;
    return {
      name,
      unit: null,
      getValue: (measurement) =>
        assessChildBmi({
          sex,
          birthDate,
          measuredAt: measurement.measuredAt,
          bmi: getBmi(measurement),
        }).percentile,
      formatValue: (percentile) => [
        { value: formatPercentile(percentile, locale), unit: 'percentile' },
      ],
    };
  }
  const unit = name === 'weight' ? profile.weightUnit : profile.heightUnit;
  return {
    name,
    unit,
    getValue: ({ weightKg, heightCm }) =>
      convertToBase(name === 'weight' ? weightKg : heightCm, unit),
    formatValue: (baseValue) =>
      getMeasurementParts(baseValue * UNIT_DEFINITIONS[unit].metricPerBase, unit, locale),
  };
}

/** Formats the difference of two values as they are displayed. */
export function formatMetricChange(
  { unit }: Metric,
  value: number,
  previousValue: number,
  locale: DeviceLocale,
): QuantityPart[] {
  const difference = roundHalfUp(value, 1) - roundHalfUp(previousValue, 1);
  return [
    {
      value: formatSignedNumber(difference, 1, locale),
      unit: unit ? UNIT_DEFINITIONS[unit].baseSymbol : undefined,
    },
  ];
}

export function createEntryPoints(entries: readonly Entry[], metric: Metric): EntryPoint[] {
  return entries.map((entry) => ({
    x: getEpochDay(entry.measuredAt),
    y: metric.getValue(entry),
    entry,
  }));
}
