import type { ServerFeature } from '../../server-feature';
import { createForum } from './create-forum';
import { createForumEffects } from './effects';
import { deleteExpiredInviteSecrets } from './invite-secrets';
import { joinForum, lookUpInvite } from './join-forum';

export const forumFeature: ServerFeature = {
  routes: [createForum, lookUpInvite, joinForum],
  createEffects: createForumEffects,
  jobs: [{ name: 'delete-expired-invite-secrets', schedule: '*/5 * * * *', run: deleteExpiredInviteSecrets }],
};
