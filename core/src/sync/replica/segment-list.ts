import { parseSegmentKey, type SegmentLocation } from './segment-keys';

/** The stored segments of one paged table. Ten years of chat have thousands, so each key is parsed only once. */
export class SegmentList {
  private readonly locationsByKey = new Map<string, SegmentLocation>();
  private sortedLocations: readonly SegmentLocation[] | undefined;

  constructor(keys: readonly string[]) {
    for (const key of keys) this.addKey(key);
  }

  addKey(key: string): void {
    if (this.locationsByKey.has(key)) return;
    this.locationsByKey.set(key, parseSegmentKey(key));
    this.sortedLocations = undefined;
  }

  listNewestFirst(): readonly SegmentLocation[] {
    this.sortedLocations ??= [...this.locationsByKey.values()].sort(
      (first, second) => second.segmentNumber - first.segmentNumber,
    );
    return this.sortedLocations;
  }
}
