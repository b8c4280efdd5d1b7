import { groupTrendsRoute } from '@forum/core/features/wellness/routes';
import type { RouteResponse } from '@forum/core/http/route';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useClient } from '@/data/client-context';
import { useDescribeError, type Failure } from '@/data/failure';
import { useSyncStatus } from '@/data/sync-context';
import { useDeviceValue } from '@/data/use-device-value';
import { useDevice } from '@/device/device-context';

export interface GroupTrends extends RouteResponse<typeof groupTrendsRoute> {
  endDate: string;
  fetchedAt: number;
}

interface GroupTrendsQuery {
  /** The last figures that this device received. */
  trends: GroupTrends | null;
  /** Why the latest request failed. */
  failure: Failure | null;
  refreshTrends: () => void;
}

/**
 * Requests the figures when the screen gains focus, and while it has it, when the device reconnects or its outbox
 * empties. It never polls: each request can fix a day's figure, and a figure fixed early leaves more members out.
 */
export function useGroupTrends(endDate: string): GroupTrendsQuery {
  const { api } = useClient();
  const { clock } = useDevice();
  const describeError = useDescribeError();
  const [trends, setTrends] = useDeviceValue<GroupTrends | null>('wellness/group-trends', null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);
  const isFocused = useIsFocused();
  const isSynced = useSyncStatus((status) => status.connection === 'online' && status.pendingCount === 0);

  useEffect(() => {
    if (!isFocused) return;
    let isCancelled = false;
    api.call(groupTrendsRoute, { query: { endDate } }).then(
      ({ days }) => {
        if (isCancelled) return;
        setTrends({ days, endDate, fetchedAt: clock.now() });
        setFailure(null);
      },
      (error: unknown) => {
        if (!isCancelled) setFailure(describeError(error));
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [api, clock, describeError, setTrends, endDate, isFocused, isSynced, refreshCount]);

  return { trends, failure, refreshTrends: () => setRefreshCount((count) => count + 1) };
}
