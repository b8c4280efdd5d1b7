import {
  confirmedSignUpFormSchema,
  signUpFormSchema,
  type ConfirmedSignUpForm,
  type SignUpForm,
} from '../features/accounts/forms';
import { requestEmailCodeRoute, signUpRoute } from '../features/accounts/routes';
import { generateKeyring } from '../keys/keyring';
import { buildAccountKeys, refuseGuessablePassword } from './account-keys';
import { acceptGrant, callSignInRoute } from './grants';
import type { Session } from './session';

export async function requestSignUpCode(session: Session, form: SignUpForm): Promise<void> {
  const values = signUpFormSchema.parse(form);
  await refuseGuessablePassword(values);
  await callSignInRoute(session, requestEmailCodeRoute, { body: { email: values.email, purpose: 'sign-up' } });
}

export async function signUp(session: Session, form: ConfirmedSignUpForm): Promise<void> {
  const { email, code, displayName, password } = confirmedSignUpFormSchema.parse(form);
  const keyring = await generateKeyring(session.platform.crypto);
  const keys = await buildAccountKeys(session, { email, displayName, password }, keyring);
  const body = { email, code, displayName, deviceName: session.platform.name, ...keys };
  await acceptGrant(session, await callSignInRoute(session, signUpRoute, { body }), keyring.current.accountKey);
}
