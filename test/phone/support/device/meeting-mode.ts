import type { Device } from '@/device/device';

export function createTestMeetingModeParts() {
  let lockCount = 0;
  const wakeLock = {
    isHeld: () => lockCount > 0,
    keepScreenAwake() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
  return { timerSignal: { playSignal: jest.fn() }, wakeLock } satisfies Partial<Device>;
}
