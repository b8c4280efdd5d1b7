import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Unlock } from './lock-parts';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

const ANDROID_11_API_LEVEL = 30;

/** A photo can pass a weak face check. Before Android 11, the prompt throws for strong biometrics with a passcode. */
function getBiometricsLevel(): 'weak' | 'strong' {
  return Platform.OS === 'android' && Platform.Version < ANDROID_11_API_LEVEL ? 'weak' : 'strong';
}

export const unlock: Unlock = {
  // `isEnrolledAsync` would leave out a phone that has a passcode and no biometrics.
  getSupport: async () => ((await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'passcode-not-set' : 'screen-lock'),
  async verifyUser({ promptMessage }) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      biometricsSecurityLevel: getBiometricsLevel(),
    });
    if (result.success) return 'verified';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
  createPasskey: () => Promise.reject(new Error('createPasskey is not supported on a phone')),
};
