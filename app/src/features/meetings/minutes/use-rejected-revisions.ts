import type { MinutesRevision } from '@forum/core/features/meetings/minutes/unsaved-text';
import { useDeviceValue } from '@/data/use-device-value';

type Revisions = readonly MinutesRevision[];

const NO_REVISIONS: Revisions = [];

/** Autosaves that never reached the outbox. The engine itself keeps the ones that the server refuses. */
export function useRejectedRevisions(meetingId: string): [Revisions, (revisions: Revisions) => void] {
  return useDeviceValue(`meetings/rejected-minutes/${meetingId}`, NO_REVISIONS);
}
