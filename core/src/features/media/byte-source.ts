import type { Bytes } from '../../platform';

/** Random access to a file that may be too large to hold in memory. */
export interface ByteSource {
  byteCount: number;
  /** `end` is exclusive, and is clamped to `byteCount`. The caller may modify the result. */
  readRange: (start: number, end: number) => Promise<Bytes>;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: (start, end) => Promise.resolve(new Uint8Array(bytes.subarray(start, end))),
  };
}
