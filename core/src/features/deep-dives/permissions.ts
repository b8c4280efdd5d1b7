import { isModerator, type Viewer } from '../../sync/guards';
import type { ReadableDeepDive } from './tables';

export function canOpenSheet(
  { presenterId, coachId }: Pick<ReadableDeepDive, 'presenterId' | 'coachId'>,
  memberId: string,
): boolean {
  return memberId === presenterId || memberId === coachId;
}

/** Whether the viewer may ask to delete the deep dive. The server also checks for a sheet, which they may not see. */
export function canDeleteDeepDive(viewer: Viewer, deepDive: ReadableDeepDive): boolean {
  return [deepDive.presenterId, deepDive.plannerId].includes(viewer.actor.id) || isModerator(viewer);
}
