import { bisector } from 'd3-array';

import cdcTable from '@/assets/data/cdcBmiForAge.json';
import type { Sex } from '@/lib/diary/types';
import { isInRange, type Range } from '@/lib/math/range';

/** CDC's parameters at one age: Box-Cox power L, median M, coefficient of variation S. */
export interface CdcLmsRow {
  ageMonths: number;
  L: number;
  M: number;
  S: number;
  /** Scale of the half-normal distribution that the 2022 extension fits above the 95th percentile. */
  sigma: number;
}

export const CDC_AGE_RANGE_MONTHS: Range = { min: 24, max: 240.5 };

const rowsBySex: Record<Sex, readonly CdcLmsRow[]> = cdcTable;
const ageBisector = bisector((row: CdcLmsRow) => row.ageMonths);

/** Interpolates linearly between the two table rows around `ageMonths`. */
export function interpolateLms(sex: Sex, ageMonths: number): CdcLmsRow {
  const rows = rowsBySex[sex];
  const upperIndex = ageBisector.left(rows, ageMonths, 1);
  const lowerRow = rows[upperIndex - 1];
  const upperRow = rows[upperIndex];
  if (!lowerRow || !upperRow || !isInRange(ageMonths, CDC_AGE_RANGE_MONTHS)) {
    throw new RangeError(`ageMonths must be in [24, 240.5], received ${ageMonths}`);
  }
  const fraction = (ageMonths - lowerRow.ageMonths) / (upperRow.ageMonths - lowerRow.ageMonths);
  return {
    ageMonths,
    L: lowerRow.L + fraction * (upperRow.L - lowerRow.L),
    M: lowerRow.M + fraction * (upperRow.M - lowerRow.M),
    S: lowerRow.S + fraction * (upperRow.S - lowerRow.S),
    sigma: lowerRow.sigma + fraction * (upperRow.sigma - lowerRow.sigma),
  };
}

export function calculateZScore(bmi: number, { L, M, S }: CdcLmsRow): number {
  return L === 0 ? Math.log(bmi / M) / S : ((bmi / M) ** L - 1) / (L * S);
}

export function calculateBmiAtZScore(zScore: number, { L, M, S }: CdcLmsRow): number {
  return L === 0 ? M * Math.exp(S * zScore) : M * (1 + L * S * zScore) ** (1 / L);
}
