import type { CryptoProvider } from '../platform';

// The text form of secrets that people read out and type: invite, vouch and recovery codes.

/** Without 0, 1, I and O. Its 32 characters divide 256, so a random byte selects one without bias. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function generateCode(crypto: Pick<CryptoProvider, 'getRandomBytes'>, length: number): string {
  return Array.from(crypto.getRandomBytes(length), (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Ignores case, spaces and dashes. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

/** Matches a normalized code. */
export function getCodePattern(length: number): RegExp {
  return new RegExp(`^[${ALPHABET}]{${length}}$`);
}

/** Returns groups of four characters: `ABCD-EFGH`. */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
