import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount } from './money/format-money';
import { MAX_AMOUNT_MINOR } from './money/minor-units';
import { findSplitProblem, splitEqually } from './split';

test('gives the whole remainder of 30.00 among seven to the payer', () => {
  expect(splitEqually(3000, [...'abcdefg'], 'c')).toEqual({ a: 428, b: 428, c: 432, d: 428, e: 428, f: 428, g: 428 });
});

test('gives the remainder a unit each in joining order when the payer has no share', () => {
  expect(splitEqually(1001, [...'abc'], 'z')).toEqual({ a: 334, b: 334, c: 333 });
});

test.each([
  ['JPY', ['3,334', '3,333', '3,333']],
  ['KWD', ['3.334', '3.333', '3.333']],
])('splits 10000 minor units of %s among three', (currency, expectedShares) => {
  const shares = Object.values(splitEqually(10000, [...'abc'], 'a'));

  expect(shares.map((share) => formatAmount(share, currency))).toEqual(expectedShares);
});

test('shares sum to the amount', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    fc.subarray([...'abcdefghijkl'], { minLength: 1 }),
    fc.constantFrom(...'abcz'),
    (amountMinor, partyIds, payerId) => {
      expect(sum(Object.values(splitEqually(amountMinor, partyIds, payerId)))).toBe(amountMinor);
    },
  );
  fc.assert(property, { seed: 5 });
});

test.each([
  [{ a: 6667, b: 6667, c: 6667 }, '0.01 too much'],
  [{ a: 6667, b: 6667 }, '66.66 left to assign'],
  [{ a: 6667, b: 6667, c: 6666 }, undefined],
])('describes the shares %j of 200.00 as %s', (shares, expectedProblem) => {
  expect(findSplitProblem(20000, shares, 'USD')).toBe(expectedProblem);
});
