import type { ByteSource } from '../byte-source';

/** A byte range to fill with zeros, and then to start with `header`. `end` is exclusive. */
export interface Erasure {
  start: number;
  end: number;
  header?: Uint8Array;
}

/** Returns `source` with `erasures` applied on read. No byte moves, so the offsets inside the file stay valid. */
export function applyErasures(source: ByteSource, erasures: readonly Erasure[]): ByteSource {
  return {
    byteCount: source.byteCount,
    async readRange(rangeStart, rangeEnd) {
      const bytes = await source.readRange(rangeStart, rangeEnd);
      for (const { start, end, header } of erasures) {
        if (end <= rangeStart || start >= rangeEnd) continue;
        const overlap = bytes.subarray(Math.max(start - rangeStart, 0), end - rangeStart).fill(0);
        if (header) overlap.set(header.subarray(Math.max(rangeStart - start, 0)).subarray(0, overlap.length));
      }
      return bytes;
    },
  };
}
