import { requireKeyring } from '@forum/core/client/session-guards';
import { rotateForumKey } from '@forum/core/features/forum/commands';
import { removeMember } from '@forum/core/features/membership/operations';
import { generateKey } from '@forum/core/keys/derivation';
import { createNextEpoch } from '@forum/core/keys/epochs';
import { afterAll, expect, it } from 'vitest';
import { nodeCrypto } from '../../dev/node-platform';
import { addTestMember, createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { listSharedTexts, signInWithPassword, waitForPhase, writeSharedText } from './support/members';

// In each test Cleo starts an epoch that the real app would not have made. The server cannot tell.

const DEVICE_OPTIONS = { overridePlatform: () => ({ logError: () => undefined }) };
const UNOPENABLE_KEY = `1.a${'0'.repeat(16)}.${'A'.repeat(100)}`;

const server = await startTestServer();
afterAll(server.close);

async function createForum() {
  const members = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz'], DEVICE_OPTIONS);
  const [ann, ben, cleo] = members;
  await writeSharedText(ann, 'Before');

  async function startEpoch({ lockedOut = [], roster = members, trustOverrides = {} }) {
    const { keyring } = await requireKeyring(cleo.client.session);
    const holder = { crypto: nodeCrypto, keyring, forumId: cleo.sync.forumId, memberId: cleo.memberId };
    const [{ trust }] = await cleo.client.storage.getMany(['keys/pin']);
    const rosterIds = roster.map(({ memberId }) => memberId);
    const nextEpoch = await createNextEpoch(holder, { ...trust, ...trustOverrides }, rosterIds);
    const copies = members.map((member) =>
      lockedOut.includes(member)
        ? { memberId: member.memberId, sealedKey: UNOPENABLE_KEY }
        : nextEpoch.copies.find(({ memberId }) => memberId === member.memberId),
    );
    await cleo.sync.execute(rotateForumKey, { ...nextEpoch, copies, cardCount: 2 });
  }

  return { ann, ben, cleo, startEpoch };
}

it('shared writes go on after an epoch that nobody else can open', async () => {
  const { ann, ben, startEpoch } = await createForum();

  await startEpoch({ lockedOut: [ann, ben] });
  await writeSharedText(ann, 'After');

  expect(await listSharedTexts(ben)).toEqual(['Before', 'After']);
});

it('the Moderator can remove the member who started it', async () => {
  const { ann, ben, cleo, startEpoch } = await createForum();
  await startEpoch({ lockedOut: [ann, ben] });
  await writeSharedText(ann, 'After');

  await removeMember(ann.client.session, cleo.memberId);

  await waitForPhase(cleo, 'no-forum');
});

it('a member who was locked out of an epoch reads what the others wrote in it', async () => {
  const { ann, ben, startEpoch } = await createForum();
  await ben.client.close();
  await startEpoch({ lockedOut: [ben] });
  await writeSharedText(ann, 'During');

  const laptop = await signInWithPassword(server, ben, DEVICE_OPTIONS);

  await expect.poll(() => listSharedTexts(laptop)).toEqual(['Before', 'During']);
});

it('a roster that omits an active member is replaced', async () => {
  const { ann, ben, cleo, startEpoch } = await createForum();

  await startEpoch({ lockedOut: [ben], roster: [ann, cleo] });
  await writeSharedText(ann, 'After');

  expect(await listSharedTexts(ben)).toEqual(['Before', 'After']);
});

it('a roster with a false earlier key does not cost a new member the history', async () => {
  const { ann, startEpoch } = await createForum();
  await startEpoch({ trustOverrides: { keysByEpoch: { 1: generateKey(nodeCrypto) } } });
  await writeSharedText(ann, 'After');

  const dan = await addTestMember(server, ann, 'Dan Dale');

  expect(await listSharedTexts(dan)).toEqual(['Before', 'After']);
});
