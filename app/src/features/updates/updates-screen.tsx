import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSync } from '@/data/sync-context';
import { SplitView } from '@/ui/split-view';
import { EditorScreen } from './editor/editor-screen';
import { MonthScreen } from './reading/month-screen';
import { useRouteMonth } from './use-route-month';

/** In a narrower window the list would leave too little room for the editor's two columns. */
const LIST_PANE_MIN_WINDOW_WIDTH = 1280;

/** The Updates tab: the member's own update, which a laptop shows beside the forum's. */
export function UpdatesScreen(): ReactElement {
  const month = useRouteMonth();
  const { memberId } = useSync();
  const hasListPane = useWindowDimensions().width >= LIST_PANE_MIN_WINDOW_WIDTH;
  return (
    <SplitView
      primary="detail"
      list={hasListPane ? <MonthScreen month={month} selectedId={memberId} isBesideEditor /> : null}
      detail={<EditorScreen key={month} month={month} hasForumLink={!hasListPane} />}
    />
  );
}
