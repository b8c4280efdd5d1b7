import { issueVouch, redeemVouch, restoreFormerKeys, startOver } from '@forum/core/features/recovery/key-operations';
import { createRecoveryCode } from '@forum/core/features/recovery/password-operations';
import { cancelStartOverRoute, requestStartOverRoute } from '@forum/core/features/recovery/routes';
import { forums } from '@forum/core/sync/system-tables';
import { DAY_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createTestForum, createTestUser, TEST_PASSWORD } from '../support/forum';
import { startTestServer } from '../support/server';
import {
  dropNextResponse,
  getPhase,
  getSealer,
  listMailSubjects,
  listSharedTexts,
  NEW_PASSWORD,
  openText,
  recoverWithVouch,
  sealText,
  signInWithEmailCode,
  signInWithPassword,
  waitForPhase,
  writeSharedText,
} from './support/members';

const server = await startTestServer();
afterEach(server.clock.resetTime);
afterAll(server.close);

const createForum = () => createTestForum(server, ['Ann Archer', 'Ben Baker', 'Cleo Cruz']);
const redeemCode = ({ client }, { code }) => redeemVouch(client.session, { code, password: NEW_PASSWORD });

describe('a vouch', () => {
  it('gives back all shared history', async () => {
    const [ann, ben] = await createForum();
    await writeSharedText(ann, 'History');

    expect(await listSharedTexts(await recoverWithVouch(server, ann, ben))).toEqual(['History']);
  });

  it.each(['account', 'pair'])('opens nothing under the lost %s key', async (keyType) => {
    const [ann, ben] = await createForum();
    const ciphertext = await sealText(ben, keyType === 'pair' ? { pairWith: ann.memberId } : 'account', 'Private');

    await expect(openText(await recoverWithVouch(server, ann, ben), ciphertext)).rejects.toThrow();
  });

  it('leaves a direct thread readable to its other side', async () => {
    const [ann, ben, cleo] = await createForum();
    const ciphertext = await sealText(ben, { pairWith: cleo.memberId }, 'Direct');

    await writeSharedText(await recoverWithVouch(server, ann, ben), 'Back again');

    expect(await openText(await signInWithPassword(server, cleo), ciphertext)).toBe('Direct');
  });

  it('tells the other devices who vouched', async () => {
    const [ann, ben, cleo] = await createForum();

    await recoverWithVouch(server, ben, ann);

    await expect
      .poll(() => getSealer(cleo).status.getState().vouches)
      .toMatchObject([{ memberId: ann.memberId, vouchedBy: ben.memberId }]);
  });

  it('wipes the lost devices', async () => {
    const [ann, ben] = await createForum();

    await recoverWithVouch(server, ann, ben);

    await waitForPhase(ben, 'signed-out');
  });

  it('cannot be issued by one ordinary member for another', async () => {
    const [, ben, cleo] = await createForum();

    await expect(issueVouch(ben.client.session, cleo.memberId)).rejects.toThrow('Only the Moderator');
  });

  it('cannot be redeemed by another member', async () => {
    const [ann, ben, cleo] = await createForum();

    const vouch = await issueVouch(ann.client.session, ben.memberId);

    await expect(redeemCode(await signInWithEmailCode(server, cleo), vouch)).rejects.toThrow('Code not valid');
  });

  it('cannot be used as an invite', async () => {
    const [ann, ben] = await createForum();
    const outsider = await createTestUser(server, 'Olga Other');

    const vouch = await issueVouch(ann.client.session, ben.memberId);

    await expect(outsider.client.lookUpInvite(vouch)).rejects.toThrow('Code not valid');
  });

  it('cannot be replaced by an invite', async () => {
    const [ann, ben] = await createForum();

    const invite = await ann.client.issueInvite();

    await expect(redeemCode(await signInWithEmailCode(server, ben), invite)).rejects.toThrow('Code not valid');
  });

  it('expires after 15 minutes', async () => {
    const [ann, ben] = await createForum();
    const vouch = await issueVouch(ann.client.session, ben.memberId);

    server.clock.advanceTime(15 * MINUTE_MS);

    await expect(redeemCode(await signInWithEmailCode(server, ben), vouch)).rejects.toThrow('Code not valid');
  });

  it('succeeds on a retry after the response was lost', async () => {
    const [ann, ben] = await createForum();
    const vouch = await issueVouch(ann.client.session, ben.memberId);
    const newPhone = await signInWithEmailCode(server, ben);
    dropNextResponse(newPhone, '/redemption');
    await expect(redeemCode(newPhone, vouch)).rejects.toThrow('Needs connection');

    await redeemCode(newPhone, vouch);

    expect(getPhase(newPhone)).toBe('member');
  });
});

describe('after a vouch', () => {
  it.each([
    ['password', async () => TEST_PASSWORD],
    ['recovery code', createRecoveryCode],
  ])('the earlier %s reopens private data', async (_description, getSecret) => {
    const [ann, ben] = await createForum();
    const ciphertext = await sealText(ben, 'account', 'Private');
    const secret = await getSecret(ben.client.session);
    const newPhone = await recoverWithVouch(server, ann, ben);

    await restoreFormerKeys(newPhone.client.session, { secret });

    expect(await openText(newPhone, ciphertext)).toBe('Private');
  });

  it('a wrong earlier password is refused', async () => {
    const [ann, ben] = await createForum();
    const { client } = await recoverWithVouch(server, ann, ben);

    await expect(restoreFormerKeys(client.session, { secret: 'a guess' })).rejects.toMatchObject({ field: 'secret' });
  });
});

describe('starting over', () => {
  async function requestStartOver(member) {
    const newPhone = await signInWithEmailCode(server, member);
    await newPhone.client.api.call(requestStartOverRoute, {});
    return newPhone;
  }

  async function advanceDays(dayCount: number) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJob('end-start-over-notice-periods');
  }

  it('works at once without a forum', async () => {
    const newPhone = await signInWithEmailCode(server, await createTestUser(server, 'Ann Archer'));

    await startOver(newPhone.client.session, { password: NEW_PASSWORD });

    expect(getPhase(newPhone)).toBe('no-forum');
  });

  it('gives a member notice by email', async () => {
    const [, ben] = await createForum();

    await requestStartOver(ben);

    expect(listMailSubjects(server, ben).at(-1)).toBe('You will leave your forum in 7 days');
  });

  it('is refused during the notice period', async () => {
    const [, ben] = await createForum();
    const { client } = await requestStartOver(ben);

    await advanceDays(6.9);

    await expect(startOver(client.session, { password: NEW_PASSWORD })).rejects.toThrow('still in a forum');
  });

  it('works outside the forum after the notice period', async () => {
    const [, ben] = await createForum();
    const newPhone = await requestStartOver(ben);

    await advanceDays(7);
    await startOver(newPhone.client.session, { password: NEW_PASSWORD });

    expect(getPhase(newPhone)).toBe('no-forum');
  });

  it('passes the Moderator’s office to the longest-standing member', async () => {
    const [ann, ben, cleo] = await createForum();
    await requestStartOver(ann);

    await advanceDays(7);

    await expect.poll(() => cleo.sync.listRows(forums)).toMatchObject([{ moderatorId: ben.memberId }]);
  });

  it('is cancelled by a signed-in device', async () => {
    const [, ben] = await createForum();
    await requestStartOver(ben);

    await ben.client.api.call(cancelStartOverRoute, {});
    await advanceDays(7);

    expect(getPhase(await signInWithPassword(server, ben))).toBe('member');
  });
});
