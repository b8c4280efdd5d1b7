import { chunk } from 'es-toolkit/array/chunk';
import type { ListKeyRows } from '../sealer';
import type { PageOrder, RowVisitor, SyncClientOptions } from '../sync-client-types';
import type { AnyTable, RawRow } from '../table';
import { listWholeTableSegmentKeys } from './segment-keys';
import type { SegmentRange } from './segment-list';
import type { ChangedSegments, SegmentStore } from './segment-store';

const MAX_SEGMENTS_PER_READ = 16;

/** Small enough that decrypting one batch for the first time does not block the main thread noticeably. */
const SEGMENT_NUMBERS_PER_VISIT = 2;

const WHOLE_RANGE: SegmentRange = { partition: undefined, before: Infinity, after: -1 };

/** Selects rows of a paged table. */
export interface RowScan extends SegmentRange {
  order: PageOrder;
  /** The scan stops once it has at least this many rows. */
  minCount: number;
  includesRow: (row: RawRow) => boolean;
}

/** Reads the rows that the server has confirmed, including those whose sealed columns do not open. */
export class ConfirmedRows {
  /** The eager tables and the lazy tables in use: rows by id, in creation order. */
  private readonly wholeTables = new Map<AnyTable, ReadonlyMap<string, RawRow>>();

  constructor(
    private readonly options: SyncClientOptions,
    private readonly store: SegmentStore,
  ) {
    for (const table of options.registry.tables.values()) {
      if (table.loading === 'eager') this.wholeTables.set(table, new Map());
    }
  }

  getWholeTable(table: AnyTable): ReadonlyMap<string, RawRow> | undefined {
    return this.wholeTables.get(table);
  }

  /** Call only while holding the replica's lock, so that no write falls between the read and its caching. */
  async loadWholeTable(table: AnyTable): Promise<ReadonlyMap<string, RawRow>> {
    if (!this.wholeTables.has(table)) await this.readWholeTables([table]);
    return this.wholeTables.get(table) ?? new Map();
  }

  /** Reloads the keys and the tables in memory after `segments` were written. Returns the tables that changed. */
  async refresh(segments: ChangedSegments): Promise<Set<AnyTable>> {
    const { registry, sealer } = this.options;
    const tables = new Set(
      segments === 'all' ? registry.tables.values() : segments.map((key) => this.store.getTable(key)),
    );
    const outdatedTables = new Set(tables);
    if (sealer.keyTables.some((table) => tables.has(table))) {
      await this.readWholeTables(sealer.keyTables);
      for (const table of sealer.keyTables) outdatedTables.delete(table);
      const listRows = (table: AnyTable): readonly RawRow[] => [...(this.wholeTables.get(table)?.values() ?? [])];
      await sealer.loadKeys(listRows as ListKeyRows);
      for (const key of await this.store.retrySealedRows()) outdatedTables.add(this.store.getTable(key));
    }
    await this.readWholeTables([...outdatedTables].filter((table) => this.wholeTables.has(table)));
    return new Set([...tables, ...outdatedTables]);
  }

  async findPagedRow(table: AnyTable, id: string): Promise<RawRow | undefined> {
    const rows = await this.store.readRows(table, await this.store.findPagedSegmentKeys(table, id));
    return rows.find((row) => row.id === id);
  }

  /** Reads segments in `scan.order` and returns the included rows, unsorted but without a gap in that order. */
  async scanPagedRows(table: AnyTable, scan: RowScan): Promise<RawRow[]> {
    const list = await this.store.getSegmentList(table);
    const unreadNumbers = list.listNumbers(scan);
    if (scan.order === 'oldest-first') unreadNumbers.reverse();
    const rows: RawRow[] = [];
    let batchSize = 1;
    while (unreadNumbers.length > 0 && rows.length < scan.minCount) {
      const keys = list.listKeys(unreadNumbers.splice(0, batchSize), scan.partition);
      for (const row of await this.store.readRows(table, keys)) if (scan.includesRow(row)) rows.push(row);
      batchSize = Math.min(batchSize * 2, MAX_SEGMENTS_PER_READ);
    }
    return rows;
  }

  /** Visits all rows of a paged table, newest first, without caching their segments. */
  async visitPagedRows(table: AnyTable, visitRows: RowVisitor<RawRow>): Promise<void> {
    const list = await this.store.getSegmentList(table);
    for (const segmentNumbers of chunk(list.listNumbers(WHOLE_RANGE), SEGMENT_NUMBERS_PER_VISIT)) {
      const rows = await this.store.readRowsUncached(table, list.listKeys(segmentNumbers, undefined));
      if (!(await visitRows(rows.sort((first, second) => second.sequence - first.sequence)))) return;
    }
  }

  private async readWholeTables(tables: readonly AnyTable[]): Promise<void> {
    const reads = tables.map(async (table) => {
      const rows = await this.store.readRows(table, listWholeTableSegmentKeys(table));
      rows.sort((first, second) => first.sequence - second.sequence);
      this.wholeTables.set(table, new Map(rows.map((row) => [row.id, row])));
    });
    await Promise.all(reads);
  }
}
