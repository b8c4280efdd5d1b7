import type { AnyTable } from '../table';
import { getPagedSegmentKey, getSegmentNumber, parseSegmentKey } from './segment-keys';

/** `before` and `after` are exclusive bounds on `sequence`. */
export interface SegmentRange {
  partition: string | undefined;
  before: number;
  after: number;
}

export type StoredSegmentList = readonly (readonly [partition: string, segmentNumbers: readonly number[]])[];

/**
 * The segments of one paged table, some of which may have become empty. It is stored as one value, because listing the
 * thousands of keys of ten years of chat would delay every start.
 */
export class SegmentList {
  private readonly numbersByPartition: ReadonlyMap<string, readonly number[]>;

  constructor(
    private readonly table: AnyTable,
    readonly stored: StoredSegmentList = [],
  ) {
    this.numbersByPartition = new Map(stored);
  }

  /** Returns a list that also has the segments of `keys`, or this list if it has them all. */
  addKeys(keys: readonly string[]): SegmentList {
    const additions = keys
      .map(parseSegmentKey)
      .filter(({ partition, segmentNumber }) => !this.getNumbers(partition).includes(segmentNumber));
    if (additions.length === 0) return this;
    const numbersByPartition = new Map(this.numbersByPartition);
    for (const { partition, segmentNumber } of additions) {
      numbersByPartition.set(partition, [...(numbersByPartition.get(partition) ?? []), segmentNumber]);
    }
    return new SegmentList(this.table, [...numbersByPartition]);
  }

  /** Returns the numbers of the segments that can hold rows in the range, newest first. */
  listNumbers({ partition, before, after }: SegmentRange): number[] {
    const [minNumber, maxNumber] = [getSegmentNumber(after), getSegmentNumber(before)];
    const numbers = this.listPartitions(partition).flatMap((name) =>
      this.getNumbers(name).filter((segmentNumber) => segmentNumber >= minNumber && segmentNumber <= maxNumber),
    );
    return [...new Set(numbers)].sort((first, second) => second - first);
  }

  /** Returns the keys of the segments with `segmentNumbers`, in `partition` or else in every partition. */
  listKeys(segmentNumbers: readonly number[], partition: string | undefined): string[] {
    return this.listPartitions(partition).flatMap((name) =>
      segmentNumbers
        .filter((segmentNumber) => this.getNumbers(name).includes(segmentNumber))
        .map((segmentNumber) => getPagedSegmentKey(this.table, segmentNumber, name)),
    );
  }

  private listPartitions(partition: string | undefined): string[] {
    return partition === undefined ? [...this.numbersByPartition.keys()] : [partition];
  }

  private getNumbers(partition: string): readonly number[] {
    return this.numbersByPartition.get(partition) ?? [];
  }
}
