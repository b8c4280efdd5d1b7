import { getBalance } from '@forum/core/features/finance/balances';
import { buildLedgerCsv } from '@forum/core/features/finance/export-csv';
import { summarizeLedger } from '@forum/core/features/finance/ledger-summary';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildExpense } from './support/entry-builders';
import { dateArbitrary, ledgerArbitrary, PARTY_IDS, PROPERTY_OPTIONS } from './support/ledger-arbitrary';

const PARTIES = PARTY_IDS.map((id) => ({ id, type: 'member', name: id }));
const ALL_TIME = { startDate: null, endDate: null };

function exportRows(entries, period = ALL_TIME, parties = PARTIES) {
  return parse(buildLedgerCsv(entries, parties, period), { bom: true, columns: true });
}

function buildDinner(overrides) {
  return buildExpense('a', 9000, [...'abc'], overrides);
}

test('lists each entry with its shares, then the closing balances', () => {
  expect(exportRows([buildDinner()])).toMatchObject([
    { Date: '2026-03-01', Type: 'Expense', Amount: '90.00', 'Paid by': 'a', 'a: share': '30.00', 'd: share': '' },
    { Type: 'Closing balance', Currency: 'USD', 'a: balance': '60.00', 'b: balance': '-30.00', 'd: balance': '0.00' },
  ]);
});

test('includes both ends of the period, after an opening balance', () => {
  const entries = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'].map((date) => buildDinner({ date }));

  const rows = exportRows(entries, { startDate: '2026-03-01', endDate: '2026-03-31' });

  expect(rows.map((row) => [row.Date, row.Type, row['a: balance']])).toEqual([
    ['2026-03-01', 'Opening balance', '60.00'],
    ['2026-03-01', 'Expense', '60.00'],
    ['2026-03-31', 'Expense', '60.00'],
    ['2026-03-31', 'Closing balance', '180.00'],
  ]);
});

test('starts with a byte-order mark', () => {
  expect(buildLedgerCsv([], PARTIES, ALL_TIME)).toMatch(/^\ufeff"Date",/);
});

test('keeps quotes, commas, Chinese and a line break in one cell', () => {
  const description = 'Café "Süd", 晚餐\nsecond line';

  expect(exportRows([buildDinner({ description })])[0].Description).toBe(description);
});

test.each(['=SUM(A1:A9)', '+1', '-1+2', '@cell', '=1+\n2'])('keeps the description %j as text', (description) => {
  expect(exportRows([buildDinner({ description })])[0].Description).toBe(`'${description}`);
});

test('keeps a name that starts like a formula as text', () => {
  const [row] = exportRows([buildDinner()], ALL_TIME, [{ id: 'a', type: 'member', name: '=Ann' }]);

  expect(row).toMatchObject({ 'Paid by': "'=Ann", "'=Ann: share": '30.00' });
});

test('adds up to the balances on screen', () => {
  const sumColumn = (rows, partyId) =>
    rows.reduce((total, row) => total + Number(row[`${partyId}: balance`].replace('.', '')), 0);

  const property = fc.property(ledgerArbitrary, fc.option(dateArbitrary), (entries, startDate) => {
    const rows = exportRows(entries, { startDate, endDate: null });
    for (const { currency, balances } of summarizeLedger(entries, PARTY_IDS)) {
      const closingRows = rows.filter((row) => row.Currency === currency && row.Type === 'Closing balance');
      const otherRows = rows.filter((row) => row.Currency === currency && row.Type !== 'Closing balance');
      const expectedBalances = PARTY_IDS.map((partyId) => getBalance(balances, partyId));

      expect(PARTY_IDS.map((partyId) => sumColumn(otherRows, partyId))).toEqual(expectedBalances);
      expect(PARTY_IDS.map((partyId) => sumColumn(closingRows, partyId))).toEqual(expectedBalances);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
