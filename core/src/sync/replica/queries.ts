import type { Page, PageQuery, RowVisitor, SyncClient } from '../sync-client-types';
import type { AnyTable, RawRow, ReadableRow, Row } from '../table';
import type { Replica } from './replica';
import { isRowVisible } from './segment';

type Queries = Pick<
  SyncClient,
  'getLoadedRows' | 'loadTable' | 'listRows' | 'getRow' | 'getReadableRow' | 'readPage' | 'scanRows'
>;

/** The read methods of `SyncClient`. */
export function createQueries(replica: Replica): Queries {
  const tableLoads = new Map<AnyTable, Promise<void>>();

  function loadTable(table: AnyTable): Promise<void> {
    let load = tableLoads.get(table);
    if (!load) {
      load = table.loading === 'lazy' ? replica.loadTable(table) : Promise.resolve();
      tableLoads.set(table, load);
    }
    return load;
  }

  async function getReadableRow<T extends AnyTable>(table: T, id: string): Promise<ReadableRow<T> | undefined> {
    await loadTable(table);
    return replica.overlay.getRow(table, id);
  }

  return {
    loadTable,
    getReadableRow,
    getLoadedRows: <T extends AnyTable>(table: T) => replica.views.get(table) as readonly Row<T>[] | undefined,

    async getRow<T extends AnyTable>(table: T, id: string) {
      const row = await getReadableRow(table, id);
      return row && isRowVisible(table, row) ? (row as RawRow as Row<T>) : undefined;
    },

    async listRows<T extends AnyTable>(table: T, where?: object) {
      await loadTable(table);
      const rows: readonly RawRow[] = await replica.overlay.listRows(table, where);
      return rows.filter((row) => isRowVisible(table, row)) as Row<T>[];
    },

    scanRows<T extends AnyTable>(table: T, visitRows: RowVisitor<Row<T>>) {
      return replica.overlay.visitPagedRows(table, (rows) =>
        visitRows(rows.filter((row) => isRowVisible(table, row)) as Row<T>[]),
      );
    },

    async readPage<T extends AnyTable>(table: T, query: PageQuery<T>): Promise<Page<T>> {
      const { partition, limit, before = Infinity, after = -1, order = 'newest-first', filter } = query;
      // Below the backfill bound the device holds only isolated rows, which would show as a list with gaps.
      const completeAfter = (replica.checkpoint?.backfillBounds[table.name] ?? 0) - 1;
      const rows = await replica.overlay.scanPagedRows(table, {
        partition,
        before,
        after: Math.max(after, completeAfter),
        order,
        minCount: limit + 1,
        includesRow: (row) => isRowVisible(table, row) && (filter?.(row as Row<T>) ?? true),
      });
      const hasRowsOnServer = order === 'newest-first' && completeAfter > after;
      return { rows: rows.slice(0, limit) as Row<T>[], hasMore: rows.length > limit || hasRowsOnServer };
    },
  };
}
