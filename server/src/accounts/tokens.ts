import { TOKEN_LIFETIME_MS } from '@forum/core/features/accounts/routes';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { ServerServices } from '../server-context';

const ALGORITHM = 'HS256';

export interface TokenSubject {
  userId: string;
  deviceId: string;
}

export function signToken({ secret, clock }: ServerServices, { userId, deviceId }: TokenSubject): Promise<string> {
  return new SignJWT({ device: deviceId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setIssuedAt(new Date(clock.now()))
    .setExpirationTime(new Date(clock.now() + TOKEN_LIFETIME_MS))
    .sign(secret.tokenKey);
}

export function computeSignOutSecret({ secret }: ServerServices, deviceId: string): string {
  return secret.computeHash('sign-out', deviceId);
}

function getSubject(payload: JWTPayload): TokenSubject {
  return { userId: String(payload.sub), deviceId: String(payload.device) };
}

/** Returns `null` unless this server signed `token`. */
export async function verifyToken(
  { secret, clock }: ServerServices,
  token: string,
): Promise<(TokenSubject & { isExpired: boolean }) | null> {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(clock.now()) };
    const { payload } = await jwtVerify(token, secret.tokenKey, options);
    return { ...getSubject(payload), isExpired: false };
  } catch (error) {
    // jose checks the signature before the claims.
    if (error instanceof errors.JWTExpired) return { ...getSubject(error.payload), isExpired: true };
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
