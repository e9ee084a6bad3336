import type { Range } from '@/lib/math/range';
import { roundDownToTenth, roundHalfUp, roundUpToTenth } from '@/lib/math/rounding';

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export const HEIGHT_UNITS = ['cm', 'ftin'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
export type Unit = WeightUnit | HeightUnit;

export const UNIT_NAMES = {
  kg: 'kilograms',
  lb: 'pounds',
  st: 'stones',
  cm: 'centimeters',
  ft: 'feet',
  in: 'inches',
};

export type UnitSymbol = keyof typeof UNIT_NAMES;

export interface UnitPreferences {
  weightUnit: WeightUnit;
  heightUnit: HeightUnit;
}

const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

/**
 * A metric value is in kg or cm. A base value is in the smallest part of a unit: lb for `st`,
 * inches for `ftin`, and otherwise the unit itself. A display value is a base value rounded to 0.1.
 */
export interface UnitDefinition {
  dimension: 'weight' | 'height';
  baseSymbol: UnitSymbol;
  metricPerBase: number;
  /** 1 where a whole value keeps its decimal (70.0 kg), 0 where it drops it (170 cm, 11 st 0 lb). */
  minFractionDigits: 0 | 1;
  /** The larger part of a compound unit. */
  major?: { symbol: UnitSymbol; baseCount: number };
}

export const UNIT_DEFINITIONS: Record<Unit, UnitDefinition> = {
  kg: { dimension: 'weight', baseSymbol: 'kg', metricPerBase: 1, minFractionDigits: 1 },
  lb: { dimension: 'weight', baseSymbol: 'lb', metricPerBase: KG_PER_POUND, minFractionDigits: 1 },
  st: {
    dimension: 'weight',
    baseSymbol: 'lb',
    metricPerBase: KG_PER_POUND,
    minFractionDigits: 0,
    major: { symbol: 'st', baseCount: POUNDS_PER_STONE },
  },
  cm: { dimension: 'height', baseSymbol: 'cm', metricPerBase: 1, minFractionDigits: 0 },
  ftin: {
    dimension: 'height',
    baseSymbol: 'in',
    metricPerBase: CM_PER_INCH,
    minFractionDigits: 0,
    major: { symbol: 'ft', baseCount: INCHES_PER_FOOT },
  },
};

const STORED_FRACTION_DIGITS = 3;

/** Returns kg or cm at the stored precision of three decimals. */
export function convertToMetric(baseValue: number, unit: Unit): number {
  return roundHalfUp(baseValue * UNIT_DEFINITIONS[unit].metricPerBase, STORED_FRACTION_DIGITS);
}

export function convertToBase(metricValue: number, unit: Unit): number {
  return metricValue / UNIT_DEFINITIONS[unit].metricPerBase;
}

export function getDisplayValue(metricValue: number, unit: Unit): number {
  return roundHalfUp(convertToBase(metricValue, unit), 1);
}

/** Subtracts the two display values, so that the result agrees with the numbers on screen. */
export function getDisplayDifference(
  metricValue: number,
  previousMetricValue: number,
  unit: Unit,
): number {
  return roundHalfUp(
    getDisplayValue(metricValue, unit) - getDisplayValue(previousMetricValue, unit),
    1,
  );
}

/** Narrows `metricRange` to multiples of 0.1 in `unit`, so that either end typed back in is inside it. */
export function roundRangeInwards(metricRange: Range, unit: Unit): Range {
  return {
    min: convertToMetric(roundUpToTenth(convertToBase(metricRange.min, unit)), unit),
    max: convertToMetric(roundDownToTenth(convertToBase(metricRange.max, unit)), unit),
  };
}
