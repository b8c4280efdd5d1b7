import { mediaItems, type MediaItem } from '@forum/core/features/media/tables';
import { useState } from 'react';
import { usePagedRows } from '@/data/use-paged-rows';

const FIRST_PAGE_SIZE = 60;

/**
 * Returns the vault's items newest first, or `undefined` while there are none to show yet. One screenful is read first.
 * The other rows follow, because album counts and tag filters need them all.
 */
export function useVaultItems(): readonly MediaItem[] | undefined {
  const [pageSize, setPageSize] = useState(FIRST_PAGE_SIZE);
  const { rows, isLoading, hasMore } = usePagedRows(mediaItems, { partition: 'vault', pageSize });
  if (hasMore && pageSize === FIRST_PAGE_SIZE) setPageSize(Infinity);
  return rows.length === 0 && (isLoading || hasMore) ? undefined : rows;
}
