import { markUpdatesRead } from '@forum/core/features/notifications/commands';
import { updateReadMarkers } from '@forum/core/features/notifications/tables';
import type { SharedUpdate } from '@forum/core/features/updates/tables';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSync } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { useIsAppVisible } from '@/features/locks/use-is-app-visible';

async function advanceMarker(sync: SyncClient, month: string, lastReadSequence: number): Promise<void> {
  const [marker] = await sync.listRows(updateReadMarkers, { month });
  if (lastReadSequence > (marker?.lastReadSequence ?? 0))
    await sync.execute(markUpdatesRead, { month, lastReadSequence });
}

/** Marks `updates`, which are those of `month` in creation order, as read while the calling screen is visible. */
export function useMarkUpdatesRead(month: string, updates: readonly SharedUpdate[] | undefined): void {
  const sync = useSync();
  const { logError } = useDevice();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const lastSequence = updates?.filter(({ memberId }) => memberId !== sync.memberId).at(-1)?.sequence;

  useEffect(() => {
    if (!isFocused || !isAppVisible || lastSequence === undefined) return;
    advanceMarker(sync, month, lastSequence).catch((error: unknown) => logError('Failed to mark updates read', error));
  }, [sync, logError, month, lastSequence, isFocused, isAppVisible]);
}
