import type { AnyTable, Row } from '@forum/core/sync/table';
import { useCallback, useState } from 'react';
import { useSync } from './sync-context';
import { useTableQuery } from './use-table-query';

interface PagedRowsOptions<T extends AnyTable> {
  partition?: string;
  /** Memoize it: a new function reads the rows again. */
  filter?: (row: Row<T>) => boolean;
  pageSize?: number;
}

interface PagedRows<T extends AnyTable> {
  /** Newest first. */
  rows: readonly Row<T>[];
  hasMore: boolean;
  /** Whether the first page or a further one is being read. */
  isLoading: boolean;
  loadMore: () => void;
}

const NO_ROWS: readonly never[] = [];

/** Returns the newest matching rows of a paged table, and keeps them current. */
export function usePagedRows<T extends AnyTable>(
  table: T,
  { partition, filter, pageSize = 50 }: PagedRowsOptions<T> = {},
): PagedRows<T> {
  const sync = useSync();
  const [request, setRequest] = useState({ partition, limit: pageSize });
  const limit = request.partition === partition ? Math.max(request.limit, pageSize) : pageSize;
  const readPage = useCallback(
    async () => ({ partition, limit, ...(await sync.readPage(table, { partition, filter, limit })) }),
    [sync, table, partition, filter, limit],
  );
  const result = useTableQuery(table, readPage);

  const page = result?.partition === partition ? result : undefined;
  const rows = page?.rows ?? NO_ROWS;
  const hasMore = page?.hasMore ?? false;
  const loadMore = useCallback(() => {
    if (hasMore) setRequest({ partition, limit: rows.length + pageSize });
  }, [hasMore, partition, rows.length, pageSize]);

  return { rows, hasMore, isLoading: page?.limit !== limit, loadMore };
}
