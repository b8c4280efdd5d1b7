import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import * as z from '../../zod';

export const deleteAccountRoute = defineRoute({
  method: 'POST',
  path: '/api/account/deletion',
  access: 'user',
  summary: "Delete the caller's account. A member leaves their forum first, and its last member closes it.",
  body: z.object({ currentLoginSecret: encodedKeySchema, erasesContent: z.boolean() }),
});
