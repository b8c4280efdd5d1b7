import { addDays } from '../../../time/plain-date';
import { ledgerEntries } from '../tables';
import { DateOrderProblem, FileProblem, quoteCell } from './file-problem';

export type DateOrder = 'day-first' | 'month-first';

interface DateCell {
  line: number;
  date: string;
}

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*$/;
const SHORT_NUMERIC_DATE = /^\d\d\D\d\d?\D\d\d$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)/;

/** Day 0 of the serial numbers that spreadsheets show for an unformatted date. */
const SPREADSHEET_EPOCH = '1899-12-30';

function buildDate(year: string, month: string, day: string): string | undefined {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return ledgerEntries.columns.date.safeParse(date).success ? date : undefined;
}

/** Returns the plain date that `text` spells. `order` applies only to forms such as 01/02/2027. */
function parseDate(text: string, order: DateOrder): string | undefined {
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1');
  if (/^\d{5}$/.test(dateText)) return parseDate(addDays(SPREADSHEET_EPOCH, Number(dateText)), order);
  if (/^\d{8}$/.test(dateText)) return buildDate(dateText.slice(0, 4), dateText.slice(4, 6), dateText.slice(6));

  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const monthNumber = MONTH_NAMES.findIndex((name) => dateText.includes(name)) + 1;
  if (monthNumber > 0 && numbers.length === 2) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return buildDate(year, String(monthNumber), day);
  }
  if (numbers.length !== 3) return undefined;
  if (first.length === 4) return buildDate(first, second, third);
  // No common locale writes the month first with dots.
  const isDayFirst = order === 'day-first' || dateText.includes('.');
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** Returns the order that one of `cells` proves, as 25/01/2027 does. Throws if none does and the order matters. */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder {
  let ambiguousCell: DateCell | undefined;
  for (const cell of cells) {
    const dayFirstDate = parseDate(cell.date, 'day-first');
    const monthFirstDate = parseDate(cell.date, 'month-first');
    if (dayFirstDate === monthFirstDate) continue;
    if (monthFirstDate === undefined) return 'day-first';
    if (dayFirstDate === undefined) return 'month-first';
    ambiguousCell ??= cell;
  }
  if (!ambiguousCell) return 'day-first';
  const cause = `The date ${quoteCell(ambiguousCell.date)} could have the day or the month first.`;
  throw new DateOrderProblem(cause, ambiguousCell.line);
}

function isChronological(dates: readonly (string | undefined)[]): boolean {
  return dates.every((date, index) => date !== undefined && date >= (dates[index - 1] ?? ''));
}

/** Throws if dates such as 25-10-03 are in order, as an export's rows are, only when read with the year first. */
export function assertYearIsLast(cells: readonly DateCell[], order: DateOrder): void {
  const [firstCell] = cells;
  const yearFirstDates = cells.map(({ date }) =>
    SHORT_NUMERIC_DATE.test(date) ? parseDate(`20${date}`, order) : undefined,
  );
  if (!firstCell || !isChronological(yearFirstDates)) return;
  if (isChronological(cells.map(({ date }) => parseDate(date, order)))) return;
  const cause = `The date ${quoteCell(firstCell.date)} may have the year first. Save the dates with four-digit years.`;
  throw new FileProblem(cause, firstCell.line);
}

export function readDate({ line, date }: DateCell, order: DateOrder): string {
  const plainDate = parseDate(date, order);
  if (plainDate === undefined)
    throw new FileProblem(`${quoteCell(date)} is not a date. Write it like 2027-01-31.`, line);
  return plainDate;
}
