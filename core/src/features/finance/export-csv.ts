// The default build needs Node's Buffer, which neither browsers nor Hermes have.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { computeBalances, getBalance, getNet, sortByDate } from './balances';
import { ENTRY_KIND_LABELS, involvesParty, isKittyCharge } from './entry-rules';
import type { ExportPeriod } from './export-period';
import { summarizeKitty } from './kitty';
import { formatDecimal } from './money/format-money';
import type { MinorUnits } from './money/minor-units';
import type { Party } from './parties';
import type { EntryContent } from './tables';

/** Text, or an amount. Amounts are exempt from formula escaping, which would turn "-30.00" into text. */
type Cell = string | null | { decimal: string };

function toAmountCell(minor: MinorUnits | undefined, currency: string): Cell {
  return minor === undefined ? null : { decimal: formatDecimal(minor, currency) };
}

function buildEntryRow(entry: EntryContent, parties: readonly Party[]): Cell[] {
  const { date, kind, description, currency, amountMinor, paid, shares } = entry;
  const payers = isKittyCharge(kind) ? [] : parties.filter(({ id }) => id in paid);
  return [
    ...[date, ENTRY_KIND_LABELS[kind], description, currency, toAmountCell(amountMinor, currency)],
    payers.map(({ name }) => name).join(', '),
    ...parties.map(({ id }) => (kind === 'payment' ? null : toAmountCell(shares[id], currency))),
    ...parties.map(({ id }) => toAmountCell(getNet(entry, id), currency)),
  ];
}

function buildBalanceRows(
  label: string,
  date: string | null,
  entries: readonly EntryContent[],
  parties: readonly Party[],
): Cell[][] {
  return [...computeBalances(entries)].map(([currency, balances]) => [
    ...[date, label, null, currency, null, null],
    ...parties.map(() => null),
    ...parties.map(({ id }) => toAmountCell(getBalance(balances, id), currency)),
  ]);
}

function buildKittyRows(date: string | null, entries: readonly EntryContent[], parties: readonly Party[]): Cell[][] {
  return summarizeKitty(entries).map(({ currency, holdingsMinor }) => [
    ...[date, 'Kitty holds', null, currency, toAmountCell(holdingsMinor, currency), null],
    ...parties.flatMap(() => [null, null]),
  ]);
}

/**
 * Returns the current entries of `period` as one CSV table. For each currency, a party's "balance" column adds up from
 * the opening balance, through the entries, to the closing balance.
 */
export function buildLedgerCsv(
  currentEntries: readonly EntryContent[],
  allParties: readonly Party[],
  { startDate, endDate }: ExportPeriod,
): string {
  const entries = sortByDate(currentEntries).filter(({ date }) => endDate === null || date <= endDate);
  const earlierEntries = entries.filter(({ date }) => startDate !== null && date < startDate);
  const parties = allParties.filter(
    ({ id, type }) => type === 'member' || entries.some((entry) => involvesParty(entry, id)),
  );
  const header = [
    ...['Date', 'Type', 'Description', 'Currency', 'Amount', 'Paid by'],
    ...parties.map(({ name }) => `${name}: share`),
    ...parties.map(({ name }) => `${name}: balance`),
  ];
  const rows = [
    header,
    ...buildBalanceRows('Opening balance', startDate, earlierEntries, parties),
    ...entries.slice(earlierEntries.length).map((entry) => buildEntryRow(entry, parties)),
    ...buildBalanceRows('Closing balance', endDate, entries, parties),
    ...buildKittyRows(endDate, entries, parties),
  ];
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { object: ({ decimal }) => ({ value: String(decimal), escape_formulas: false }) },
  });
}
