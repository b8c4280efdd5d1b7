import { expect, test } from 'vitest';
import { registry } from '../../registry';
import { getActionCategory, listActionCategories } from './categories';

test('related target types share a category', () => {
  expect(['expense.added', 'ledger_entry.voided'].map(getActionCategory)).toEqual(['Finance', 'Finance']);
});

test('an unlisted target type is a category by itself', () => {
  expect(getActionCategory('reading_list.created')).toBe('Reading list');
});

test('a category with several actions is listed once', () => {
  expect(listActionCategories(registry).filter((category) => category === 'Invite codes')).toHaveLength(1);
});
