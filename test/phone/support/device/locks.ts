import type { ScreenPrivacy, Unlock } from '@/device/locks/lock-parts';
import { createTestLifecycle } from '../../../support/lifecycle';

/**
 * A phone with a screen lock whose owner approves every prompt. To cancel, call
 * `unlock.verifyUser.mockResolvedValue('cancelled')`.
 */
export function createTestLockParts() {
  return {
    lifecycle: createTestLifecycle(),
    reloadStore: { loadValue: () => null, saveValue: () => undefined },
    sharedComputerMode: null,
    screenPrivacy: {
      hideFromAppSwitcher: jest.fn(async () => undefined),
      blockCapture: jest.fn(async () => undefined),
      allowCapture: jest.fn(async () => undefined),
    } satisfies ScreenPrivacy,
    unlock: {
      getSupport: jest.fn(async () => 'screen-lock'),
      verifyUser: jest.fn(async () => 'verified'),
      createPasskey: jest.fn(),
    } satisfies Unlock,
  };
}
