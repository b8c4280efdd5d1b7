import { describe, expect, it } from 'vitest';
import { createNodePlatform, nodeCrypto } from '../../../dev/node-platform';
import { decodeBase64Url, encodeUtf8 } from './encoding';
import { createEncryptedStorage } from './encrypted-storage';
import { createFileCipher } from './file-cipher';
import { EMPTY_TRUST, extendTrust } from './forum-trust';
import { deriveInviteKeys } from './invite-keys';
import { deriveKeyVerifier, openKeyring } from './keyring';
import { derivePasswordKeys, deriveRecoveryKeys } from './password-keys';
import sample from './stored-formats.json';
import { createValueCipher } from './value-cipher';

// A failure here means that a change would orphan stored data. Fix the change; never regenerate the sample.

describe('a stored sample', () => {
  it('of a password gives the same login secret and account key', async () => {
    const keys = await derivePasswordKeys(nodeCrypto, sample.email, sample.password);

    expect(keys.loginSecret).toBe(sample.loginSecret);
    expect(await keys.unwrapAccountKey(sample.passwordWrap)).toBe(sample.accountKey);
  });

  it('of a recovery code gives the same recovery secret and account key', async () => {
    const keys = await deriveRecoveryKeys(nodeCrypto, sample.email, sample.recoveryCode);

    expect(keys.recoverySecret).toBe(sample.recoverySecret);
    expect(await keys.unwrapAccountKey(sample.recoveryWrap)).toBe(sample.accountKey);
  });

  it('of a vouch gives the same forum key', async () => {
    const keys = await deriveInviteKeys(nodeCrypto, sample.inviteCode);

    expect(await keys.unwrapForumKey(sample.forumKey, sample.vouchWrap, sample.vouch)).toEqual(sample.forumKey);
  });

  it('of an account key gives the same verifier', async () => {
    expect(await deriveKeyVerifier(nodeCrypto, sample.accountKey)).toBe(sample.keyVerifier);
  });

  it('of an invite code gives the same lookup token and forum key', async () => {
    const keys = await deriveInviteKeys(nodeCrypto, sample.inviteCode);

    expect(keys.lookupToken).toBe(sample.lookupToken);
    expect(await keys.unwrapForumKey(sample.forumKey, sample.inviteWrap)).toEqual(sample.forumKey);
  });

  it('of a file chunk opens with its file key', async () => {
    const cipher = await createFileCipher(nodeCrypto, sample.file);

    expect(await cipher.openPart(0, decodeBase64Url(sample.fileChunk))).toEqual(encodeUtf8(sample.plaintext));
  });

  it('of a value in device storage opens with its device key', async () => {
    const platform = createNodePlatform('http://127.0.0.1');
    await platform.keyStore.setSecret('device-key', sample.deviceKey);
    await platform.storage.writeBatch([['sample', decodeBase64Url(sample.deviceValue)]]);

    expect(await createEncryptedStorage(platform).getMany(['sample'])).toEqual([sample.plaintext]);
  });

  it.each(Object.entries(sample.values))(
    'under the %s key opens from the stored key material',
    async (_scope, ciphertext) => {
      const keyring = await openKeyring(nodeCrypto, sample.accountKey, sample.sealedKeyring);
      const holder = { crypto: nodeCrypto, keyring, forumId: sample.forumKey.forumId, memberId: sample.memberId };
      const trust = await extendTrust(holder, EMPTY_TRUST, sample.rows, (message) => expect.unreachable(message));
      const cipher = await createValueCipher(holder, trust);

      expect(await cipher.openValue(sample.location, ciphertext)).toBe(sample.plaintext);
    },
  );
});
