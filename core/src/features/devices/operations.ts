import { buildAccountKeys, deriveLoginSecret } from '../../client/account-keys';
import { logUnexpectedError } from '../../client/background-errors';
import { acceptGrant } from '../../client/grants';
import { fetchLatestKeyring, renewSession } from '../../client/renewal';
import type { Session } from '../../client/session';
import { requireAccount } from '../../client/session-guards';
import { generateKeyring, mergeKeyrings } from '../../keys/keyring';
import { changePasswordFormSchema, type ChangePasswordForm } from '../recovery/forms';
import { replaceKeysRoute } from './routes';

/**
 * Makes the keys on a stolen device useless for anything written from now on. The new keyring contains the old one, so
 * private data carries over. The password changes too, because that device may have saved it.
 */
export async function replaceKeys(session: Session, form: ChangePasswordForm): Promise<void> {
  const { currentPassword, password } = changePasswordFormSchema.parse(form);
  const previous = await fetchLatestKeyring(session);
  const keyring = mergeKeyrings(await generateKeyring(session.platform.crypto), previous.keyring);
  const body = {
    currentLoginSecret: await deriveLoginSecret(session, currentPassword),
    previousSealedKeyring: previous.sealedKeyring,
    keys: await buildAccountKeys(session, { ...requireAccount(session), password }, keyring),
    rotation: (await session.getForumConnection()?.sealer.buildKeyReplacement(keyring)) ?? null,
  };
  try {
    await acceptGrant(session, await session.api.call(replaceKeysRoute, { body }), keyring.current.accountKey);
  } catch (error) {
    // If only the response was lost, renewing finds this device's key outdated and asks for the new password.
    await renewSession(session).catch(logUnexpectedError(session, 'Failed to renew the session'));
    throw error;
  }
}
