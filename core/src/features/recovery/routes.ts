import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { sealedKeySchema } from '../../keys/sealing-key';
import { idSchema, instantSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { emailCodeSchema } from '../accounts/forms';
import {
  accountKeysSchema,
  grantSchema,
  membershipSchema,
  passwordCredentialsSchema,
  sealedKeyringSchema,
} from '../accounts/routes';
import { epochSchema } from '../forum/tables';

export const START_OVER_NOTICE_DAYS = 7;

export const recoveryStatusRoute = defineRoute({
  method: 'GET',
  path: '/api/recovery',
  access: 'locked',
  summary: 'Read which ways of recovery the account has.',
  response: z.object({
    hasForum: z.boolean(),
    hasRecoveryCode: z.boolean(),
    /** Whether an earlier password or recovery code would reopen private data. */
    hasFormerKeys: z.boolean(),
    /** When a pending request to start over ends the membership. */
    startOverAt: instantSchema.nullable(),
  }),
});

const passwordProofSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('password'), currentLoginSecret: encodedKeySchema }),
  z.object({ type: z.literal('email-code'), code: emailCodeSchema }),
  z.object({ type: z.literal('recovery-code'), recoverySecret: encodedKeySchema }),
]);

export type PasswordProof = z.output<typeof passwordProofSchema>;

export const setPasswordRoute = defineRoute({
  method: 'PUT',
  path: '/api/password',
  access: 'locked',
  summary: 'Set a new password and unlock this device. Requires the account key and one further proof.',
  body: passwordCredentialsSchema.extend({ proof: passwordProofSchema }),
  response: grantSchema,
});

export const setRecoveryCodeRoute = defineRoute({
  method: 'PUT',
  path: '/api/recovery/code',
  access: 'user',
  summary: 'Store the account key wrapped under a new recovery code, which replaces any earlier one.',
  body: z.object({ keyVerifier: encodedKeySchema, recoverySecret: encodedKeySchema, recoveryWrap: sealedKeySchema }),
});

export const lookUpRecoveryCodeRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/code/lookup',
  access: 'locked',
  summary: 'Read the account key wrapped under the recovery code.',
  body: z.object({ recoverySecret: encodedKeySchema }),
  response: z.object({ recoveryWrap: sealedKeySchema }),
});

export const lookUpVouchRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/vouch/lookup',
  access: 'locked',
  summary: 'Read an open vouch for the caller without spending it.',
  body: z.object({ lookupToken: encodedKeySchema }),
  response: membershipSchema.extend({ epoch: epochSchema, vouchedBy: idSchema, wrappedKey: sealedKeySchema }),
});

export const redeemVouchRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/vouch/redemption',
  access: 'locked',
  summary: "Spend a vouch, and store the caller's new keys, card and copy of the forum key.",
  body: z.object({
    lookupToken: encodedKeySchema,
    keys: accountKeysSchema,
    sealedCard: sealedKeySchema,
    sealedKey: sealedKeySchema,
  }),
  response: grantSchema,
});

export const requestStartOverRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/start-over/request',
  access: 'locked',
  summary: `Give notice by email that the caller leaves their forum in ${START_OVER_NOTICE_DAYS} days.`,
});

export const cancelStartOverRoute = defineRoute({
  method: 'DELETE',
  path: '/api/recovery/start-over/request',
  access: 'locked',
  summary: 'Cancel a pending request to start over.',
});

export const startOverRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/start-over',
  access: 'locked',
  summary: 'Replace the keys and the password of an account that has no forum.',
  body: accountKeysSchema,
  response: grantSchema,
});

export const lookUpFormerKeyringRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/former-keyrings/lookup',
  access: 'user',
  summary: 'Read the replaced keyring that an earlier password or recovery code opens.',
  body: z.object({ loginSecret: encodedKeySchema, recoverySecret: encodedKeySchema.nullable() }),
  response: z.object({
    id: idSchema,
    wrappedBy: z.enum(['password', 'recovery-code']),
    wrap: sealedKeySchema,
    sealedKeyring: sealedKeyringSchema,
  }),
});

export const mergeFormerKeyringRoute = defineRoute({
  method: 'POST',
  path: '/api/recovery/former-keyrings/:id/merge',
  access: 'user',
  summary: 'Store the keyring that now includes a replaced one, and delete the latter.',
  params: z.object({ id: idSchema }),
  body: z.object({
    keyVerifier: encodedKeySchema,
    previousSealedKeyring: sealedKeyringSchema,
    sealedKeyring: sealedKeyringSchema,
  }),
  response: grantSchema,
});
