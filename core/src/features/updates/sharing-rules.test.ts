import { expect, test } from 'vitest';
import { EMPTY_DRAFT } from './draft-fields';
import { findSharingError } from './sharing-rules';

test('a rating alone can be shared', () => {
  expect(findSharingError({ ...EMPTY_DRAFT, 'family.rating': 7 }, [])).toBeUndefined();
});

test('whitespace alone cannot be shared', () => {
  expect(findSharingError({ ...EMPTY_DRAFT, topic: ' \n' }, [])).toBe('Add a rating or a few words first.');
});

test('an over-long field is named', () => {
  expect(findSharingError({ ...EMPTY_DRAFT, 'family.rock2': 'x'.repeat(301) }, [])).toContain('Family · Big rock');
});

test('an unresolved conflict is named', () => {
  const conflict = { field: 'business.peak', values: ['A', 'B'] };

  expect(findSharingError({ ...EMPTY_DRAFT, 'business.peak': 'B' }, [conflict])).toContain('Business · Peak');
});
