import type { Signature } from './tables';

// `signatures` is in creation order. Publishing signs, and only the current version can be signed, so the last
// signature names the current version. Home relies on this to load no text.

export function getCurrentVersionId(signatures: readonly Signature[]): string | undefined {
  return signatures.at(-1)?.versionId;
}

export function getLastSignedVersionId(signatures: readonly Signature[], memberId: string): string | undefined {
  return signatures.filter((signature) => signature.memberId === memberId).at(-1)?.versionId;
}
