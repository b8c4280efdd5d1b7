import { signOutRoute } from '../features/accounts/routes';
import type { RouteInput } from '../http/route';
import { ConnectionRequiredError } from '../sync/errors';
import { logUnexpectedError } from './background-errors';
import type { Session } from './session';

const REVOCATION_TIMEOUT_MS = 5000;
/** The only value that outlasts a sign-out. It names no account and grants no access. */
const PENDING_REVOCATION_NAME = 'pending-revocation';

type Revocation = RouteInput<typeof signOutRoute>['body'];

/** Resolves to `false` if the server was unreachable. */
async function sendRevocation(session: Session, body: Revocation): Promise<boolean> {
  try {
    await session.api.call(signOutRoute, { body }, { timeoutMs: REVOCATION_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof ConnectionRequiredError) return false;
    logUnexpectedError(session, 'Failed to revoke the token')(error);
  }
  return true;
}

/** Wipes the device without waiting for the server, which revokes the token once it is reachable. */
export async function signOut(session: Session): Promise<void> {
  const record = session.getRecord();
  const revocation = record && { deviceId: record.deviceId, signOutSecret: record.signOutSecret };
  const [isDelivered] = await Promise.all([
    revocation ? sendRevocation(session, revocation) : true,
    session.updateRecord(() => null),
  ]);
  if (!isDelivered) await session.platform.keyStore.setSecret(PENDING_REVOCATION_NAME, JSON.stringify(revocation));
}

/** Completes a sign-out that was made offline. */
export async function sendPendingRevocation(session: Session): Promise<void> {
  const { keyStore } = session.platform;
  const storedRevocation = await keyStore.getSecret(PENDING_REVOCATION_NAME);
  if (storedRevocation === null) return;
  const isDelivered = await sendRevocation(session, JSON.parse(storedRevocation) as Revocation);
  if (isDelivered) await keyStore.deleteSecret(PENDING_REVOCATION_NAME);
}
