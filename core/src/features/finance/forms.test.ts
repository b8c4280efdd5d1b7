import { expect, test } from 'vitest';
import { createExpenseFormSchema, toExpenseForm } from './expense-form';
import { createChargeFormSchema, createPaymentFormSchema } from './forms';

const FIELDS = { description: 'Dinner', amount: '200', currency: 'USD', date: '2027-03-01' };
const EXPENSE_FORM = { ...FIELDS, payerId: 'a', splitMode: 'equal', sharerIds: [...'abc'], customShares: {} };
const EXPENSE = { kind: 'expense', description: 'Dinner', currency: 'USD', date: '2027-03-01', amountMinor: 20000 };

function listIssues(schema, values) {
  return schema.safeParse(values).error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test('reports a missing description and a missing amount together', () => {
  expect(listIssues(createExpenseFormSchema('en-US'), { ...EXPENSE_FORM, description: ' ', amount: '' })).toEqual([
    'description: Say what this is for.',
    'amount: Enter an amount.',
  ]);
});

test('refuses 200.00 as three custom shares of 66.67', () => {
  const values = { ...EXPENSE_FORM, splitMode: 'custom', customShares: { a: '66.67', b: '66,67', c: '66.67' } };

  expect(listIssues(createExpenseFormSchema('en-US'), values)).toEqual(['customShares: 0.01 too much']);
});

test('omits blank and zero custom shares', () => {
  const values = { ...EXPENSE_FORM, splitMode: 'custom', customShares: { a: '', b: '0.00', c: '200' } };

  expect(createExpenseFormSchema('en-US').parse(values).shares).toEqual({ c: 20000 });
});

test.each([
  ['an equal split', { a: 20000 }, { a: 6668, b: 6666, c: 6666 }],
  ['a custom split', { b: 20000 }, { a: 15000, c: 5000 }],
  ['a cost of the kitty', { kitty: 20000 }, { kitty: 20000 }],
  ['several payers', { a: 12000, b: 8000 }, { a: 5000, c: 15000 }],
])('an unchanged correction reproduces %s', (_, paid, shares) => {
  const expense = { ...EXPENSE, paid, shares };
  const values = toExpenseForm(expense, [...'abc', 'kitty'], 'de-DE');

  expect(createExpenseFormSchema('de-DE', paid).parse(values)).toEqual(expense);
});

test('refuses a payment to the sender', () => {
  expect(listIssues(createPaymentFormSchema('en-US'), { ...FIELDS, fromId: 'a', toId: 'a' })).toEqual([
    'toId: Choose someone else.',
  ]);
});

test('charges the amount of dues to each member', () => {
  const dues = createChargeFormSchema('en-US').parse({ ...FIELDS, kind: 'dues', partyIds: ['a', 'b'] });

  expect(dues).toMatchObject({ amountMinor: 40000, paid: { kitty: 40000 }, shares: { a: 20000, b: 20000 } });
});
