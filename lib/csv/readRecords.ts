import { forEachBatch, type ProgressListener } from '@/lib/async/batches';

import { findColumn, type MeasurementColumns } from './chooseColumns';
import { parseDateOrSerialCell, type DateCell } from './dateCell';
import { getCell, type Column, type Table } from './findTable';
import { createMeasurementTextReader } from './measurementText';
import { createRowFilter } from './selectRows';
import { parseTimeCell } from './timeCell';
import type { CsvRow, SkippedRow } from './types';

export interface ColumnSelection {
  date: Column;
  weight: MeasurementColumns;
  height: MeasurementColumns | undefined;
}

/** The values of one reading as written, before the date order and the units are known. */
export interface CsvRecord {
  row: CsvRow;
  dateText: string;
  dateCell: DateCell | null;
  weightText: string;
  heightText: string;
}

/** Extracts the readings from the table, and reports the rows that are not readings. */
export async function readRecords(
  table: Table,
  columns: ColumnSelection,
  onProgress: ProgressListener,
): Promise<{ records: CsvRecord[]; skippedRows: SkippedRow[] }> {
  const timeColumn = findColumn(table, 'time');
  const findRowProblem = createRowFilter(table, columns.weight);
  const readWeightText = createMeasurementTextReader(table, 'weight', columns.weight);
  const readHeightText =
    columns.height && createMeasurementTextReader(table, 'height', columns.height);
  const records: CsvRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  // Some exports put a date alone on a row, above that day's readings, which carry only a time.
  let dateHeading: CsvRecord | undefined;

  function readDateCell(row: CsvRow, dateText: string): DateCell | null {
    const dateCell = parseDateOrSerialCell(dateText);
    if (dateCell) {
      return timeColumn
        ? { ...dateCell, time: dateCell.time ?? parseTimeCell(getCell(row, timeColumn)) }
        : dateCell;
    }

    const time = parseTimeCell(dateText);
    if (!time || !dateHeading?.dateCell) return null;
    if (records.at(-1) === dateHeading) records.pop();
    return { ...dateHeading.dateCell, time };
  }

  function readRow(row: CsvRow): void {
    const problem = findRowProblem(row);
    if (problem) {
      skippedRows.push({ lineNumber: row.lineNumber, ...problem });
      return;
    }
    const dateText = getCell(row, columns.date);
    const dateCell = readDateCell(row, dateText);
    const record = {
      row,
      dateText,
      dateCell,
      weightText: readWeightText(row),
      heightText: readHeightText?.(row) ?? '',
    };
    if (!record.weightText) dateHeading = record;
    records.push(record);
  }

  await forEachBatch(table.rows, (batch) => batch.forEach(readRow), onProgress);
  return { records, skippedRows };
}
