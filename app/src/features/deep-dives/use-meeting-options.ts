import { isEditable, partitionSchedule } from '@forum/core/features/meetings/schedule';
import { meetings } from '@forum/core/features/meetings/tables';
import { useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { formatMeetingTime } from '@/features/meetings/format-meeting-time';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import type { Option } from '@/ui/option';

/** Returns the meetings whose agenda can take a deep dive, soonest first. */
export function useMeetingOptions(): Option<string>[] {
  const today = useToday();
  const { upcoming } = partitionSchedule(useRows(meetings), useCurrentInstant());
  return upcoming.filter(isEditable).map((meeting) => ({
    value: meeting.id,
    label: meeting.title,
    description: formatMeetingTime(meeting, meeting.timeZone, today),
  }));
}
