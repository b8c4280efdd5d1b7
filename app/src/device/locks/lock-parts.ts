import type { Account } from '@forum/core/features/accounts/routes';
import type { LockPlatform } from '@forum/core/features/locks/lock-platform';
import type { Platform } from '@forum/core/platform';
import type { StoreApi } from 'zustand';

/**
 * How the device can verify its user. A phone has a `'screen-lock'` (biometrics, then its passcode) or reports
 * `'passcode-not-set'`. A browser can hold a `'passkey'` or is `'password-only'`.
 */
export type UnlockSupport = 'screen-lock' | 'passcode-not-set' | 'passkey' | 'password-only';

export type VerificationResult = 'verified' | 'cancelled' | 'failed';

export interface VerificationRequest {
  /** Shown in a phone's prompt. */
  promptMessage: string;
  /** What `createPasskey` returned. Only a browser needs it. */
  passkeyId: string | null;
  /** Closes a browser's prompt. */
  signal: AbortSignal;
}

export interface Unlock {
  getSupport: () => Promise<UnlockSupport>;
  /** Shows the system's prompt. */
  verifyUser: (request: VerificationRequest) => Promise<VerificationResult>;
  /** Requires the support `'passkey'`. Resolves to the passkey's id, or `null` if the member cancels. */
  createPasskey: (account: Account) => Promise<string | null>;
}

/** A browser offers a page neither protection, so there these do nothing. */
export interface ScreenPrivacy {
  /** Lasts until the process ends. On Android it also blocks screen capture, as one window flag controls both. */
  hideFromAppSwitcher: () => Promise<void>;
  /** Blocks screenshots and recording until `allowCapture` is called for every `key`. */
  blockCapture: (key: string) => Promise<void>;
  allowCapture: (key: string) => Promise<void>;
}

export interface Persistence
  extends Pick<Platform, 'keyStore' | 'storage' | 'tabs'>, Pick<LockPlatform, 'reloadStore'> {
  /** While true, the other parts use only this tab's memory. Set it only while signed out. `null` on a phone. */
  sharedComputerMode: StoreApi<boolean> | null;
}
