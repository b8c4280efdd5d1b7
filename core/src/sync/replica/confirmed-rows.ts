import { chunk } from 'es-toolkit/array/chunk';
import type { ListKeyRows } from '../sealer';
import type { PageOrder, RowVisitor, SyncClientOptions } from '../sync-client-types';
import type { AnyTable, RawRow } from '../table';
import { getSegmentNumber, listWholeTableSegmentKeys } from './segment-keys';
import type { ChangedSegments, SegmentStore } from './segment-store';

const MAX_SEGMENTS_PER_READ = 16;

/** Small enough that decrypting one batch for the first time does not block the main thread noticeably. */
const SEGMENT_NUMBERS_PER_VISIT = 2;

/** Selects rows of a paged table. `before` and `after` are exclusive bounds on `sequence`. */
export interface RowScan {
  partition: string | undefined;
  before: number;
  after: number;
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
    if (sealer.keyTables.some((table) => tables.has(table))) {
      await this.readWholeTables(sealer.keyTables);
      const listRows = (table: AnyTable): readonly RawRow[] => [...(this.wholeTables.get(table)?.values() ?? [])];
      await sealer.loadKeys(listRows as ListKeyRows);
      for (const key of await this.store.retrySealedRows()) tables.add(this.store.getTable(key));
    }
    await this.readWholeTables([...tables].filter((table) => this.wholeTables.has(table)));
    return tables;
  }

  async findPagedRow(table: AnyTable, id: string): Promise<RawRow | undefined> {
    const segments = await this.store.readSegments(await this.store.findPagedSegmentKeys(table, id));
    return segments.flat().find((row) => row.id === id);
  }

  /** Reads segments in `scan.order` and returns the included rows, unsorted but without a gap in that order. */
  async scanPagedRows(table: AnyTable, scan: RowScan): Promise<RawRow[]> {
    const unreadKeys = await this.listSegmentKeyGroups(table, scan);
    if (scan.order === 'oldest-first') unreadKeys.reverse();
    const rows: RawRow[] = [];
    let batchSize = 1;
    while (unreadKeys.length > 0 && rows.length < scan.minCount) {
      const segments = await this.store.readSegments(unreadKeys.splice(0, batchSize).flat());
      for (const segment of segments) for (const row of segment) if (scan.includesRow(row)) rows.push(row);
      batchSize = Math.min(batchSize * 2, MAX_SEGMENTS_PER_READ);
    }
    return rows;
  }

  /** Visits all rows of a paged table, newest first, without caching their segments. */
  async visitPagedRows(table: AnyTable, visitRows: RowVisitor<RawRow>): Promise<void> {
    const keyGroups = await this.listSegmentKeyGroups(table, { partition: undefined, before: Infinity, after: -1 });
    for (const batch of chunk(keyGroups, SEGMENT_NUMBERS_PER_VISIT)) {
      const rows = await this.store.readRowsUncached(batch.flat());
      if (!(await visitRows(rows.sort((first, second) => second.sequence - first.sequence)))) return;
    }
  }

  /** Returns the keys of the segments in the range of `scan`, grouped by segment number, newest first. */
  private async listSegmentKeyGroups(
    table: AnyTable,
    scan: Pick<RowScan, 'partition' | 'before' | 'after'>,
  ): Promise<string[][]> {
    const keysByNumber = new Map<number, string[]>();
    for (const { key, segmentNumber, partition } of await this.store.listPagedSegments(table)) {
      if (segmentNumber < getSegmentNumber(scan.after)) break;
      if (scan.partition !== undefined && scan.partition !== partition) continue;
      if (segmentNumber > getSegmentNumber(scan.before)) continue;
      keysByNumber.set(segmentNumber, [...(keysByNumber.get(segmentNumber) ?? []), key]);
    }
    return [...keysByNumber.values()];
  }

  private async readWholeTables(tables: readonly AnyTable[]): Promise<void> {
    // One read for all tables fills the cache in a single storage transaction.
    await this.store.readSegments(tables.flatMap(listWholeTableSegmentKeys));
    for (const table of tables) {
      const rows = (await this.store.readSegments(listWholeTableSegmentKeys(table))).flat();
      rows.sort((first, second) => first.sequence - second.sequence);
      this.wholeTables.set(table, new Map(rows.map((row) => [row.id, row])));
    }
  }
}
