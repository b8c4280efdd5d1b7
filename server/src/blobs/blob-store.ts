/** The store has no room for a part. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/**
 * Stores sealed files. A blob is a set of named parts of about 1 MiB at most. `blobKey` is `<forum id>/<file id>`, and
 * `partName` is alphanumeric. `test/support/blob-store-contract.ts` tests an implementation.
 */
export interface BlobStore {
  /** Creates or replaces a part, atomically and durably. Rejects with `StorageFullError` if there is no room. */
  writePart: (blobKey: string, partName: string, content: Uint8Array) => Promise<void>;
  /** Resolves to `null` if the part does not exist. */
  readPart: (blobKey: string, partName: string) => Promise<Uint8Array | null>;
  /** Returns the names of the completely written parts, in any order. */
  listParts: (blobKey: string) => Promise<string[]>;
  /** Erases every part. Succeeds if the blob does not exist. */
  deleteBlob: (blobKey: string) => Promise<void>;
}
