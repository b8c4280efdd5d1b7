import type { Meeting } from '@forum/core/features/meetings/tables';
import { getPlainDate } from '@forum/core/time/plain-date';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Section } from '@/ui/section';
import { MeetingRow } from './meeting-row';

const PAGE_SIZE = 12;

/** The rows that the first frame shows. The rest of the page is rendered in the background. */
const FIRST_FRAME_ROW_COUNT = 4;

interface PastMeetingsProps {
  /** The latest first. */
  meetings: readonly Meeting[];
  selectedId: string | undefined;
}

/** One section per year, because a row shows only its month and day. */
export function PastMeetings({ meetings, selectedId }: PastMeetingsProps): ReactElement {
  const today = useToday();
  const [limit, setLimit] = useState(meetings.findIndex(({ id }) => id === selectedId) + 1 + PAGE_SIZE);
  const rowCount = useDeferredValue(limit, FIRST_FRAME_ROW_COUNT);
  const meetingsByYear = groupBy(meetings.slice(0, rowCount), ({ startsAt, timeZone }) =>
    getPlainDate(startsAt, timeZone).slice(0, 4),
  );
  const years = Object.keys(meetingsByYear).sort().reverse();
  return (
    <>
      {years.map((year) => (
        <Section key={year} title={today.startsWith(year) ? 'Past' : `Past · ${year}`}>
          <Group plain>
            {meetingsByYear[year]?.map((meeting) => (
              <MeetingRow key={meeting.id} meeting={meeting} isNext={false} isSelected={meeting.id === selectedId} />
            ))}
          </Group>
        </Section>
      ))}
      {meetings.length > limit && (
        <Button variant="text" label="Show earlier meetings" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}
