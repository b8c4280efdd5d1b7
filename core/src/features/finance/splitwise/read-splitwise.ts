import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import { findAmountProblem } from '../money/amount-limits';
import { getDecimalCount } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';
import { toMinorUnits, type MinorUnits } from '../money/minor-units';
import { MAX_DESCRIPTION_LENGTH } from '../tables';
import { DateOrderProblem, FileProblem } from './file-problem';
import { detectDecimalMark, EXACT_SCALE, readExactAmount, readExactNets } from './read-amounts';
import { assertYearIsLast, detectDateOrder, readDate, type DateOrder } from './read-dates';
import { readTable, type TextRow } from './read-table';
import { addVectors, roundNets } from './round-nets';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const FILE_SIZE_PROBLEM = 'This file is larger than 5 MB, which is the limit.';

/** "Payment" and its likely translations. A repayment under any other word becomes an expense with the same nets. */
const PAYMENT_CATEGORY = /^(payment|zahlung|paiement|pago|pagamento|betaling|betalning)$/i;

export interface SplitwiseEntry {
  line: number;
  kind: 'expense' | 'payment';
  date: string;
  description: string;
  currency: string;
  amountMinor: MinorUnits;
  /** Paid minus share for each person, in the order of `people`. They sum to zero. */
  nets: MinorUnits[];
}

export interface SplitwiseFile {
  people: string[];
  entries: SplitwiseEntry[];
  /** Whether the file has totals rows. If so, the entries add up to them. */
  hasTotals: boolean;
}

export interface SplitwiseProblem {
  problem: string;
  /** Whether passing a `dateOrder` resolves the problem. */
  needsDateOrder?: boolean;
}

/** An entry with its amounts at `EXACT_SCALE`. */
type ExactEntry = Omit<SplitwiseEntry, 'amountMinor' | 'nets'> & { exactCost: number; exactNets: number[] };

function readEntry(row: TextRow, decimalMark: DecimalMark | undefined, dateOrder: DateOrder): ExactEntry {
  const { line, description, currency } = row;
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    throw new FileProblem(`The description is longer than ${MAX_DESCRIPTION_LENGTH} characters.`, line);
  }
  const kind = PAYMENT_CATEGORY.test(row.category) ? 'payment' : 'expense';
  const date = readDate(row, dateOrder);
  const exactNets = readExactNets(row, decimalMark);
  return { line, kind, date, description, currency, exactNets, exactCost: readExactAmount(row.cost, row, decimalMark) };
}

/** Converts the entries of `currency` to minor units. A refund has a negative cost, and its nets carry the direction. */
function roundEntries(currency: string, entries: readonly ExactEntry[]): SplitwiseEntry[] {
  const unit = EXACT_SCALE / 10 ** getDecimalCount(currency);
  const exactRows = entries.map(({ exactNets }) => exactNets);
  const roundedRows = roundNets(exactRows, unit);
  return entries.map(({ exactCost, exactNets, ...entry }, index) => {
    if (sumCredits(exactNets) > Math.abs(exactCost)) {
      throw new FileProblem('The people’s amounts are larger than the cost.', entry.line);
    }
    const nets = roundedRows[index] ?? [];
    const amount = Math.max(Math.round(Math.abs(exactCost) / unit), sumCredits(nets));
    const problem = amount === 0 ? undefined : findAmountProblem(amount, currency);
    if (problem !== undefined) throw new FileProblem(problem, entry.line);
    return { ...entry, amountMinor: toMinorUnits(amount), nets: nets.map(toMinorUnits) };
  });
}

function sumCredits(nets: readonly number[]): number {
  return sum(nets.filter((net) => net > 0));
}

function verifyTotals(row: TextRow, totals: number[], entries: readonly ExactEntry[], people: readonly string[]): void {
  const sums = entries.reduce<number[]>((partialSums, { exactNets }) => addVectors(exactNets, partialSums), []);
  totals.forEach((total, index) => {
    const entrySum = sums[index] ?? 0;
    if (entrySum === total) return;
    throw new FileProblem(
      `The total for ${people[index]} is ${total / EXACT_SCALE} ${row.currency}, but their entries add up to ${entrySum / EXACT_SCALE}. A row may be missing or changed.`,
      row.line,
    );
  });
}

function readFile(text: string, chosenDateOrder: DateOrder | undefined): SplitwiseFile {
  if (text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES) {
    throw new FileProblem(FILE_SIZE_PROBLEM);
  }
  // Bytes that are not UTF-8 decode to U+FFFD, and UTF-16 decodes with NULs.
  const damagedIndex = Math.max(text.indexOf('\ufffd'), text.indexOf('\0'));
  if (damagedIndex >= 0) {
    const line = text.slice(0, damagedIndex).split('\n').length;
    throw new FileProblem('Some characters cannot be read. Save the file as “CSV UTF-8” and try again.', line);
  }

  const { people, entryRows, totalsRows } = readTable(text);
  if (entryRows.length === 0) throw new FileProblem('This file has no entries.');
  const allRows = [...entryRows, ...totalsRows];
  const decimalMark = detectDecimalMark(allRows);
  const dateOrder = chosenDateOrder ?? detectDateOrder(allRows);
  assertYearIsLast(entryRows, dateOrder);
  const exactEntries = entryRows.map((row) => readEntry(row, decimalMark, dateOrder));
  const entriesByCurrency = groupBy(exactEntries, ({ currency }) => currency);
  const entries = Object.entries(entriesByCurrency).flatMap(([currency, group]) => roundEntries(currency, group));
  for (const row of totalsRows) {
    verifyTotals(row, readExactNets(row, decimalMark), entriesByCurrency[row.currency] ?? [], people);
  }
  return { people, entries: sortBy(entries, ['line']), hasTotals: totalsRows.length > 0 };
}

/** Reads a Splitwise CSV export, also one that a spreadsheet has saved again. A problem names its line and cause. */
export function readSplitwise(text: string, dateOrder?: DateOrder): SplitwiseFile | SplitwiseProblem {
  try {
    return readFile(text, dateOrder);
  } catch (error) {
    if (error instanceof DateOrderProblem) return { problem: error.message, needsDateOrder: true };
    if (error instanceof FileProblem) return { problem: error.message };
    throw error;
  }
}
