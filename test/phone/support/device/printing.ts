import type { Printing } from '@/device/device';

export function createTestPrinting() {
  return { printHtml: jest.fn(async () => undefined) } satisfies Printing;
}
