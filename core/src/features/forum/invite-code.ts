import { z } from 'zod';
import type { CryptoProvider } from '../../platform';

/** Without 0, 1, I and O. Its 32 characters divide 256, so a random byte selects one without bias. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

/** The one message for a malformed, unknown, expired, revoked or used code. */
export const INVALID_CODE_MESSAGE = 'Code not valid';

/** Ignores case, spaces and dashes. A pasted invite link gives the code in its fragment. */
function normalizeInviteCode(text: string): string {
  const code = text.slice(text.lastIndexOf('#') + 1);
  return code.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export function generateInviteCode(crypto: Pick<CryptoProvider, 'getRandomBytes'>): string {
  return Array.from(crypto.getRandomBytes(CODE_LENGTH), (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Returns `ABCD-EFGH`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** The code goes in the fragment, which a browser never sends to the server. */
export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join#${code}`;
}
