import { memberStartedOver } from '@forum/core/features/recovery/commands';
import {
  cancelStartOverRoute,
  requestStartOverRoute,
  START_OVER_NOTICE_DAYS,
  startOverRoute,
} from '@forum/core/features/recovery/routes';
import { refuseUnless } from '@forum/core/sync/errors';
import { DAY_MS } from '@forum/core/time/plain-date';
import { sendAccountNotice } from '../../accounts/account-notices';
import { findActiveMembership } from '../../accounts/memberships';
import { getUser } from '../../accounts/users';
import type { Database } from '../../db/database';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRouteHandler } from '../../http/route-handler';
import { getInstant, type ServerContext } from '../../server-context';
import { endMembership } from '../membership/end-membership';
import { prepareLostKeyReplacement } from './former-keyrings';

const START_OVERS_PER_USER: RateLimit = { name: 'start-overs', maxCount: 5, windowSeconds: 86_400 };

const NOTICE_MAIL = {
  subject: `You will leave your forum in ${START_OVER_NOTICE_DAYS} days`,
  text: [
    `Someone with access to this mailbox asked to start over with your Private Forum account. In ${START_OVER_NOTICE_DAYS} ` +
      'days you will leave your forum. If you are its last member, the forum will be erased.',
    'To stop this, open Private Forum on any device where you are signed in, and choose “Cancel the request” on Home.',
  ].join('\n\n'),
};

async function setStartOverTime(db: Database, userId: string, startOverAt: string | null): Promise<void> {
  await db.kysely.updateTable('users').set({ startOverAt }).where('id', '=', userId).execute();
}

const requestStartOver = defineRouteHandler(requestStartOverRoute, async (context, { caller: { userId } }) => {
  const { db, clock, mailer, rateLimiter } = context;
  refuseUnless(await findActiveMembership(db, userId), 'You have no forum, so you can start over at once.');
  const user = await getUser(db, userId);
  if (user.startOverAt !== null) return;
  // Awaited, unlike other notices: the notice period must not start unless the mail was accepted.
  await rateLimiter.limitSuccesses(START_OVERS_PER_USER, userId, () =>
    mailer.sendMail({ to: user.email, ...NOTICE_MAIL }),
  );
  await setStartOverTime(db, userId, getInstant(clock, START_OVER_NOTICE_DAYS * DAY_MS));
});

const cancelStartOver = defineRouteHandler(cancelStartOverRoute, ({ db }, { caller }) =>
  setStartOverTime(db, caller.userId, null),
);

const startOver = defineRouteHandler(startOverRoute, async (context, { body, caller: { userId, deviceId } }) => {
  const membership = await findActiveMembership(context.db, userId);
  refuseUnless(!membership, `You are still in a forum. Starting over takes ${START_OVER_NOTICE_DAYS} days’ notice.`);
  await context.rateLimiter.consume(START_OVERS_PER_USER, userId);
  const user = await getUser(context.db, userId);
  const replacement = await prepareLostKeyReplacement(context, user, deviceId, body);
  await context.db.kysely.transaction().execute(replacement.storeKeys);
  await sendAccountNotice(
    context,
    user,
    'Your Private Forum account was started over',
    'Your account has a new password, and your other devices were signed out.',
    'If this was not you, someone else can read this mailbox. Secure it, then start over yourself.',
  );
  return replacement.completeReplacement();
});

async function endNoticePeriod(context: ServerContext, userId: string): Promise<void> {
  // Read again, because the request may have been cancelled while earlier ones were processed.
  const user = await getUser(context.db, userId);
  if (user.startOverAt === null || user.startOverAt > getInstant(context.clock)) return;
  const membership = await findActiveMembership(context.db, userId);
  if (membership) {
    await endMembership(context, membership, { action: memberStartedOver, erasesContent: false, handsOver: true });
  }
  await setStartOverTime(context.db, userId, null);
  await sendAccountNotice(
    context,
    user,
    'You can now start over on Private Forum',
    'The notice period has ended, and you are no longer in a forum.',
    'Sign in with an email code and choose “Start over” to set a new password.',
  );
}

export async function endElapsedNoticePeriods(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  const users = await db.kysely
    .selectFrom('users')
    .select('id')
    .where('startOverAt', '<=', getInstant(clock))
    .execute();
  for (const { id } of users) {
    await endNoticePeriod(context, id).catch((error: unknown) =>
      logger.error({ err: error }, 'Ending a start-over notice period failed'),
    );
  }
}

export const startOverRoutes = [requestStartOver, cancelStartOver, startOver];
