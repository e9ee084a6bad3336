import type { DeviceLocale } from '@/lib/locale/locale';
import type { Range } from '@/lib/math/range';
import { splitDisplayValue } from '@/lib/units/displayParts';
import {
  convertToBase,
  getDisplayDifference,
  roundRangeInwards,
  UNIT_DEFINITIONS,
  type Unit,
} from '@/lib/units/units';

import { formatNumber, formatSignedNumber } from './numberFormat';

/** One number of a quantity with its unit. "11 st 0.4 lb" has two parts. */
export interface QuantityPart {
  value: string;
  unit?: string;
}

export function joinQuantityParts(parts: readonly QuantityPart[]): string {
  return parts.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');
}

export function getMeasurementParts(
  metricValue: number,
  unit: Unit,
  locale: DeviceLocale,
): QuantityPart[] {
  const { baseSymbol, major } = UNIT_DEFINITIONS[unit];
  const { majorValue, baseValue, baseFractionDigits } = splitDisplayValue(metricValue, unit);
  const basePart = { value: formatNumber(baseValue, baseFractionDigits, locale), unit: baseSymbol };
  return major ? [{ value: String(majorValue), unit: major.symbol }, basePart] : [basePart];
}

/** Formats a kg or cm value in `unit`: "69.9 kg", "11 st 0.4 lb", "5 ft 9 in". */
export function formatMeasurement(metricValue: number, unit: Unit, locale: DeviceLocale): string {
  return joinQuantityParts(getMeasurementParts(metricValue, unit, locale));
}

/** Formats `metricRange` rounded inwards, so that both displayed ends lie inside it. */
export function formatMeasurementRange(
  metricRange: Range,
  unit: Unit,
  locale: DeviceLocale,
): string {
  const { min, max } = roundRangeInwards(metricRange, unit);
  return `${formatMeasurement(min, unit, locale)} – ${formatMeasurement(max, unit, locale)}`;
}

/** Formats the signed change between two displayed values; in lb for stones. */
export function formatMeasurementChange(
  metricValue: number,
  previousMetricValue: number,
  unit: Unit,
  locale: DeviceLocale,
): string {
  const difference = getDisplayDifference(metricValue, previousMetricValue, unit);
  return `${formatSignedNumber(difference, 1, locale)} ${UNIT_DEFINITIONS[unit].baseSymbol}`;
}

/** Formats the size of a rate, without its sign: "0.5 kg a week". In lb for stones. */
export function formatWeeklyRate(rateKg: number, unit: Unit, locale: DeviceLocale): string {
  return `${formatNumber(convertToBase(Math.abs(rateKg), unit), 1, locale)} ${UNIT_DEFINITIONS[unit].baseSymbol} a week`;
}
