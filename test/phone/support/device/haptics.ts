import type { Haptics } from '@/device/device';

export function createTestHaptics() {
  return { playFeedback: jest.fn() } satisfies Haptics;
}
