import type { Argon2Parameters, Bytes, CryptoProvider } from '@forum/core/platform';
import QuickCrypto from 'react-native-quick-crypto';

function deriveArgon2id(parameters: Argon2Parameters): Promise<Bytes> {
  const { password, salt, memoryKiB, iterations, parallelism, outputLength } = parameters;
  return new Promise((resolve, reject) => {
    QuickCrypto.argon2(
      'argon2id',
      { message: password, nonce: salt, memory: memoryKiB, passes: iterations, parallelism, tagLength: outputLength },
      (error, result) => (error ? reject(error) : resolve(new Uint8Array(result))),
    );
  });
}

export const cryptoProvider: CryptoProvider = {
  // The library implements WebCrypto with its own type declarations. `CryptoGate` verifies the implementation.
  subtle: QuickCrypto.subtle as unknown as SubtleCrypto,
  getRandomBytes: (length) => QuickCrypto.randomFillSync(new Uint8Array(length)),
  deriveArgon2id,
};
