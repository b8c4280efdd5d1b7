import { saveMinutes } from '@forum/core/features/meetings/minutes/commands';
import { findUnsavedText, type MinutesRevision } from '@forum/core/features/meetings/minutes/unsaved-text';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useMinutes } from './use-minutes';
import { useRejectedRevisions } from './use-rejected-revisions';

interface UnsavedText {
  text: string;
  /** The saves that the server refused and the member has not dismissed. */
  refusedSaves: readonly { commandId: string; reason: string }[];
  clearUnsavedText: () => Promise<void>;
}

export function useUnsavedText(meetingId: string): UnsavedText {
  const sync = useSync();
  const minutes = useMinutes(meetingId);
  const [storedRevisions, setStoredRevisions] = useRejectedRevisions(meetingId);
  const refusedSaves = useSyncStatus((status) => status.refusedCommands)
    .filter(({ name }) => name === saveMinutes.name)
    .map(({ id, args, reason }) => ({ commandId: id, reason, revision: args as MinutesRevision }))
    .filter(({ revision }) => revision.meetingId === meetingId);
  const refusedRevisions = refusedSaves.map(({ revision }) => revision);
  const revisions = unionBy(storedRevisions, refusedRevisions, ({ revisionId }) => revisionId);

  // Refused revisions are copied, so that dismissing the app-wide "Not allowed" notice does not withdraw the offer.
  useEffect(() => {
    if (revisions.length > storedRevisions.length) setStoredRevisions(revisions);
  }, [revisions, storedRevisions, setStoredRevisions]);

  return {
    text: findUnsavedText(revisions, minutes?.body ?? ''),
    refusedSaves,
    async clearUnsavedText() {
      for (const { commandId } of refusedSaves) await sync.dismissRefusedCommand(commandId);
      setStoredRevisions([]);
    },
  };
}
