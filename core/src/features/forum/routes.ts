import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { sealedKeySchema } from '../../keys/sealing-key';
import { idSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { membershipSchema } from '../accounts/routes';
import { createForumFormSchema } from './forms';
import { epochSchema, forumRosters } from './tables';

export const createForumRoute = defineRoute({
  method: 'POST',
  path: '/api/forums',
  access: 'user',
  summary: 'Create a forum with the caller as its Moderator.',
  body: createForumFormSchema.extend({
    ...membershipSchema.shape,
    sealedRoster: forumRosters.columns.sealedRoster,
    sealedKey: sealedKeySchema,
  }),
  response: membershipSchema,
});

export const lookUpInviteRoute = defineRoute({
  method: 'POST',
  path: '/api/invites/lookup',
  access: 'user',
  summary: 'Read an open invite without spending a use.',
  body: z.object({ lookupToken: encodedKeySchema }),
  /** `memberId` is the id that the caller will have in that forum. */
  response: membershipSchema.extend({ forumName: z.string(), epoch: epochSchema, wrappedKey: sealedKeySchema }),
});

export const joinForumRoute = defineRoute({
  method: 'POST',
  path: '/api/invites/redemption',
  access: 'user',
  summary: "Spend one use of an invite, and store the membership, the member's card and their copy of the forum key.",
  body: z.object({
    lookupToken: encodedKeySchema,
    memberId: idSchema,
    epoch: epochSchema,
    sealedCard: sealedKeySchema,
    sealedKey: sealedKeySchema,
  }),
  response: membershipSchema,
});
