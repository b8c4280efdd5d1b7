import type { AnyTable } from '../table';
import { countSegmentRows, type Segment } from './segment';

/** Far more than a list shows at once, so that a change to a long list does not read it from storage again. */
export const MAX_CACHED_PAGED_ROWS = 20_000;

/** The segments in memory: all that were read of eager and lazy tables, and the most recently used of paged ones. */
export class SegmentCache {
  private readonly segments = new Map<string, Segment>();
  /** The segments whose sealed rows have not been tried with the current keys. */
  private readonly unopenedKeys = new Set<string>();
  /** The row count of each paged segment, least recently used first. */
  private readonly pagedRowCounts = new Map<string, number>();
  private pagedRowTotal = 0;

  hasSegment(key: string): boolean {
    return this.segments.has(key);
  }

  hasOpenedSegment(key: string): boolean {
    return this.segments.has(key) && !this.unopenedKeys.has(key);
  }

  /** Also marks the segment as the most recently used. */
  getSegment(key: string): Segment | undefined {
    const rowCount = this.pagedRowCounts.get(key);
    if (rowCount !== undefined) {
      this.pagedRowCounts.delete(key);
      this.pagedRowCounts.set(key, rowCount);
    }
    return this.segments.get(key);
  }

  /** `isOpened` says that the sealed rows of `segment` have been tried with the current keys. */
  setSegment(table: AnyTable, key: string, segment: Segment, isOpened: boolean): void {
    this.deleteSegment(key);
    this.segments.set(key, segment);
    if (!isOpened) this.unopenedKeys.add(key);
    if (table.loading !== 'paged') return;

    this.pagedRowCounts.set(key, countSegmentRows(segment));
    this.pagedRowTotal += countSegmentRows(segment);
    for (const oldestKey of this.pagedRowCounts.keys()) {
      if (this.pagedRowTotal <= MAX_CACHED_PAGED_ROWS) break;
      this.deleteSegment(oldestKey);
    }
  }

  deleteSegment(key: string): void {
    this.pagedRowTotal -= this.pagedRowCounts.get(key) ?? 0;
    this.pagedRowCounts.delete(key);
    this.unopenedKeys.delete(key);
    this.segments.delete(key);
  }

  listKeys(): string[] {
    return [...this.segments.keys()];
  }

  /** Marks the segments that hold sealed rows as unopened, and returns their keys. */
  markSealedAsUnopened(): string[] {
    for (const [key, segment] of this.segments) if (segment.sealed.length > 0) this.unopenedKeys.add(key);
    return [...this.unopenedKeys];
  }
}
