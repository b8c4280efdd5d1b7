import { formatCode, generateCode, getCodePattern, normalizeCode } from '../../keys/typed-code';
import type { CryptoProvider } from '../../platform';
import * as z from '../../zod';

const CODE_LENGTH = 8;

/** The one message for a malformed, unknown, expired, revoked or used code. */
export const INVALID_CODE_MESSAGE = 'Code not valid';

/** A pasted invite link gives the code in its fragment. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => normalizeCode(text.slice(text.lastIndexOf('#') + 1)))
  .regex(getCodePattern(CODE_LENGTH), INVALID_CODE_MESSAGE);

export function generateInviteCode(crypto: Pick<CryptoProvider, 'getRandomBytes'>): string {
  return generateCode(crypto, CODE_LENGTH);
}

/** Returns `ABCD-EFGH`. */
export const formatInviteCode = formatCode;

export const INVITE_LINK_PATH = '/join';

/** The code goes in the fragment, which a browser never sends to the server. */
export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}${INVITE_LINK_PATH}#${code}`;
}
