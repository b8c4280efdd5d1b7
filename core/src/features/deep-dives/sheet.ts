import { sortBy } from 'es-toolkit/array/sortBy';
import type { SyncClient } from '../../sync/sync-client-types';
import { changeCoach } from './commands';
import { saveNote } from './sheet-commands';
import { noteRevisions, type NoteRevision, type ReadableDeepDive, type SheetSection } from './tables';

export interface NoteTarget {
  section: SheetSection;
  /** The revision that the member started from. Omitted for a new note. */
  base?: NoteRevision;
}

/** Returns the sheet's reader other than `memberId`, if it has one. */
export function getSheetPeerId(
  { presenterId, coachId }: Pick<ReadableDeepDive, 'presenterId' | 'coachId'>,
  memberId: string,
): string | null {
  return memberId === presenterId ? coachId : presenterId;
}

/** Concurrent revisions of one note are adjacent, and every device gets the same order. */
export function sortRevisions(revisions: readonly NoteRevision[]): NoteRevision[] {
  return sortBy(revisions, ['position', 'noteId', 'sequence']);
}

export async function writeNote(
  sync: SyncClient,
  deepDive: Pick<ReadableDeepDive, 'id' | 'presenterId' | 'coachId'>,
  { section, base }: NoteTarget,
  text: string,
): Promise<void> {
  if (text === base?.text) return;
  const revisions = await sync.listRows(noteRevisions, { deepDiveId: deepDive.id, section });
  const nextPosition = Math.max(-1, ...revisions.map(({ position }) => position)) + 1;
  await sync.execute(saveNote, {
    id: sync.generateId(),
    deepDiveId: deepDive.id,
    noteId: base?.noteId ?? sync.generateId(),
    section,
    position: base?.position ?? nextPosition,
    text,
    peerId: getSheetPeerId(deepDive, sync.memberId),
    replacedId: base?.id ?? null,
  });
}

/** Makes `coachId` the coach, and seals every note that this device can read for the new pair. */
export async function shareSheetWithCoach(sync: SyncClient, deepDiveId: string, coachId: string | null): Promise<void> {
  const rows = await sync.listRows(noteRevisions, { deepDiveId });
  const revisions = rows.map(({ id, text }) => ({ id, text, peerId: coachId }));
  await sync.execute(changeCoach, { id: deepDiveId, coachId, revisions });
}
