import { getMetricSchema } from '@/lib/units/limits';
import { convertToMetric } from '@/lib/units/units';

import { CSV_UNITS, getDimension, type Dimension } from './csvUnits';
import { parseQuantityCell, type QuantityCell } from './quantityCell';
import type { QuestionLog } from './questions';
import type { RowProblem } from './types';

/** How to read "12.11" in stones: as a decimal, or as 12 st 11 lb. Likewise "5.9" in feet. */
type Notation = 'decimal' | 'compound';

const SAMPLE_VALUE_COUNT = 2;

const DIMENSIONS = {
  weight: {
    units: ['kg', 'lb', 'st'],
    majorUnit: 'st',
    invalidReason: 'invalidWeight',
    rangeReason: 'weightOutOfRange',
  },
  height: {
    units: ['cm', 'm', 'in', 'ft'],
    majorUnit: 'ft',
    invalidReason: 'invalidHeight',
    rangeReason: 'heightOutOfRange',
  },
} as const;

/** Returns kg or cm, or the reason why `text` is not a valid measurement. */
export type MeasurementConverter = (text: string) => number | RowProblem;

function hasAmbiguousFraction(
  { unit, fractionText, minorValue }: QuantityCell,
  dimension: Dimension,
): boolean {
  return (
    unit === DIMENSIONS[dimension].majorUnit && Number(fractionText) > 0 && minorValue === undefined
  );
}

function chooseNotation(
  cells: QuantityCell[],
  dimension: Dimension,
  { askQuestion }: QuestionLog,
): Notation | undefined {
  const { majorUnit } = DIMENSIONS[dimension];
  const { baseCount, minorUnit = '' } = CSV_UNITS[majorUnit];
  const sampleCell = cells.find(
    (cell) => hasAmbiguousFraction(cell, dimension) && Number(cell.fractionText) < baseCount,
  );
  if (!sampleCell) return 'decimal';
  const majorValue = Math.floor(sampleCell.value);
  const sampleText = `${majorValue}.${sampleCell.fractionText}`;
  return askQuestion<Notation>({
    option: `${dimension}Notation`,
    sampleText,
    choices: [
      {
        value: 'compound',
        label: `${majorValue} ${majorUnit} ${Number(sampleCell.fractionText)} ${minorUnit}`,
      },
      { value: 'decimal', label: `${sampleText} ${majorUnit}` },
    ],
  });
}

function convertCell(
  cell: QuantityCell,
  dimension: Dimension,
  notation: Notation | undefined,
): number | RowProblem {
  const { invalidReason, rangeReason } = DIMENSIONS[dimension];
  const { text, unit } = cell;
  if (!unit || getDimension(unit) !== dimension) return { reason: invalidReason, text };

  const { appUnit, baseCount, minorUnit } = CSV_UNITS[unit];
  const splitsFraction = notation === 'compound' && hasAmbiguousFraction(cell, dimension);
  const majorValue = splitsFraction ? Math.floor(cell.value) : cell.value;
  const minorValue = splitsFraction ? Number(cell.fractionText) : (cell.minorValue ?? 0);
  const minorBaseValue = minorValue * CSV_UNITS[minorUnit ?? unit].baseCount;
  if (minorBaseValue >= baseCount) return { reason: invalidReason, text };

  const metricValue = convertToMetric(majorValue * baseCount + minorBaseValue, appUnit);
  return getMetricSchema(appUnit).validate(metricValue).error
    ? { reason: rangeReason, text, unit: appUnit }
    : metricValue;
}

/** Asks what the whole column leaves open. Diaries repeat their values, so each distinct text is converted once. */
export function createMeasurementConverter(
  texts: readonly string[],
  dimension: Dimension,
  log: QuestionLog,
): MeasurementConverter {
  const { units, invalidReason } = DIMENSIONS[dimension];
  const writtenCells = [...new Set(texts)].flatMap((text) => parseQuantityCell(text) ?? []);
  const sampleText = writtenCells
    .filter((cell) => !cell.unit)
    .slice(0, SAMPLE_VALUE_COUNT)
    .map((cell) => cell.text)
    .join(' and ');
  const choices = units.map((unit) => ({ value: unit, label: unit }));
  const chosenUnit = sampleText
    ? log.askQuestion({ option: `${dimension}Unit`, choices, sampleText })
    : undefined;

  const cells = writtenCells.map((cell) => (cell.unit ? cell : { ...cell, unit: chosenUnit }));
  const notation = chooseNotation(cells, dimension, log);
  const resultsByText = new Map(
    cells.map((cell) => [cell.text, convertCell(cell, dimension, notation)]),
  );
  return (text) => resultsByText.get(text) ?? { reason: invalidReason, text };
}
