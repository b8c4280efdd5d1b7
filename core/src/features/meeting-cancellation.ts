import type { Change } from '../sync/changes';
import type { CommandContext } from '../sync/command';
import { unlinkMeetingDeepDives } from './deep-dives/release';
import { releaseMeetingRoles } from './meetings/roles/reassignment';
import { unlinkParkingItems } from './parking-lot/release';
import { withdrawMeetingPolls } from './polls/release';

type CancellationHandler = (context: CommandContext, meetingId: string) => Promise<Change[]>;

/** A feature whose rows refer to a meeting adds the handler that releases them. */
const HANDLERS: readonly CancellationHandler[] = [
  releaseMeetingRoles,
  unlinkParkingItems,
  withdrawMeetingPolls,
  unlinkMeetingDeepDives,
];

/** Returns the changes that are committed together with the cancellation of `meetingId`. */
export async function listCancellationChanges(context: CommandContext, meetingId: string): Promise<Change[]> {
  const changesByHandler = await Promise.all(HANDLERS.map((handler) => handler(context, meetingId)));
  return changesByHandler.flat();
}
