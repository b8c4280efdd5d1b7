import { FieldError } from '@forum/core/http/errors';
import type { RateLimit } from '../http/rate-limiter';
import type { ServerServices } from '../server-context';
import { getUser, verifyLoginSecret, type User } from './users';

/** Separate from the limit on signing in, so that a stranger's guesses cannot lock the mailbox's owner out. */
export const UNLOCK_FAILURES_PER_USER: RateLimit = { name: 'unlock-failures', maxCount: 10, windowSeconds: 900 };

/** Returns the signed-in user if `loginSecret` is that of their password. A failure is shown beside `fieldName`. */
export function requirePassword(
  { db, rateLimiter }: ServerServices,
  userId: string,
  loginSecret: string,
  fieldName = 'currentPassword',
): Promise<User> {
  return rateLimiter.limitFailures(UNLOCK_FAILURES_PER_USER, userId, async () => {
    const user = await getUser(db, userId);
    if (!(await verifyLoginSecret(user, loginSecret))) throw new FieldError(fieldName, 'That password is not right.');
    return user;
  });
}
