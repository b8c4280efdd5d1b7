import type { MediaUri, PickedFile } from './device-media';

export function createObjectUri(blob: Blob): MediaUri {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function convertToPickedFile(file: File): PickedFile {
  return {
    ...createObjectUri(file),
    name: file.name,
    byteCount: file.size,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
