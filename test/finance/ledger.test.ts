import { randomUUID } from 'node:crypto';
import { exportLedger, voidEntry } from '@forum/core/features/finance/commands';
import { readMemberBalances } from '@forum/core/features/finance/member-balances';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { KITTY_ID, ledgerEntries } from '@forum/core/features/finance/tables';
import { configureRole } from '@forum/core/features/meetings/roles/commands';
import { removeMember } from '@forum/core/features/membership/operations';
import { auditEvents } from '@forum/core/sync/system-tables';
import { describe, expect, test } from 'vitest';
import { server, setNetworkMode } from '../meetings/support/forum-fixture';
import { syncMembers } from '../meetings/support/meeting-builders';
import { addTestMember } from '../support/forum';
import { openRawSocket } from '../support/raw-socket';
import { buildDues, buildExpense, buildPayment } from './support/entry-builders';
import { createLedgerForum, readBalances } from './support/ledger-fixture';

test('an expense entered offline reaches the others after reconnecting', async () => {
  const { ann, ben, memberIds } = await createLedgerForum();
  setNetworkMode(ann, 'offline');
  await saveEntry(ann.sync, buildExpense(ann.memberId, 8000, memberIds));

  setNetworkMode(ann, 'online');
  await syncMembers(ann);

  expect(await readBalances(ben, memberIds)).toEqual([-2000, -2000, 6000, -2000]);
});

test('an entry whose description does not open still counts', async () => {
  const { moderator, memberIds } = await createLedgerForum();
  const id = await saveEntry(moderator.sync, buildExpense(moderator.memberId, 8000, memberIds));
  await syncMembers(moderator);
  await server.db.pool.query(`update ledger_entries set description = description || 'AAAA' where id = $1`, [id]);

  const newcomer = await addTestMember(server, moderator, 'E');

  expect(await newcomer.sync.getRow(ledgerEntries, id)).toMatchObject({ description: '' });
  expect(await readBalances(newcomer, memberIds)).toEqual([6000, -2000, -2000, -2000]);
});

describe('refusals', async () => {
  const { moderator, treasurer, ann, ben, memberIds } = await createLedgerForum();

  test.each([
    ['at least $0.01', buildExpense(ann.memberId, 0, memberIds)],
    ['at most ¥10,000,000', buildExpense(ann.memberId, 10_000_001, memberIds, { currency: 'JPY' })],
    ['0.01 too much', buildExpense(ann.memberId, 100, memberIds, { shares: { [ben.memberId]: 101 } })],
    ['not in the forum', buildExpense(ann.memberId, 100, [randomUUID()])],
    ['not in the forum', buildExpense(ann.memberId, 100, ['constructor'])],
    ['from one person to another', buildPayment(ann.memberId, 100, ann.memberId)],
    ['Only the two people involved', buildPayment(ben.memberId, 100, moderator.memberId)],
    ['Only the Treasurer or the Moderator', buildDues(100, memberIds)],
    ['Only the Treasurer or the Moderator', buildDues(100, [ben.memberId], { kind: 'fine' })],
  ])('entry %# of an ordinary member is refused with "%s"', async (reason, entry) => {
    await expect(saveEntry(ann.sync, entry)).rejects.toThrow(reason);
  });

  test('either party, the Treasurer and the Moderator may record a payment', async () => {
    for (const { sync } of [ann, ben, treasurer, moderator]) {
      await saveEntry(sync, buildPayment(ann.memberId, 100, ben.memberId, { currency: 'EUR' }));
      await sync.waitUntilSynced();
    }

    expect(await readBalances(ann, memberIds, 'EUR')).toEqual([0, 0, 400, -400]);
  });

  test('a member cannot change an entry that another entered', async () => {
    const expense = buildExpense(ben.memberId, 8000, memberIds);
    const id = await saveEntry(ann.sync, expense);
    await syncMembers(ann, ben);

    await expect(saveEntry(ben.sync, expense, id)).rejects.toThrow('whoever entered it');
    await expect(ben.sync.execute(voidEntry, { id })).rejects.toThrow('whoever entered it');
  });

  test('the server refuses an export that bypasses the check on the device', async () => {
    const token = ann.client.session.getRecord().token;
    const { sendCommand, receivedFrames } = await openRawSocket(server.url, { forumId: ann.sync.forumId, token });

    await sendCommand({ type: 'command', id: randomUUID(), name: exportLedger.name, args: {} });

    expect(receivedFrames.at(-1).receipt.refusal).toBe('Only the Treasurer or the Moderator can export the ledger.');
  });

  test('PostgreSQL refuses shares that do not sum to the amount', async () => {
    const id = await saveEntry(ann.sync, buildPayment(ann.memberId, 100, KITTY_ID));
    await syncMembers(ann);

    const update = server.db.pool.query(`update ledger_entries set shares = '{"kitty": 99}' where id = $1`, [id]);

    await expect(update).rejects.toThrow('check constraint');
  });
});

describe('a former Treasurer who recorded a payment between two others', () => {
  async function recordPaymentAndStepDown() {
    const forum = await createLedgerForum();
    const { moderator, treasurer, ann, ben } = forum;
    const id = await saveEntry(treasurer.sync, buildPayment(ann.memberId, 100, ben.memberId));
    await syncMembers(treasurer);
    await moderator.sync.execute(configureRole, { role: 'treasurer', isEnabled: true, pinnedMemberId: null });
    await syncMembers(moderator, treasurer);
    return { ...forum, id };
  }

  test('can correct its amount', async () => {
    const { treasurer, ann, ben, memberIds, id } = await recordPaymentAndStepDown();

    await saveEntry(treasurer.sync, buildPayment(ann.memberId, 300, ben.memberId), id);

    expect(await readBalances(treasurer, memberIds)).toEqual([0, 0, 300, -300]);
  });

  test('cannot move it to a third member', async () => {
    const { moderator, treasurer, ann, id } = await recordPaymentAndStepDown();

    const correction = saveEntry(treasurer.sync, buildPayment(ann.memberId, 100, moderator.memberId), id);

    await expect(correction).rejects.toThrow('Only the two people involved');
  });
});

test('the Moderator sees each export by the Treasurer in the audit trail', async () => {
  const { moderator, treasurer } = await createLedgerForum();

  await treasurer.sync.execute(exportLedger, {});
  await treasurer.sync.execute(exportLedger, {});
  await syncMembers(moderator);

  const events = await moderator.sync.listRows(auditEvents, { action: 'ledger.exported' });
  expect(events.map(({ actorId }) => actorId)).toEqual([treasurer.memberId, treasurer.memberId]);
});

describe('history', () => {
  test('a correction replaces the amounts and keeps the earlier revision', async () => {
    const { treasurer, ann, memberIds } = await createLedgerForum();
    const id = await saveEntry(ann.sync, buildExpense(ann.memberId, 8000, memberIds));
    await syncMembers(ann, treasurer);

    await saveEntry(treasurer.sync, buildExpense(ann.memberId, 4000, memberIds, { description: 'Lunch' }), id);
    await syncMembers(treasurer);

    expect(await readBalances(ann, memberIds)).toEqual([-1000, -1000, 3000, -1000]);
    expect(await ann.sync.listRows(ledgerEntries, { originalId: id })).toMatchObject([
      { status: 'replaced', description: 'Dinner', recordedById: ann.memberId },
      { status: 'current', description: 'Lunch', recordedById: treasurer.memberId, authorId: ann.memberId },
    ]);
  });

  test('a voided entry stays visible and counts for nothing', async () => {
    const { ann, memberIds } = await createLedgerForum();
    const id = await saveEntry(ann.sync, buildExpense(ann.memberId, 8000, memberIds));

    await ann.sync.execute(voidEntry, { id });

    expect(await readBalances(ann, memberIds)).toEqual([0, 0, 0, 0]);
    expect(await ann.sync.getRow(ledgerEntries, id)).toMatchObject({ description: 'Dinner', voidedById: ann.memberId });
  });

  test('the later of two concurrent corrections is refused and keeps its text', async () => {
    const { treasurer, ann, memberIds } = await createLedgerForum();
    const id = await saveEntry(ann.sync, buildExpense(ann.memberId, 8000, memberIds));
    await syncMembers(ann, treasurer);
    setNetworkMode(ann, 'offline');
    await saveEntry(ann.sync, buildExpense(ann.memberId, 400, memberIds, { description: 'Coffee' }), id);
    await saveEntry(treasurer.sync, buildExpense(ann.memberId, 4000, memberIds), id);
    await syncMembers(treasurer);

    setNetworkMode(ann, 'online');

    expect(await readBalances(ann, memberIds)).toEqual([-1000, -1000, 3000, -1000]);
    expect(ann.sync.status.getState().refusedCommands).toMatchObject([{ texts: ['Coffee'] }]);
  });
});

describe('former members', () => {
  test('correcting the description after the payer left changes neither payer nor balances', async () => {
    const { moderator, ann, ben, memberIds } = await createLedgerForum();
    const expense = buildExpense(ben.memberId, 8000, memberIds);
    const id = await saveEntry(ann.sync, expense);
    await removeMember(moderator.client.session, ben.memberId);
    await syncMembers(ann);

    const correctionId = await saveEntry(ann.sync, { ...expense, description: 'Farewell dinner' }, id);

    expect(await readBalances(ann, memberIds)).toEqual([-2000, -2000, -2000, 6000]);
    expect(await ann.sync.getRow(ledgerEntries, correctionId)).toMatchObject({ paid: { [ben.memberId]: 8000 } });
  });

  test('two debtors who left can be told apart, and both can pay', async () => {
    const { moderator, ann, ben } = await createLedgerForum();
    await saveEntry(moderator.sync, buildExpense(moderator.memberId, 6000, [ann.memberId, ben.memberId]));
    await removeMember(moderator.client.session, ann.memberId);
    await syncMembers(moderator);
    await removeMember(moderator.client.session, ben.memberId);
    await syncMembers(moderator);

    const [{ owedBy }] = await readMemberBalances(moderator.sync);
    for (const { party, amountMinor } of owedBy) {
      await saveEntry(moderator.sync, buildPayment(party.id, amountMinor, moderator.memberId));
    }
    await syncMembers(moderator);

    expect(owedBy.map(({ party }) => party.shortName)).toEqual([
      expect.stringContaining('Former member 1 (left '),
      expect.stringContaining('Former member 2 (left '),
    ]);
    expect(await readMemberBalances(moderator.sync)).toEqual([]);
  });
});

test('a member learns what they owe to whom in each currency', async () => {
  const { treasurer, ann, ben } = await createLedgerForum();
  await saveEntry(treasurer.sync, buildDues(10000, [ann.memberId]));
  await saveEntry(treasurer.sync, buildExpense(ben.memberId, 500, [ann.memberId], { currency: 'JPY' }));
  await syncMembers(treasurer, ann);

  expect(await readMemberBalances(ann.sync)).toMatchObject([
    { currency: 'USD', balanceMinor: -10000, owesTo: [{ party: { name: 'Kitty' }, amountMinor: 10000 }], owedBy: [] },
    { currency: 'JPY', balanceMinor: -500, owesTo: [{ party: { id: ben.memberId }, amountMinor: 500 }], owedBy: [] },
  ]);
});
