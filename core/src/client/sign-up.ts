import {
  confirmedSignUpFormSchema,
  signUpFormSchema,
  type ConfirmedSignUpForm,
  type SignUpForm,
} from '../features/accounts/forms';
import { requestEmailCodeRoute, signUpRoute } from '../features/accounts/routes';
import { FieldError, SignInUnavailableError } from '../http/errors';
import { deriveKeyVerifier, generateKeyring, sealKeyring } from '../keys/keyring';
import { derivePasswordKeys } from '../keys/password-keys';
import { acceptGrant, callSignInRoute } from './grants';
import type { Session } from './session';

async function refuseGuessablePassword({ password, email, displayName }: SignUpForm): Promise<void> {
  // In a browser this import is a download.
  const { isGuessablePassword } = await import('../features/accounts/password-strength').catch((cause: unknown) => {
    throw new SignInUnavailableError({ cause });
  });
  if (isGuessablePassword(password, [email, displayName])) {
    throw new FieldError('password', 'This password is too easy to guess. Try four unrelated words.');
  }
}

export async function requestSignUpCode(session: Session, form: SignUpForm): Promise<void> {
  const values = signUpFormSchema.parse(form);
  await refuseGuessablePassword(values);
  await callSignInRoute(session, requestEmailCodeRoute, { body: { email: values.email, purpose: 'sign-up' } });
}

export async function signUp(session: Session, form: ConfirmedSignUpForm): Promise<void> {
  const { crypto } = session.platform;
  const { email, code, displayName, password } = confirmedSignUpFormSchema.parse(form);
  await refuseGuessablePassword({ email, displayName, password });
  const passwordKeys = await derivePasswordKeys(crypto, email, password);
  const keyring = await generateKeyring(crypto);
  const { accountKey } = keyring.current;
  const body = {
    email,
    code,
    displayName,
    loginSecret: passwordKeys.loginSecret,
    keyVerifier: await deriveKeyVerifier(crypto, accountKey),
    passwordWrap: await passwordKeys.wrapAccountKey(accountKey),
    sealedKeyring: await sealKeyring(crypto, keyring),
  };
  await acceptGrant(session, await callSignInRoute(session, signUpRoute, { body }), accountKey);
}
