import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { SplitView } from '@/ui/split-view';
import { EditorScreen } from './editor/editor-screen';
import { MonthScreen } from './reading/month-screen';
import { useRouteMonth } from './use-route-month';

/** The Updates tab: the member's own update, which a laptop shows beside the forum's. */
export function UpdatesScreen(): ReactElement {
  const month = useRouteMonth();
  const { memberId } = useSync();
  return (
    <SplitView
      primary="detail"
      list={<MonthScreen month={month} selectedId={memberId} isBesideEditor />}
      detail={<EditorScreen key={month} month={month} />}
    />
  );
}
