import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { idSchema, instantSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { accountKeysSchema, grantSchema, sealedKeyringSchema } from '../accounts/routes';
import { keyRotationSchema } from '../forum/key-rotation';

const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `false` if it has proved only the mailbox, or must sign in again. */
  isUnlocked: z.boolean(),
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
});

export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

export const listDevicesRoute = defineRoute({
  method: 'GET',
  path: '/api/devices',
  access: 'user',
  summary: "List the caller's devices that have not been signed out, most recently seen first.",
  response: z.array(signedInDeviceSchema),
});

export const signOutDeviceRoute = defineRoute({
  method: 'DELETE',
  path: '/api/devices/:deviceId',
  access: 'user',
  summary: "Sign one of the caller's devices out. It wipes itself at its next contact.",
  params: z.object({ deviceId: idSchema }),
});

export const replaceKeysRoute = defineRoute({
  method: 'PUT',
  path: '/api/account/keys',
  access: 'user',
  summary:
    "Replace the caller's keys and password, and expire their other tokens. A member also rotates the forum key.",
  body: z.object({
    currentLoginSecret: encodedKeySchema,
    previousSealedKeyring: sealedKeyringSchema,
    keys: accountKeysSchema,
    rotation: keyRotationSchema.nullable(),
  }),
  response: grantSchema,
});
