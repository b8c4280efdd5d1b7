import { members } from '@forum/core/sync/system-tables';
import { definePreloadedQuery } from './preloaded-query';

const memberCountQuery = definePreloadedQuery([members], async () => 8);

function createSync() {
  const listeners = [];
  return {
    subscribeToTable: (_table, listener) => listeners.push(listener),
    changeTable: () => listeners.forEach((listener) => listener()),
  };
}

test('returns the result only for the client that loaded it', async () => {
  const sync = createSync();

  await memberCountQuery.loadResult(sync);

  expect([memberCountQuery.getResult(sync), memberCountQuery.getResult(createSync())]).toEqual([8, undefined]);
});

test('discards the result when a table changes', async () => {
  const sync = createSync();
  await memberCountQuery.loadResult(sync);

  sync.changeTable();

  expect(memberCountQuery.getResult(sync)).toBeUndefined();
});

test('discards the result if a table changed while it was loading', async () => {
  const sync = createSync();
  const load = memberCountQuery.loadResult(sync);

  sync.changeTable();
  await load;

  expect(memberCountQuery.getResult(sync)).toBeUndefined();
});
