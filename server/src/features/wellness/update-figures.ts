import { isDayClosed } from '@forum/core/features/wellness/days';
import { computeNextFigure } from '@forum/core/features/wellness/group-figure';
import type { Scores } from '@forum/core/features/wellness/scores';
import { groupFigures, openScores } from '@forum/core/features/wellness/tables';
import { deleteRow, updateRow, upsertRow, type Change } from '@forum/core/sync/changes';
import type { Reader } from '@forum/core/sync/command';
import { refuseUnless } from '@forum/core/sync/errors';
import { deriveRowId } from '@forum/core/sync/ids';
import { forums } from '@forum/core/sync/system-tables';
import { groupBy } from 'es-toolkit/array';
import type { ServerContext } from '../../server-context';
import { decryptOpenScores } from './open-scores';

async function planFigure(read: Reader, date: string, scoresByMemberId: Map<string, Scores>): Promise<Change[]> {
  const storedFigure = await read.getRow(groupFigures, deriveRowId(groupFigures, { date }));
  // A closed day's figure is final, even if a change of the forum's time zone moves the closing time into the future.
  if (storedFigure?.countedMemberIds === null) return [];
  const figure = computeNextFigure(storedFigure?.countedMemberIds ?? [], scoresByMemberId);
  return figure ? [upsertRow(groupFigures, { date, ...figure })] : [];
}

/** In one commit, applies the group rule to `viewedDates` and to every day that is due, and closes the latter. */
export async function updateFigures(
  context: ServerContext,
  forumId: string,
  viewedDates: readonly string[],
): Promise<void> {
  await context.engine.commit(forumId, async ({ read, now }) => {
    const forum = await read.getRow(forums, forumId);
    refuseUnless(forum, 'The forum is closed.');
    const changes: Change[] = [];
    for (const [date, rows] of Object.entries(groupBy(await read.listRows(openScores), (row) => row.date))) {
      const isClosed = isDayClosed(date, now, forum.timeZone);
      if (isClosed || viewedDates.includes(date)) {
        changes.push(...(await planFigure(read, date, await decryptOpenScores(context, forumId, rows))));
      }
      if (isClosed) {
        changes.push(updateRow(groupFigures, deriveRowId(groupFigures, { date }), { countedMemberIds: null }));
        changes.push(...rows.map((row) => deleteRow(openScores, row.id)));
      }
    }
    return { changes };
  });
}
