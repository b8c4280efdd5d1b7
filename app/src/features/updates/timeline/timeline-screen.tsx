import type { OwnUpdate } from '@forum/core/features/updates/draft';
import { addMonths } from '@forum/core/features/updates/months';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconText } from '@/ui/icon-text';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { useOwnUpdates } from '../use-own-updates';
import { useUpdateMonths } from '../use-update-months';
import { RatingChart } from './rating-chart';
import { TimelineEntry } from './timeline-entry';

/** A year, and the coming month. */
const MONTHS_PER_PAGE = 13;

/** The coming, current and previous month are read first, because they fill the first screenful. */
const FIRST_READ_MONTH_COUNT = 3;

/** The entries that the first frame shows. The others are rendered in the background. */
const FIRST_FRAME_ENTRY_COUNT = 2;

function TimelineEntries({ updates }: { updates: readonly OwnUpdate[] }): ReactElement[] {
  const renderedCount = useDeferredValue(updates.length, FIRST_FRAME_ENTRY_COUNT);
  return updates
    .slice(0, renderedCount)
    .map((update) => (
      <TimelineEntry
        key={update.month}
        update={update}
        nextContent={updates.find(({ month }) => month === addMonths(update.month, 1))?.content}
      />
    ));
}

function useTimelineUpdates(allMonths: readonly string[], monthCount: number): OwnUpdate[] | undefined {
  const firstMonths = useMemo(() => allMonths.slice(0, FIRST_READ_MONTH_COUNT), [allMonths]);
  const months = useMemo(() => allMonths.slice(0, monthCount), [allMonths, monthCount]);
  const firstUpdates = useOwnUpdates(firstMonths);
  const updates = useOwnUpdates(firstUpdates ? months : null);
  return updates ?? (firstUpdates?.length ? firstUpdates : undefined);
}

export function TimelineScreen(): ReactElement {
  const allMonths = useUpdateMonths();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const updates = useTimelineUpdates(allMonths, monthCount);
  return (
    <Screen
      title="My timeline"
      subtitle={<IconText icon={LockKeyhole}>Only you see this page</IconText>}
      back={{ label: 'Updates', href: '/updates' }}
      gap="lg"
    >
      {!updates && <LoadingState />}
      {updates?.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          title="No recent updates"
          message="Your ratings and big rocks will line up here, month by month."
          action={{ label: 'Write an update', href: '/updates', linkMode: 'dismissTo' }}
        />
      )}
      {updates?.[0] && <RatingChart lastMonth={updates[0].month} />}
      {updates && <TimelineEntries updates={updates} />}
      {updates && allMonths.length > monthCount && (
        <Button
          variant="text"
          label="Show earlier months"
          onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
        />
      )}
    </Screen>
  );
}
