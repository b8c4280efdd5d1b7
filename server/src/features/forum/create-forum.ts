import { forumCreated } from '@forum/core/features/forum/commands';
import { createForumRoute } from '@forum/core/features/forum/routes';
import { forumKeyCopies, forumRosters } from '@forum/core/features/forum/tables';
import { insertRow } from '@forum/core/sync/changes';
import { refuseUnless } from '@forum/core/sync/errors';
import { forums, members } from '@forum/core/sync/system-tables';
import { getUser } from '../../accounts/users';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRouteHandler } from '../../http/route-handler';
import { requireNoMembership } from './require-no-membership';

const FORUMS_PER_USER: RateLimit = { name: 'forums-per-user', maxCount: 10, windowSeconds: 3600 };
const FIRST_EPOCH = 1;

export const createForum = defineRouteHandler(createForumRoute, async (context, { body, caller: { userId } }) => {
  const { forumId, memberId, name, timeZone, sealedRoster, sealedKey } = body;
  await context.rateLimiter.consume(FORUMS_PER_USER, userId);
  await requireNoMembership(context.db, userId);
  const { displayName, email } = await getUser(context.db, userId);
  refuseUnless(
    context.settings.FORUM_CREATORS?.includes(email) ?? true,
    'Your address may not create a forum here. Ask whoever runs this service, or join a forum with a code.',
  );
  await context.engine.createForum(forumId, ({ now }) => ({
    changes: [
      insertRow(members, {
        id: memberId,
        userId,
        displayName,
        active: true,
        joinedAt: now,
        leftAt: null,
        syncGeneration: 0,
      }),
      insertRow(forums, {
        id: forumId,
        name,
        timeZone,
        moderatorId: memberId,
        createdAt: now,
        epoch: FIRST_EPOCH,
        keyRotationRequired: false,
        restoredAt: null,
      }),
      insertRow(forumRosters, { epoch: FIRST_EPOCH, createdBy: memberId, sealedRoster }),
      insertRow(forumKeyCopies, { memberId, epoch: FIRST_EPOCH, sealedKey }),
    ],
    audit: { action: forumCreated, actorId: memberId, targetId: forumId },
  }));
  return { forumId, memberId };
});
