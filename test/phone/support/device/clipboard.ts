import type { Clipboard } from '@/device/device';

export function createTestClipboard() {
  return { copyText: jest.fn(async () => undefined) } satisfies Clipboard;
}
