import type { SyncClient } from '../../sync/sync-client-types';
import * as z from '../../zod';
import { agendaItems } from '../meetings/agenda/tables';
import { DEEP_DIVE } from '../meetings/templates/core-exercises';
import { getAgendaItemId } from '../parking-lot/item-rules';
import type { placementArgs } from './commands';
import { deepDives, type DeepDive } from './tables';

export const planFormSchema = z
  .object({
    topic: deepDives.columns.topic.schema,
    meetingId: z.string().min(1, 'Choose a meeting.'),
    presenterId: deepDives.columns.presenterId,
    coachId: deepDives.columns.coachId,
    confidentiality: deepDives.columns.confidentiality,
  })
  .refine(({ presenterId, coachId }) => presenterId !== coachId, {
    path: ['coachId'],
    error: 'Choose someone other than the presenter.',
  });

/** Reuses the parking item's own agenda item, else the standard agenda's unassigned deep dive, else adds an item. */
export async function buildPlacementArgs(
  sync: SyncClient,
  { parkingItemId, topic }: Pick<DeepDive, 'parkingItemId' | 'topic'>,
  meetingId: string,
): Promise<z.input<typeof placementArgs>> {
  const items = await sync.listRows(agendaItems, { meetingId });
  const ownItemId = getAgendaItemId(parkingItemId, meetingId);
  const hasOwnItem = items.some(({ id }) => id === ownItemId);
  const unassignedItem = items.find(({ title, presenterId }) => title === DEEP_DIVE.title && presenterId === null);
  const { id, instructions, durationMinutes, isRound } =
    unassignedItem && !hasOwnItem ? unassignedItem : { ...DEEP_DIVE, id: ownItemId };
  const title = `${DEEP_DIVE.title}: ${topic.trim()}`;
  return { meetingId, agendaItem: { id, title, instructions, durationMinutes, isRound } };
}
