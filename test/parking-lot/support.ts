import { addParkingItem, updateParkingItem } from '@forum/core/features/parking-lot/commands';
import type { TestMember } from '../support/forum';

/** Adds an item, sets `details` on it, and waits for the server. */
export async function parkItem({ sync }: TestMember, text: string, details = {}) {
  const item = { id: sync.generateId(), text, isUrgent: false, isImportant: false };
  await sync.execute(addParkingItem, item);
  await sync.execute(updateParkingItem, { id: item.id, ...details });
  await sync.waitUntilSynced();
  return item;
}
