import { sum } from 'es-toolkit/math/sum';
import { getDecimalCount, isCurrency } from '../money/currency';
import {
  isAmbiguousDecimal,
  listValidDecimalMarks,
  readDecimal,
  splitNumberText,
  type DecimalMark,
} from '../money/decimal-text';
import { FileProblem, quoteCell } from './file-problem';
import type { TextRow } from './read-table';

/** Splitwise writes fractions of a yen, so a file's amounts are first read exactly, as integers at this scale. */
export const EXACT_SCALE = 10_000;

/** A blank cell, or the dash that accounting formats show for zero. */
const ZERO_CELL = /^[-–]?$/;

/** A currency symbol, with its country's prefix as in "CA$". Anything else, such as "k" or "%", changes the value. */
const CURRENCY_SYMBOL = /^(?:[A-Z]{0,2}[$£¥\u20a0-\u20bf])?$/;

/** Spreadsheets use it for the residue of a formula, such as 7.1E-15. */
const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;

/** Returns the decimal mark that a cell proves, as "72,50" does. */
export function detectDecimalMark(rows: readonly TextRow[]): DecimalMark | undefined {
  for (const { cost, nets } of rows) {
    for (const cell of [cost, ...nets]) {
      const decimalMarks = listValidDecimalMarks(splitNumberText(cell)?.digits ?? '');
      if (decimalMarks.length === 1) return decimalMarks[0];
    }
  }
  return undefined;
}

function chooseDecimalMark(digits: string, row: TextRow, fileMark: DecimalMark | undefined): DecimalMark | undefined {
  if (!isAmbiguousDecimal(digits)) return listValidDecimalMarks(digits)[0];
  if (fileMark) return fileMark;
  // This is Splitwise's own notation for a currency with three decimals.
  if (getDecimalCount(row.currency) === 3 && digits.includes('.')) return '.';
  throw new FileProblem(`${quoteCell(digits)} can be read two ways. Save the amounts with two decimals.`, row.line);
}

/** Returns the amount in `cell` at `EXACT_SCALE`. */
export function readExactAmount(cell: string, row: TextRow, fileMark: DecimalMark | undefined): number {
  if (SCIENTIFIC_NOTATION.test(cell)) return Math.round(Number(cell.replace(',', '.')) * EXACT_SCALE);
  const { digits = '', affix = '', isNegative = false } = splitNumberText(cell) ?? {};
  const hasValidAffix = affix.toUpperCase() === row.currency || CURRENCY_SYMBOL.test(affix);
  const decimalMark = digits !== '' && hasValidAffix ? chooseDecimalMark(digits, row, fileMark) : undefined;
  const value = decimalMark && readDecimal(digits, decimalMark);
  if (value === undefined) throw new FileProblem(`${quoteCell(cell)} is not an amount.`, row.line);
  return Math.round(value * EXACT_SCALE) * (isNegative ? -1 : 1);
}

/** Returns the people's amounts at `EXACT_SCALE`. Throws unless the currency is known and they sum to zero. */
export function readExactNets(row: TextRow, fileMark: DecimalMark | undefined): number[] {
  if (row.currency === '') {
    throw new FileProblem('This row has no currency. Add one, or delete the row if it is not an entry.', row.line);
  }
  if (!isCurrency(row.currency)) {
    throw new FileProblem(`${quoteCell(row.currency)} is not a currency in use today, such as USD.`, row.line);
  }
  const nets = row.nets.map((cell) => (ZERO_CELL.test(cell) ? 0 : readExactAmount(cell, row, fileMark)));
  if (sum(nets) !== 0) {
    throw new FileProblem(`The people’s amounts add up to ${sum(nets) / EXACT_SCALE} instead of zero.`, row.line);
  }
  return nets;
}
