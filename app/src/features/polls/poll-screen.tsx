import { meetings } from '@forum/core/features/meetings/tables';
import { withdrawPoll } from '@forum/core/features/polls/commands';
import { canDecidePoll, canWithdrawPoll, isPollActive } from '@forum/core/features/polls/poll-rules';
import { datePolls, type DatePoll } from '@forum/core/features/polls/tables';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName, useMembers } from '@/data/use-members';
import { useRow } from '@/data/use-row';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { useShortName } from '@/features/meetings/use-short-name';
import { useViewer } from '@/features/meetings/use-viewer';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { OptionCard } from './option-card';
import { usePollVotes } from './use-poll-votes';

const BACK = { label: 'Meetings', href: '/meetings' } as const;

const CLOSED_MESSAGES: Record<DatePoll['status'], string> = {
  open: 'This poll closed without a time being chosen.',
  decided: 'A time has been chosen.',
  withdrawn: 'This poll was withdrawn.',
};

function MissingAnswers({ pollId }: { pollId: string }): ReactElement {
  const getShortName = useShortName();
  const votes = usePollVotes(pollId);
  const names = useMembers()
    .filter(({ id }) => !votes.some(({ memberId }) => memberId === id))
    .map(({ id }) => getShortName(id));
  return (
    <Text variant="small" tone="muted">
      {names.length === 0 ? 'Everyone has answered.' : `Still to answer: ${names.join(', ')}`}
    </Text>
  );
}

function PollDetailScreen({ poll }: { poll: DatePoll }): ReactElement {
  const execute = useExecute();
  const confirm = useConfirm();
  const viewer = useViewer();
  const now = useCurrentInstant();
  const authorName = useMemberName()(poll.authorId);
  const meeting = useRow(meetings, poll.meetingId);
  const isActive = isPollActive(poll, meeting, now);
  const canWithdraw = isActive && canWithdrawPoll(viewer, poll);

  async function confirmWithdrawal(): Promise<void> {
    const question = {
      title: 'Withdraw this poll?',
      message: 'It closes with no time chosen.',
      confirmLabel: 'Withdraw',
    };
    if (await confirm({ ...question, destructive: true })) await execute(withdrawPoll, { id: poll.id });
  }

  return (
    <Screen
      title={poll.title}
      overline="Date poll"
      documentTitle="Date poll"
      subtitle={[`Proposed by ${authorName}`, poll.location].filter(Boolean).join(' · ')}
      back={BACK}
      gap="md"
      actions={
        <Menu
          label="Poll options"
          items={[
            canWithdraw && { label: 'Withdraw poll', icon: Trash, destructive: true, onPress: confirmWithdrawal },
          ]}
        />
      }
    >
      {isActive ? (
        <MissingAnswers pollId={poll.id} />
      ) : (
        <Notice message={CLOSED_MESSAGES[poll.status]}>
          <Row>
            {meeting && <Button variant="text" compact label="Open meeting" href={`/meetings/${meeting.id}`} />}
          </Row>
        </Notice>
      )}
      {poll.options.map((option, index) => (
        <OptionCard
          key={index}
          poll={poll}
          option={option}
          optionIndex={index}
          isOpen={isActive && option.startsAt > now}
          canDecide={canDecidePoll(viewer, poll, meeting)}
        />
      ))}
    </Screen>
  );
}

export function PollScreen(): ReactElement {
  const poll = useRow(datePolls, useLocalSearchParams<{ pollId: string }>().pollId);
  if (poll) return <PollDetailScreen poll={poll} />;
  return (
    <Screen title="Date poll" back={BACK}>
      <EmptyState
        icon={Vote}
        title="Poll not found"
        message="If it was only just started, it will appear once this device is connected."
        action={{ label: 'See all meetings', href: '/meetings', linkMode: 'dismissTo' }}
      />
    </Screen>
  );
}
