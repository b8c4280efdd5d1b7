import { getDeepDiveId, planDeepDive } from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs } from '@forum/core/features/deep-dives/planning';
import { sortRevisions, writeNote } from '@forum/core/features/deep-dives/sheet';
import { noteRevisions } from '@forum/core/features/deep-dives/tables';
import { createMeeting } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import type { TestMember } from '../support/forum';

/** Parks "Succession" and plans it, by default for a new meeting with `planner` as presenter. Waits for the server. */
export async function createDeepDive(planner: TestMember, overrides: Record<string, string | null> = {}) {
  const { sync } = planner;
  const meetingId = overrides.meetingId ?? (await createMeeting(planner)).id;
  const parkingItemId = overrides.parkingItemId ?? (await parkItem(planner, 'Succession')).id;
  const defaults = {
    topic: 'Succession',
    presenterId: planner.memberId,
    coachId: null,
    confidentiality: 'forum' as const,
  };
  const plan = { ...defaults, ...overrides, parkingItemId };
  const placement = await buildPlacementArgs(sync, plan, meetingId);
  await sync.execute(planDeepDive, { ...plan, ...placement });
  await sync.waitUntilSynced();
  return { ...plan, id: getDeepDiveId(parkingItemId), meetingId, agendaItemId: placement.agendaItem.id };
}

/** Adds a background note, waits for the server, and returns the note's revision. */
export async function addNote({ sync }: TestMember, deepDive, text: string) {
  await sync.waitUntilSynced();
  await writeNote(sync, deepDive, { section: 'background' }, text);
  await sync.waitUntilSynced();
  return (await sync.listRows(noteRevisions)).find((revision) => revision.text === text);
}

export async function listNoteTexts({ sync }: TestMember) {
  await sync.waitUntilSynced();
  return sortRevisions(await sync.listRows(noteRevisions)).map(({ text }) => text);
}
