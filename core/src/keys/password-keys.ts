import type { CryptoProvider } from '../platform';
import { deriveSubkey, stretchSecret } from './derivation';
import { encodedKeySchema } from './encoding';
import { deriveSealingKey } from './sealing-key';

const WRAP_BINDING = ['account-key'];

export interface PasswordKeys {
  /** Sent to the server in place of the password. It does not reveal the wrapping key. */
  loginSecret: string;
  wrapAccountKey: (accountKey: string) => Promise<string>;
  /** Rejects if `passwordWrap` was made with another password. */
  unwrapAccountKey: (passwordWrap: string) => Promise<string>;
}

/** The salt is the normalized `email`, so signing in needs no request that could reveal whether an account exists. */
export async function derivePasswordKeys(
  crypto: CryptoProvider,
  email: string,
  password: string,
): Promise<PasswordKeys> {
  const secret = await stretchSecret(crypto, password, `password/${email}`);
  const wrappingKey = await deriveSealingKey(crypto, secret, 'password-wrap', 'w');
  return {
    loginSecret: await deriveSubkey(crypto, secret, 'login-secret'),
    wrapAccountKey: (accountKey) => wrappingKey.seal(WRAP_BINDING, accountKey),
    unwrapAccountKey: async (passwordWrap) =>
      encodedKeySchema.parse(await wrappingKey.open(WRAP_BINDING, passwordWrap)),
  };
}
