import { hex } from '@scure/base';
import { expect, it, vi } from 'vitest';
import { lowCostCrypto, nodeCrypto } from '../../../dev/node-platform';
import { stretchSecret } from './derivation';
import { encodeUtf8 } from './encoding';
import { createCipher, deriveArgon2id, deriveHkdf, deriveX25519, deriveX25519PublicKey } from './primitives';

const NO_BYTES = new Uint8Array();
const decodeHex = (text: string) => new Uint8Array(hex.decode(text));
const RFC_7748_PRIVATE_KEY = decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');

it('derives HKDF-SHA-256 as in RFC 5869, test case 3', async () => {
  const key = await deriveHkdf(nodeCrypto, new Uint8Array(22).fill(0x0b), NO_BYTES);

  expect(hex.encode(key)).toBe('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d');
});

it('derives an X25519 public key as in RFC 7748, section 6.1', async () => {
  const publicKey = await deriveX25519PublicKey(nodeCrypto, RFC_7748_PRIVATE_KEY);

  expect(hex.encode(publicKey)).toBe('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a');
});

it('derives an X25519 shared secret as in RFC 7748, section 6.1', async () => {
  const peerKey = decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');

  const secret = await deriveX25519(nodeCrypto, RFC_7748_PRIVATE_KEY, peerKey);

  expect(hex.encode(secret)).toBe('4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742');
});

it('decrypts AES-256-GCM as in the GCM specification, test case 14', async () => {
  const cipher = await createCipher(nodeCrypto, new Uint8Array(32));
  const payload = decodeHex(`${'00'.repeat(12)}cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919`);

  expect(await cipher.decrypt(payload, NO_BYTES)).toEqual(new Uint8Array(16));
});

it('encrypts equal plaintexts to different payloads', async () => {
  const cipher = await createCipher(nodeCrypto, new Uint8Array(32));

  expect(await cipher.encrypt(NO_BYTES, NO_BYTES)).not.toEqual(await cipher.encrypt(NO_BYTES, NO_BYTES));
});

it("derives Argon2id as in the reference implementation's tests", async () => {
  const cost = { memoryKiB: 65_536, iterations: 2, parallelism: 1, outputLength: 32 };

  const key = await nodeCrypto.deriveArgon2id({
    password: encodeUtf8('password'),
    salt: encodeUtf8('somesalt'),
    ...cost,
  });

  expect(hex.encode(key)).toBe('09316115d5cf24ed5a15a31a3ba326e5cf32edc24702987c02b6566f61913cf7');
});

it('runs Argon2id with 64 MiB and three passes', async () => {
  const crypto = { ...nodeCrypto, deriveArgon2id: vi.fn(lowCostCrypto.deriveArgon2id) };

  await deriveArgon2id(crypto, encodeUtf8('password'), encodeUtf8('somesalt'));

  expect(crypto.deriveArgon2id.mock.calls).toMatchObject([[{ memoryKiB: 65_536, iterations: 3 }]]);
});

it('derives one key from the composed and decomposed forms of an accent', async () => {
  const composedKey = await stretchSecret(lowCostCrypto, 'caf\u00e9', 'test');

  expect(await stretchSecret(lowCostCrypto, 'cafe\u0301', 'test')).toBe(composedKey);
});
