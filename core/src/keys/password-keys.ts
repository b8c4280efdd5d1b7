import type { CryptoProvider } from '../platform';
import { deriveSubkey, stretchSecret, type KeyPurpose } from './derivation';
import { encodedKeySchema } from './encoding';
import { deriveSealingKey } from './sealing-key';

const WRAP_BINDING = ['account-key'];

export interface AccountKeyWrapper {
  wrapAccountKey: (accountKey: string) => Promise<string>;
  /** Rejects if `wrap` was made with another password or recovery code. */
  unwrapAccountKey: (wrap: string) => Promise<string>;
}

export interface PasswordKeys extends AccountKeyWrapper {
  /** Sent to the server in place of the password. It does not reveal the wrapping key. */
  loginSecret: string;
}

interface RecoveryKeys extends AccountKeyWrapper {
  /** Sent to the server in place of the recovery code. It does not reveal the wrapping key. */
  recoverySecret: string;
}

async function deriveWrapper(crypto: CryptoProvider, secret: string, purpose: KeyPurpose): Promise<AccountKeyWrapper> {
  const wrappingKey = await deriveSealingKey(crypto, secret, purpose, 'w');
  return {
    wrapAccountKey: (accountKey) => wrappingKey.seal(WRAP_BINDING, accountKey),
    unwrapAccountKey: async (wrap) => encodedKeySchema.parse(await wrappingKey.open(WRAP_BINDING, wrap)),
  };
}

/** The salt is the normalized `email`, so signing in needs no request that could reveal whether an account exists. */
export async function derivePasswordKeys(
  crypto: CryptoProvider,
  email: string,
  password: string,
): Promise<PasswordKeys> {
  const secret = await stretchSecret(crypto, password, `password/${email}`);
  const loginSecret = await deriveSubkey(crypto, secret, 'login-secret');
  return { loginSecret, ...(await deriveWrapper(crypto, secret, 'password-wrap')) };
}

/** `email` and `code` are normalized. */
export async function deriveRecoveryKeys(crypto: CryptoProvider, email: string, code: string): Promise<RecoveryKeys> {
  const secret = await stretchSecret(crypto, code, `recovery/${email}`);
  const recoverySecret = await deriveSubkey(crypto, secret, 'recovery-secret');
  return { recoverySecret, ...(await deriveWrapper(crypto, secret, 'recovery-wrap')) };
}
