import { forums, type Forum } from '@forum/core/sync/system-tables';
import { useSync } from './sync-context';
import { useRows } from './use-rows';

export function useForum(): Forum {
  const [forum] = useRows(forums);
  if (!forum) throw new Error('useForum requires a replica that has its snapshot');
  return forum;
}

export function useIsModerator(): boolean {
  return useForum().moderatorId === useSync().memberId;
}
