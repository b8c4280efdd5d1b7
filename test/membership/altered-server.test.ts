import { randomUUID } from 'node:crypto';
import { forumKeyCopies, forumRosters, memberCards } from '@forum/core/features/forum/tables';
import { exerciseTemplates } from '@forum/core/features/meetings/templates/tables';
import { renameProfile } from '@forum/core/features/forum/commands';
import { removeMember } from '@forum/core/features/membership/operations';
import { generateKey } from '@forum/core/keys/derivation';
import { createMemberKeyMaterial, createNextEpoch } from '@forum/core/keys/epochs';
import { EMPTY_TRUST } from '@forum/core/keys/forum-trust';
import { generateKeyring } from '@forum/core/keys/keyring';
import { insertRow, updateRow } from '@forum/core/sync/changes';
import { forums, members } from '@forum/core/sync/system-tables';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { nodeCrypto } from '../../dev/node-platform';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { copyIdentities, decryptSharedTexts } from './support/database-reader';
import { listSharedTexts, openText, sealText, signInWithPassword, writeSharedText } from './support/members';

// Each test has the real server deliver rows that no command would have produced.

const server = await startTestServer();
afterAll(server.close);

async function createForum() {
  const logError = vi.fn();
  const options = { overridePlatform: () => ({ logError }) };
  const [ann, ben, cleo] = await createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz'], options);
  const { forumId } = ann.sync;
  const publicKeys = (await Promise.all([ann, ben, cleo].map(copyIdentities))).map(([{ publicKey }]) => publicKey);
  const impostor = { crypto: nodeCrypto, keyring: await generateKeyring(nodeCrypto), forumId, memberId: ben.memberId };

  async function deliverChanges(changes) {
    await server.context.engine.commit(forumId, () => ({ changes }));
    await ann.sync.waitUntilSynced();
  }

  return { ann, ben, cleo, forumId, publicKeys, impostor, logError, deliverChanges };
}

describe('a substituted public key', () => {
  async function substituteKey() {
    const forum = await createForum();
    const { ann, ben, forumId, impostor } = forum;
    const guessedKey = { forumId, epoch: 1, key: generateKey(nodeCrypto) };
    const { sealedCard } = await createMemberKeyMaterial(impostor, guessedKey, ann.memberId);
    const card = { id: randomUUID(), memberId: ben.memberId, epoch: 1, createdAt: new Date().toISOString() };
    await forum.deliverChanges([insertRow(memberCards, { ...card, sealedCard })]);
    return forum;
  }

  it('is rejected', async () => {
    const { logError } = await substituteKey();

    expect(logError).toHaveBeenCalledWith('Rejected a member card', expect.anything());
  });

  it('does not redirect direct messages', async () => {
    const { ann, ben } = await substituteKey();

    expect(await openText(ben, await sealText(ann, { pairWith: ben.memberId }, 'Direct'))).toBe('Direct');
  });

  it('does not receive the next forum key', async () => {
    const { ann, ben, cleo, forumId, impostor, publicKeys } = await substituteKey();

    await removeMember(ann.client.session, cleo.memberId);
    await writeSharedText(ann, 'After');

    expect(await listSharedTexts(ben)).toEqual(['After']);
    expect(await decryptSharedTexts(server, forumId, [impostor.keyring.current], publicKeys)).toEqual([]);
  });
});

describe('a forged epoch', () => {
  async function forgeEpoch() {
    const forum = await createForum();
    const { ann, ben, forumId, impostor, publicKeys } = forum;
    await writeSharedText(ben, 'History');
    const activeKeys = { [ann.memberId]: publicKeys[0], [ben.memberId]: impostor.keyring.current.publicKey };
    const trust = { ...EMPTY_TRUST, epoch: 1, keysByEpoch: { 1: generateKey(nodeCrypto) }, activeKeys };
    const { epoch, sealedRoster, copies } = await createNextEpoch(impostor, trust, [ann.memberId]);
    await forum.deliverChanges([
      insertRow(forumRosters, { epoch, createdBy: ben.memberId, sealedRoster }),
      ...copies.map((copy) => insertRow(forumKeyCopies, { ...copy, epoch })),
      updateRow(forums, forumId, { epoch }),
    ]);
    return forum;
  }

  it('is rejected', async () => {
    const { logError } = await forgeEpoch();

    expect(logError).toHaveBeenCalledWith('Rejected a forum key epoch', expect.anything());
  });

  it('seals nothing, and is replaced', async () => {
    const { ann, cleo, forumId, impostor, publicKeys } = await forgeEpoch();

    await writeSharedText(ann, 'After');

    expect(await listSharedTexts(cleo)).toEqual(['History', 'After']);
    expect(await decryptSharedTexts(server, forumId, [impostor.keyring.current], publicKeys)).toEqual([]);
  });

  it('leaves history readable', async () => {
    const { ann } = await forgeEpoch();

    expect(await listSharedTexts(ann)).toEqual(['History']);
  });

  it('leaves commands without shared text working', async () => {
    const { ann, cleo } = await forgeEpoch();

    await ann.sync.execute(renameProfile, { displayName: 'Ann Adams' });

    await expect.poll(() => cleo.sync.getRow(members, ann.memberId)).toMatchObject({ displayName: 'Ann Adams' });
  });
});

it('a sealed value that is moved to another row hides that row alone', async () => {
  const { ann, ben } = await createForum();
  for (const text of ['First', 'Second', 'Third']) await writeSharedText(ann, text);
  const [first, second] = await ann.sync.listRows(exerciseTemplates);

  await server.db.pool.query(
    'update exercise_templates set title = (select title from exercise_templates where id = $1) where id = $2',
    [first.id, second.id],
  );

  expect(await listSharedTexts(await signInWithPassword(server, ben))).toEqual(['First', 'Third']);
});

it('a departure that the server does not flag for rotation still ends the leaver’s reading', async () => {
  const { ann, cleo, forumId, publicKeys, deliverChanges } = await createForum();
  const identities = await copyIdentities(cleo);
  await writeSharedText(ann, 'Before');

  await deliverChanges([updateRow(members, cleo.memberId, { active: false, displayName: null })]);
  await writeSharedText(ann, 'After');

  expect(await decryptSharedTexts(server, forumId, identities, publicKeys)).toEqual(['Before']);
});
