import { expect, it } from 'vitest';
import { createRegistry } from '../registry';
import { defineTable } from '../table';
import { advanceCheckpoint } from './checkpoint';

it('starts the backfill with the tables that set backfillFirst', () => {
  const notes = defineTable('notes', { audience: 'forum', loading: 'paged', backfillFirst: true, columns: {} });
  const rebuildFrame = { generation: '0-member', cursor: { version: 1, commitId: 'commit' } };

  const { backfillBounds } = advanceCheckpoint(undefined, rebuildFrame, createRegistry([{ notes }]));

  expect(Object.keys(backfillBounds)).toEqual(['notes', 'audit_events']);
});
