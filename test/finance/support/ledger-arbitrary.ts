import { KITTY_ID } from '@forum/core/features/finance/tables';
import { addDays } from '@forum/core/time/plain-date';
import fc from 'fast-check';
import { buildDues, buildExpense, buildPayment } from './entry-builders';

const MEMBER_IDS = [...'abcdefgh'];

export const PARTY_IDS = [...MEMBER_IDS, KITTY_ID];
export const PROPERTY_OPTIONS = { seed: 5 };

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const partyIdsArbitrary = fc.subarray(PARTY_IDS, { minLength: 1 });
const pairArbitrary = fc.shuffledSubarray(PARTY_IDS, { minLength: 2, maxLength: 2 });

export const dateArbitrary = fc.nat(400).map((dayCount) => addDays('2026-01-01', dayCount));

const amountsArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom(...PARTY_IDS), amountArbitrary, partyIdsArbitrary).map((args) => buildExpense(...args)),
  fc.tuple(pairArbitrary, amountArbitrary).map(([[fromId, toId], amount]) => buildPayment(fromId, amount, toId)),
  fc.tuple(amountArbitrary, fc.subarray(MEMBER_IDS, { minLength: 1 })).map((args) => buildDues(...args)),
);

const detailsArbitrary = fc.record({
  date: dateArbitrary,
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  description: fc.string({ unit: fc.constantFrom(...'a=-",;\n\r晚') }),
});

export const ledgerArbitrary = fc.array(
  fc.tuple(amountsArbitrary, detailsArbitrary).map(([amounts, details]) => ({ ...amounts, ...details })),
  { maxLength: 30, size: 'max' },
);
