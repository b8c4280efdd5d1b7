import type { MediaItem } from '@forum/core/features/media/tables';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { AlbumSummary } from '../albums/album-tile';

const MIN_ALBUM_WIDTH = 200;
const MIN_ITEM_WIDTH = 150;
const COLLAPSED_ALBUM_ROW_COUNT = 2;

/** Albums and items are rows of one virtualized list, so that only those near the screen load their thumbnails. */
export type GridRow = { key: string } & (
  | { type: 'albums-heading' }
  | { type: 'albums'; albums: AlbumSummary[]; columnCount: number }
  | { type: 'more-albums'; albumCount: number }
  | { type: 'month'; month: string; itemCount: number }
  | { type: 'items'; items: MediaItem[]; columnCount: number }
);

export function buildAlbumRows(albums: readonly AlbumSummary[], width: number, isExpanded: boolean): GridRow[] {
  const columnCount = Math.max(2, Math.floor(width / MIN_ALBUM_WIDTH));
  const rows = chunk(albums, columnCount).map((rowAlbums, index): GridRow => ({
    type: 'albums',
    key: `albums/${index}`,
    albums: rowAlbums,
    columnCount,
  }));
  const heading: GridRow = { type: 'albums-heading', key: 'albums' };
  if (isExpanded || rows.length <= COLLAPSED_ALBUM_ROW_COUNT) return [heading, ...rows];
  const moreRow: GridRow = { type: 'more-albums', key: 'albums/more', albumCount: albums.length };
  return [heading, ...rows.slice(0, COLLAPSED_ALBUM_ROW_COUNT), moreRow];
}

/** `items` are newest first. Months follow the device's time zone. */
export function buildItemRows(items: readonly MediaItem[], width: number): GridRow[] {
  const columnCount = Math.max(3, Math.floor(width / MIN_ITEM_WIDTH));
  return Object.entries(groupBy(items, getLocalMonth)).flatMap(([month, monthItems]): GridRow[] => [
    { type: 'month', key: month, month, itemCount: monthItems.length },
    ...chunk(monthItems, columnCount).map((rowItems, index): GridRow => ({
      type: 'items',
      key: `${month}/${index}`,
      items: rowItems,
      columnCount,
    })),
  ]);
}

/** Returns `YYYY-MM`. It avoids `Intl`, which is too slow on a phone for thousands of items. */
function getLocalMonth({ createdAt }: MediaItem): string {
  const date = new Date(createdAt);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}
