import type { Documents } from '@/device/device';

export function createTestDocuments() {
  return { pickCsvFile: jest.fn(async () => 'cancelled') } satisfies Documents;
}
