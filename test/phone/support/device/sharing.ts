import type { Sharing } from '@/device/device';

export function createTestSharing() {
  return {
    canShareText: () => true,
    shareText: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
  } satisfies Sharing;
}
