import type { MediaItem } from '@forum/core/features/media/tables';

const VIDEO_NAMES = { none: 'Video', pending: 'Generating video', ready: 'Generated video', failed: 'Video failed' };

export function getItemName({ kind, generationStatus }: MediaItem): string {
  return kind === 'photo' ? 'Photo' : VIDEO_NAMES[generationStatus];
}

export function formatItemCount(count: number): string {
  return count === 1 ? '1 item' : `${count.toLocaleString('en-US')} items`;
}

/** Returns `m:ss`. */
export function formatVideoDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
