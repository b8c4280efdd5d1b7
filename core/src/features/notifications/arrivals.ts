import type { Clock } from '../../platform';
import type { SyncClient } from '../../sync/sync-client-types';
import type { AnyTable, Row } from '../../sync/table';

/** Bounds the cost of a read, whatever the table's size. */
const MAX_ARRIVAL_COUNT = 20;

/**
 * Returns a function that lists, once each, the rows of a paged table that other members created after this call.
 * Comparing creation times excludes the history that a first sync, a backfill or a rebuild delivers.
 */
export function createArrivalReader<T extends AnyTable>(
  sync: SyncClient,
  clock: Clock,
  table: T,
  getOrigin: (row: Row<T>) => { authorId: string; createdAt: string },
): () => Promise<Row<T>[]> {
  const deviceStartTime = clock.now();
  const reportedIds = new Set<string>();

  return async () => {
    const { rows } = await sync.readPage(table, { limit: MAX_ARRIVAL_COUNT });
    // Converted on each read, because a new device measures the server's clock offset only after it starts.
    const serverStartTime = deviceStartTime + sync.getServerTime() - clock.now();
    const arrivals = rows.filter((row) => {
      const { authorId, createdAt } = getOrigin(row);
      return authorId !== sync.memberId && Date.parse(createdAt) >= serverStartTime && !reportedIds.has(row.id);
    });
    for (const { id } of arrivals) reportedIds.add(id);
    return arrivals;
  };
}
