import { describe, expect, test } from 'vitest';
import { readSplitwise } from '../../../index';

const HEADER = 'Date,Description,Category,Cost,Currency,Ann,Ben,Cy,Dee (removed)';
const EXPORT = `${HEADER}

2026-11-03,Lunch,Dining out,80.00,USD,60.00,-20.00,-20.00,-20.00
2026-11-25,Dee paid Ann,Payment,20.00,USD,-20.00,0.00,0.00,20.00
2026-12-04,Lodge,Hotel,1240.50,EUR,213.50,200.00,-413.50,0.00

2027-01-05,Total balance, , ,USD,40.00,-20.00,-20.00,0.00
2027-01-05,Total balance, , ,EUR,213.50,200.00,-413.50,0.00
`;
const ISO_DATE = /(\d{4})-(\d\d)-(\d\d)/g;

function readEntries(text, dateOrder) {
  const result = readSplitwise(text, dateOrder);
  return result.entries?.map(({ line, ...entry }) => entry) ?? result;
}

function buildFile(...rows) {
  return [HEADER, ...rows].join('\n');
}

test('reads the people and entries of an export', () => {
  expect(readSplitwise(EXPORT)).toMatchObject({
    people: ['Ann', 'Ben', 'Cy', 'Dee (removed)'],
    entries: [
      { kind: 'expense', date: '2026-11-03', currency: 'USD', amountMinor: 8000, nets: [6000, -2000, -2000, -2000] },
      { kind: 'payment', date: '2026-11-25', currency: 'USD', amountMinor: 2000, nets: [-2000, 0, 0, 2000] },
      { kind: 'expense', description: 'Lodge', currency: 'EUR', amountMinor: 124050, nets: [21350, 20000, -41350, 0] },
    ],
    hasTotals: true,
  });
});

describe('a file that a spreadsheet saved again', () => {
  const formatLongDate = (date) => new Date(date).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });

  test.each(
    Object.entries({
      'semicolons and decimal commas': EXPORT.replaceAll(',', ';').replaceAll('.', ','),
      'quoted decimal commas': EXPORT.replace(/(-?\d+)\.(\d\d)/g, '"$1,$2"'),
      tabs: EXPORT.replaceAll(',', '\t'),
      'a byte-order mark and CRLF': `\ufeff${EXPORT.replaceAll('\n', '\r\n')}`,
      'title and empty rows': `sep=,\nOur forum,,,,,,,,\n,,,,,,,,\n${EXPORT.replaceAll('\n\n', '\n,,,,,,,,\n')}`,
      'empty outer columns': EXPORT.replace(/^.+$/gm, ',$&,,'),
      'no trailing zeros': EXPORT.replaceAll('.00', '').replaceAll('.50', '.5'),
      'thousands separators': EXPORT.replace('1240.50', '"1,240.50"'),
      'scientific notation': EXPORT.replace('60.00', '6.000E+01').replace(',0.00', ',7.1E-15'),
      'a column of remarks': EXPORT.replace(HEADER, `${HEADER},Notes`).replace(/Lunch.*/, '$&,checked'),
      'accounting negatives': EXPORT.replace(/,-([\d.]+)/g, ',($1)'),
      'day-first dates': EXPORT.replace(ISO_DATE, '$3/$2/$1'),
      'month-first dates': EXPORT.replace(ISO_DATE, '$2/$3/$1'),
      'dotted dates': EXPORT.replace(ISO_DATE, '$3.$2.$1'),
      'dates with times': EXPORT.replace(ISO_DATE, '$1/$2/$3 0:00'),
      'dates in words': EXPORT.replace(ISO_DATE, (date) => `"${formatLongDate(date)}"`),
      'serial dates': EXPORT.replace(ISO_DATE, (date) => Date.parse(date) / 86_400_000 + 25_569),
      'translated labels': EXPORT.replace(/^.*Currency/, 'Datum,Beschreibung,Kategorie,Kosten,Währung')
        .replaceAll('Total balance', 'Gesamtbilanz')
        .replace('Payment', 'Zahlung'),
    }),
  )('gives the same entries with %s', (_, text) => {
    expect(readEntries(text)).toEqual(readEntries(EXPORT));
  });
});

describe('dates that are valid in both orders', () => {
  const text = buildFile('01/02/2027,Taxi,Taxi,10,USD,5,-5,0,0');

  test('are a problem', () => {
    expect(readSplitwise(text)).toEqual({
      problem: 'Line 2: The date “01/02/2027” could have the day or the month first.',
      needsDateOrder: true,
    });
  });

  test.each([
    ['day-first', '2027-02-01'],
    ['month-first', '2027-01-02'],
  ])('follow the chosen order %s', (dateOrder, date) => {
    expect(readEntries(text, dateOrder)).toMatchObject([{ date }]);
  });
});

test('rounds fractions of a yen so that the totals match the file', () => {
  const row = '2027-01-05,Sushi,Dining out,10000.00,JPY,6666.66,-3333.33,-3333.33,0.00';
  const repayment = '2027-01-06,Ben paid Ann,Payment,6666.66,JPY,-6666.66,6666.66,0.00,0.00';

  expect(readEntries(buildFile(row, row, repayment)).map(({ nets }) => nets)).toEqual([
    [6666, -3333, -3333, 0],
    [6667, -3333, -3334, 0],
    [-6666, 6666, 0, 0],
  ]);
});

test('reads three decimals of a dinar', () => {
  expect(readEntries(buildFile('2027-01-05,Tea,General,10.000,KWD,6.666,-3.333,-3.333,0'))).toMatchObject([
    { amountMinor: 10000, nets: [6666, -3333, -3333, 0] },
  ]);
});

test.each([
  [EXPORT.replace('80.00', 'eighty'), 'Line 3: “eighty” is not an amount.'],
  [EXPORT.replace('80.00', ''), 'Line 3: An empty cell is not an amount.'],
  [EXPORT.replace('80.00', '8.00'), 'Line 3: The people’s amounts are larger than the cost.'],
  [EXPORT.replace('80.00', '100000.01'), 'Line 3: The amount can be at most $100,000.00.'],
  [EXPORT.replace('60.00', '61.00'), 'Line 3: The people’s amounts add up to 1 instead of zero.'],
  [EXPORT.replace('2026-11-25', '2026-11-31'), 'Line 4: “2026-11-31” is not a date.'],
  [EXPORT.replace(/^20/gm, ''), 'Line 3: The date “26-11-03” may have the year first.'],
  [EXPORT.replace('EUR', 'BTC'), 'Line 5: “BTC” is not a currency'],
  [EXPORT.replace('EUR', ''), 'Line 5: This row has no currency.'],
  [EXPORT.replace('Lodge', '"Lodge'), 'Line 5: A quotation mark is opened and never closed.'],
  [EXPORT.replace('Lodge', 'Lodge, two nights'), 'Line 5: This row has more cells than there are headings.'],
  [EXPORT.replace('Lodge', 'Caf\ufffd'), 'Line 5: Some characters cannot be read.'],
  [EXPORT.replace(/.*Payment.*\n/, ''), 'Line 6: The total for Ann is 40 USD, but their entries add up to 60.'],
  [EXPORT.replace(HEADER, ''), 'Line 3: The row of headings'],
  [buildFile('2027-01-05,Hall,Rent,1.240,USD,620,-620,0,0'), 'Line 2: “1.240” can be read two ways.'],
  [buildFile('a,'.repeat(20_000)), 'Line 2: This line is too long'],
  [HEADER, 'This file has no entries.'],
  ['', 'This does not look like a Splitwise export.'],
  ['name,email\nAnn,ann@example.com', 'This does not look like a Splitwise export.'],
])('names the line and the cause of problem %#', (text, expectedProblem) => {
  expect(readSplitwise(text)).toEqual({ problem: expect.stringContaining(expectedProblem) });
});

describe('limits', () => {
  const buildLongFile = (rowCount) => HEADER + '\n2027-01-05,Taxi,Taxi,10,USD,5,-5,0,0'.repeat(rowCount);

  test('accepts 10,000 rows', () => {
    expect(readSplitwise(buildLongFile(10_000)).entries).toHaveLength(10_000);
  });

  test.each([10_001, 100_000])('refuses %i rows', (rowCount) => {
    expect(readSplitwise(buildLongFile(rowCount)).problem).toContain('more than 10,000 rows');
  });

  test('refuses more than 5 MB of UTF-8', () => {
    expect(readSplitwise('晚'.repeat(2_000_000)).problem).toContain('larger than 5 MB');
  });
});
