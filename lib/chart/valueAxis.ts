import { extent, range, tickStep } from 'd3-array';

import { formatNumber } from '@/lib/format/numberFormat';
import type { DeviceLocale } from '@/lib/locale/locale';
import type { Range } from '@/lib/math/range';
import { UNIT_DEFINITIONS, type Unit } from '@/lib/units/units';

import type { Axis } from './chartModel';

const TARGET_TICK_COUNT = 4;
const PADDING_FRACTION = 0.12;
/** The axis spans at least this fraction of its values, so that daily noise does not look like a swing. */
const MIN_SPAN_FRACTION = 0.04;

/** Steps in lb or inches that divide a stone or foot, or are a multiple of it. */
const COMPOUND_STEPS: Partial<Record<Unit, number[]>> = {
  st: [1, 2, 7, 14, 28, 70, 140, 280],
  ftin: [1, 2, 3, 6, 12, 24],
};
const MAX_COMPOUND_TICK_COUNT = 7;

export function getPaddedRange(values: readonly number[]): Range {
  const [min = 0, max = 1] = extent(values);
  const span = Math.max(max - min, MIN_SPAN_FRACTION * max);
  const halfWidth = span * (0.5 + PADDING_FRACTION);
  return { min: (min + max) / 2 - halfWidth, max: (min + max) / 2 + halfWidth };
}

export function createValueAxis(valueRange: Range, unit: Unit | null, locale: DeviceLocale): Axis {
  const { min, max } = valueRange;
  const major = unit && UNIT_DEFINITIONS[unit].major;
  const compoundStep = unit
    ? COMPOUND_STEPS[unit]?.find((candidate) => (max - min) / candidate <= MAX_COMPOUND_TICK_COUNT)
    : undefined;
  const step = compoundStep ?? Math.max(tickStep(min, max, TARGET_TICK_COUNT), 0.1);

  function formatTick(value: number): string {
    if (!major) return formatNumber(value, step < 1 ? 1 : 0, locale);
    const majorText = `${Math.floor(value / major.baseCount)} ${major.symbol}`;
    return value % major.baseCount === 0 ? majorText : `${majorText} ${value % major.baseCount}`;
  }

  const values = range(Math.ceil(Math.max(min, 0) / step), Math.floor(max / step) + 1).map(
    (index) => index * step,
  );
  return { range: valueRange, ticks: values.map((value) => ({ value, label: formatTick(value) })) };
}
