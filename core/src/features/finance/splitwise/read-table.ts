// The default build needs Node's Buffer, which neither browsers nor Hermes have.
import { CsvError, parse } from 'csv-parse/browser/esm/sync';
import { maxBy } from 'es-toolkit/array/maxBy';
import { MAX_IMPORT_PEOPLE, MAX_IMPORT_ROWS } from '../entry-rules';
import { CURRENCY_CODES } from '../money/currency';
import { MAX_GUEST_NAME_LENGTH } from '../tables';
import { FileProblem, quoteCell } from './file-problem';

interface CsvRecord {
  line: number;
  cells: string[];
}

export interface TextRow {
  line: number;
  date: string;
  description: string;
  category: string;
  cost: string;
  currency: string;
  /** One cell per person. */
  nets: string[];
}

interface TextTable {
  people: string[];
  entryRows: TextRow[];
  totalsRows: TextRow[];
}

const DELIMITERS = [',', ';', '\t', '|'] as const;
const FIXED_COLUMN_NAMES = ['date', 'description', 'category', 'cost', 'currency'];
const DELIMITER_SAMPLE_LINES = 50;

/** The entries, a totals row per currency, and a margin for title rows. Parsing stops beyond it. */
const MAX_RECORDS = MAX_IMPORT_ROWS + CURRENCY_CODES.length + 100;
const MAX_LINES = 10 * MAX_RECORDS;
const MAX_LINE_LENGTH = 20_000;
const ROW_LIMIT_PROBLEM = 'This file has more than 10,000 rows, which is the limit.';

function isTableRow(cells: readonly string[]): boolean {
  return cells.filter((cell) => cell !== '').length > FIXED_COLUMN_NAMES.length;
}

/** Decimal commas can outnumber the delimiter, so this counts only the delimiters around a currency code. */
function detectDelimiter(lines: readonly string[]): string {
  const sampleLines = lines.filter((line) => /\w/.test(line)).slice(0, DELIMITER_SAMPLE_LINES);
  const hasCurrencyCell = (cells: string[]): boolean => cells.some((cell) => /^"?[a-z]{3}"?$/i.test(cell.trim()));
  return maxBy(DELIMITERS, (delimiter) => sampleLines.filter((line) => hasCurrencyCell(line.split(delimiter))).length);
}

function splitLines(text: string): string[] {
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw new FileProblem(ROW_LIMIT_PROBLEM);
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) throw new FileProblem('This line is too long for a Splitwise export.', longLineIndex + 1);
  // csv-parse builds an error object per ragged record, so lines of bare delimiters are emptied for it to skip.
  return lines.map((line) => (/^[\s,;|]*$/.test(line) ? '' : line));
}

/** Returns the records that are not blank, each with the number of its last line. */
function parseRecords(text: string): CsvRecord[] {
  const lines = splitLines(text);
  const records: CsvRecord[] = [];
  let recordCount = 0;
  try {
    parse(lines.join('\n'), {
      delimiter: detectDelimiter(lines),
      record_delimiter: '\n',
      bom: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(record: string[], { lines: line }) {
        const cells = record.map((cell) => cell.replaceAll('\u00a0', ' ').trim());
        if (cells.some((cell) => cell !== '')) records.push({ line, cells });
        if (++recordCount > MAX_RECORDS) throw new FileProblem(ROW_LIMIT_PROBLEM);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const lastParsedLine = records.at(-1)?.line ?? 0;
    const line = lines.findIndex((lineText, index) => index >= lastParsedLine && lineText !== '') + 1;
    throw new FileProblem('A quotation mark is opened and never closed.', line);
  }
  return records;
}

/** Whether a column holds words and no amount, like one that a treasurer added for remarks. */
function isNotesColumn(records: readonly CsvRecord[], index: number): boolean {
  const hasCellMatching = (pattern: RegExp): boolean => records.some(({ cells }) => pattern.test(cells[index] ?? ''));
  return !hasCellMatching(/\d/) && hasCellMatching(/[a-z]/i);
}

/** Splitwise translates its headers, so the columns are read by position unless all have their English names. */
function findColumnIndexes(
  { cells, line }: CsvRecord,
  bodyRecords: readonly CsvRecord[],
): { fixedIndexes: number[]; personIndexes: number[] } {
  const namedIndexes = cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
  const englishIndexes = FIXED_COLUMN_NAMES.map((name) => cells.findIndex((cell) => cell.toLowerCase() === name));
  const fixedIndexes = englishIndexes.includes(-1) ? namedIndexes.slice(0, FIXED_COLUMN_NAMES.length) : englishIndexes;
  const personIndexes = namedIndexes.filter(
    (index) => !fixedIndexes.includes(index) && !isNotesColumn(bodyRecords, index),
  );
  if (fixedIndexes.some((index) => /\d/.test(cells[index] ?? ''))) {
    throw new FileProblem('The row of headings (Date, Description, Category, Cost, Currency, names) is missing.', line);
  }
  if (personIndexes.length > MAX_IMPORT_PEOPLE) {
    throw new FileProblem(`There are more than ${MAX_IMPORT_PEOPLE} people, which is the limit.`, line);
  }
  const longName = cells.find((cell) => cell.length > MAX_GUEST_NAME_LENGTH);
  if (longName) throw new FileProblem(`${quoteCell(longName)} is too long for a name.`, line);
  return { fixedIndexes, personIndexes };
}

/** Finds the table in `text`, skipping title rows, blank rows, repeated headers and one-cell notes. */
export function readTable(text: string): TextTable {
  const records = parseRecords(text);
  const header = records.find(({ cells }) => isTableRow(cells));
  if (!header) {
    throw new FileProblem(
      'This does not look like a Splitwise export. It needs the columns Date, Description, Category, Cost and Currency, then one for each person.',
    );
  }
  const headerText = header.cells.join();
  const bodyRecords = records
    .filter(({ line, cells }) => line > header.line && cells.join() !== headerText)
    .filter(({ cells }) => cells.filter((cell) => cell !== '').length > 1);
  const { fixedIndexes, personIndexes } = findColumnIndexes(header, bodyRecords);

  const rows = bodyRecords.map(({ line, cells }): TextRow => {
    if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
      throw new FileProblem('This row has more cells than there are headings.', line);
    }
    const getCell = (index: number): string => cells[index] ?? '';
    const [date = '', description = '', category = '', cost = '', currency = ''] = fixedIndexes.map(getCell);
    const nets = personIndexes.map(getCell);
    return { line, date, description, category, cost, currency: currency.toUpperCase(), nets };
  });

  // The label "Total balance" is translated too.
  const isTotalsRow = ({ cost, category }: TextRow): boolean => cost === '' && category === '';
  const entryRows = rows.filter((row) => !isTotalsRow(row));
  if (entryRows.length > MAX_IMPORT_ROWS) throw new FileProblem(ROW_LIMIT_PROBLEM);
  const people = personIndexes.map((index) => (header.cells[index] ?? '').normalize('NFKC'));
  return { people, entryRows, totalsRows: rows.filter(isTotalsRow) };
}
