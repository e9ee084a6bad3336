import { findColumn } from './chooseColumns';
import { OTHER_METRIC_PATTERN } from './columnNames';
import { getCell, type Column, type Table } from './findTable';
import { hasRole, parseLabel } from './labels';
import type { QuestionLog } from './questions';
import type { CsvRow, RowProblem } from './types';

const TRUE_PATTERN = /^(true|yes|1)$/i;
/** The source in a metric name such as "Weight (Google Fit)". */
const PARENTHESIZED_SUFFIX_PATTERN = /\(.*/;

function listDistinctValues({ rows }: Table, column: Column): string[] {
  return [...new Set(rows.map((row) => getCell(row, column)))];
}

/** An "id" column names people only if its values repeat; otherwise it numbers the rows. */
function holdsSeveralPeople(table: Table, column: Column): boolean {
  if (!hasRole(column, 'person') && !hasRole(column, 'id')) return false;
  const values = listDistinctValues(table, column);
  return (
    values.filter(Boolean).length > 1 &&
    (hasRole(column, 'person') || values.length < table.rows.length)
  );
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

/** Returns a function that gives the reason why a row is not a body weight reading, or null. */
export function createRowFilter(
  table: Table,
  metricColumn: Column | undefined,
): (row: CsvRow) => RowProblem | null {
  const deletedColumn = findColumn(table, 'deleted');
  const weightMetrics =
    metricColumn && listDistinctValues(table, metricColumn).filter(isWeightMetric);
  return (row) => {
    const metricText = getCell(row, metricColumn);
    if (weightMetrics && !weightMetrics.includes(metricText))
      return { reason: 'otherMetric', text: metricText };
    if (deletedColumn && TRUE_PATTERN.test(getCell(row, deletedColumn)))
      return { reason: 'markedDeleted' };
    // An unquoted decimal comma splits one value in two and shifts the following columns.
    return row.cells.slice(table.columns.length).some(Boolean) ? { reason: 'extraCells' } : null;
  };
}
