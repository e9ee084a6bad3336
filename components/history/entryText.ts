import { assessMeasurement, type BmiCategory } from '@/lib/bmi/assessment';
import { getLocalNoon } from '@/lib/dates/calendarDate';
import type { Entry, Profile } from '@/lib/diary/types';
import { CATEGORY_LABELS, formatBmi, formatPercentile } from '@/lib/format/bmiFormat';
import { formatDate, formatWeekday } from '@/lib/format/dateFormat';
import {
  formatMeasurement,
  formatMeasurementChange,
  getMeasurementParts,
  type QuantityPart,
} from '@/lib/format/measurementFormat';
import type { DeviceLocale } from '@/lib/locale/locale';

/** The content of one History row. */
export interface EntryText {
  weekday: string;
  dayOfMonth: number;
  weightParts: QuantityPart[];
  category: BmiCategory;
  detailLines: string[];
  accessibilityLabel: string;
}

export function describeEntry(
  profile: Profile,
  entry: Entry,
  previousEntry: Entry | undefined,
  locale: DeviceLocale,
): EntryText {
  const { weightUnit, heightUnit } = profile;
  const assessment = assessMeasurement(profile, entry);
  const bmiText = `BMI ${formatBmi(assessment.bmi, locale)}`;
  const detailLines = [
    previousEntry
      ? `${bmiText} · ${formatMeasurementChange(entry.weightKg, previousEntry.weightKg, weightUnit, locale)}`
      : bmiText,
  ];
  if (assessment.kind === 'child') {
    const heightText = formatMeasurement(entry.heightCm, heightUnit, locale);
    detailLines.push(
      `Percentile ${formatPercentile(assessment.percentile, locale)} · ${heightText}`,
    );
  }
  return {
    weekday: formatWeekday(entry.measuredAt),
    dayOfMonth: getLocalNoon(entry.measuredAt).getDate(),
    weightParts: getMeasurementParts(entry.weightKg, weightUnit, locale),
    category: assessment.category,
    detailLines,
    accessibilityLabel: [
      formatDate(entry.measuredAt, 'long', locale),
      formatMeasurement(entry.weightKg, weightUnit, locale),
      CATEGORY_LABELS[assessment.category],
      ...detailLines,
    ].join(', '),
  };
}
