import { randomUUID } from 'node:crypto';
import { updateRow } from '@forum/core/sync/changes';
import { getAudienceIds, isModerator } from '@forum/core/sync/guards';
import type { HelloFrame } from '@forum/core/sync/protocol';
import { forums, members, type Forum, type Member } from '@forum/core/sync/system-tables';
import { isEqual } from 'es-toolkit/predicate';
import type { Delta } from './delta';
import type { ForumChannel } from './forum-channel';
import type { ForumHistory } from './history';

/** A device further behind than this rebuilds, newest rows first, instead of catching up in one piece. */
const MAX_CATCH_UP_VERSIONS = 25_000;

/** Removals travel in one frame, which must not outlast the heartbeat on a slow link. Beyond this, a device rebuilds. */
const MAX_CATCH_UP_REMOVALS = 10_000;

export interface Viewer {
  actor: Member;
  forum: Forum;
}

/** Changes whenever the set of existing rows that the viewer may see changes. */
export function getGeneration(viewer: Viewer): string {
  return `${viewer.actor.syncGeneration}-${isModerator(viewer) ? 'moderator' : 'member'}`;
}

/** Returns the viewer as of the end of `delta`: the same object if `delta` does not change it. */
export function advanceViewer(viewer: Viewer, delta: Delta): Viewer {
  let { actor, forum } = viewer;
  for (const { table, row } of delta.rows) {
    if (table === forums) forum = { ...forum, ...row };
    if (table === members && row.id === actor.id) actor = { ...actor, ...row };
  }
  return actor === viewer.actor && forum === viewer.forum ? viewer : { actor, forum };
}

/**
 * Makes the forum's `restoredAt` differ from `knownRestoredAt`, because a device verifies its keys afresh when that
 * value changes. Devices that were ahead of one restore return over days, and only the first of them records it.
 */
async function recordRestore(channel: ForumChannel, knownRestoredAt: HelloFrame['restoredAt']): Promise<void> {
  const { forumId } = channel;
  await channel.commit({
    commitId: randomUUID(),
    actorId: null,
    async createPlan({ read, now }) {
      const forum = await read.getRow(forums, forumId);
      const isRecorded = (forum?.restoredAt ?? '') > (knownRestoredAt ?? '');
      return isRecorded ? undefined : { changes: [updateRow(forums, forumId, { restoredAt: now })] };
    },
  });
}

/** Returns what the user's device lacks, or `undefined` if the user is not an active member. */
export async function readCatchUp(
  history: ForumHistory,
  channel: ForumChannel,
  userId: string,
  { cursor, generation, restoredAt }: Pick<HelloFrame, 'cursor' | 'generation' | 'restoredAt'>,
): Promise<{ viewer: Viewer; delta: Delta; isRebuild: boolean } | undefined> {
  const { forumId } = channel;
  await channel.refresh();
  const [actor] = await channel.read.listRows(members, { userId, active: true });
  const forum = await channel.read.getRow(forums, forumId);
  if (!channel.head || !actor || !forum) return undefined;

  const isSameGeneration = getGeneration({ actor, forum }) === generation;
  if (isSameGeneration && isEqual(cursor, channel.head)) {
    return { viewer: { actor, forum }, delta: { cursor: channel.head, rows: [], removals: [] }, isRebuild: false };
  }

  if (cursor && !(await history.containsCursor(forumId, cursor))) {
    await recordRestore(channel, restoredAt);
  } else if (cursor && isSameGeneration && channel.head.version - cursor.version <= MAX_CATCH_UP_VERSIONS) {
    const delta = await history.readChanges(forumId, cursor.version, getAudienceIds({ actor, forum }));
    const viewer = advanceViewer({ actor, forum }, delta);
    const canCatchUp = getGeneration(viewer) === generation && delta.removals.length <= MAX_CATCH_UP_REMOVALS;
    if (viewer.actor.active && canCatchUp) return { viewer, delta, isRebuild: false };
  }

  const delta = await history.readSnapshot(forumId);
  const viewer = advanceViewer({ actor, forum }, delta);
  return viewer.actor.active ? { viewer, delta, isRebuild: true } : undefined;
}
