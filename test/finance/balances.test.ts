import { computeBalances } from '@forum/core/features/finance/balances';
import { summarizeKitty } from '@forum/core/features/finance/kitty';
import { summarizeLedger } from '@forum/core/features/finance/ledger-summary';
import { suggestTransfers, toPaymentAmounts } from '@forum/core/features/finance/settle-up';
import { KITTY_ID } from '@forum/core/features/finance/tables';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildDues, buildExpense, buildPayment } from './support/entry-builders';
import { ledgerArbitrary, PARTY_IDS, PROPERTY_OPTIONS } from './support/ledger-arbitrary';

function followSuggestions(entries) {
  const transfers = summarizeLedger(entries, PARTY_IDS).flatMap((summary) => summary.transfers);
  return [...entries, ...transfers.map(toPaymentAmounts)];
}

test('a balance is what was paid and sent, minus shares and what was received', () => {
  const balances = computeBalances([buildExpense('a', 9000, [...'abc']), buildPayment('b', 1000, 'a')]);

  expect(Object.fromEntries(balances.get('USD'))).toEqual({ a: 5000, b: -2000, c: -3000 });
});

test('balances sum to zero in each currency', () => {
  const property = fc.property(ledgerArbitrary, (entries) => {
    for (const balances of computeBalances(entries).values()) {
      expect([...balances.values()].reduce((total, balance) => total + balance)).toBe(0);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('settling up', () => {
  test('matches the largest debtor with the largest creditor after every transfer, ties in joining order', () => {
    const balances = new Map(Object.entries({ a: 40, b: 100, c: -70, d: -70 }));

    const transfers = suggestTransfers('USD', balances, [...'abcd']);

    expect(transfers.map(({ fromId, toId, amountMinor }) => [fromId, toId, amountMinor])).toEqual([
      ['c', 'b', 70],
      ['d', 'a', 40],
      ['d', 'b', 30],
    ]);
  });

  test('clears everyone', () => {
    const property = fc.property(ledgerArbitrary, (entries) => {
      for (const balances of computeBalances(followSuggestions(entries)).values()) {
        expect(new Set(balances.values())).toEqual(new Set([0]));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('takes at most n−1 payments for n open balances', () => {
    const property = fc.property(ledgerArbitrary, (entries) => {
      for (const { balances, transfers } of summarizeLedger(entries, PARTY_IDS)) {
        const openCount = [...balances.values()].filter((balance) => balance !== 0).length;
        expect(transfers.length).toBeLessThanOrEqual(Math.max(openCount - 1, 0));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the kitty', () => {
  const dues = buildDues(10000, [...'abc']);
  const getArrears = (entries) => Object.fromEntries(summarizeKitty(entries)[0].arrears);

  test('is absent from a forum that does not use it', () => {
    expect(summarizeKitty([buildExpense('a', 9000, [...'abc'])])).toEqual([]);
  });

  test('holds what was paid in, minus expenses and reimbursements', () => {
    const entries = [
      dues,
      buildPayment('a', 10000, KITTY_ID),
      buildExpense(KITTY_ID, 2500, [KITTY_ID]),
      buildExpense('a', 1000, [KITTY_ID]),
      buildPayment(KITTY_ID, 1000, 'a'),
    ];

    expect(summarizeKitty(entries)).toMatchObject([{ currency: 'USD', holdingsMinor: 6500 }]);
  });

  test('lists the members who have not paid in full', () => {
    const entries = [dues, buildPayment('a', 10000, KITTY_ID), buildPayment('b', 4000, KITTY_ID)];

    expect(getArrears(entries)).toEqual({ b: 6000, c: 10000 });
  });

  test('does not count a debt to another member as arrears', () => {
    const entries = [dues, buildPayment('a', 10000, KITTY_ID), buildExpense('d', 5000, ['a'])];

    expect(getArrears(entries)).not.toHaveProperty('a');
  });

  test('counts a payment made ahead of the dues, whatever else the member owes', () => {
    const entries = [buildExpense('d', 5000, ['a']), buildPayment('a', 10000, KITTY_ID), dues];

    expect(getArrears(entries)).not.toHaveProperty('a');
  });

  test('has no arrears once the suggestions are followed, even after a further shared expense', () => {
    const property = fc.property(ledgerArbitrary, (entries) => {
      const summaries = summarizeKitty([...followSuggestions(entries), buildExpense('a', 9000, [...'bcd'])]);

      expect(summaries.flatMap(({ arrears }) => [...arrears])).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
