import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createKeyMaterial } from '../../../test/support/key-material';
import { defineSealed, type KeyScope } from '../sync/sealed';
import { defineTable } from '../sync/table';
import type { KeyHolder } from './forum-trust';

const LOCATION = { tableName: 'notes', rowId: 'row-1', columnName: 'text' };
const TEXT = 'confidential';

async function createFixture() {
  const { forum, ...holders } = await createKeyMaterial();
  return {
    forum,
    ...holders,
    sealAs: async (holder: KeyHolder, scope: KeyScope) =>
      (await forum.createCipher(holder)).sealValue(LOCATION, scope, TEXT),
    openAs: async (holder: KeyHolder, ciphertext: string, location = LOCATION) =>
      (await forum.createCipher(holder)).openValue(location, ciphertext),
  };
}

describe('a value under the forum key', () => {
  it('round-trips any text between members', async () => {
    const { forum, ann, ben } = await createFixture();
    const [sender, recipient] = [await forum.createCipher(ann), await forum.createCipher(ben)];

    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      expect(await recipient.openValue(LOCATION, await sender.sealValue(LOCATION, 'forum', text))).toBe(text);
    });
    await fc.assert(property, { seed: 1 });
  });

  it.each(['tableName', 'rowId', 'columnName'])('does not open with another %s', async (part) => {
    const { ann, sealAs, openAs } = await createFixture();

    await expect(openAs(ann, await sealAs(ann, 'forum'), { ...LOCATION, [part]: 'other' })).rejects.toThrow();
  });

  it('opens for a member who joins two epochs later', async () => {
    const { forum, ann, ben, sealAs, openAs } = await createFixture();
    const ciphertext = await sealAs(ann, 'forum');
    await forum.rotateKey(ann, [ben]);
    await forum.rotateKey(ben, [ann]);

    expect(await openAs(await forum.addMember(ann), ciphertext)).toBe(TEXT);
  });

  it('does not open for a member who was removed before it was sealed', async () => {
    const { forum, ann, ben, cy, sealAs, openAs } = await createFixture();
    await forum.rotateKey(ann, [ben]);

    await expect(openAs(cy, await sealAs(ben, 'forum'))).rejects.toThrow('epoch 2 is not available');
  });
});

describe('a value under an account key', () => {
  it('opens only for its author', async () => {
    const { ann, ben, sealAs, openAs } = await createFixture();
    const ciphertext = await sealAs(ann, 'account');

    expect(await openAs(ann, ciphertext)).toBe(TEXT);
    await expect(openAs(ben, ciphertext)).rejects.toThrow('not in the keyring');
  });

  it('opens after that key is retired', async () => {
    const { forum, ann, sealAs, openAs } = await createFixture();
    const keyring = { ...(await forum.createHolder()).keyring, retired: [ann.keyring.current] };

    expect(await openAs({ ...ann, keyring }, await sealAs(ann, 'account'))).toBe(TEXT);
  });
});

describe('a value under a pair key', () => {
  it('opens only for its two parties', async () => {
    const { ann, ben, cy, sealAs, openAs } = await createFixture();
    const ciphertext = await sealAs(ann, { pairWith: ben.memberId });

    expect([await openAs(ann, ciphertext), await openAs(ben, ciphertext)]).toEqual([TEXT, TEXT]);
    await expect(openAs(cy, ciphertext)).rejects.toThrow('No trusted public key');
  });

  it('opens after its sender is removed', async () => {
    const { forum, ann, ben, cy, sealAs, openAs } = await createFixture();
    const ciphertext = await sealAs(cy, { pairWith: ann.memberId });
    await forum.rotateKey(ann, [ben]);

    expect(await openAs(ann, ciphertext)).toBe(TEXT);
  });

  it('opens after its sender returns with new keys', async () => {
    const { forum, ann, ben, sealAs, openAs } = await createFixture();
    const ciphertext = await sealAs(ben, { pairWith: ann.memberId });
    await forum.storeCard(await forum.createHolder(ben.memberId), await forum.getCurrentKey(ann), ann.memberId);

    expect(await openAs(ann, ciphertext)).toBe(TEXT);
  });

  it("passes the server's format check at the column's size limit", async () => {
    const { ann, ben, sealAs } = await createFixture();
    const text = defineSealed(z.string(), { maxBytes: JSON.stringify(TEXT).length });
    const notes = defineTable('notes', { audience: 'forum', columns: { text } });

    const ciphertext = await sealAs(ann, { pairWith: ben.memberId });

    expect(notes.args.shape.text.safeParse({ $sealed: ciphertext }).success).toBe(true);
  });
});
