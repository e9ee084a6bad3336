import { calculateHealthyRangeKg } from '@/lib/bmi/adultBmi';
import { assessMeasurement } from '@/lib/bmi/assessment';
import { getCalendarMonth } from '@/lib/dates/calendarDate';
import type { Entry, Profile, ProfileKind } from '@/lib/diary/types';
import { CATEGORY_LABELS, formatBmi, formatPercentile } from '@/lib/format/bmiFormat';
import { formatDate } from '@/lib/format/dateFormat';
import { formatMeasurement, formatMeasurementRange } from '@/lib/format/measurementFormat';
import { formatNumber } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import type { Unit } from '@/lib/units/units';

const MAX_FULL_TABLE_ENTRIES = 60;

export interface ReportField {
  label: string;
  value: string;
}

export const REPORT_METHODS: Record<
  ProfileKind,
  { chartTitle: string; text: string; sourceIds: number[] }
> = {
  adult: {
    chartTitle: 'Weight and trend',
    text:
      'BMI is weight in kilograms divided by the square of height in meters. It is rounded to one decimal and classified by the WHO thresholds. ' +
      'Dots are entries. The line is a smoothed trend (Kalman smoother) that ignores isolated implausible entries.',
    sourceIds: [1, 7],
  },
  child: {
    chartTitle: 'BMI-for-age on the CDC percentile curves',
    text:
      'Percentiles use the CDC 2000 BMI-for-age LMS parameters for the child’s sex, interpolated at the exact age of each entry. ' +
      'Underweight is below the 5th percentile, overweight from the 85th and obesity from the 95th.',
    sourceIds: [2, 3, 4, 7],
  },
};

export function isMonthlyTable(entries: readonly Entry[]): boolean {
  return entries.length > MAX_FULL_TABLE_ENTRIES;
}

/** Returns the entries of the table, newest first: all of them, or the last of each month. */
export function selectTableEntries(entries: readonly Entry[]): Entry[] {
  const isMonthly = isMonthlyTable(entries);
  return entries
    .filter(
      (entry, index) =>
        !isMonthly ||
        !entries[index + 1]?.measuredAt.startsWith(getCalendarMonth(entry.measuredAt)),
    )
    .reverse();
}

/** Adds the metric value, which clinics record, to a value in another unit. */
function formatWithMetric(
  metricValue: number,
  unit: Unit,
  metricUnit: Unit,
  locale: DeviceLocale,
): string {
  const metricText = formatMeasurement(metricValue, metricUnit, locale);
  return unit === metricUnit
    ? metricText
    : `${formatMeasurement(metricValue, unit, locale)} (${metricText})`;
}

export function getEntryFields(
  profile: Profile,
  entry: Entry,
  locale: DeviceLocale,
): ReportField[] {
  const assessment = assessMeasurement(profile, entry);
  const childFields =
    assessment.kind === 'child'
      ? [
          { label: 'Age (months)', value: formatNumber(assessment.ageMonths, 1, locale) },
          { label: 'Percentile', value: formatPercentile(assessment.percentile, locale) },
        ]
      : [];
  return [
    { label: 'Date', value: formatDate(entry.measuredAt, 'medium', locale) },
    { label: 'Weight', value: formatWithMetric(entry.weightKg, profile.weightUnit, 'kg', locale) },
    { label: 'Height', value: formatWithMetric(entry.heightCm, profile.heightUnit, 'cm', locale) },
    { label: 'BMI', value: formatBmi(assessment.bmi, locale) },
    ...childFields,
    { label: 'Category', value: CATEGORY_LABELS[assessment.category] },
  ];
}

export function getLatestResultFields(
  profile: Profile,
  entry: Entry,
  locale: DeviceLocale,
): ReportField[] {
  const fields = getEntryFields(profile, entry, locale);
  const assessment = assessMeasurement(profile, entry);
  if (assessment.kind === 'adult') {
    fields.push({
      label: 'Healthy range',
      value: formatMeasurementRange(
        calculateHealthyRangeKg(entry.heightCm),
        profile.weightUnit,
        locale,
      ),
    });
  } else if (assessment.category === 'obesity') {
    fields.push(
      {
        label: 'Of the 95th percentile',
        value: `${formatNumber(assessment.percentOfP95, 0, locale)}%`,
      },
      {
        label: 'Extended percentile',
        value: formatPercentile(assessment.extendedPercentile, locale),
      },
    );
  }
  return fields;
}
