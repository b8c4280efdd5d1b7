import { revokeInvite } from '@forum/core/features/forum/commands';
import { buildInviteLink, formatInviteCode } from '@forum/core/features/forum/invite-code';
import { inviteCodes, invites } from '@forum/core/features/forum/tables';
import { auditEvents, forums, members } from '@forum/core/sync/system-tables';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { getSyncClient } from '../../../../dev/headless-forum';
import { createTestForum, createTestUser } from '../../../../test/support/forum';
import { startTestServer } from '../../../../test/support/server';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const INVALID_CODE_ERROR = { field: 'code', message: 'Code not valid' };

const server = await startTestServer();
afterEach(server.clock.resetTime);
afterAll(server.close);

async function createInvitation(maxUses = 1) {
  const [moderator] = await createTestForum(server, ['Ann Archer'], { name: 'Harbour Forum' });
  const invite = await moderator.client.issueInvite({ maxUses });
  const { client: invitee } = await createTestUser(server, 'Ben Baker');
  return { moderator, invite, invitee };
}

async function countWrappedKeys(inviteId: string) {
  return (await server.db.pool.query('select from invite_secrets where invite_id = $1', [inviteId])).rowCount;
}

describe('joining', () => {
  it('works while nobody else is online', async () => {
    const { moderator, invite, invitee } = await createInvitation();
    await moderator.client.close();

    await invitee.joinForum(invite);

    const sync = getSyncClient(invitee);
    await sync.waitUntilSynced();
    expect(await sync.listRows(forums)).toMatchObject([{ name: 'Harbour Forum', moderatorId: moderator.memberId }]);
    expect(await sync.listRows(members)).toMatchObject([{ displayName: 'Ann Archer' }, { displayName: 'Ben Baker' }]);
  });

  it.each([
    ['in lower case, with spaces and a hyphen', (code: string) => ` ${formatInviteCode(code).toLowerCase()} `],
    ['as a pasted link', (code: string) => buildInviteLink(server.url, code)],
  ])('accepts a code %s', async (_description, typeCode) => {
    const { invite, invitee } = await createInvitation();

    expect(await invitee.lookUpInvite({ code: typeCode(invite.code) })).toEqual({ forumName: 'Harbour Forum' });
  });

  it('spends no use on a lookup', async () => {
    const { moderator, invite, invitee } = await createInvitation();

    await invitee.lookUpInvite(invite);

    await moderator.sync.waitUntilSynced();
    expect(await moderator.sync.getRow(invites, invite.id)).toMatchObject({ useCount: 0 });
  });

  it.each(['ZZZZZZZZ', 'short', ''])('refuses the unknown code "%s"', async (code) => {
    const { client } = await createTestUser(server, 'Ben Baker');

    await expect(client.joinForum({ code })).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('refuses a code that expired yesterday', async () => {
    const { invite, invitee } = await createInvitation();
    server.clock.advanceTime(EIGHT_DAYS_MS);

    await expect(invitee.joinForum(invite)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('refuses a revoked code', async () => {
    const { moderator, invite, invitee } = await createInvitation();
    await moderator.sync.execute(revokeInvite, { id: invite.id });

    await expect(invitee.joinForum(invite)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('admits no more than maxUses of the users who join at the same time', async () => {
    const { invite } = await createInvitation(2);
    const users = await Promise.all(['Cy', 'Di', 'Ed', 'Flo'].map((name) => createTestUser(server, name)));

    const results = await Promise.allSettled(users.map(({ client }) => client.joinForum(invite)));

    const refusal = { reason: INVALID_CODE_ERROR };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refusal, refusal]);
  });

  it('succeeds on a retry after the response was lost', async () => {
    const { invite, invitee } = await createInvitation();
    invitee.session.platform.network.fetch = async (url, init) => {
      const response = await fetch(url, init);
      if (url.endsWith('/redemption')) throw new TypeError('Connection reset');
      return response;
    };
    await expect(invitee.joinForum(invite)).rejects.toThrow('Needs connection');

    await invitee.joinForum(invite);

    expect(invitee.state.getState().phase).toBe('member');
  });
});

describe('the wrapped forum key', () => {
  it('is kept while the code has uses left', async () => {
    const { invite, invitee } = await createInvitation(2);

    await invitee.joinForum(invite);
    await server.runJob('delete-expired-invite-secrets');

    expect(await countWrappedKeys(invite.id)).toBe(1);
  });

  it('is erased when the code is used up', async () => {
    const { invite, invitee } = await createInvitation();

    await invitee.joinForum(invite);

    expect(await countWrappedKeys(invite.id)).toBe(0);
  });

  it('is erased when the code is revoked', async () => {
    const { moderator, invite } = await createInvitation();

    await moderator.sync.execute(revokeInvite, { id: invite.id });

    expect(await countWrappedKeys(invite.id)).toBe(0);
  });

  it('is erased once the code has expired', async () => {
    const { invite } = await createInvitation();
    server.clock.advanceTime(EIGHT_DAYS_MS);

    await server.runJob('delete-expired-invite-secrets');

    expect(await countWrappedKeys(invite.id)).toBe(0);
  });
});

describe('an invite', () => {
  it('shows its code to the Moderator', async () => {
    const { moderator, invite } = await createInvitation();

    expect(await moderator.sync.listRows(inviteCodes)).toMatchObject([invite]);
  });

  it('is visible to other members without its code', async () => {
    const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

    const { id } = await ann.client.issueInvite();

    await ben.sync.waitUntilSynced();
    expect(await ben.sync.getRow(invites, id)).toMatchObject({ createdBy: ann.memberId });
    expect(await ben.sync.getReadableRow(inviteCodes, id)).toBeUndefined();
  });

  it('can be issued only by the Moderator', async () => {
    const [, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);

    await expect(ben.client.issueInvite()).rejects.toThrow('Only the Moderator can invite members.');
  });

  it('is audited when it is issued, redeemed and revoked', async () => {
    const { moderator, invite, invitee } = await createInvitation(2);

    await invitee.joinForum(invite);
    await moderator.sync.execute(revokeInvite, { id: invite.id });

    await expect
      .poll(async () => (await moderator.sync.listRows(auditEvents)).map(({ action }) => action))
      .toEqual(['forum.created', 'code.issued', 'member.joined', 'code.revoked']);
  });
});
