import type { CommandContext } from '../../sync/command';
import { isModerator } from '../../sync/guards';
import type { ReadableDeepDive } from './tables';

export function canOpenSheet(
  { presenterId, coachId }: Pick<ReadableDeepDive, 'presenterId' | 'coachId'>,
  memberId: string,
): boolean {
  return memberId === presenterId || memberId === coachId;
}

/** Whether the viewer may ask to delete the deep dive. The server also checks for a sheet, which they may not see. */
export function canDeleteDeepDive(
  viewer: Pick<CommandContext, 'actor' | 'forum'>,
  deepDive: ReadableDeepDive,
): boolean {
  return [deepDive.presenterId, deepDive.plannerId].includes(viewer.actor.id) || isModerator(viewer);
}
