import { CSV_UNITS, findCsvUnit, type CsvUnit } from './csvUnits';
import { normalizeValueText } from './valueText';

/** A number as written in a cell: "81,4", "177.8 lbs", "12st 11lb" or `5'9"`. */
export interface QuantityCell {
  text: string;
  value: number;
  /** The digits after the decimal separator; "12.10" and "12.1" differ in stones and pounds. */
  fractionText: string;
  unit: CsvUnit | undefined;
  /** The pounds after stones, or the inches after feet. */
  minorValue: number | undefined;
}

const QUANTITY_PATTERN =
  /^\+?(\d+)(?:[.,](\d*))?(e[+-]?\d+)?\s*(?:([^\d\s.,]+)\.?,?\s*)?(?:(?<![\d.,])(\d+(?:[.,]\d+)?)\s*([^\d\s.,]+)?\.?)?$/i;
const MAX_TEXT_LENGTH = 40;

export function parseQuantityCell(text: string): QuantityCell | null {
  const match = text.length <= MAX_TEXT_LENGTH && QUANTITY_PATTERN.exec(normalizeValueText(text));
  if (!match) return null;
  const [
    ,
    integerText = '',
    fractionText = '',
    exponentText = '',
    unitText,
    minorText,
    minorUnitText,
  ] = match;
  const unit = unitText ? findCsvUnit(unitText) : undefined;
  const minorUnit = unit && CSV_UNITS[unit].minorUnit;
  if ((unitText && !unit) || (minorText && unit && !minorUnit)) return null;
  if (minorUnitText && (!minorUnit || findCsvUnit(minorUnitText) !== minorUnit)) return null;
  return {
    text,
    value: Number(`${integerText}.${fractionText}${exponentText}`),
    fractionText: exponentText ? '' : fractionText,
    unit,
    minorValue: minorText ? Number(minorText.replace(',', '.')) : undefined,
  };
}

export function isQuantityCell(text: string): boolean {
  return parseQuantityCell(text) !== null;
}
