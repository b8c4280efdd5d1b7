import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useMarkUpdatesRead } from '@/features/notifications/use-mark-updates-read';
import { SplitView } from '@/ui/split-view';
import { MonthScreen } from './reading/month-screen';
import { ReadingScreen } from './reading/reading-screen';
import { useSharedUpdates } from './reading/use-shared-updates';
import { useRouteMonth } from './use-route-month';

/** Serves `/updates/[month]` and `/updates/[month]/[memberId]`. Without a member, a laptop shows the first update. */
export function ForumUpdatesScreen(): ReactElement {
  const month = useRouteMonth();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const updates = useSharedUpdates(month);
  useMarkUpdatesRead(month, updates);
  const selectedId = memberId ?? updates?.[0]?.memberId;
  const update = updates?.find((candidate) => candidate.memberId === selectedId);
  return (
    <SplitView
      primary={memberId ? 'detail' : 'list'}
      list={<MonthScreen month={month} selectedId={selectedId} />}
      detail={<ReadingScreen key={update?.id} month={month} update={update} isLoading={!updates} />}
    />
  );
}
