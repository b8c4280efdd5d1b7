import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { createCiphertextSchema, sealedKeySchema } from '../../keys/sealing-key';
import { idSchema } from '../../sync/column-types';
import { displayNameSchema } from '../../sync/system-tables';
import * as z from '../../zod';
import { codeSignInFormSchema, emailCodeSchema, emailSchema } from './forms';

export const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const MAX_DEVICE_NAME_LENGTH = 60;

/** Never refused, since the member does not choose it. It is quoted in emails, so only plain words are kept. */
const deviceNameSchema = z
  .string()
  .overwrite(
    (name) =>
      name
        .replace(/[^\w ()+-]/g, ' ')
        .slice(0, MAX_DEVICE_NAME_LENGTH)
        .trim() || 'Unknown device',
  )
  .prefault('');

export const sealedKeyringSchema = createCiphertextSchema(32_768);

export const passwordCredentialsSchema = z.object({
  loginSecret: encodedKeySchema,
  keyVerifier: encodedKeySchema,
  passwordWrap: sealedKeySchema,
});

export const accountKeysSchema = passwordCredentialsSchema.extend({ sealedKeyring: sealedKeyringSchema });

const accountSchema = z.object({ id: idSchema, email: z.string(), displayName: z.string() });
export const membershipSchema = z.object({ forumId: idSchema, memberId: idSchema });

/** What a mailbox alone obtains. It holds nothing that would let the password be guessed offline. */
const lockedGrantSchema = z.object({
  token: z.string(),
  deviceId: idSchema,
  /** Authorizes `signOutRoute` for this device, and nothing else. */
  signOutSecret: encodedKeySchema,
  account: accountSchema,
});

export const grantSchema = lockedGrantSchema.extend({
  passwordWrap: sealedKeySchema,
  sealedKeyring: sealedKeyringSchema,
  membership: membershipSchema.nullable(),
});

export type PasswordCredentials = z.output<typeof passwordCredentialsSchema>;
export type AccountKeys = z.output<typeof accountKeysSchema>;
export type Account = z.output<typeof accountSchema>;
export type Membership = z.output<typeof membershipSchema>;
export type LockedGrant = z.output<typeof lockedGrantSchema>;
export type Grant = z.output<typeof grantSchema>;

export const requestEmailCodeRoute = defineRoute({
  method: 'POST',
  path: '/api/email-codes',
  access: 'public',
  summary: 'Email a one-time code. The response is the same whether or not the address has an account.',
  body: z.object({ email: emailSchema, purpose: z.enum(['sign-up', 'sign-in', 'new-password']) }),
});

export const signUpRoute = defineRoute({
  method: 'POST',
  path: '/api/accounts',
  access: 'public',
  summary: 'Create an account and sign in.',
  body: accountKeysSchema.extend({
    email: emailSchema,
    code: emailCodeSchema,
    displayName: displayNameSchema,
    deviceName: deviceNameSchema,
  }),
  response: grantSchema,
});

export const passwordSignInRoute = defineRoute({
  method: 'POST',
  path: '/api/sign-in/password',
  access: 'public',
  summary: 'Sign in with the login secret derived from the password.',
  body: z.object({ email: emailSchema, loginSecret: encodedKeySchema, deviceName: deviceNameSchema }),
  response: grantSchema,
});

export const codeSignInRoute = defineRoute({
  method: 'POST',
  path: '/api/sign-in/code',
  access: 'public',
  summary: 'Sign in with an emailed code. The device stays locked until it proves the password or the account key.',
  body: codeSignInFormSchema.extend({ deviceName: deviceNameSchema }),
  response: lockedGrantSchema,
});

export const passwordUnlockRoute = defineRoute({
  method: 'POST',
  path: '/api/unlock/password',
  access: 'locked',
  summary: 'Unlock this device with the login secret derived from the password.',
  body: z.object({ loginSecret: encodedKeySchema }),
  response: grantSchema,
});

export const keyUnlockRoute = defineRoute({
  method: 'POST',
  path: '/api/unlock/key',
  access: 'locked',
  summary: 'Unlock this device with the verifier derived from the account key.',
  body: z.object({ keyVerifier: encodedKeySchema }),
  response: grantSchema,
});

export const renewSessionRoute = defineRoute({
  method: 'POST',
  path: '/api/session/renewal',
  access: 'user',
  summary: 'Renew the token, and read the account and its membership.',
  response: grantSchema,
});

export const signOutRoute = defineRoute({
  method: 'POST',
  path: '/api/session/revocation',
  access: 'public',
  summary: "Revoke a device's tokens. It takes no token, so a device that signed out offline can call it later.",
  body: lockedGrantSchema.pick({ deviceId: true, signOutSecret: true }),
});
