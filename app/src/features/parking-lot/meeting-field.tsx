import { isEditable, partitionSchedule } from '@forum/core/features/meetings/schedule';
import { meetings } from '@forum/core/features/meetings/tables';
import { updateParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { union } from 'es-toolkit/array/union';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Select } from '@/ui/select';

export function MeetingField({ item: { id, meetingId } }: { item: ParkingItem }): ReactElement {
  const execute = useExecute();
  const allMeetings = useRows(meetings);
  const upcomingMeetings = partitionSchedule(allMeetings, useCurrentInstant()).upcoming.filter(isEditable);
  const linkedMeetings = allMeetings.filter((meeting) => meeting.id === meetingId);
  const meetingOptions = union(upcomingMeetings, linkedMeetings).map((meeting) => ({
    value: meeting.id,
    label: `${meeting.title} · ${formatDate(getPlainDate(meeting.startsAt, meeting.timeZone), 'short')}`,
  }));
  return (
    <Stack>
      <Select<string | null>
        label="Linked meeting"
        options={[{ value: null, label: 'None' }, ...meetingOptions]}
        value={meetingId}
        onChange={(nextId) => nextId !== meetingId && execute(updateParkingItem, { id, meetingId: nextId })}
      />
      {meetingId && (
        <Row>
          <Button
            variant="text"
            compact
            label="Open meeting"
            trailingIcon={ChevronRight}
            href={`/meetings/${meetingId}`}
          />
        </Row>
      )}
    </Stack>
  );
}
