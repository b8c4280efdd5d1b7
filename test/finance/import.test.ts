import { readFileSync } from 'node:fs';
import { importLedger, voidEntry } from '@forum/core/features/finance/commands';
import { buildImportArgs, planImport } from '@forum/core/features/finance/splitwise/plan-import';
import { readSplitwise } from '@forum/core/features/finance/splitwise/read-splitwise';
import { ledgerEntries, ledgerGuests } from '@forum/core/features/finance/tables';
import { expect, test } from 'vitest';
import { syncMembers } from '../meetings/support/meeting-builders';
import { createLedgerForum, readBalances } from './support/ledger-fixture';

const EXPORT = readFileSync(new URL('support/splitwise-export.csv', import.meta.url), 'utf8');

/** Matches the first three people to the first three of `memberIds`. Dee becomes a guest. */
async function prepareImport({ sync }, memberIds, text = EXPORT) {
  const plan = planImport(readSplitwise(text), sync.forumId, await sync.listRows(ledgerEntries));
  return buildImportArgs(plan, [...memberIds.slice(0, 3), null], sync.generateId);
}

async function importFile(member, memberIds, text) {
  await member.sync.execute(importLedger, await prepareImport(member, memberIds, text));
}

function listPlannedIds(text) {
  return planImport(readSplitwise(text), 'forum', []).newEntries.map(({ id }) => id);
}

test('the balances equal the totals rows of the file', async () => {
  const { treasurer, ben, memberIds } = await createLedgerForum();

  await importFile(treasurer, memberIds);

  expect(await readBalances(ben, memberIds, 'USD')).toEqual([24150, 19200, -43350, 0]);
  expect(await readBalances(ben, memberIds, 'JPY')).toEqual([-3333, -3333, 6666, 0]);
});

test('payers and shares are reconstructed from the nets', () => {
  const { entries } = buildImportArgs(planImport(readSplitwise(EXPORT), 'forum', []), [...'abcd'], () => '');

  expect([entries[0], entries[3], entries[4]]).toMatchObject([
    { kind: 'expense', paid: { a: 8000 }, shares: { a: 2000, b: 2000, c: 2000, d: 2000 } },
    { kind: 'payment', paid: { d: 2000 }, shares: { a: 2000 } },
    { kind: 'expense', paid: { a: 62700, b: 61350 }, shares: { a: 41350, b: 41350, c: 41350 } },
  ]);
});

test('a second import adds nothing, even with other matches and after an entry was voided', async () => {
  const { moderator, memberIds } = await createLedgerForum();
  await importFile(moderator, memberIds);
  const [{ id }] = await moderator.sync.listRows(ledgerEntries);
  await moderator.sync.execute(voidEntry, { id });

  await importFile(moderator, [...memberIds].reverse());

  expect(await moderator.sync.listRows(ledgerEntries, { status: 'current' })).toHaveLength(5);
});

test('two simultaneous imports add each entry and guest once', async () => {
  const { moderator, treasurer, memberIds } = await createLedgerForum();
  const moderatorArgs = await prepareImport(moderator, memberIds);
  const treasurerArgs = await prepareImport(treasurer, memberIds);

  await Promise.all([
    moderator.sync.execute(importLedger, moderatorArgs),
    treasurer.sync.execute(importLedger, treasurerArgs),
  ]);
  await syncMembers(moderator);

  expect(await moderator.sync.listRows(ledgerEntries)).toHaveLength(6);
  expect(await moderator.sync.listRows(ledgerGuests)).toMatchObject([{ name: 'Dee Dunn' }]);
});

test('a later export repeats the ids of an earlier one', () => {
  const earlierExport = EXPORT.split('\n').slice(0, 5).join('\n').replace(' (removed)', '');

  expect(listPlannedIds(EXPORT).slice(0, 3)).toEqual(listPlannedIds(earlierExport));
});

test('ids do not depend on descriptions', () => {
  expect(listPlannedIds(EXPORT.replace('Lodge', 'Divorce lawyer'))).toEqual(listPlannedIds(EXPORT));
});

test('a refusal by the server imports nothing', async () => {
  const { moderator, memberIds } = await createLedgerForum();
  await importFile(moderator, memberIds);
  const args = await prepareImport(moderator, memberIds, EXPORT.replaceAll('2025-', '2024-'));
  const [{ id: existingGuestId }] = await moderator.sync.listRows(ledgerGuests);
  const conflictingArgs = JSON.parse(JSON.stringify(args).replaceAll(args.guests[0].id, existingGuestId));

  await expect(moderator.sync.execute(importLedger, conflictingArgs)).rejects.toHaveProperty('name', 'RefusalError');

  expect(await moderator.sync.listRows(ledgerEntries)).toHaveLength(6);
});

test('an ordinary member cannot import', async () => {
  const { ann, memberIds } = await createLedgerForum();

  await expect(importFile(ann, memberIds)).rejects.toThrow('Only the Treasurer or the Moderator');
});
