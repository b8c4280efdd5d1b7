import { signOutRoute } from '@forum/core/features/accounts/routes';
import { replaceKeys } from '@forum/core/features/devices/operations';
import { listDevicesRoute, signOutDeviceRoute } from '@forum/core/features/devices/routes';
import { startOver } from '@forum/core/features/recovery/key-operations';
import { createRecoveryCode, unlockWithRecoveryCode } from '@forum/core/features/recovery/password-operations';
import { KEY_ID_LENGTH } from '@forum/core/keys/keyring';
import { getKeyName } from '@forum/core/keys/sealing-key';
import { afterAll, describe, expect, it } from 'vitest';
import { createNodeNetwork } from '../../dev/node-platform';
import { queueText } from '../chat/support';
import {
  createOfflineNetwork,
  createTestForum,
  createTestUser,
  openTestClient,
  restartTestMember,
  TEST_PASSWORD,
} from '../support/forum';
import { startTestServer } from '../support/server';
import { copyIdentities, decryptSharedTexts } from './support/database-reader';
import {
  dropNextResponse,
  getPhase,
  listSharedTexts,
  NEW_PASSWORD,
  openText,
  queueSharedText,
  sealText,
  signInWithEmailCode,
  signInWithPassword,
  waitForPhase,
  writeSharedText,
} from './support/members';

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD };

const server = await startTestServer();
afterAll(server.close);

const createForum = () => createTestForum(server, ['Ann Archer', 'Ben Baker']);
const withDeviceName = (name) => ({ overridePlatform: () => ({ name }) });

function signOutDevice(caller, device) {
  const { deviceId } = device.client.session.getRecord();
  return caller.client.api.call(signOutDeviceRoute, { params: { deviceId } });
}

/** A network whose sockets hold command frames back until `releaseCommands` is called. */
function createHoldingNetwork() {
  const network = createNodeNetwork(server.url);
  const heldSends = [];
  let isHolding = true;
  return {
    ...network,
    heldSends,
    openSocket(url, handlers) {
      const socket = network.openSocket(url, handlers);
      const isHeld = (text) => isHolding && JSON.parse(text).type === 'command';
      return {
        ...socket,
        send: (text) => (isHeld(text) ? heldSends.push(() => socket.send(text)) : socket.send(text)),
      };
    },
    releaseCommands() {
      isHolding = false;
      for (const send of heldSends) send();
    },
  };
}

describe('a new sign-in', () => {
  it('is listed first, by name', async () => {
    const ann = await createTestUser(server, 'Ann Archer', withDeviceName('iPhone 16'));

    await signInWithPassword(server, ann, withDeviceName('Chrome on macOS'));

    const devices = await ann.client.api.call(listDevicesRoute, {});
    expect(devices.map(({ name }) => name)).toEqual(['Chrome on macOS', 'iPhone 16']);
  });

  it.each([signInWithPassword, signInWithEmailCode])('sends an email that names the device: %o', async (signIn) => {
    const ann = await createTestUser(server, 'Ann Archer');

    await signIn(server, ann, withDeviceName('Pixel 9'));

    expect(server.mailbox.mails.at(-1)).toMatchObject({ to: ann.email, text: expect.stringContaining('Pixel 9') });
  });

  it('cannot put a link into that email', async () => {
    const ann = await createTestUser(server, 'Ann Archer');

    await signInWithPassword(server, ann, withDeviceName('https://example.com'));

    expect(server.mailbox.mails.at(-1).text).not.toContain('example.com');
  });
});

describe('signing a device out', () => {
  it('wipes it at its next contact', async () => {
    const [ann] = await createForum();
    const laptop = await signInWithPassword(server, ann);
    const offlinePhone = await restartTestMember(server, ann, { network: createOfflineNetwork(server) });

    await signOutDevice(laptop, offlinePhone);

    await waitForPhase(await restartTestMember(server, offlinePhone), 'signed-out');
    expect(await ann.platform.storage.listKeys('')).toEqual([]);
  });

  it('closes its socket even if the revoking process sent no notification', async () => {
    const [ann] = await createForum();

    await server.db.pool.query('update devices set revoked_at = now() where id = $1', [
      ann.client.session.getRecord().deviceId,
    ]);

    await waitForPhase(ann, 'signed-out');
  });

  it('is refused for another member’s device', async () => {
    const [ann, ben] = await createForum();

    await expect(signOutDevice(ann, ben)).rejects.toThrow('no longer signed in');
  });
});

describe('signing out', () => {
  it('while offline revokes the token at the next start with a connection', async () => {
    const [ann] = await createForum();
    const { token } = ann.client.session.getRecord();
    const offlinePhone = await restartTestMember(server, ann, { network: createOfflineNetwork(server) });
    await offlinePhone.client.signOut();
    await offlinePhone.client.close();

    const { api } = await openTestClient(server, ann.platform);

    await expect.poll(() => ann.platform.keyStore.getSecret('pending-revocation')).toBeNull();
    await expect(api.call(listDevicesRoute, {}, { token })).rejects.toThrow('Sign in again');
  });

  it('is refused with the secret of another device', async () => {
    const [ann, ben] = await createForum();
    const body = { ...ben.client.session.getRecord(), deviceId: ann.client.session.getRecord().deviceId };

    await expect(ben.client.api.call(signOutRoute, { body })).rejects.toThrow('no longer signed in');
  });
});

describe('replacing the keys of a stolen device', () => {
  it('keeps later shared writes from the thief, even with the database', async () => {
    const [ann, ben] = await createForum();
    const stolenIdentities = await copyIdentities(ben);
    const [{ publicKey }] = await copyIdentities(ann);
    await writeSharedText(ann, 'Before');

    await replaceKeys(ben.client.session, PASSWORD_CHANGE);
    await writeSharedText(ann, 'After');

    expect(await listSharedTexts(ben)).toEqual(['Before', 'After']);
    expect(await decryptSharedTexts(server, ann.sync.forumId, stolenIdentities, [publicKey])).toEqual(['Before']);
  });

  it('has a direct message in flight sealed again for the new key', async () => {
    const [ann, ben] = await createForum();
    const network = createHoldingNetwork();
    const sender = await restartTestMember(server, ann, { network });
    const id = await queueText(sender, 'In flight', { recipientId: ben.memberId });
    await expect.poll(() => network.heldSends).not.toHaveLength(0);

    await replaceKeys(ben.client.session, PASSWORD_CHANGE);
    network.releaseCommands();
    await sender.sync.waitUntilSynced();

    const [{ publicKey }] = await copyIdentities(ben);
    const { rows } = await server.db.pool.query('select body from messages where id = $1', [id]);
    expect(getKeyName(rows[0].body)).toContain(publicKey.slice(0, KEY_ID_LENGTH));
  });

  it.each(['account', 'pair'])('carries values under the %s key over', async (keyType) => {
    const [ann, ben] = await createForum();
    const ciphertext = await sealText(ben, keyType === 'pair' ? { pairWith: ann.memberId } : 'account', 'Private');

    await replaceKeys(ben.client.session, PASSWORD_CHANGE);

    const newPhone = await signInWithPassword(server, { ...ben, password: NEW_PASSWORD });
    expect(await openText(newPhone, ciphertext)).toBe('Private');
  });

  it('makes other devices sign in again, and keeps their unsent work', async () => {
    const [ann, ben] = await createForum();
    const laptop = await signInWithPassword(server, ben);
    await listSharedTexts(laptop);
    const offlineLaptop = await restartTestMember(server, laptop, { network: createOfflineNetwork(server) });
    await queueSharedText(offlineLaptop, 'Queued');

    await replaceKeys(ben.client.session, PASSWORD_CHANGE);

    const onlineLaptop = await restartTestMember(server, offlineLaptop);
    await waitForPhase(onlineLaptop, 'signed-out');
    await onlineLaptop.client.signInWithPassword({ ...ben, password: NEW_PASSWORD });
    await expect.poll(() => listSharedTexts(ann)).toEqual(['Queued']);
  });

  it('stops the old account key from unlocking after an email code', async () => {
    const [, ben] = await createForum();
    const stolenPhone = await signInWithPassword(server, ben);
    await replaceKeys(ben.client.session, PASSWORD_CHANGE);
    await waitForPhase(stolenPhone, 'signed-out');

    await stolenPhone.client.requestSignInCode(ben);
    await stolenPhone.client.signInWithCode({ ...ben, code: server.mailbox.getLatestCode(ben.email) });

    expect(getPhase(stolenPhone)).toBe('needs-unlock');
  });

  it('stops another device’s token from starting the account over', async () => {
    const ann = await createTestUser(server, 'Ann Archer');
    const thief = await signInWithPassword(server, ann);

    await replaceKeys(ann.client.session, PASSWORD_CHANGE);

    await expect(startOver(thief.client.session, { password: TEST_PASSWORD })).rejects.toThrow('Sign in again');
  });

  it('voids the recovery code', async () => {
    const ann = await createTestUser(server, 'Ann Archer');
    const code = await createRecoveryCode(ann.client.session);

    await replaceKeys(ann.client.session, PASSWORD_CHANGE);

    const { client } = await signInWithEmailCode(server, ann);
    await expect(unlockWithRecoveryCode(client.session, { code, password: NEW_PASSWORD })).rejects.toThrow('not valid');
  });

  it('asks for the new password if the response was lost', async () => {
    const [ann, ben] = await createForum();
    dropNextResponse(ben, '/account/keys');
    await expect(replaceKeys(ben.client.session, PASSWORD_CHANGE)).rejects.toThrow('Needs connection');

    await waitForPhase(ben, 'needs-unlock');
    await ben.client.unlockWithPassword({ password: NEW_PASSWORD });

    await writeSharedText(ben, 'After');
    expect(await listSharedTexts(ann)).toEqual(['After']);
  });
});
