import { greatest, sum } from 'd3-array';
import Papa from 'papaparse';

import { parseDateOrSerialCell } from './dateCell';
import { isQuantityCell } from './quantityCell';
import { MAX_DATA_ROWS, MAX_FILE_BYTES, type CsvRow, type RejectedCsv } from './types';

/** The rows that are searched for a header, and that may precede the data. */
export const MAX_PREAMBLE_ROWS = 1000;

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const DELIMITER_SAMPLE_ROWS = 100;

/** Picks the delimiter that yields the most dates and numbers. Papa Parse's guess fails on decimal commas. */
function chooseDelimiter(csvText: string): string | undefined {
  const sampleText = csvText.slice(0, DELIMITER_SAMPLE_LENGTH);
  return greatest(
    DELIMITERS.filter((delimiter) => sampleText.includes(delimiter)),
    (delimiter) => {
      const { data } = Papa.parse<string[]>(sampleText, {
        delimiter,
        preview: DELIMITER_SAMPLE_ROWS,
        transform: (cell) => cell.trim(),
      });
      return sum(
        data,
        (cells) => Number(cells.some(parseDateOrSerialCell)) + Number(cells.some(isQuantityCell)),
      );
    },
  );
}

function countLineBreaks(cells: string[]): number {
  const rowText = cells.join('');
  return rowText.includes('\n') ? rowText.split('\n').length - 1 : 0;
}

/** Splits the text into rows and drops the empty ones. */
export function readRows(csvText: string): CsvRow[] | RejectedCsv {
  if (csvText.length > MAX_FILE_BYTES) return { status: 'rejected', reason: 'fileTooLarge' };
  if (csvText.includes('\0')) return { status: 'rejected', reason: 'notUtf8Text' };

  const text = csvText.replace(/\r\n?/g, '\n');
  const rows: CsvRow[] = [];
  let rejection: RejectedCsv | undefined;
  let lineNumber = 1;

  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step({ data, errors }, parser) {
      const lineBreakCount = countLineBreaks(data);
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells });

      if (lineBreakCount > 0 && errors.some((error) => error.type === 'Quotes')) {
        // The quotation has absorbed the following lines, which would otherwise be lost unreported.
        rejection = { status: 'rejected', reason: 'unclosedQuote', lineNumber };
      } else if (rows.length > MAX_DATA_ROWS + MAX_PREAMBLE_ROWS) {
        rejection = { status: 'rejected', reason: 'tooManyRows' };
      }
      if (rejection) parser.abort();
      lineNumber += lineBreakCount + 1;
    },
  });
  return rejection ?? rows;
}
