import type { ChangesFrame, RowLocator } from '../protocol';
import type { SyncClientOptions } from '../sync-client-types';
import { getPartition, type AnyTable, type RawRow } from '../table';
import { IdIndex } from './id-index';
import { editSegment, EMPTY_SEGMENT, listSegmentRows, openSegment, type Segment } from './segment';
import { getSegmentKey, ID_INDEX_PREFIX, parseSegmentKey, SEGMENT_PREFIX, type SegmentLocation } from './segment-keys';
import { SegmentList } from './segment-list';

export type StorageEntry = readonly [key: string, value: unknown];
export type RowEdits = Pick<ChangesFrame, 'removals' | 'rows'>;

/** The segments that a write changed. `'all'` follows a rebuild. */
export type ChangedSegments = readonly string[] | 'all';

/** The confirmed rows in a device's storage, with a cache of the segments that have been read. */
export class SegmentStore {
  private readonly cache = new Map<string, Segment>();
  /** Cached segments whose sealed rows have not been tried with the current keys. */
  private readonly unopenedKeys = new Set<string>();
  private readonly segmentLists = new Map<AnyTable, SegmentList>();
  private readonly idIndex: IdIndex;

  constructor(private readonly options: SyncClientOptions) {
    this.idIndex = new IdIndex(options.storage);
  }

  getTable(segmentKey: string): AnyTable {
    const { tableName } = parseSegmentKey(segmentKey);
    const table = this.options.registry.tables.get(tableName);
    if (!table) throw new Error(`Segment belongs to unregistered table "${tableName}"`);
    return table;
  }

  /** Returns the rows of each of `keys`, unordered. */
  async readSegments(keys: readonly string[]): Promise<(readonly RawRow[])[]> {
    const listRows = (): (readonly RawRow[])[] =>
      keys.map((key) => listSegmentRows(this.getTable(key), this.cache.get(key) ?? EMPTY_SEGMENT));
    const needsLoading = (key: string): boolean => !this.cache.has(key) || this.unopenedKeys.has(key);
    if (!keys.some(needsLoading)) return listRows();
    return this.runExclusive(async () => {
      await this.loadSegments(keys.filter(needsLoading));
      return listRows();
    });
  }

  /** Returns the rows of all `keys`, unordered, and leaves no further segment in the cache. */
  readRowsUncached(keys: readonly string[]): Promise<RawRow[]> {
    return this.runExclusive(async () => {
      const segments = await this.openSegments(keys);
      return segments.flatMap(([key, segment]) => listSegmentRows(this.getTable(key), segment));
    });
  }

  /** Returns the segments newest first. */
  async listPagedSegments(table: AnyTable): Promise<readonly SegmentLocation[]> {
    const list = this.segmentLists.get(table) ?? (await this.runExclusive(() => this.loadSegmentList(table)));
    return list.listNewestFirst();
  }

  findPagedSegmentKeys(table: AnyTable, id: string): Promise<string[]> {
    return this.runExclusive(() => this.idIndex.findSegmentKeys(table, id));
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
      const indexRecords = await this.idIndex.buildRecords(
        segments.filter(([key]) => this.getTable(key).loading === 'paged'),
      );

      const entries = new Map<string, unknown>();
      for (const prefix of isRebuild ? [SEGMENT_PREFIX, ID_INDEX_PREFIX] : []) {
        for (const key of await storage.listKeys(prefix)) entries.set(key, null);
      }
      for (const [key, segment] of segments) {
        entries.set(key, segment.opened.length + segment.sealed.length > 0 ? segment : null);
      }
      await storage.writeBatch([...entries, ...indexRecords, ...otherEntries]);

      if (isRebuild) {
        this.evictSegments('all');
        return 'all';
      }
      this.idIndex.cacheRecords(indexRecords);
      for (const [key, segment] of segments) {
        this.segmentLists.get(this.getTable(key))?.addKey(key);
        if (this.cache.has(key)) this.cache.set(key, segment);
        if (this.cache.has(key) && segment.sealed.length > 0) this.unopenedKeys.add(key);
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
    return this.runExclusive(() => {
      for (const [key, segment] of this.cache) if (segment.sealed.length > 0) this.unopenedKeys.add(key);
      return Promise.resolve([...this.unopenedKeys]);
    });
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.options.platform.tabs.runExclusive('sync-segments', task);
  }

  private async loadSegmentList(table: AnyTable): Promise<SegmentList> {
    const list =
      this.segmentLists.get(table) ??
      new SegmentList(await this.options.storage.listKeys(`${SEGMENT_PREFIX}${table.name}/`));
    this.segmentLists.set(table, list);
    return list;
  }

  private evictSegments(keys: ChangedSegments): void {
    if (keys === 'all') this.cache.clear();
    else for (const key of keys) this.cache.delete(key);
    this.segmentLists.clear();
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
    const segments = new Map(keys.map((key) => [key, this.cache.get(key) ?? EMPTY_SEGMENT]));
    const uncachedKeys = keys.filter((key) => !this.cache.has(key));
    if (uncachedKeys.length === 0) return segments;
    const values = (await this.options.storage.getMany(uncachedKeys)) as (Segment | undefined)[];
    uncachedKeys.forEach((key, index) => segments.set(key, values[index] ?? EMPTY_SEGMENT));
    return segments;
  }

  private async loadSegments(keys: readonly string[]): Promise<void> {
    for (const [key, segment] of await this.openSegments(keys)) {
      this.cache.set(key, segment);
      this.unopenedKeys.delete(key);
    }
  }

  private async openSegments(keys: readonly string[]): Promise<(readonly [key: string, segment: Segment])[]> {
    const { sealer, storage, platform } = this.options;
    const newlyOpened: StorageEntry[] = [];
    const loads = [...(await this.getSegments(keys))].map(async ([key, segment]) => {
      const openedSegment = await openSegment(sealer, this.getTable(key), segment);
      // A cached segment is stored opened by its next write. Any other would be opened again at every start.
      if (!this.cache.has(key) && openedSegment.sealed.length < segment.sealed.length) {
        newlyOpened.push([key, openedSegment]);
      }
      return [key, openedSegment] as const;
    });
    const segments = await Promise.all(loads);
    if (newlyOpened.length > 0) {
      await storage
        .writeBatch(newlyOpened)
        .catch((error: unknown) => platform.logError('Storing opened segments failed', error));
    }
    return segments;
  }
}
