import type { CryptoProvider } from '@forum/core/platform';
import { lowCostCrypto, nodeCrypto } from './node-platform';

/**
 * Runs `setUp` with a crypto provider that derives passwords at full cost, so that the real app can sign in, and
 * invites at minimum cost. Once `setUp` resolves, the provider derives invites at full cost too.
 */
export async function runWithLowCostInvites<Result>(
  setUp: (crypto: CryptoProvider) => Promise<Result>,
): Promise<Result> {
  let inviteCrypto = lowCostCrypto;
  const result = await setUp({
    ...nodeCrypto,
    deriveArgon2id(parameters) {
      const isInvite = new TextDecoder().decode(parameters.salt).endsWith('/invite');
      return (isInvite ? inviteCrypto : nodeCrypto).deriveArgon2id(parameters);
    },
  });
  inviteCrypto = nodeCrypto;
  return result;
}
