import { requireAccountPassword } from '@forum/core/features/locks/password-check';
import {
  changePassword,
  createRecoveryCode,
  requestPasswordResetCode,
  resetPassword,
  unlockWithRecoveryCode,
} from '@forum/core/features/recovery/password-operations';
import { setPasswordRoute } from '@forum/core/features/recovery/routes';
import { buildPasswordCredentials } from '@forum/core/client/account-keys';
import { generateKey } from '@forum/core/keys/derivation';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestForum, createTestUser, TEST_PASSWORD } from '../support/forum';
import { startTestServer } from '../support/server';
import {
  dropNextResponse,
  listMailSubjects,
  NEW_PASSWORD,
  openText,
  sealText,
  signInWithEmailCode,
  signInWithPassword,
} from './support/members';

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD };

const server = await startTestServer();
afterAll(server.close);

async function createMember() {
  const [member] = await createTestForum(server, ['Ann Archer']);
  return { member, session: member.client.session, ciphertext: await sealText(member, 'account', 'Private') };
}

const signInWithNewPassword = (member) => signInWithPassword(server, { ...member, password: NEW_PASSWORD });

describe('changing the password', () => {
  it('opens private data with the new one', async () => {
    const { member, session, ciphertext } = await createMember();

    await changePassword(session, PASSWORD_CHANGE);

    expect(await openText(await signInWithNewPassword(member), ciphertext)).toBe('Private');
  });

  it('stops the old one from signing in', async () => {
    const { member, session } = await createMember();

    await changePassword(session, PASSWORD_CHANGE);

    await expect(signInWithPassword(server, member)).rejects.toThrow('don’t match');
  });

  it('sends an email', async () => {
    const { member, session } = await createMember();

    await changePassword(session, PASSWORD_CHANGE);

    expect(listMailSubjects(server, member)).toContain('Your Private Forum password was changed');
  });

  it.each([
    ['a wrong current password', { currentPassword: 'wrong' }, 'currentPassword'],
    ['a guessable new password', { password: 'password123' }, 'password'],
  ])('refuses %s', async (_description, values, field) => {
    const { session } = await createMember();

    await expect(changePassword(session, { ...PASSWORD_CHANGE, ...values })).rejects.toMatchObject({ field });
  });
});

describe('setting a password from a signed-in device', () => {
  it('needs no old password', async () => {
    const { member, session, ciphertext } = await createMember();
    await requestPasswordResetCode(session);

    await resetPassword(session, { code: server.mailbox.getLatestCode(member.email), password: NEW_PASSWORD });

    expect(await openText(await signInWithNewPassword(member), ciphertext)).toBe('Private');
  });

  it('is refused without the emailed code', async () => {
    const { session } = await createMember();

    await expect(resetPassword(session, { code: '000000', password: NEW_PASSWORD })).rejects.toThrow('Code not valid');
  });

  it('is refused with the mailbox alone', async () => {
    const { member } = await createMember();
    const { client, platform } = await signInWithEmailCode(server, member);
    await requestPasswordResetCode(client.session);
    const proof = { type: 'email-code', code: server.mailbox.getLatestCode(member.email) } as const;

    const credentials = await buildPasswordCredentials(client.session, member, generateKey(platform.crypto));

    await expect(client.api.call(setPasswordRoute, { body: { ...credentials, proof } })).rejects.toThrow('Sign in');
  });
});

describe('a recovery code', () => {
  it('opens private data, typed in any case and spacing', async () => {
    const { member, session, ciphertext } = await createMember();
    const code = (await createRecoveryCode(session)).toLowerCase().replaceAll('-', ' ');
    const newPhone = await signInWithEmailCode(server, member);

    await unlockWithRecoveryCode(newPhone.client.session, { code, password: NEW_PASSWORD });

    expect(await openText(newPhone, ciphertext)).toBe('Private');
  });

  it('does not let the device that made it set a password without the mailbox', async () => {
    const { session } = await createMember();
    const code = await createRecoveryCode(session);

    await expect(unlockWithRecoveryCode(session, { code, password: NEW_PASSWORD })).rejects.toThrow('email code');
  });

  it('can be submitted again after a lost response', async () => {
    const { member, session } = await createMember();
    const form = { code: await createRecoveryCode(session), password: NEW_PASSWORD };
    const newPhone = await signInWithEmailCode(server, member);
    dropNextResponse(newPhone, '/api/password');
    await expect(unlockWithRecoveryCode(newPhone.client.session, form)).rejects.toThrow('Needs connection');

    await unlockWithRecoveryCode(newPhone.client.session, form);

    expect(await newPhone.client.verifyPassword(NEW_PASSWORD)).toBe(true);
  });

  it('still works after a password change', async () => {
    const { member, session } = await createMember();
    const code = await createRecoveryCode(session);
    await changePassword(session, PASSWORD_CHANGE);
    const { client } = await signInWithEmailCode(server, member);

    await unlockWithRecoveryCode(client.session, { code, password: TEST_PASSWORD });

    expect(await client.verifyPassword(TEST_PASSWORD)).toBe(true);
  });

  it('stops working when a new one is made', async () => {
    const { member, session } = await createMember();
    const code = await createRecoveryCode(session);
    const { client } = await signInWithEmailCode(server, member);

    await createRecoveryCode(session);

    await expect(unlockWithRecoveryCode(client.session, { code, password: NEW_PASSWORD })).rejects.toThrow('not valid');
  });
});

it('a lock accepts a password that was just set on another device', async () => {
  const phone = await createTestUser(server, 'Ann Archer');
  const laptop = await signInWithPassword(server, phone);

  await changePassword(phone.client.session, { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD });

  await expect(requireAccountPassword(laptop.client, NEW_PASSWORD)).resolves.toBeUndefined();
});
