import { invites } from '@forum/core/features/forum/tables';
import { handOverOffice, updateForum } from '@forum/core/features/membership/commands';
import { closeForum, leaveForum, removeMember } from '@forum/core/features/membership/operations';
import { deleteAccount } from '@forum/core/features/my-data/account-deletion';
import { MAX_CHANGES_PER_COMMIT } from '@forum/core/sync/protocol';
import { auditEvents, forums, members } from '@forum/core/sync/system-tables';
import { afterAll, describe, expect, it } from 'vitest';
import { inviteAndJoin } from '../../dev/headless-forum';
import { sendText } from '../chat/support';
import { dumpDatabase } from '../support/database-dump';
import { createTestForum, createTestUser, restartTestMember, TEST_PASSWORD } from '../support/forum';
import { startTestServer } from '../support/server';
import { getPhase, listSharedTexts, signInWithPassword, waitForPhase, writeSharedText } from './support/members';

const PASSWORD_FORM = { currentPassword: TEST_PASSWORD, erasesContent: false };

const server = await startTestServer();
afterAll(server.close);

const createForum = () => createTestForum(server, ['Ann Archer', 'Ben Baker']);

describe('removing a member', () => {
  it('ends their access on an open socket', async () => {
    const [ann, ben] = await createForum();

    await removeMember(ann.client.session, ben.memberId);

    await waitForPhase(ben, 'no-forum');
  });

  it('keeps their content and erases their name from the forum', async () => {
    const [ann, ben] = await createForum();
    await writeSharedText(ben, 'Written by Ben');

    await removeMember(ann.client.session, ben.memberId);

    expect(await listSharedTexts(ann)).toEqual(['Written by Ben']);
    expect(await dumpDatabase(server.db, ann.sync.forumId)).not.toContain('Ben Baker');
  });

  it('revokes open invites', async () => {
    const [ann, ben] = await createForum();
    const invite = await ann.client.issueInvite();

    await removeMember(ann.client.session, ben.memberId);

    await waitForPhase(ben, 'no-forum');
    await expect(ben.client.joinForum(invite)).rejects.toThrow('Code not valid');
  });

  it('is audited', async () => {
    const [ann, ben] = await createForum();

    await removeMember(ann.client.session, ben.memberId);

    await ann.sync.waitUntilSynced();
    const events = await ann.sync.listRows(auditEvents, { action: 'member.removed' });
    expect(events).toMatchObject([{ actorId: ann.memberId, targetId: ben.memberId }]);
  });

  it('is refused for anyone but the Moderator', async () => {
    const [ann, ben] = await createForum();

    await expect(removeMember(ben.client.session, ann.memberId)).rejects.toThrow('Only the Moderator');
  });

  it('lets them rejoin and read what was written meanwhile', async () => {
    const [ann, ben] = await createForum();
    await removeMember(ann.client.session, ben.memberId);
    await waitForPhase(ben, 'no-forum');
    await writeSharedText(ann, 'While Ben was away');

    const rejoinedBen = await inviteAndJoin(ann, ben);

    expect(rejoinedBen.memberId).toBe(ben.memberId);
    expect(await listSharedTexts(rejoinedBen)).toEqual(['While Ben was away']);
  });
});

describe('leaving', () => {
  it('has a remaining device rotate the forum key', async () => {
    const [ann, ben] = await createForum();

    await leaveForum(ben.client.session);

    expect(getPhase(ben)).toBe('no-forum');
    await expect.poll(() => ann.sync.listRows(forums)).toMatchObject([{ epoch: 2, keyRotationRequired: false }]);
  });

  it('erases more rows than one commit may create', async () => {
    const [ann, ben] = await createForum();
    await ann.client.close();
    await server.db.pool.query(
      `insert into messages (forum_id, id, version, sequence, thread_id, sender_id, body, sent_at, reactor_ids)
       select forum_id, gen_random_uuid(), version, sequence + copy_index, thread_id, sender_id, '', sent_at, reactor_ids
       from messages, generate_series(1, $2) copy_index where id = $1`,
      [await sendText(ben, 'Copied'), MAX_CHANGES_PER_COMMIT],
    );

    await leaveForum(ben.client.session, { erasesContent: true });

    expect((await server.db.pool.query('select from messages where sender_id = $1', [ben.memberId])).rowCount).toBe(0);
  });

  it('is refused for the Moderator', async () => {
    const [ann] = await createForum();

    await expect(leaveForum(ann.client.session)).rejects.toThrow('Make another member Moderator');
  });
});

describe('a handover', () => {
  it('moves the Moderator’s rights', async () => {
    const [ann, ben] = await createForum();
    const values = { name: 'Harbour Forum', timeZone: 'Europe/Berlin' };

    await ann.sync.execute(handOverOffice, { id: ben.memberId });

    await expect(ann.sync.execute(updateForum, values)).rejects.toThrow('Only the Moderator');
    await ben.sync.waitUntilSynced();
    await ben.sync.execute(updateForum, values);
    await expect.poll(() => ann.sync.listRows(forums)).toMatchObject([values]);
  });

  it('revokes open invites', async () => {
    const [ann, ben] = await createForum();
    const { id } = await ann.client.issueInvite();

    await ann.sync.execute(handOverOffice, { id: ben.memberId });

    expect((await ann.sync.getRow(invites, id)).revokedAt).not.toBeNull();
  });
});

describe('closing the forum', () => {
  it('erases all of its rows', async () => {
    const [ann, ben] = await createForum();
    await writeSharedText(ben, 'Written by Ben');
    await removeMember(ann.client.session, ben.memberId);

    await closeForum(ann.client.session, PASSWORD_FORM);

    expect(await dumpDatabase(server.db, ann.sync.forumId)).toBe('');
  });

  it('is refused while another member remains', async () => {
    const [ann] = await createForum();

    await expect(closeForum(ann.client.session, PASSWORD_FORM)).rejects.toThrow('Only the last member');
  });

  it('is refused with a wrong password', async () => {
    const [ann] = await createTestForum(server, ['Ann Archer']);

    await expect(closeForum(ann.client.session, { currentPassword: 'wrong' })).rejects.toThrow('not right');
  });
});

describe('deleting an account', () => {
  it('leaves neither its address nor its id in the database', async () => {
    const [, ben] = await createForum();
    const userId = ben.client.state.getState().account.id;

    await deleteAccount(ben.client.session, PASSWORD_FORM);

    expect(await dumpDatabase(server.db)).not.toMatch(new RegExp(`${ben.email}|${userId}`));
  });

  it('ends the membership', async () => {
    const [ann, ben] = await createForum();

    await deleteAccount(ben.client.session, PASSWORD_FORM);

    await expect.poll(() => ann.sync.getRow(members, ben.memberId)).toMatchObject({ active: false, userId: null });
  });

  it('wipes the other devices at their next contact', async () => {
    const [, ben] = await createForum();
    const laptop = await signInWithPassword(server, ben);
    await laptop.client.close();

    await deleteAccount(ben.client.session, PASSWORD_FORM);

    await waitForPhase(await restartTestMember(server, laptop), 'signed-out');
  });

  it('closes the forum of its last member', async () => {
    const [ann] = await createTestForum(server, ['Ann Archer']);

    await deleteAccount(ann.client.session, PASSWORD_FORM);

    expect(await dumpDatabase(server.db, ann.sync.forumId)).toBe('');
  });

  it('is refused for a Moderator who has not handed over', async () => {
    const [ann] = await createForum();

    await expect(deleteAccount(ann.client.session, PASSWORD_FORM)).rejects.toThrow('Make another member Moderator');
  });
});

describe('with FORUM_CREATORS set', async () => {
  const forumForm = { name: 'Harbour Forum', timeZone: 'UTC' };
  const listedUser = await createTestUser(server, 'Ann Archer');
  const settings = { FORUM_CREATORS: `someone@example.com; ${listedUser.email.toUpperCase()} ` };
  const limitedServer = await startTestServer({ settings, parts: { db: server.db } });
  afterAll(limitedServer.close);

  it('a listed address creates a forum', async () => {
    const device = await signInWithPassword(limitedServer, listedUser);

    await device.client.createForum(forumForm);

    expect(getPhase(device)).toBe('member');
  });

  it('any other address is refused', async () => {
    const { client } = await createTestUser(limitedServer, 'Ben Baker');

    await expect(client.createForum(forumForm)).rejects.toThrow('may not create a forum');
  });
});
