import type { KeyValueStorage } from '../../platform';
import type { AnyTable } from '../table';
import { getSegmentListKey } from './segment-keys';
import { SegmentList, type StoredSegmentList } from './segment-list';

/** Loads and caches the `SegmentList` of each paged table. Call its asynchronous methods under the store's lock. */
export class SegmentListStore {
  private readonly lists = new Map<AnyTable, SegmentList>();

  constructor(private readonly storage: KeyValueStorage<unknown>) {}

  getCachedList(table: AnyTable): SegmentList | undefined {
    return this.lists.get(table);
  }

  async loadList(table: AnyTable): Promise<SegmentList> {
    const cachedList = this.lists.get(table);
    if (cachedList) return cachedList;
    const [stored] = (await this.storage.getMany([getSegmentListKey(table)])) as [StoredSegmentList?];
    const list = new SegmentList(table, stored);
    this.lists.set(table, list);
    return list;
  }

  /** Returns the lists that `segments` add to. Pass them to `cacheLists` once they are stored with the segments. */
  async buildLists(segments: readonly { table: AnyTable; key: string }[]): Promise<Map<AnyTable, SegmentList>> {
    const changedLists = new Map<AnyTable, SegmentList>();
    for (const table of new Set(segments.map((segment) => segment.table))) {
      const list = await this.loadList(table);
      const nextList = list.addKeys(segments.filter((segment) => segment.table === table).map(({ key }) => key));
      if (nextList !== list) changedLists.set(table, nextList);
    }
    return changedLists;
  }

  cacheLists(lists: ReadonlyMap<AnyTable, SegmentList>): void {
    for (const [table, list] of lists) this.lists.set(table, list);
  }

  clearCache(): void {
    this.lists.clear();
  }
}
