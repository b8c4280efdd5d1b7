import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { unlock } from './unlock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', 'passcode-not-set'],
  ['SECRET', 'screen-lock'],
  ['BIOMETRIC_STRONG', 'screen-lock'],
])('security level %s is reported as %s', async (level, expectedSupport) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await unlock.getSupport()).toBe(expectedSupport);
});

test.each([
  [{ success: true }, 'verified'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('the result %j is reported as %s', async (result, expectedResult) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await unlock.verifyUser({ promptMessage: 'Unlock' })).toBe(expectedResult);
});

test.each([
  [29, Platform.select({ android: 'weak', ios: 'strong' })],
  [30, 'strong'],
])('system version %i asks for %s biometrics', async (version, biometricsSecurityLevel) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  authenticateAsync.mockResolvedValue({ success: true });

  await unlock.verifyUser({ promptMessage: 'Unlock' });

  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ biometricsSecurityLevel }));
});
