import { computeBalances, getBalance } from '@forum/core/features/finance/balances';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import { configureRole } from '@forum/core/features/meetings/roles/commands';
import { createForum } from '../../meetings/support/forum-fixture';
import { syncMembers } from '../../meetings/support/meeting-builders';

export async function createLedgerForum() {
  const members = await createForum();
  const [moderator, treasurer, ann, ben] = members;
  await moderator.sync.execute(configureRole, {
    role: 'treasurer',
    isEnabled: true,
    pinnedMemberId: treasurer.memberId,
  });
  await syncMembers(...members);
  return { moderator, treasurer, ann, ben, memberIds: members.map(({ memberId }) => memberId) };
}

export async function readBalances({ sync }, partyIds, currency = 'USD') {
  await sync.waitUntilSynced();
  const balances = computeBalances(await sync.listRows(ledgerEntries, { status: 'current' })).get(currency);
  return partyIds.map((partyId) => getBalance(balances, partyId));
}
