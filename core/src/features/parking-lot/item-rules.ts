import { isSelfOrModerator, type Viewer } from '../../sync/guards';
import { deriveId } from '../../sync/ids';
import { parkingItems, type ParkingItem } from './tables';

/** Whether the item is neither done nor dropped. */
export function isUnresolved({ status }: Pick<ParkingItem, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

/** Whether the viewer may reword or delete the item. Every member may change the rest of it. */
export function canEditText(viewer: Viewer, { authorId }: Pick<ParkingItem, 'authorId'>): boolean {
  return isSelfOrModerator(viewer, authorId);
}

/** The id is derived, so two members who put an item on the same agenda create one agenda item. */
export function getAgendaItemId(itemId: string, meetingId: string): string {
  return deriveId(parkingItems.name, itemId, meetingId);
}
