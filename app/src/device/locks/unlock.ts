import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { Unlock } from './lock-parts';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const unlock: Unlock = {
  // `isEnrolledAsync` would leave out a phone that has a passcode and no biometrics.
  getSupport: async () => ((await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'passcode-not-set' : 'screen-lock'),
  async verifyUser({ promptMessage }) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'verified';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
  createPasskey: () => Promise.reject(new Error('createPasskey is not supported on a phone')),
};
