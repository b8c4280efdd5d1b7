import { randomUUID } from 'node:crypto';
import {
  codeSignInRoute,
  passwordSignInRoute,
  requestEmailCodeRoute,
  signUpRoute,
} from '@forum/core/features/accounts/routes';
import { INVALID_CODE_MESSAGE } from '@forum/core/features/forum/invite-code';
import { FieldError } from '@forum/core/http/errors';
import { getClientAddress } from '../http/client-address';
import type { RateLimit } from '../http/rate-limiter';
import { defineRouteHandler } from '../http/route-handler';
import { getInstant, type ServerServices } from '../server-context';
import { sendAccountNotice } from './account-notices';
import { composeCodeMail } from './code-mail';
import { createDevice } from './devices';
import { generateEmailCode, redeemEmailCode, storeEmailCode } from './email-codes';
import { issueGrant, issueLockedGrant } from './grants';
import { findUserByEmail, hashCredentials, verifyLoginSecret, type User } from './users';

// The limits per IP address leave room for a whole forum on one network.
const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxCount: 6, windowSeconds: 3600 };
const CODES_PER_IP: RateLimit = { name: 'codes-per-ip', maxCount: 60, windowSeconds: 3600 };
const SIGN_INS_PER_IP: RateLimit = { name: 'sign-ins-per-ip', maxCount: 100, windowSeconds: 900 };
const PASSWORD_FAILURES_PER_EMAIL: RateLimit = { name: 'password-failures', maxCount: 10, windowSeconds: 900 };

const requestEmailCode = defineRouteHandler(requestEmailCodeRoute, async (context, { body, request }) => {
  const { email, purpose } = body;
  await context.rateLimiter.consume(CODES_PER_IP, getClientAddress(request));
  const hasAccount = (await findUserByEmail(context.db, email)) !== undefined;
  const code = generateEmailCode();
  const mail = { to: email, ...composeCodeMail(purpose, hasAccount, code) };
  // A mail that fails neither counts towards the limit nor voids the code that the member already has.
  await context.rateLimiter.limitSuccesses(CODES_PER_EMAIL, email, () => context.mailer.sendMail(mail));
  await storeEmailCode(context, purpose, { email, code });
});

const signUp = defineRouteHandler(signUpRoute, async (context, { body, request }) => {
  await context.rateLimiter.consume(SIGN_INS_PER_IP, getClientAddress(request));
  if (!(await redeemEmailCode(context, 'sign-up', body))) throw new FieldError('code', INVALID_CODE_MESSAGE);
  const user = await context.db.kysely
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: body.email,
      displayName: body.displayName,
      ...(await hashCredentials(body)),
      sealedKeyring: body.sealedKeyring,
      createdAt: getInstant(context.clock),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new FieldError('code', INVALID_CODE_MESSAGE);
  return issueGrant(context, user, await createDevice(context, user.id, body.deviceName));
});

/** Returns the id of the new device, and tells the account's owner about it. */
async function recordSignIn(services: ServerServices, user: User, deviceName: string): Promise<string> {
  const deviceId = await createDevice(services, user.id, deviceName);
  await sendAccountNotice(
    services,
    user,
    'New sign-in to Private Forum',
    `Your account was signed in on: ${deviceName}.`,
  );
  return deviceId;
}

const signInWithPassword = defineRouteHandler(passwordSignInRoute, async (context, { body, request }) => {
  await context.rateLimiter.consume(SIGN_INS_PER_IP, getClientAddress(request));
  return context.rateLimiter.limitFailures(PASSWORD_FAILURES_PER_EMAIL, body.email, async () => {
    const user = await findUserByEmail(context.db, body.email);
    const isValid = await verifyLoginSecret(user, body.loginSecret);
    if (!user || !isValid) throw new FieldError('password', 'That email and password don’t match.');
    return issueGrant(context, user, await recordSignIn(context, user, body.deviceName));
  });
});

const signInWithCode = defineRouteHandler(codeSignInRoute, async (context, { body, request }) => {
  await context.rateLimiter.consume(SIGN_INS_PER_IP, getClientAddress(request));
  const user = (await redeemEmailCode(context, 'sign-in', body)) && (await findUserByEmail(context.db, body.email));
  if (!user) throw new FieldError('code', INVALID_CODE_MESSAGE);
  return issueLockedGrant(context, user, await recordSignIn(context, user, body.deviceName));
});

export const signInRoutes = [requestEmailCode, signUp, signInWithPassword, signInWithCode];
