import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { idSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { keyRotationSchema } from '../forum/key-rotation';

/** A route and not a command, so that it never waits behind queued writes that the member must not read. */
export const removeMemberRoute = defineRoute({
  method: 'POST',
  path: '/api/members/:memberId/removal',
  access: 'member',
  summary: 'Remove a member, and start the next key epoch without them. Moderator only.',
  params: z.object({ memberId: idSchema }),
  body: keyRotationSchema,
});

export const closeForumRoute = defineRoute({
  method: 'POST',
  path: '/api/forums/:forumId/closure',
  access: 'member',
  summary: 'Erase the forum with its rows and files. Only its last member can.',
  params: z.object({ forumId: idSchema }),
  body: z.object({ currentLoginSecret: encodedKeySchema }),
});
