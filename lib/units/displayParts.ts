import { roundHalfUp } from '@/lib/math/rounding';

import { getDisplayValue, UNIT_DEFINITIONS, type Unit } from './units';

export interface DisplayParts {
  /** Whole stones or feet; 0 for a simple unit. */
  majorValue: number;
  baseValue: number;
  baseFractionDigits: number;
}

/** Rounds before splitting, so that 63.49 kg is 10 st 0 lb and never 9 st 14 lb. */
export function splitDisplayValue(metricValue: number, unit: Unit): DisplayParts {
  const displayValue = getDisplayValue(metricValue, unit);
  const { major, minFractionDigits } = UNIT_DEFINITIONS[unit];
  const baseValue = major ? roundHalfUp(displayValue % major.baseCount, 1) : displayValue;
  return {
    majorValue: major ? Math.floor(displayValue / major.baseCount) : 0,
    baseValue,
    baseFractionDigits: Number.isInteger(baseValue) ? minFractionDigits : 1,
  };
}
