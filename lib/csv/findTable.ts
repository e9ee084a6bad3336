import { max, range } from 'd3-array';

import { isDateCell } from './dateCell';
import { hasRole, isMeasurementLabel, parseLabel, type Label } from './labels';
import { isQuantityCell } from './quantityCell';
import { MAX_PREAMBLE_ROWS } from './readRows';
import type { CsvRow, SkippedRow } from './types';

const MAX_COLUMNS = 500;

export interface Column extends Label {
  index: number;
  /** The header cell as written; empty if there is none. */
  title: string;
}

export interface Table {
  preambleRows: CsvRow[];
  hasHeader: boolean;
  columns: Column[];
  rows: CsvRow[];
  /** The rows below the header of another table in the same file. */
  skippedRows: SkippedRow[];
}

export function getCell(row: CsvRow, column: Column | undefined): string {
  return (column && row.cells[column.index]) ?? '';
}

/** Returns true if a cell holds a date or a number. The pattern settles most rows without parsing. */
function hasValue(cells: string[]): boolean {
  return cells.some(
    (cell) => /^\d+[-/.,:]\d/.test(cell) || isQuantityCell(cell) || isDateCell(cell),
  );
}

/** Returns the labels of a row of two or more names, and no labels for any other row. */
function readHeaderLabels({ cells }: CsvRow): Label[] {
  const isHeader = !hasValue(cells) && cells.filter(Boolean).length > 1;
  return isHeader ? cells.slice(0, MAX_COLUMNS).map(parseLabel) : [];
}

function isWeightHeader(row: CsvRow): boolean {
  const labels = readHeaderLabels(row);
  return (
    labels.some((label) => hasRole(label, 'date')) &&
    labels.some((label) => isMeasurementLabel(label, 'weight') || hasRole(label, 'value'))
  );
}

function isDataRow({ cells }: CsvRow): boolean {
  return cells.some(isDateCell) && cells.some(isQuantityCell);
}

/** Matches a second header row such as `,kg,cm`. */
function isUnitsRow({ cells }: CsvRow): boolean {
  return (
    !hasValue(cells) &&
    cells.map(parseLabel).some(({ name, units }) => name === '' && units.length > 0)
  );
}

function isComment(row: CsvRow): boolean {
  return /^(#|\/\/)/.test(row.cells[0] ?? '') && !isDataRow(row);
}

/** A note such as "Start,,new diet" is no header: only "date" or the table's own date name opens one. */
function isTableStart(row: CsvRow, columns: Column[]): boolean {
  return readHeaderLabels(row).some(
    (label) =>
      hasRole(label, 'date') &&
      (label.name === 'date' || columns.some(({ name }) => name === label.name)),
  );
}

function repeatsHeader({ cells }: CsvRow, header: CsvRow | undefined): boolean {
  return cells.every(
    (cell, index) => !cell || cell.toLowerCase() === header?.cells[index]?.toLowerCase(),
  );
}

/** Returns the index of the first data row. The header, if there is one, is the row before it. */
function findDataStart(rows: CsvRow[]): number {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS);
  const headerIndex = leadingRows.findIndex(isWeightHeader);
  if (headerIndex >= 0) return headerIndex + 1;

  const firstDataIndex = Math.max(leadingRows.findIndex(isDataRow), 0);
  const precedingRows = leadingRows.slice(0, firstDataIndex);
  // Malformed rows directly above the first valid one belong to the data, so that they are reported.
  return precedingRows.findLastIndex(({ cells }) => !hasValue(cells)) + 1;
}

/** Separates the table of weights from titles, comments, repeated headers and other tables. */
export function findTable(allRows: CsvRow[]): Table {
  const dataStartIndex = findDataStart(allRows);
  const precedingRow = allRows[dataStartIndex - 1];
  const header =
    precedingRow && readHeaderLabels(precedingRow).length > 0 ? precedingRow : undefined;
  const bodyRows = allRows.slice(dataStartIndex);
  const [firstRow] = bodyRows;
  const unitsRow = header && firstRow && isUnitsRow(firstRow) ? firstRow : undefined;
  const columnCount = header?.cells.length ?? max(bodyRows, (row) => row.cells.length) ?? 0;
  const columns = range(Math.min(columnCount, MAX_COLUMNS)).map((index) => {
    const title = [header?.cells[index], unitsRow?.cells[index]].filter(Boolean).join(' ');
    return { index, title, ...parseLabel(title) };
  });

  const rows: CsvRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let isInOtherTable = false;
  for (const row of bodyRows) {
    if (isTableStart(row, columns)) {
      isInOtherTable = !repeatsHeader(row, header);
    } else if (isInOtherTable) {
      skippedRows.push({ lineNumber: row.lineNumber, reason: 'otherTable' });
    } else if (row !== unitsRow && !isComment(row)) {
      rows.push(row);
    }
  }

  const preambleRows = allRows.slice(0, dataStartIndex).filter((row) => row !== header);
  return { preambleRows, hasHeader: header !== undefined, columns, rows, skippedRows };
}
