import { deepDives } from '@forum/core/features/deep-dives/tables';
import { partitionSchedule } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { formatRelativeDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import Telescope from 'lucide-react-native/icons/telescope';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { DeepDiveSection } from './deep-dive-sections';

const PAST_PAGE_SIZE = 12;

function DeepDiveList(): ReactElement {
  const rows = useRows(deepDives);
  const today = useToday();
  const [pastCount, setPastCount] = useState(PAST_PAGE_SIZE);
  const linkedMeetings = useRows(meetings).filter(({ id }) => rows.some(({ meetingId }) => meetingId === id));
  const { upcoming, past } = partitionSchedule(linkedMeetings, useCurrentInstant());

  function renderMeeting({ id, title, startsAt, timeZone }: Meeting): ReactElement {
    const date = formatRelativeDate(getPlainDate(startsAt, timeZone), today);
    return <DeepDiveSection key={id} title={title} detail={date} rows={rows.filter((row) => row.meetingId === id)} />;
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Telescope}
        title="No deep dives yet"
        message="Open a topic in the parking lot to give it a presenter, a coach and a place on an agenda."
        action={{ label: 'Choose a topic', href: '/parking-lot' }}
      />
    );
  }
  return (
    <>
      {upcoming.map(renderMeeting)}
      <DeepDiveSection title="Waiting for a meeting" rows={rows.filter(({ meetingId }) => meetingId === null)} />
      {past.slice(0, pastCount).map(renderMeeting)}
      {past.length > pastCount && (
        <Button variant="text" label="Show older" onPress={() => setPastCount(pastCount + PAST_PAGE_SIZE)} />
      )}
    </>
  );
}

export function DeepDivesScreen(): ReactElement {
  return (
    <Screen
      title="Deep dives"
      subtitle="Topics from the parking lot that get the forum’s full attention."
      back={{ label: 'More', href: '/more' }}
    >
      <DeepDiveList />
    </Screen>
  );
}
