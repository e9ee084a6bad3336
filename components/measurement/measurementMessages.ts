import { formatMeasurementRange } from '@/lib/format/measurementFormat';
import { formatNumber } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import { getMetricLimits } from '@/lib/units/limits';
import { getMaxBasePart, type MeasurementError } from '@/lib/units/measurementInput';
import { INCHES_PER_FOOT, POUNDS_PER_STONE, UNIT_DEFINITIONS, type Unit } from '@/lib/units/units';

const COMPOUND_PARTS = {
  weight: { majorName: 'stones', baseName: 'pounds', baseCount: POUNDS_PER_STONE },
  height: { majorName: 'feet', baseName: 'inches', baseCount: INCHES_PER_FOOT },
};

export function describeMeasurementError(
  error: MeasurementError,
  unit: Unit,
  locale: DeviceLocale,
): string {
  const { dimension } = UNIT_DEFINITIONS[unit];
  const { majorName, baseName, baseCount } = COMPOUND_PARTS[dimension];
  switch (error) {
    case 'empty':
      return `Enter a ${dimension}.`;
    case 'notANumber':
      return `Enter the ${dimension} as a number.`;
    case 'fractionalMajor':
      return `Enter whole ${majorName}, and the rest in ${baseName}.`;
    case 'baseOverflow':
      return `Enter 0 to ${formatNumber(getMaxBasePart(baseCount), 1, locale)} ${baseName}.`;
    case 'outOfRange':
      return `Enter a ${dimension} within ${formatMeasurementRange(getMetricLimits(unit), unit, locale)}.`;
  }
}
