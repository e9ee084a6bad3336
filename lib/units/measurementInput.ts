import { roundHalfUp } from '@/lib/math/rounding';

import { splitDisplayValue } from './displayParts';
import { getMetricSchema } from './limits';
import { convertToMetric, getDisplayValue, UNIT_DEFINITIONS, type Unit } from './units';

/** The state of a weight or height field. */
export interface MeasurementInput {
  unit: Unit;
  /** Stones or feet; ignored for a simple unit. */
  majorText: string;
  baseText: string;
  /** The kg or cm value that the texts were rounded from; null once the user edits a text. */
  exactMetricValue: number | null;
}

export type MeasurementError =
  'empty' | 'notANumber' | 'fractionalMajor' | 'baseOverflow' | 'outOfRange';

export type MeasurementResult =
  { status: 'valid'; metricValue: number } | { status: MeasurementError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const STEP_SIZE = 0.1;

/** Returns 0 for an empty text and NaN for anything but an unsigned decimal with a comma or a dot. */
function parseDecimal(text: string): number {
  if (text === '') return 0;
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function validateMetricValue(metricValue: number, unit: Unit): MeasurementResult {
  const { error } = getMetricSchema(unit).validate(metricValue);
  return error ? { status: 'outOfRange' } : { status: 'valid', metricValue };
}

/** Returns the largest base part of a compound value: 13.9 lb or 11.9 in. */
export function getMaxBasePart(baseCount: number): number {
  return roundHalfUp(baseCount - STEP_SIZE, 1);
}

export function createMeasurementInput(
  metricValue: number | null,
  unit: Unit,
  decimalSeparator: string,
): MeasurementInput {
  if (metricValue === null) return { unit, majorText: '', baseText: '', exactMetricValue: null };
  const { majorValue, baseValue, baseFractionDigits } = splitDisplayValue(metricValue, unit);
  return {
    unit,
    majorText: UNIT_DEFINITIONS[unit].major ? String(majorValue) : '',
    baseText: baseValue.toFixed(baseFractionDigits).replace('.', decimalSeparator),
    exactMetricValue: metricValue,
  };
}

export function parseMeasurementInput(input: MeasurementInput): MeasurementResult {
  if (input.exactMetricValue !== null) {
    return { status: 'valid', metricValue: input.exactMetricValue };
  }

  const { major } = UNIT_DEFINITIONS[input.unit];
  const majorText = major ? input.majorText.trim() : '';
  const baseText = input.baseText.trim();
  if (majorText === '' && baseText === '') return { status: 'empty' };

  const majorValue = parseDecimal(majorText);
  const baseValue = parseDecimal(baseText);
  if (Number.isNaN(majorValue) || Number.isNaN(baseValue)) return { status: 'notANumber' };
  // "5.9" in the feet field can mean 5 ft 9 in, so it is refused instead of read as a decimal.
  if (!Number.isInteger(majorValue)) return { status: 'fractionalMajor' };
  if (major && baseValue > getMaxBasePart(major.baseCount)) return { status: 'baseOverflow' };

  const totalBaseValue = majorValue * (major?.baseCount ?? 0) + baseValue;
  return validateMetricValue(convertToMetric(totalBaseValue, input.unit), input.unit);
}

/** Expresses the same value in `unit`. An invalid input has no value and keeps its typed text. */
export function convertMeasurementInput(
  input: MeasurementInput,
  unit: Unit,
  decimalSeparator: string,
): MeasurementInput {
  if (input.unit === unit) return input;
  const result = parseMeasurementInput(input);
  if (result.status === 'valid') {
    return createMeasurementInput(result.metricValue, unit, decimalSeparator);
  }
  // Both parts stay visible, so that an invalid "11 st 14 lb" does not become a valid 14 kg.
  return { ...input, unit, majorText: '', baseText: `${input.majorText} ${input.baseText}`.trim() };
}

/** Moves the displayed value by 0.1. Returns `input` if it is invalid or the step would cross a limit. */
export function stepMeasurementInput(
  input: MeasurementInput,
  direction: 1 | -1,
  decimalSeparator: string,
): MeasurementInput {
  const result = parseMeasurementInput(input);
  if (result.status !== 'valid') return input;
  const displayValue = getDisplayValue(result.metricValue, input.unit) + direction * STEP_SIZE;
  const stepped = validateMetricValue(convertToMetric(displayValue, input.unit), input.unit);
  if (stepped.status !== 'valid') return input;
  return createMeasurementInput(stepped.metricValue, input.unit, decimalSeparator);
}
