import { decodeBase64Url } from '@forum/core/keys/encoding';
import { cryptoProvider } from '../crypto';
import type { Unlock } from './lock-parts';

const RANDOM_BYTE_COUNT = 32;
/** COSE identifiers of ES256 and RS256. */
const ALGORITHMS = [-7, -257];
/** In WebAuthn's authenticator data, the flags follow the 32-byte hash of the relying party's id. */
const FLAGS_INDEX = 32;
const USER_VERIFIED_FLAG = 0b100;

/** A browser reports a dismissed prompt, a timeout and a missing passkey alike, as `NotAllowedError`. */
function ignoreCancellation(error: unknown): null {
  if (error instanceof DOMException && ['NotAllowedError', 'AbortError'].includes(error.name)) return null;
  throw error;
}

export const unlock: Unlock = {
  async getSupport() {
    const hasAuthenticator =
      'PublicKeyCredential' in window && (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable());
    return hasAuthenticator ? 'passkey' : 'password-only';
  },

  async verifyUser({ passkeyId, signal }) {
    if (passkeyId === null) return 'failed';
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: cryptoProvider.getRandomBytes(RANDOM_BYTE_COUNT),
      allowCredentials: [{ type: 'public-key', id: decodeBase64Url(passkeyId), transports: ['internal'] }],
      userVerification: 'required',
    };
    const credential = await navigator.credentials.get({ publicKey, signal }).catch(ignoreCancellation);
    if (!credential) return 'cancelled';
    // An authenticator can return an assertion although its verification failed.
    const { authenticatorData } = (credential as PublicKeyCredential).response as AuthenticatorAssertionResponse;
    return new DataView(authenticatorData).getUint8(FLAGS_INDEX) & USER_VERIFIED_FLAG ? 'verified' : 'failed';
  },

  async createPasskey({ email, displayName }) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: cryptoProvider.getRandomBytes(RANDOM_BYTE_COUNT),
      rp: { name: 'Private Forum' },
      // With the account's id here, a synced keychain would overwrite the passkey of the member's other browser.
      user: { id: cryptoProvider.getRandomBytes(RANDOM_BYTE_COUNT), name: email, displayName },
      pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const credential = await navigator.credentials.create({ publicKey }).catch(ignoreCancellation);
    return credential?.id ?? null;
  },
};
