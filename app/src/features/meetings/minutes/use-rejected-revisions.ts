import type { MinutesRevision } from '@forum/core/features/meetings/minutes/unsaved-text';
import { useDeviceValue } from '@/data/use-device-value';

type Revisions = readonly MinutesRevision[];

const NO_REVISIONS: Revisions = [];

/** Autosaves that did not take effect, kept on this device until the member restores or discards them. */
export function useRejectedRevisions(meetingId: string): [Revisions, (revisions: Revisions) => void] {
  return useDeviceValue(`meetings/rejected-minutes/${meetingId}`, NO_REVISIONS);
}
