export const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_MEGABYTES = { photo: 25, video: 500 };

export const MAX_THUMBNAIL_BYTES = 512 * 1024;

export type UploadKind = keyof typeof MAX_MEGABYTES;

/** Returns the reason to refuse a file of this size, or `null` if it is within its limit. */
export function findSizeRefusal(kind: UploadKind, byteCount: number): string | null {
  const maxMegabytes = MAX_MEGABYTES[kind];
  return byteCount > maxMegabytes * BYTES_PER_MEGABYTE ? `A ${kind} can be up to ${maxMegabytes} MB.` : null;
}
