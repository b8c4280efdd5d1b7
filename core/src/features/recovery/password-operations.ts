import { buildPasswordCredentials, deriveLoginSecret } from '../../client/account-keys';
import { acceptGrant } from '../../client/grants';
import type { Session } from '../../client/session';
import { requireAccount, requireAccountKey } from '../../client/session-guards';
import { deriveKeyVerifier } from '../../keys/keyring';
import { deriveRecoveryKeys } from '../../keys/password-keys';
import { formatCode, generateCode } from '../../keys/typed-code';
import { requestEmailCodeRoute } from '../accounts/routes';
import {
  changePasswordFormSchema,
  RECOVERY_CODE_LENGTH,
  recoveryCodeFormSchema,
  resetPasswordFormSchema,
  type ChangePasswordForm,
  type CodeAndPasswordForm,
} from './forms';
import { lookUpRecoveryCodeRoute, setPasswordRoute, setRecoveryCodeRoute, type PasswordProof } from './routes';

// The ways of recovery that keep the account key, and so everything sealed with it.

async function setPassword(
  session: Session,
  password: string,
  accountKey: string,
  proof: PasswordProof,
): Promise<void> {
  const credentials = await buildPasswordCredentials(session, { ...requireAccount(session), password }, accountKey);
  await acceptGrant(session, await session.api.call(setPasswordRoute, { body: { ...credentials, proof } }), accountKey);
}

export async function changePassword(session: Session, form: ChangePasswordForm): Promise<void> {
  const { currentPassword, password } = changePasswordFormSchema.parse(form);
  const accountKey = requireAccountKey(session);
  const currentLoginSecret = await deriveLoginSecret(session, currentPassword);
  await setPassword(session, password, accountKey, { type: 'password', currentLoginSecret });
}

export async function requestPasswordResetCode(session: Session): Promise<void> {
  const { email } = requireAccount(session);
  await session.api.call(requestEmailCodeRoute, { body: { email, purpose: 'new-password' } });
}

/** Sets a new password from a signed-in device. `form.code` comes from `requestPasswordResetCode`. */
export async function resetPassword(session: Session, form: CodeAndPasswordForm): Promise<void> {
  const { code, password } = resetPasswordFormSchema.parse(form);
  const accountKey = requireAccountKey(session);
  await setPassword(session, password, accountKey, { type: 'email-code', code });
}

/** Returns a new code, formatted for display. It is stored nowhere, and any earlier code stops working. */
export async function createRecoveryCode(session: Session): Promise<string> {
  const { crypto } = session.platform;
  const accountKey = requireAccountKey(session);
  const code = generateCode(crypto, RECOVERY_CODE_LENGTH);
  const { recoverySecret, wrapAccountKey } = await deriveRecoveryKeys(crypto, requireAccount(session).email, code);
  const keyVerifier = await deriveKeyVerifier(crypto, accountKey);
  const body = { keyVerifier, recoverySecret, recoveryWrap: await wrapAccountKey(accountKey) };
  await session.api.call(setRecoveryCodeRoute, { body });
  return formatCode(code);
}

/** Unlocks this device and sets a new password. The code stays valid. */
export async function unlockWithRecoveryCode(session: Session, form: CodeAndPasswordForm): Promise<void> {
  const { code, password } = recoveryCodeFormSchema.parse(form);
  const { email } = requireAccount(session);
  const { recoverySecret, unwrapAccountKey } = await deriveRecoveryKeys(session.platform.crypto, email, code);
  const { recoveryWrap } = await session.api.call(lookUpRecoveryCodeRoute, { body: { recoverySecret } });
  await setPassword(session, password, await unwrapAccountKey(recoveryWrap), { type: 'recovery-code', recoverySecret });
}
