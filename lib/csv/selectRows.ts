import { findColumn, type MeasurementColumns } from './chooseColumns';
import { OTHER_METRIC_PATTERN, PERSON_PATTERN } from './columnNames';
import { getCell, type Column, type Table } from './findTable';
import { hasRole, parseLabel } from './labels';
import type { QuestionLog } from './questions';
import type { CsvRow, RowProblem } from './types';

const SPLIT_DECIMAL_PATTERN = /^\d+,\d{1,2}$/;
const TRUE_PATTERN = /^(true|yes|1)$/i;
/** The source in a metric name such as "Weight (Google Fit)". */
const PARENTHESIZED_SUFFIX_PATTERN = /\(.*/;

function listDistinctValues({ rows }: Table, column: Column): string[] {
  return [...new Set(rows.map((row) => getCell(row, column)))];
}

/** An "id" column names people only if its values repeat; otherwise it numbers the rows. */
function holdsSeveralPeople(table: Table, column: Column): boolean {
  const isPersonColumn = PERSON_PATTERN.test(column.name);
  if (!isPersonColumn && !hasRole(column, 'id')) return false;
  const values = listDistinctValues(table, column);
  return values.filter(Boolean).length > 1 && (isPersonColumn || values.length < table.rows.length);
}

/** Returns the rows of one person, and asks which if the file holds several. */
export function selectPersonRows(table: Table, { askQuestion }: QuestionLog): CsvRow[] {
  const column = table.columns.find((candidate) => holdsSeveralPeople(table, candidate));
  if (!column) return table.rows;
  const choices = listDistinctValues(table, column).map((name) => ({
    value: name,
    label: name || 'No name',
  }));
  const person = askQuestion({ option: 'person', choices });
  return table.rows.filter((row) => getCell(row, column) === person);
}

function isWeightMetric(metricText: string): boolean {
  return (
    hasRole(parseLabel(metricText.replace(PARENTHESIZED_SUFFIX_PATTERN, '')), 'weight') &&
    !OTHER_METRIC_PATTERN.test(metricText.toLowerCase())
  );
}

/** An unquoted decimal comma splits one value in two and shifts the following columns. */
function hasShiftedCells({ cells }: CsvRow, { columns }: Table, { index }: Column): boolean {
  if (cells.length <= columns.length) return false;
  return (
    cells.slice(columns.length).some(Boolean) ||
    SPLIT_DECIMAL_PATTERN.test(cells.slice(index, index + 2).join())
  );
}

/** Returns a function that gives the reason why a row is not a body weight reading, or null. */
export function createRowFilter(
  table: Table,
  { column: weightColumn, metricColumn }: MeasurementColumns,
): (row: CsvRow) => RowProblem | null {
  const deletedColumn = findColumn(table, 'deleted');
  const weightMetrics =
    metricColumn && listDistinctValues(table, metricColumn).filter(isWeightMetric);
  return (row) => {
    const metricText = getCell(row, metricColumn);
    if (weightMetrics && !weightMetrics.includes(metricText)) {
      return { reason: 'otherMetric', text: metricText };
    }
    if (deletedColumn && TRUE_PATTERN.test(getCell(row, deletedColumn))) {
      return { reason: 'markedDeleted' };
    }
    return hasShiftedCells(row, table, weightColumn) ? { reason: 'extraCells' } : null;
  };
}
