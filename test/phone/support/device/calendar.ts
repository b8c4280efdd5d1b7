import type { Calendar } from '@/device/device';

/** Grants access. To deny it, call `requestAccess.mockResolvedValue(false)`. */
export function createTestCalendar() {
  return {
    canWriteSilently: jest.fn(async () => true),
    requestAccess: jest.fn(async () => true),
    writeEntries: jest.fn(async (writes) => writes.map(({ entry }) => (entry.isCancelled ? null : entry.uid))),
  } satisfies Calendar;
}
