import { toPaymentAmounts } from '@forum/core/features/finance/settle-up';
import { splitEqually } from '@forum/core/features/finance/split';
import { KITTY_ID } from '@forum/core/features/finance/tables';

const DEFAULTS = { description: 'Dinner', date: '2026-03-01', currency: 'USD' };

export function buildExpense(payerId, amountMinor, sharerIds, overrides = {}) {
  const shares = splitEqually(amountMinor, sharerIds, payerId);
  return { ...DEFAULTS, kind: 'expense', amountMinor, paid: { [payerId]: amountMinor }, shares, ...overrides };
}

export function buildPayment(fromId, amountMinor, toId, overrides = {}) {
  const amounts = toPaymentAmounts({ fromId, toId, amountMinor, currency: DEFAULTS.currency });
  return { ...DEFAULTS, description: '', ...amounts, ...overrides };
}

export function buildDues(shareMinor, memberIds, overrides = {}) {
  const details = { kind: 'dues', description: 'Annual dues', ...overrides };
  return buildExpense(KITTY_ID, shareMinor * memberIds.length, memberIds, details);
}
