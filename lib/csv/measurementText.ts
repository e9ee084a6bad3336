import { findColumn, type MeasurementColumns } from './chooseColumns';
import { OTHER_METRIC_PATTERN } from './columnNames';
import type { CsvUnit, Dimension } from './csvUnits';
import { getCell, type Column, type Table } from './findTable';
import { getLabelUnit, parseLabel } from './labels';
import type { CsvRow } from './types';
import { normalizeValueText } from './valueText';

/** What apps and people write for a value that was not measured. */
const PLACEHOLDER_PATTERN = /^([-–—]*|#?n\/?a|null|none|nan)$/i;
/** One number without a unit, or two as in "12 11" and "5-9". */
const BARE_NUMBERS_PATTERN = /^(\+?[\d.,]+(?:e[+-]?\d+)?)(?:[\s:-]+([\d.,]+))?$/i;
const ZERO_PATTERN = /^0([.,]0*)?$/;
/** A number with its unit, as in "Goal weight: 70 kg", says nothing of the unit of the data. */
const NUMBER_WITH_WORD_PATTERN = /\d\s*[a-z]+/gi;

/** Reads the unit from a line above the header, such as "#Units: lbs". */
function findPreambleUnit({ preambleRows }: Table, dimension: Dimension): CsvUnit | undefined {
  const units = preambleRows
    .map((row) => parseLabel(row.cells.join(' ').replace(NUMBER_WITH_WORD_PATTERN, '')))
    .filter(({ name }) =>
      name.split(' ').some((word) => ['unit', 'units', dimension, `${dimension}s`].includes(word)),
    )
    .filter(({ name }) => !OTHER_METRIC_PATTERN.test(name))
    .flatMap((label) => label.units);
  return getLabelUnit({ name: '', units }, dimension);
}

function getValueCell(row: CsvRow, column: Column): string {
  const text = normalizeValueText(getCell(row, column));
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/**
 * Returns a function that gives a row's weight or height as one text, such as "12 st 11". The unit comes
 * from the cell, a unit column, the metric name, the header or the preamble, in that order.
 */
export function createMeasurementTextReader(
  table: Table,
  dimension: Dimension,
  { column, minorColumn, metricColumn }: MeasurementColumns,
): (row: CsvRow) => string {
  const unitColumn = findColumn(table, `${dimension}Unit`);
  const columnUnit = getLabelUnit(column, dimension) ?? findPreambleUnit(table, dimension);

  function getUnitText(row: CsvRow): string | undefined {
    const unitText = getCell(row, unitColumn);
    if (unitText) return unitText;
    return (
      (metricColumn && getLabelUnit(parseLabel(getCell(row, metricColumn)), dimension)) ??
      columnUnit
    );
  }

  return (row) => {
    const text = getValueCell(row, column);
    if (dimension === 'height' && ZERO_PATTERN.test(text)) return '';
    const unitText = getUnitText(row);
    const [, majorNumber, minorNumber = ''] = BARE_NUMBERS_PATTERN.exec(text) ?? [];
    const majorText =
      unitText && majorNumber ? `${majorNumber} ${unitText} ${minorNumber}`.trim() : text;
    return text && minorColumn
      ? `${majorText} ${getValueCell(row, minorColumn)}`.trim()
      : majorText;
  };
}
