import type { Meeting } from '@forum/core/features/meetings/tables';
import type { DatePoll } from '@forum/core/features/polls/tables';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMembers } from '@/data/use-members';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';
import { useActivePolls } from './use-active-polls';
import { usePollVotes } from './use-poll-votes';

function PollCard({ poll }: { poll: DatePoll }): ReactElement {
  const memberCount = useMembers().length;
  const voterIds = new Set(usePollVotes(poll.id).map(({ memberId }) => memberId));
  const hasAnswered = voterIds.has(useSync().memberId);
  return (
    <PendingMarker pending={poll.pending}>
      <Card href={`/meetings/polls/${poll.id}`} tone={hasAnswered ? 'surface' : 'accent'}>
        <Row gap="md">
          <Stack grow gap="xs">
            <Text variant="overline" tone="accent">
              {poll.meetingId ? 'Poll for a new date' : 'Date poll'}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {poll.title}
            </Text>
            <Text variant="small" tone="muted">
              {hasAnswered ? `${voterIds.size} of ${memberCount} answered` : 'Waiting for your answer'}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} tone="muted" />
        </Row>
      </Card>
    </PendingMarker>
  );
}

/** The active polls: those about `meeting`, or without it all of them. */
export function PollCards({ meeting }: { meeting?: Meeting }): ReactElement | null {
  const polls = useActivePolls().filter(({ meetingId }) => !meeting || meetingId === meeting.id);
  if (polls.length === 0) return null;
  return (
    <Stack gap="sm">
      {polls.map((poll) => (
        <PollCard key={poll.id} poll={poll} />
      ))}
    </Stack>
  );
}
