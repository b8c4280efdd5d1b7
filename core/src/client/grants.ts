import { TOKEN_LIFETIME_MS, type Grant, type LockedGrant } from '../features/accounts/routes';
import { SignInUnavailableError } from '../http/errors';
import type { Route, RouteInput, RouteResponse } from '../http/route';
import { openKeyring } from '../keys/keyring';
import { ConnectionRequiredError } from '../sync/errors';
import type { Session } from './session';
import type { SessionRecord } from './session-record';

/** Like `api.call`, but an unreachable server is reported as `SignInUnavailableError`. */
export async function callSignInRoute<R extends Route>(
  session: Session,
  route: R,
  input: RouteInput<R>,
): Promise<RouteResponse<R>> {
  try {
    return await session.api.call(route, input);
  } catch (error) {
    throw error instanceof ConnectionRequiredError ? new SignInUnavailableError({ cause: error }) : error;
  }
}

/** Rejects unless `accountKey` opens the grant's keyring, so that a stored record can always be restored. */
export async function buildSessionRecord(
  { platform }: Session,
  grant: Grant,
  accountKey: string,
): Promise<SessionRecord> {
  const { passwordWrap, sealedKeyring, ...details } = grant;
  await openKeyring(platform.crypto, accountKey, sealedKeyring);
  const tokenExpiresAt = platform.clock.now() + TOKEN_LIFETIME_MS;
  return { ...details, accountKey, tokenExpiresAt, sealedKeys: { passwordWrap, sealedKeyring } };
}

export async function acceptGrant(session: Session, grant: Grant, accountKey: string): Promise<void> {
  const record = await buildSessionRecord(session, grant, accountKey);
  session.grantCount.setState((count) => count + 1);
  await session.updateRecord(() => record);
}

/** Keeps the account key and the membership, and so the outbox, that the same user left on this device. */
export function acceptLockedGrant(session: Session, grant: LockedGrant): Promise<void> {
  return session.updateRecord((stored) => {
    const retained = stored?.account.id === grant.account.id ? stored : null;
    return {
      ...grant,
      tokenExpiresAt: session.platform.clock.now() + TOKEN_LIFETIME_MS,
      sealedKeys: null,
      accountKey: retained?.accountKey ?? null,
      membership: retained?.membership ?? null,
    };
  });
}
