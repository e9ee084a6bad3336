import { getCalendarDate, isCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { DateOrder } from '@/lib/locale/locale';

import type { DateCell } from './dateCell';
import type { QuestionLog } from './questions';
import { getSecondOfDay } from './timeCell';

const ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export interface LocalDateTime {
  date: CalendarDate;
  secondOfDay: number;
}

/** Returns null if the date does not exist. A two-digit year is the latest such year up to `currentDate`. */
function getWrittenDate(
  cell: DateCell,
  columnOrder: DateOrder,
  currentDate: CalendarDate,
): CalendarDate | null {
  const order = cell.order ?? columnOrder;
  const getPart = (symbol: string): string =>
    String(cell.parts[order.indexOf(symbol)]).padStart(2, '0');
  const yearText = getPart('y');
  const century = yearText <= currentDate.slice(2, 4) ? '20' : '19';
  const date = `${yearText.length === 2 ? century : ''}${yearText}-${getPart('m')}-${getPart('d')}`;
  return isCalendarDate(date) ? date : null;
}

/** Takes the date as written. Only a UTC timestamp that is not midnight converts to the device's day. */
export function resolveDateCell(
  cell: DateCell,
  columnOrder: DateOrder,
  currentDate: CalendarDate,
): LocalDateTime | null {
  const date = getWrittenDate(cell, columnOrder, currentDate);
  if (!date) return null;
  const secondOfDay = cell.time?.secondOfDay ?? 0;
  if (!cell.time?.isUtc || secondOfDay === 0) return { date, secondOfDay };
  const instant = new Date(Date.parse(date) + secondOfDay * 1000);
  const localDate = getCalendarDate(instant);
  if (!isCalendarDate(localDate)) return null;
  return {
    date: localDate,
    secondOfDay: getSecondOfDay(instant.getHours(), instant.getMinutes(), instant.getSeconds()),
  };
}

/** Detects 26/03/02, 26/03/09: all parts have two digits, and the first varies less than another. */
function canBeYearFirst(cells: readonly DateCell[]): boolean {
  const countDistinctParts = (index: number): number =>
    new Set(cells.map((cell) => cell.parts[index])).size;
  return (
    cells.every(({ parts }) => parts[1] <= 12 && parts[2] <= 31) &&
    countDistinctParts(0) < Math.max(countDistinctParts(1), countDistinctParts(2))
  );
}

/** Decides the order from the whole column, and asks if no date settles it or the dates disagree. */
export function chooseDateOrder(
  cells: readonly DateCell[],
  currentDate: CalendarDate,
  { askQuestion }: QuestionLog,
): DateOrder | undefined {
  const unorderedCells = cells.filter((cell) => !cell.order);
  const orders: DateOrder[] = canBeYearFirst(unorderedCells)
    ? ['dmy', 'mdy', 'ymd']
    : ['dmy', 'mdy'];
  const existsInOrder = (cell: DateCell, order: DateOrder): boolean =>
    getWrittenDate(cell, order, currentDate) !== null;

  const sampleCell = unorderedCells.find(
    (cell) => new Set(orders.map((order) => getWrittenDate(cell, order, currentDate))).size > 1,
  );
  // Without a sample, every order gives the same dates.
  if (!sampleCell) return 'dmy';

  const isDayFirst = unorderedCells.some(
    (cell) => cell.parts[0] > 12 && existsInOrder(cell, 'dmy'),
  );
  const isMonthFirst = unorderedCells.some(
    (cell) => cell.parts[1] > 12 && existsInOrder(cell, 'mdy'),
  );
  if (isDayFirst !== isMonthFirst && !orders.includes('ymd')) return isDayFirst ? 'dmy' : 'mdy';
  return askQuestion({
    option: 'dateOrder',
    choices: orders.map((order) => ({ value: order, label: ORDER_LABELS[order] })),
    sampleText: sampleCell.parts.map((part) => String(part).padStart(2, '0')).join('/'),
  });
}
