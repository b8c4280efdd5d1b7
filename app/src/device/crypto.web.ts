import type { Argon2Parameters, Bytes, CryptoProvider } from '@forum/core/platform';

async function deriveArgon2id({ memoryKiB, outputLength, ...parameters }: Argon2Parameters): Promise<Bytes> {
  const { argon2id } = await import('hash-wasm');
  const hash = await argon2id({ ...parameters, memorySize: memoryKiB, hashLength: outputLength, outputType: 'binary' });
  return new Uint8Array(hash);
}

export const cryptoProvider: CryptoProvider = {
  subtle: crypto.subtle,
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  deriveArgon2id,
};
