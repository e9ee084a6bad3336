import { cross } from 'd3-array';

import {
  COLUMN_NAMES,
  OTHER_DATE_PATTERN,
  OTHER_METRIC_PATTERN,
  type ColumnRole,
} from './columnNames';
import { CSV_UNITS, type CsvUnit, type Dimension } from './csvUnits';
import { isDateCell, parseDateOrSerialCell } from './dateCell';
import { getCell, type Column, type Table } from './findTable';
import { getLabelUnit, hasRole, isMeasurementLabel } from './labels';
import { isQuantityCell, parseQuantityCell } from './quantityCell';
import type { Answers, OptionName, QuestionLog } from './questions';
import type { CsvRow } from './types';

/** The rows, spread over the file, whose cells show what a column holds. */
const SAMPLE_ROW_COUNT = 200;
const NO_COLUMN_CHOICE = { value: 'none', label: 'None of these' };

export interface MeasurementColumns {
  column: Column;
  /** The pounds beside a column of stones, or the inches beside a column of feet. */
  minorColumn?: Column;
  /** In a file of many metrics, the column that names the metric of each row. */
  metricColumn?: Column;
}

export function findColumn({ columns }: Table, role: ColumnRole): Column | undefined {
  return columns.find((column) => hasRole(column, role));
}

function sampleRows({ rows }: Table): CsvRow[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_row, index) => index % stride === 0);
}

function askForColumn(
  option: OptionName,
  candidates: Column[],
  { rows }: Table,
  log: QuestionLog,
): Column | undefined {
  if (candidates.length === 0) return undefined;
  const choices = candidates.map((column) => {
    const sampleText = rows.find((row) => getCell(row, column))?.cells[column.index] ?? '';
    return {
      value: String(column.index),
      label: `${column.title || `Column ${column.index + 1}`}: ${sampleText}`,
    };
  });
  const answer = log.askQuestion({
    option,
    choices: option === 'heightColumn' ? [...choices, NO_COLUMN_CHOICE] : choices,
  });
  return candidates.find((column) => String(column.index) === answer);
}

export function chooseDateColumn(table: Table, log: QuestionLog): Column | undefined {
  const namedColumns = table.columns.filter(
    (column) =>
      hasRole(column, 'date') &&
      table.rows.some((row) => parseDateOrSerialCell(getCell(row, column))),
  );
  const preferredName = COLUMN_NAMES.date.find((name) =>
    namedColumns.some((column) => column.name === name),
  );
  const rows = sampleRows(table);
  const isAlternative = (column: Column): boolean =>
    (!preferredName || (preferredName !== 'date' && /\bdate\b/.test(column.name))) &&
    !OTHER_DATE_PATTERN.test(column.name) &&
    rows.some((row) => isDateCell(getCell(row, column)));
  const candidates = table.columns.filter(
    (column) => column.name === preferredName || isAlternative(column),
  );
  if (candidates.length > 1) return askForColumn('dateColumn', candidates, table, log);
  return candidates[0] ?? findColumn(table, 'date');
}

/** Returns true if most values of `column` are less than one `majorUnit`, rather than whole measurements. */
function holdsRemainders(table: Table, column: Column, majorUnit: CsvUnit): boolean {
  const { baseCount, minorUnit } = CSV_UNITS[majorUnit];
  if (!minorUnit) return false;
  const values = sampleRows(table)
    .map((row) => parseQuantityCell(getCell(row, column))?.value ?? 0)
    .filter(Boolean);
  const remainders = values.filter((value) => value * CSV_UNITS[minorUnit].baseCount < baseCount);
  return remainders.length >= values.length / 2;
}

/** Finds "st" with "lb", "lb" with "oz", or "ft" with "in". */
function findCompoundColumns(
  candidates: Column[],
  table: Table,
  dimension: Dimension,
): MeasurementColumns | undefined {
  return cross(candidates, candidates, (column, minorColumn) => ({ column, minorColumn })).find(
    ({ column, minorColumn }) => {
      const unit = getLabelUnit(column, dimension);
      return (
        unit &&
        getLabelUnit(minorColumn, dimension) === CSV_UNITS[unit].minorUnit &&
        holdsRemainders(table, minorColumn, unit)
      );
    },
  );
}

/** Adds the untitled column after stones or feet, as under a merged header cell or without a header. */
export function addUntitledMinorColumn(
  table: Table,
  columns: MeasurementColumns,
  dimension: Dimension,
  answers: Answers,
): MeasurementColumns {
  const unit = getLabelUnit(columns.column, dimension) ?? answers[`${dimension}Unit`];
  const nextColumn = table.columns[columns.column.index + 1];
  if (columns.minorColumn || (unit !== 'st' && unit !== 'ft') || nextColumn?.title !== '') {
    return columns;
  }
  return holdsRemainders(table, nextColumn, unit)
    ? { ...columns, minorColumn: nextColumn }
    : columns;
}

/** Returns the numeric columns, other than `usedColumns`, that are not named as another metric. */
function findUnclaimedColumns(table: Table, usedColumns: Column[]): Column[] {
  const rows = sampleRows(table);
  return table.columns.filter(
    (column) =>
      !usedColumns.includes(column) &&
      !OTHER_METRIC_PATTERN.test(column.name) &&
      rows.some((row) => isQuantityCell(getCell(row, column))),
  );
}

/** Returns undefined if the file has no such column or the user has yet to choose one. */
export function chooseMeasurementColumns(
  table: Table,
  dimension: Dimension,
  usedColumns: Column[],
  log: QuestionLog,
): MeasurementColumns | undefined {
  const askForMeasurementColumn = (candidates: Column[]): MeasurementColumns | undefined => {
    const column = askForColumn(`${dimension}Column`, candidates, table, log);
    return column && { column };
  };

  const namedColumns = table.columns.filter(
    (column) =>
      isMeasurementLabel(column, dimension) && table.rows.some((row) => getCell(row, column)),
  );
  if (namedColumns[0]) {
    // Columns that each state another unit hold the same value, so any one serves.
    const units = new Set(namedColumns.flatMap((column) => getLabelUnit(column, dimension) ?? []));
    const isUnambiguous = namedColumns.length === 1 || units.size === namedColumns.length;
    return (
      findCompoundColumns(namedColumns, table, dimension) ??
      (isUnambiguous ? { column: namedColumns[0] } : askForMeasurementColumn(namedColumns))
    );
  }

  if (dimension === 'height') {
    return table.hasHeader
      ? undefined
      : askForMeasurementColumn(findUnclaimedColumns(table, usedColumns));
  }

  const metricColumn = findColumn(table, 'metric');
  const valueColumn = findColumn(table, 'value');
  if (metricColumn && valueColumn) return { column: valueColumn, metricColumn };

  const emptyColumn = findColumn(table, 'weight');
  if (emptyColumn) return { column: emptyColumn };

  const candidates = findUnclaimedColumns(table, usedColumns);
  return candidates[0] && candidates.length === 1 && !table.hasHeader
    ? { column: candidates[0] }
    : askForMeasurementColumn(candidates);
}
