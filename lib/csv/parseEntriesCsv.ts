import { ascending } from 'd3-array';

import { forEachBatch } from '@/lib/async/batches';

import {
  addUntitledMinorColumn,
  chooseDateColumn,
  chooseMeasurementColumns,
} from './chooseColumns';
import { createMeasurementConverter } from './convertMeasurements';
import { chooseDateOrder } from './dateOrder';
import { findTable, type Table } from './findTable';
import { createProfileReader, findProfileColumns, readBirthDateCells } from './profileColumns';
import { createQuestionLog, type QuestionLog } from './questions';
import { readRecords, type ColumnSelection, type CsvRecord } from './readRecords';
import { readRows } from './readRows';
import { selectPersonRows } from './selectRows';
import {
  MAX_DATA_ROWS,
  type AmbiguousCsv,
  type ParsedRow,
  type ParseOptions,
  type ParseResult,
  type SkippedRow,
} from './types';
import { validateRecord } from './validateRecord';

function createAmbiguousResult({ requiredOptions, questions }: QuestionLog): AmbiguousCsv {
  return { status: 'ambiguous', requiredOptions, questions };
}

export function compareLineNumbers(first: SkippedRow, second: SkippedRow): number {
  return first.lineNumber - second.lineNumber;
}

/** Readings of one day without times follow the direction of the file, which can be newest first. */
function sortOldestFirst(rows: ParsedRow[]): ParsedRow[] {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  const isNewestFirst =
    firstRow &&
    lastRow &&
    firstRow.profile === lastRow.profile &&
    firstRow.measuredAt > lastRow.measuredAt;
  const lineDirection = isNewestFirst ? -1 : 1;
  return rows.sort(
    (first, second) =>
      ascending(first.measuredAt, second.measuredAt) ||
      first.secondOfDay - second.secondOfDay ||
      lineDirection * (first.lineNumber - second.lineNumber),
  );
}

/** Reads the dates and units of the chosen columns, and validates each row. */
async function parseTable(
  table: Table,
  columns: ColumnSelection,
  log: QuestionLog,
  { currentDate, onProgress }: ParseOptions,
): Promise<ParseResult> {
  const { records, skippedRows: filteredRows } = await readRecords(table, columns, (fraction) =>
    onProgress?.(fraction / 2),
  );
  const profileColumns = findProfileColumns(table);
  const dateCells = records.map((record) => record.dateCell).filter((cell) => cell !== null);
  const birthDateCells = profileColumns ? readBirthDateCells(table.rows, profileColumns) : [];

  const dateOrder = chooseDateOrder(dateCells.concat(birthDateCells), currentDate, log);
  const convertWeight = createMeasurementConverter(
    records.map((record) => record.weightText),
    'weight',
    log,
  );
  const convertHeight = createMeasurementConverter(
    records.map((record) => record.heightText),
    'height',
    log,
  );
  if (!dateOrder || log.requiredOptions.length > 0) return createAmbiguousResult(log);

  const profileReader =
    profileColumns && createProfileReader(profileColumns, dateOrder, currentDate);
  const context = { currentDate, dateOrder, convertWeight, convertHeight, profileReader };
  const rows: ParsedRow[] = [];
  const invalidRows: SkippedRow[] = [];
  const addRecord = (record: CsvRecord): void => {
    const result = validateRecord(record, context);
    if (result && 'reason' in result) {
      invalidRows.push({ lineNumber: record.row.lineNumber, ...result });
    } else if (result) rows.push(result);
  };
  await forEachBatch(
    records,
    (batch) => batch.forEach(addRecord),
    (fraction) => onProgress?.((1 + fraction) / 2),
  );

  const profiles = profileReader?.profiles ?? [];
  // After a wrong answer the result stays parsed, so that the user can change the answer.
  if (rows.length === 0 && profiles.length === 0 && log.questions.length === 0) {
    const [firstProblem] = invalidRows;
    return {
      status: 'rejected',
      reason: firstProblem ? 'noValidRows' : 'noWeights',
      lineNumber: firstProblem?.lineNumber,
      firstProblem,
    };
  }
  const skippedRows = invalidRows.concat(filteredRows, table.skippedRows).sort(compareLineNumbers);
  return {
    status: 'parsed',
    rows: sortOldestFirst(rows),
    skippedRows,
    profiles,
    questions: log.questions,
  };
}

/** Reads weights from a CSV file of any app. It asks, through its result, instead of guessing. */
export async function parseEntriesCsv(
  csvText: string,
  options: ParseOptions,
): Promise<ParseResult> {
  const allRows = readRows(csvText);
  if (!Array.isArray(allRows)) return allRows;
  const table = findTable(allRows);
  if (table.rows.length === 0) return { status: 'rejected', reason: 'noRows' };
  const hasProfileColumns = findProfileColumns(table) !== null;
  // A full export can exceed the limit by its rows for profiles without entries.
  if (table.rows.length > MAX_DATA_ROWS && !hasProfileColumns) {
    return { status: 'rejected', reason: 'tooManyRows' };
  }

  const log = createQuestionLog(options);
  const date = chooseDateColumn(table, log);
  const weight = date && chooseMeasurementColumns(table, 'weight', [date], log);
  const height =
    date && weight && chooseMeasurementColumns(table, 'height', [date, weight.column], log);
  const rows = weight && !hasProfileColumns ? selectPersonRows(table, log) : table.rows;
  if (log.requiredOptions.length > 0) return createAmbiguousResult(log);
  if (!date || !weight) return { status: 'rejected', reason: date ? 'noWeights' : 'noDates' };

  const isHeightAfterWeight = height?.column.index === weight.column.index + 1;
  const columns: ColumnSelection = {
    date,
    weight: isHeightAfterWeight ? weight : addUntitledMinorColumn(table, weight, 'weight', options),
    height: height && addUntitledMinorColumn(table, height, 'height', options),
  };
  return parseTable({ ...table, rows }, columns, log, options);
}
