import type { AnyTable } from '../table';
import { getPagedKeyPrefix, getPartitionSuffix, getSegmentNumber, parseSegmentKey } from './segment-keys';

/** `before` and `after` are exclusive bounds on `sequence`. */
export interface SegmentRange {
  partition: string | undefined;
  before: number;
  after: number;
}

/** The keys of one paged table's stored segments. Ten years of chat have thousands, so a read searches for its range. */
export class SegmentList {
  /** `keys` are in ascending order, which is also the order of their segment numbers. */
  constructor(
    private readonly table: AnyTable,
    private readonly keys: string[],
  ) {}

  addKey(key: string): void {
    const index = this.findInsertionIndex(key);
    if (this.keys[index] !== key) this.keys.splice(index, 0, key);
  }

  /** Returns the keys of the segments that can hold rows in the range, oldest first. */
  listKeys({ partition, before, after }: SegmentRange): string[] {
    const firstNumber = getSegmentNumber(Math.max(after, 0));
    const lastNumber = getSegmentNumber(Math.min(before, Number.MAX_SAFE_INTEGER));
    const keys = this.keys.slice(
      this.findInsertionIndex(getPagedKeyPrefix(this.table, firstNumber)),
      this.findInsertionIndex(getPagedKeyPrefix(this.table, lastNumber + 1)),
    );
    if (partition === undefined) return keys;
    const suffix = getPartitionSuffix(partition);
    return keys.filter((key) => key.endsWith(suffix));
  }

  /** Returns the number of keys that sort before `key`, by binary search. */
  private findInsertionIndex(key: string): number {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.keys[middle] ?? key) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Removes and returns the leading `keys` that belong to the first `numberCount` segment numbers. */
export function takeSegmentKeys(keys: string[], numberCount: number): string[] {
  const segmentNumbers = new Set<number>();
  let keyCount = 0;
  for (const key of keys) {
    segmentNumbers.add(parseSegmentKey(key).segmentNumber);
    if (segmentNumbers.size > numberCount) break;
    keyCount += 1;
  }
  return keys.splice(0, keyCount);
}
