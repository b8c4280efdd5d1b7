import { describe, expect, it } from 'vitest';
import { createKeyMaterial } from '../../../test/support/key-material';
import { generateKey } from './derivation';
import { createNextEpoch } from './epochs';

describe('a device accepts', () => {
  it('a chain of epochs started by different members', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();

    await forum.rotateKey(ben, [ann, cy]);
    await forum.rotateKey(cy, [ann, ben]);

    expect(await forum.verifyRows(ann)).toEqual({ ...(await forum.verifyRows(cy)), epoch: 3 });
  });

  it('a new public key that a member vouched for', async () => {
    const { forum, ann, ben } = await createKeyMaterial();
    const pinned = await forum.verifyRows(ann);
    const recoveredBen = await forum.createHolder(ben.memberId);

    await forum.storeCard(recoveredBen, await forum.getCurrentKey(ann), ann.memberId);

    const trust = await forum.verifyRows(ann, pinned);
    expect(trust.activeKeys[ben.memberId]).toBe(recoveredBen.keyring.current.publicKey);
  });

  it('a new public key that its owner announces by rotating', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    const { current } = (await forum.createHolder()).keyring;
    const rekeyedBen = { ...ben, keyring: { current, retired: [ben.keyring.current] } };

    forum.storeEpoch(await createNextEpoch(rekeyedBen, await forum.verifyRows(ben), [ann.memberId, cy.memberId]));

    expect((await forum.verifyRows(ann)).activeKeys[ben.memberId]).toBe(current.publicKey);
  });
});

describe('a device rejects', () => {
  it('a card that is not sealed with the forum key, and accepts the next card', async () => {
    const { forum, ann } = await createKeyMaterial();
    const outsider = await forum.createHolder();
    await forum.storeCard(outsider, { forumId: forum.forumId, epoch: 1, key: generateKey(ann.crypto) });
    const joiner = await forum.addMember(ann);

    const { activeKeys } = await forum.verifyRows(ann);

    expect(activeKeys).not.toHaveProperty(outsider.memberId);
    expect(activeKeys).toHaveProperty(joiner.memberId);
  });

  it('a card that was moved to another member', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    const cardsOfCy = forum.rows.cards.filter(({ memberId }) => memberId === cy.memberId);

    forum.rows.cards = cardsOfCy.map((card) => ({ ...card, memberId: ben.memberId }));

    expect((await forum.verifyRows(ann)).activeKeys).not.toHaveProperty(ben.memberId);
  });

  it('a replacement public key that nobody vouched for', async () => {
    const { forum, ann, ben } = await createKeyMaterial();

    await forum.storeCard(await forum.createHolder(ben.memberId), await forum.getCurrentKey(ann));

    expect((await forum.verifyRows(ann)).activeKeys[ben.memberId]).toBe(ben.keyring.current.publicKey);
  });

  it('a card that a removed member seals with their old key', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    await forum.rotateKey(ann, [ben]);
    const outsider = await forum.createHolder();

    await forum.storeCard(outsider, await forum.getCurrentKey(cy));

    const trust = await forum.verifyRows(ben);
    expect(trust.activeKeys).not.toHaveProperty(outsider.memberId);
    expect(trust.keyOwners).not.toHaveProperty(outsider.keyring.current.publicKey);
  });

  it('an epoch that a removed member hands over', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    await forum.rotateKey(ann, [ben]);
    const forgedTrust = { ...(await forum.verifyRows(cy)), epoch: 2, keysByEpoch: { 2: generateKey(cy.crypto) } };

    forum.storeEpoch(await createNextEpoch(cy, forgedTrust, [ann.memberId, ben.memberId]));

    expect((await forum.verifyRows(ben)).epoch).toBe(2);
    expect(forum.loggedMessages).toEqual(['Rejected a forum key epoch']);
  });

  it('a roster that replaces the public key of someone other than its sender', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    const trust = await forum.verifyRows(cy);
    const activeKeys = { ...trust.activeKeys, [ben.memberId]: (await forum.createHolder()).keyring.current.publicKey };

    forum.storeEpoch(await createNextEpoch(cy, { ...trust, activeKeys }, [ann.memberId, ben.memberId]));

    expect((await forum.verifyRows(ann)).epoch).toBe(1);
  });

  it('an epoch that is handed to one of its retired identities', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    const pinned = await forum.verifyRows(ben);
    const { current } = (await forum.createHolder()).keyring;
    const rekeyedBen = { ...ben, keyring: { current, retired: [ben.keyring.current] } };

    await forum.rotateKey(ann, [ben, cy]);

    expect((await forum.verifyRows(rekeyedBen, pinned)).epoch).toBe(1);
  });

  it('another version of an epoch that it has pinned', async () => {
    const { forum, ann, ben, cy } = await createKeyMaterial();
    const rowsBeforeRemoval = forum.rows;
    await forum.rotateKey(ann, [ben]);
    const pinned = await forum.verifyRows(ben);

    forum.rows = rowsBeforeRemoval;
    await forum.rotateKey(cy, [ann, ben]);

    expect(await forum.verifyRows(ben, pinned)).toBe(pinned);
  });
});
