import {
  codeSignInFormSchema,
  emailFormSchema,
  passwordSignInFormSchema,
  type CodeSignInForm,
  type EmailForm,
  type PasswordSignInForm,
} from '../features/accounts/forms';
import { codeSignInRoute, passwordSignInRoute, requestEmailCodeRoute } from '../features/accounts/routes';
import { derivePasswordKeys } from '../keys/password-keys';
import { logUnexpectedError } from './background-errors';
import { acceptGrant, acceptLockedGrant, callSignInRoute } from './grants';
import type { Session } from './session';
import { unlockWithStoredKey } from './unlock';

export async function signInWithPassword(session: Session, form: PasswordSignInForm): Promise<void> {
  const { email, password } = passwordSignInFormSchema.parse(form);
  const { loginSecret, unwrapAccountKey } = await derivePasswordKeys(session.platform.crypto, email, password);
  const body = { email, loginSecret, deviceName: session.platform.name };
  const grant = await callSignInRoute(session, passwordSignInRoute, { body });
  await acceptGrant(session, grant, await unwrapAccountKey(grant.passwordWrap));
}

export async function requestSignInCode(session: Session, form: EmailForm): Promise<void> {
  const { email } = emailFormSchema.parse(form);
  await callSignInRoute(session, requestEmailCodeRoute, { body: { email, purpose: 'sign-in' } });
}

export async function signInWithCode(session: Session, form: CodeSignInForm): Promise<void> {
  const body = { ...codeSignInFormSchema.parse(form), deviceName: session.platform.name };
  const grant = await callSignInRoute(session, codeSignInRoute, { body });
  // The code is spent by now. If the silent unlock fails, the member unlocks with their password instead.
  await unlockWithStoredKey(session, grant).catch(logUnexpectedError(session, 'Failed to unlock with the stored key'));
  if (session.getRecord()?.deviceId !== grant.deviceId) await acceptLockedGrant(session, grant);
}
