import type { ChangesFrame, RowLocator } from '../protocol';
import type { SyncClientOptions } from '../sync-client-types';
import { getPartition, type AnyTable, type RawRow } from '../table';
import { IdIndex } from './id-index';
import { countSegmentRows, editSegment, EMPTY_SEGMENT, listSegmentRows, openSegment, type Segment } from './segment';
import { SegmentCache } from './segment-cache';
import {
  getSegmentKey,
  getSegmentListKey,
  ID_INDEX_PREFIX,
  parseSegmentKey,
  SEGMENT_LIST_PREFIX,
  SEGMENT_PREFIX,
} from './segment-keys';
import type { SegmentList } from './segment-list';
import { SegmentListStore } from './segment-list-store';

export type StorageEntry = readonly [key: string, value: unknown];
export type RowEdits = Pick<ChangesFrame, 'removals' | 'rows'>;

/** The segments that a write changed. `'all'` follows a rebuild. */
export type ChangedSegments = readonly string[] | 'all';

/** The reads that wait for the lock. They share one turn with it, and one storage transaction. */
interface ReadBatch {
  keys: Set<string>;
  segments: Promise<ReadonlyMap<string, Segment>>;
}

/** The confirmed rows in a device's storage, with a cache of the segments that have been read. */
export class SegmentStore {
  private readonly cache = new SegmentCache();
  private readonly segmentLists: SegmentListStore;
  private readonly segmentListLoads = new Map<AnyTable, Promise<SegmentList>>();
  private readonly idIndex: IdIndex;
  private readBatch: ReadBatch | undefined;

  constructor(private readonly options: SyncClientOptions) {
    this.segmentLists = new SegmentListStore(options.storage);
    this.idIndex = new IdIndex(options.storage);
  }

  getTable(segmentKey: string): AnyTable {
    const { tableName } = parseSegmentKey(segmentKey);
    const table = this.options.registry.tables.get(tableName);
    if (!table) throw new Error(`Segment belongs to unregistered table "${tableName}"`);
    return table;
  }

  /** Returns the rows of all `keys` of `table`, unordered. */
  async readRows(table: AnyTable, keys: readonly string[]): Promise<RawRow[]> {
    if (keys.every((key) => this.cache.hasOpenedSegment(key))) {
      return keys.flatMap((key) => listSegmentRows(table, this.cache.getSegment(key) ?? EMPTY_SEGMENT));
    }
    const segments = await this.addToReadBatch(keys);
    return keys.flatMap((key) => listSegmentRows(table, segments.get(key) ?? EMPTY_SEGMENT));
  }

  /** Like `readRows`, and leaves no further segment in the cache. */
  async readRowsUncached(table: AnyTable, keys: readonly string[]): Promise<RawRow[]> {
    const segments = await this.runExclusive(() => this.openSegments(keys));
    return [...segments.values()].flatMap((segment) => listSegmentRows(table, segment));
  }

  /** Concurrent calls share one load, so that the reads which follow them share a batch. */
  async getSegmentList(table: AnyTable): Promise<SegmentList> {
    const list = this.segmentLists.getCachedList(table) ?? this.segmentListLoads.get(table);
    if (list) return list;
    const load = this.runExclusive(() => this.segmentLists.loadList(table)).finally(() =>
      this.segmentListLoads.delete(table),
    );
    this.segmentListLoads.set(table, load);
    return load;
  }

  async findPagedSegmentKeys(table: AnyTable, id: string): Promise<string[]> {
    if (this.idIndex.hasTable(table)) return this.idIndex.findSegmentKeys(table, id);
    return this.runExclusive(async () => {
      await this.idIndex.loadTable(table);
      return this.idIndex.findSegmentKeys(table, id);
    });
  }

  /** Stores `edits` and `otherEntries` in one atomic write. With `isRebuild`, `edits` replace every stored row. */
  writeRows(edits: RowEdits, otherEntries: readonly StorageEntry[], isRebuild: boolean): Promise<ChangedSegments> {
    return this.runExclusive(async () => {
      const { storage } = this.options;
      const editsByKey = this.groupEdits(edits);
      const previous = await this.getSegments(isRebuild ? [] : [...editsByKey.keys()]);
      const segments = [...editsByKey].map(
        ([key, rows]) => [key, editSegment(this.getTable(key), previous.get(key) ?? EMPTY_SEGMENT, rows)] as const,
      );
      const pagedSegments = segments.filter(([key]) => this.getTable(key).loading === 'paged');
      const indexRecords = await this.idIndex.buildRecords(pagedSegments);
      const lists = await this.segmentLists.buildLists(
        pagedSegments.map(([key]) => ({ table: this.getTable(key), key })),
      );

      const entries = new Map<string, unknown>();
      for (const prefix of isRebuild ? [SEGMENT_PREFIX, ID_INDEX_PREFIX, SEGMENT_LIST_PREFIX] : []) {
        for (const key of await storage.listKeys(prefix)) entries.set(key, null);
      }
      for (const [key, segment] of segments) entries.set(key, countSegmentRows(segment) > 0 ? segment : null);
      for (const [table, list] of lists) entries.set(getSegmentListKey(table), list.stored);
      await storage.writeBatch([...entries, ...indexRecords, ...otherEntries]);

      if (isRebuild) {
        this.evictSegments('all');
        return 'all';
      }
      this.idIndex.cacheRecords(indexRecords);
      this.segmentLists.cacheLists(lists);
      for (const [key, segment] of segments) {
        const table = this.getTable(key);
        if (this.cache.hasSegment(key)) this.cache.setSegment(table, key, segment, segment.sealed.length === 0);
      }
      return [...editsByKey.keys()];
    });
  }

  /** Discards the cached copies of segments that another tab has written. */
  invalidateSegments(keys: ChangedSegments): Promise<void> {
    return this.runExclusive(() => Promise.resolve(this.evictSegments(keys)));
  }

  /** Makes the next read try again to open the rows that failed. Returns the keys of the segments that hold any. */
  retrySealedRows(): Promise<string[]> {
    return this.runExclusive(() => Promise.resolve(this.cache.markSealedAsUnopened()));
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.options.platform.tabs.runExclusive('sync-segments', task);
  }

  private addToReadBatch(keys: readonly string[]): ReadBatch['segments'] {
    this.readBatch ??= this.createReadBatch();
    for (const key of keys) this.readBatch.keys.add(key);
    return this.readBatch.segments;
  }

  private createReadBatch(): ReadBatch {
    const keys = new Set<string>();
    const closeBatch = (): void => {
      if (this.readBatch?.keys === keys) this.readBatch = undefined;
    };
    const load = this.runExclusive(async () => {
      closeBatch();
      const segments = await this.openSegments([...keys]);
      for (const [key, segment] of segments) this.cache.setSegment(this.getTable(key), key, segment, true);
      return segments;
    });
    // A failed lock request never runs the task.
    return { keys, segments: load.finally(closeBatch) };
  }

  private evictSegments(keys: ChangedSegments): void {
    for (const key of keys === 'all' ? this.cache.listKeys() : keys) this.cache.deleteSegment(key);
    this.segmentLists.clearCache();
    this.idIndex.clearCache();
  }

  /** Rows of tables that this version of the app does not know are dropped. An upgrade rebuilds the replica. */
  private groupEdits({ removals, rows }: RowEdits): Map<string, Map<string, RawRow | null>> {
    const { tables } = this.options.registry;
    const editsByKey = new Map<string, Map<string, RawRow | null>>();
    const addEdit = (table: AnyTable, locator: RowLocator, row: RawRow | null): void => {
      const key = getSegmentKey(table, locator);
      editsByKey.set(key, (editsByKey.get(key) ?? new Map<string, RawRow | null>()).set(locator.id, row));
    };
    for (const [tableName, locator] of removals) {
      const table = tables.get(tableName);
      if (table) addEdit(table, locator, null);
    }
    for (const [tableName, row] of rows) {
      const table = tables.get(tableName);
      if (table) addEdit(table, { id: row.id, sequence: row.sequence, partition: getPartition(table, row) }, row);
    }
    return editsByKey;
  }

  private async getSegments(keys: readonly string[]): Promise<Map<string, Segment>> {
    const segments = new Map(keys.map((key) => [key, this.cache.getSegment(key) ?? EMPTY_SEGMENT]));
    const uncachedKeys = keys.filter((key) => !this.cache.hasSegment(key));
    if (uncachedKeys.length === 0) return segments;
    const values = (await this.options.storage.getMany(uncachedKeys)) as (Segment | undefined)[];
    uncachedKeys.forEach((key, index) => segments.set(key, values[index] ?? EMPTY_SEGMENT));
    return segments;
  }

  private async openSegments(keys: readonly string[]): Promise<Map<string, Segment>> {
    const { sealer, storage, platform } = this.options;
    const newlyOpened: StorageEntry[] = [];
    const loads = [...(await this.getSegments(keys))].map(async ([key, segment]) => {
      if (this.cache.hasOpenedSegment(key)) return [key, segment] as const;
      const openedSegment = await openSegment(sealer, this.getTable(key), segment);
      // A cached segment is stored opened by its next write. Any other would be opened again at every start.
      if (!this.cache.hasSegment(key) && openedSegment.sealed.length < segment.sealed.length) {
        newlyOpened.push([key, openedSegment]);
      }
      return [key, openedSegment] as const;
    });
    const segments = new Map(await Promise.all(loads));
    if (newlyOpened.length > 0) {
      await storage
        .writeBatch(newlyOpened)
        .catch((error: unknown) => platform.logError('Storing opened segments failed', error));
    }
    return segments;
  }
}
