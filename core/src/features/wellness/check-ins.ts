import { deriveRowId } from '../../sync/ids';
import type { SyncClient } from '../../sync/sync-client-types';
import type { Row } from '../../sync/table';
import { recordCheckIn } from './commands';
import { listDates } from './days';
import { DIMENSIONS, MAX_SCORE, type Scores } from './scores';
import { checkIns } from './tables';

export interface CheckIn {
  /** The member's local date at the time of saving. */
  date: string;
  scores: Scores;
  note: string;
  pending?: true;
}

function convertToCheckIn({ date, entry: { scores, note }, pending }: Row<typeof checkIns>): CheckIn {
  return { date, scores, note, pending };
}

export function saveCheckIn(sync: SyncClient, { date, scores, note }: CheckIn): Promise<void> {
  const padding = ' '.repeat(DIMENSIONS.filter((dimension) => scores[dimension] < MAX_SCORE).length);
  return sync.execute(recordCheckIn, { date, scores, entry: { scores, note, padding } });
}

/**
 * Returns the member's check-ins of the `dayCount` days up to `endDate`, oldest first. It reads each date by its derived
 * id, because pages are in creation order, which differs from date order after a late sync.
 */
export async function readCheckIns(sync: SyncClient, endDate: string, dayCount: number): Promise<CheckIn[]> {
  const { memberId } = sync;
  const rows = await Promise.all(
    listDates(endDate, dayCount).map((date) => sync.getRow(checkIns, deriveRowId(checkIns, { memberId, date }))),
  );
  return rows.filter((row) => row !== undefined).map(convertToCheckIn);
}

/** Returns the `limit` check-ins that were created last. Unlike `readCheckIns`, it does not load the table's id index. */
export async function readLatestCheckIns(sync: SyncClient, limit: number): Promise<CheckIn[]> {
  return (await sync.readPage(checkIns, { limit })).rows.map(convertToCheckIn);
}
