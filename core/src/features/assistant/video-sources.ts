import type { MediaItem } from '../media/tables';

/** Whether `memberId` may send the item to the AI: it is their own upload to the vault. */
export function isVideoSource(item: Pick<MediaItem, 'purpose' | 'uploaderId' | 'kind'>, memberId: string): boolean {
  return item.purpose === 'vault' && item.uploaderId === memberId && item.kind !== 'generated_video';
}

/** Returns the album that holds all of `sources`, or `null` if there is none. */
export function findSharedAlbumId(sources: readonly Pick<MediaItem, 'albumId'>[]): string | null {
  const firstAlbumId = sources[0]?.albumId ?? null;
  return sources.every(({ albumId }) => albumId === firstAlbumId) ? firstAlbumId : null;
}
