import { meetings } from '@forum/core/features/meetings/tables';
import { isPollActive } from '@forum/core/features/polls/poll-rules';
import { datePolls, type DatePoll } from '@forum/core/features/polls/tables';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';

export function useActivePolls(): DatePoll[] {
  const allMeetings = useRows(meetings);
  const now = useCurrentInstant();
  return useRows(datePolls, { status: 'open' }).filter((poll) => {
    const meeting = allMeetings.find(({ id }) => id === poll.meetingId);
    return isPollActive(poll, meeting, now);
  });
}
