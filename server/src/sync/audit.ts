import { randomUUID } from 'node:crypto';
import { insertRow, type Change } from '@forum/core/sync/changes';
import type { Command, CommandContext, Reader } from '@forum/core/sync/command';
import { isInAudience } from '@forum/core/sync/guards';
import { deriveId } from '@forum/core/sync/ids';
import { auditEvents } from '@forum/core/sync/system-tables';
import { MODERATOR_AUDIENCE_ID, type AnyTable, type RawRow } from '@forum/core/sync/table';
import type { ServerCommitPlan } from './engine-types';

function isSharedRow(table: AnyTable, row: object): boolean {
  return isInAudience(table.getAudience(row as RawRow), [MODERATOR_AUDIENCE_ID]);
}

/** Whether any changed row is, before or after its change, received by the whole forum or the Moderator's office. */
async function touchesSharedRow(read: Reader, changes: readonly Change[]): Promise<boolean> {
  for (const { type, table, id, values } of changes) {
    const before = type === 'insert' ? undefined : await read.getRow(table, id);
    if (before && isSharedRow(table, before)) return true;
    const existsAfter = type === 'update' ? before !== undefined : type !== 'delete';
    if (existsAfter && isSharedRow(table, { ...before, ...values })) return true;
  }
  return false;
}

function getDefaultTargetId(args: unknown): string | null {
  return typeof args === 'object' && args !== null && 'id' in args && typeof args.id === 'string' ? args.id : null;
}

/** Returns the audit event of a command, if it declares one that is not yet recorded. */
export async function auditCommand(
  { read, actor, now }: CommandContext,
  { name, audit }: Command,
  args: unknown,
  changes: readonly Change[],
): Promise<Change[]> {
  if (audit === 'none') return [];
  const targetId = audit.getTargetId ? audit.getTargetId(args) : getDefaultTargetId(args);

  let id: string = randomUUID();
  if (audit.frequency === 'hourly') {
    const clockHour = now.slice(0, 'YYYY-MM-DDTHH'.length);
    id = deriveId(auditEvents.name, actor.id, name, targetId, clockHour);
    if (await read.getRow(auditEvents, id)) return [];
  }

  const isPrivate = audit.visibility ? audit.visibility === 'actor' : !(await touchesSharedRow(read, changes));
  return [insertRow(auditEvents, { id, actorId: actor.id, action: name, targetId, isPrivate, at: now })];
}

export function auditServerAction({ audit }: ServerCommitPlan, now: string): Change[] {
  if (!audit) return [];
  const { action, actorId, targetId = null, isPrivate = false } = audit;
  return [insertRow(auditEvents, { id: randomUUID(), actorId, action: action.name, targetId, isPrivate, at: now })];
}
