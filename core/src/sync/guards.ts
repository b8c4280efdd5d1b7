import type { CommandContext } from './command';
import { refuseUnless } from './errors';
import { members, type Member } from './system-tables';
import { MODERATOR_AUDIENCE_ID, type AnyTable, type Audience, type ReadableRow } from './table';

export interface Viewer {
  actor: { id: string };
  forum: { moderatorId: string };
}

export function isModerator({ actor, forum }: Viewer): boolean {
  return actor.id === forum.moderatorId;
}

export function isSelfOrModerator(viewer: Viewer, memberId: string | undefined): boolean {
  return viewer.actor.id === memberId || isModerator(viewer);
}

/** Returns the ids under which an `Audience` can name the viewer. */
export function getAudienceIds(viewer: Viewer): string[] {
  return isModerator(viewer) ? [viewer.actor.id, MODERATOR_AUDIENCE_ID] : [viewer.actor.id];
}

export function isInAudience(audience: Audience, audienceIds: readonly string[]): boolean {
  return audience === null || audience.some((id) => audienceIds.includes(id));
}

/** `action` completes "Only the Moderator can …". */
export function requireModerator(context: Viewer, action: string): void {
  refuseUnless(isModerator(context), `Only the Moderator can ${action}.`);
}

/** Returns `undefined` both for a missing row and for one whose audience excludes the actor. */
export async function findVisibleRow<T extends AnyTable>(
  context: CommandContext,
  table: T,
  id: string,
): Promise<ReadableRow<T> | undefined> {
  const row = await context.read.getRow(table, id);
  return row && isInAudience(table.getAudience(row), getAudienceIds(context)) ? row : undefined;
}

/** Returns the row if the actor is in its audience. A missing row and a forbidden row get the same refusal. */
export async function requireRow<T extends AnyTable>(
  context: CommandContext,
  table: T,
  id: string,
): Promise<ReadableRow<T>> {
  const row = await findVisibleRow(context, table, id);
  refuseUnless(row, 'It is no longer there.');
  return row;
}

export async function requireActiveMember({ read }: Pick<CommandContext, 'read'>, memberId: string): Promise<Member> {
  const member = await read.getRow(members, memberId);
  refuseUnless(member?.active, 'That member is no longer in the forum.');
  return member;
}
