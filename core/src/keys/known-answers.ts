import { hex } from '@scure/base';
import type { Bytes, CryptoProvider } from '../platform';
import { encodeUtf8 } from './encoding';
import { createCipher, deriveHkdf, deriveX25519, KEY_LENGTH } from './primitives';

interface KnownAnswer {
  name: string;
  expectedHex: string;
  compute: (crypto: CryptoProvider) => Promise<Bytes>;
}

const LABEL = encodeUtf8('known-answer');
const PLAINTEXT = encodeUtf8('forum');
const AES_KEY = new Uint8Array(KEY_LENGTH).fill(1);
const AES_PAYLOAD_HEX = '02020202020202020202020261b9bb3c271ac041323bb74f4b3aa272c12263fc57';

function decodeHex(text: string): Bytes {
  return new Uint8Array(hex.decode(text));
}

const KNOWN_ANSWERS: KnownAnswer[] = [
  {
    name: 'Argon2id',
    expectedHex: '9dfeb910e80bad0311fee20f9c0e2b12c17987b4cac90c2ef54d5b3021c68bfe',
    compute: (crypto) =>
      crypto.deriveArgon2id({
        password: encodeUtf8('password'),
        salt: encodeUtf8('somesalt'),
        memoryKiB: 256,
        iterations: 2,
        parallelism: 1,
        outputLength: KEY_LENGTH,
      }),
  },
  {
    name: 'HKDF-SHA-256',
    expectedHex: '994d84d7042b1aef83daa1d7f4998b6fa2b60e69baee5aa33726a603b29699dd',
    compute: (crypto) => deriveHkdf(crypto, new Uint8Array(22).fill(0x0b), LABEL),
  },
  {
    // RFC 7748, section 6.1.
    name: 'X25519',
    expectedHex: '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    compute: (crypto) =>
      deriveX25519(
        crypto,
        decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a'),
        decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f'),
      ),
  },
  {
    name: 'AES-256-GCM decryption',
    expectedHex: hex.encode(PLAINTEXT),
    compute: async (crypto) => (await createCipher(crypto, AES_KEY)).decrypt(decodeHex(AES_PAYLOAD_HEX), LABEL),
  },
  {
    name: 'AES-256-GCM round trip',
    expectedHex: hex.encode(PLAINTEXT),
    async compute(crypto) {
      const cipher = await createCipher(crypto, AES_KEY);
      return cipher.decrypt(await cipher.encrypt(PLAINTEXT, LABEL), LABEL);
    },
  },
];

/** Rejects unless `crypto` computes a fixed test vector of each primitive correctly. */
export async function verifyKnownAnswers(crypto: CryptoProvider): Promise<void> {
  for (const { name, expectedHex, compute } of KNOWN_ANSWERS) {
    const actualHex = hex.encode(await compute(crypto));
    if (actualHex !== expectedHex) throw new Error(`${name} returned ${actualHex}, expected ${expectedHex}`);
  }
}
