import type { KeyValueStorage } from '../../platform';
import type { AnyTable } from '../table';
import type { Segment } from './segment';
import { getIdIndexKey, ID_INDEX_PREFIX } from './segment-keys';

const ID_PREFIX_LENGTH = 8;

/** Maps a segment's key to the concatenated id prefixes of its rows. */
type IndexRecord = Record<string, string>;

function getKeyPrefix(table: AnyTable): string {
  return `${ID_INDEX_PREFIX}${table.name}/`;
}

/** Finds the segment of a paged row by its id, at eight bytes a row. It may name extra segments, and omits none. */
export class IdIndex {
  private readonly records = new Map<string, IndexRecord>();
  private readonly loadedTables = new Set<AnyTable>();

  constructor(private readonly storage: KeyValueStorage<unknown>) {}

  hasTable(table: AnyTable): boolean {
    return this.loadedTables.has(table);
  }

  async loadTable(table: AnyTable): Promise<void> {
    if (this.hasTable(table)) return;
    await this.loadRecords(await this.storage.listKeys(getKeyPrefix(table)));
    this.loadedTables.add(table);
  }

  /** `table` must be loaded. */
  findSegmentKeys(table: AnyTable, id: string): string[] {
    const keyPrefix = getKeyPrefix(table);
    const idPrefix = id.slice(0, ID_PREFIX_LENGTH);
    const segmentKeys: string[] = [];
    for (const [key, record] of this.records) {
      if (!key.startsWith(keyPrefix)) continue;
      for (const segmentKey in record) if (record[segmentKey]?.includes(idPrefix)) segmentKeys.push(segmentKey);
    }
    return segmentKeys;
  }

  /** Returns the records to store together with `segments`. Pass them to `cacheRecords` once they are stored. */
  async buildRecords(segments: readonly (readonly [string, Segment])[]): Promise<Map<string, IndexRecord>> {
    await this.loadRecords(segments.map(([segmentKey]) => getIdIndexKey(segmentKey)));
    const changedRecords = new Map<string, IndexRecord>();
    for (const [segmentKey, { opened, sealed }] of segments) {
      const key = getIdIndexKey(segmentKey);
      const idPrefixes = [...opened, ...sealed].map((row) => row.id.slice(0, ID_PREFIX_LENGTH)).join('');
      changedRecords.set(key, { ...(changedRecords.get(key) ?? this.records.get(key)), [segmentKey]: idPrefixes });
    }
    return changedRecords;
  }

  cacheRecords(records: ReadonlyMap<string, IndexRecord>): void {
    for (const [key, record] of records) this.records.set(key, record);
  }

  clearCache(): void {
    this.records.clear();
    this.loadedTables.clear();
  }

  private async loadRecords(keys: readonly string[]): Promise<void> {
    const missingKeys = [...new Set(keys)].filter((key) => !this.records.has(key));
    if (missingKeys.length === 0) return;
    const values = (await this.storage.getMany(missingKeys)) as (IndexRecord | undefined)[];
    missingKeys.forEach((key, index) => this.records.set(key, values[index] ?? {}));
  }
}
