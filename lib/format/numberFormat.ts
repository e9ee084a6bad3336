import type { DeviceLocale } from '@/lib/locale/locale';
import { roundHalfUp } from '@/lib/math/rounding';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Uses the separators that the user set on the device, which `Intl.NumberFormat` ignores. */
export function formatNumber(value: number, fractionDigits: number, locale: DeviceLocale): string {
  const magnitude = roundHalfUp(Math.abs(value), fractionDigits);
  const [integerText = '', fractionText] = magnitude.toFixed(fractionDigits).split('.');
  const sign = value < 0 && magnitude > 0 ? MINUS_SIGN : '';
  const groupedText = integerText.replace(THOUSANDS_BOUNDARY_PATTERN, locale.groupSeparator);
  return sign + groupedText + (fractionText ? locale.decimalSeparator + fractionText : '');
}

export function formatSignedNumber(
  value: number,
  fractionDigits: number,
  locale: DeviceLocale,
): string {
  const plusSign = roundHalfUp(value, fractionDigits) > 0 ? '+' : '';
  return plusSign + formatNumber(value, fractionDigits, locale);
}

/** Returns, for example, "1 entry" or "1,200 entries". */
export function formatCount(
  count: number,
  singular: string,
  plural: string,
  locale: DeviceLocale,
): string {
  return `${formatNumber(count, 0, locale)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number, locale: DeviceLocale): string {
  return formatCount(entryCount, 'entry', 'entries', locale);
}
