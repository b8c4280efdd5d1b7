import { isEqual } from 'es-toolkit/predicate/isEqual';
import { renewSessionRoute } from '../features/accounts/routes';
import { isCurrentAccountKey } from '../keys/keyring';
import type { Unsubscribe } from '../platform';
import { logUnexpectedError } from './background-errors';
import { buildSessionRecord } from './grants';
import type { Session } from './session';
import { requireKeyring, type StoredKeyring } from './session-guards';
import { sendPendingRevocation } from './sign-out';

const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

/** Loads the stored sign-in. It makes no request, so this device's clock decides whether the token has expired. */
export function restoreSession(session: Session): Promise<void> {
  const now = session.platform.clock.now();
  return session.updateRecord((stored) =>
    stored?.token && stored.tokenExpiresAt <= now ? { ...stored, token: null } : stored,
  );
}

/** Renews the token, and adopts changes to the account or membership that were made on other devices. */
export async function renewSession(session: Session): Promise<void> {
  const record = session.getRecord();
  if (!record?.token || !record.accountKey || !record.sealedKeys) return;
  const grant = await session.api.call(renewSessionRoute, {});
  // The key is outdated if this device replaced it and lost the response. The password then unlocks the new one.
  const renewed = (await isCurrentAccountKey(session.platform.crypto, record.accountKey, grant.sealedKeyring))
    ? await buildSessionRecord(session, grant, record.accountKey)
    : { ...record, sealedKeys: null };
  // If the record changed during the request, the response may predate that change.
  await session.updateRecord((stored) => (isEqual(stored, record) ? renewed : stored));
}

/** Returns the keyring as the server holds it now. Another device may have added retired identities to it. */
export async function fetchLatestKeyring(session: Session): Promise<StoredKeyring> {
  await renewSession(session);
  return requireKeyring(session);
}

/** Renews now, every hour, and whenever the device comes online. A pending revocation is retried each time. */
export function startSessionRenewal(session: Session): Unsubscribe {
  function renewInBackground(): void {
    renewSession(session).catch(logUnexpectedError(session, 'Failed to renew the session'));
    sendPendingRevocation(session).catch(logUnexpectedError(session, 'Failed to send a pending revocation'));
  }
  renewInBackground();
  const timer = setInterval(renewInBackground, RENEWAL_INTERVAL_MS);
  const unsubscribe = session.platform.network.subscribeToConnectivity((isOnline) => {
    if (isOnline) renewInBackground();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
