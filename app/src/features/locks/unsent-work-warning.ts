import { useSyncStatus } from '@/data/sync-context';
import { useUnloadWarning } from '@/data/use-unload-warning';
import { useIsSharedComputer } from './use-is-shared-computer';

/** On a shared computer the outbox is in memory, so the browser asks before it closes a tab that has unsent work. */
export function UnsentWorkWarning(): null {
  const isSharedComputer = useIsSharedComputer();
  const hasUnsentWork = useSyncStatus((status) => status.pendingCount + status.refusedCommands.length > 0);
  useUnloadWarning(hasUnsentWork && isSharedComputer);
  return null;
}
