import { answerPoll } from '@forum/core/features/polls/commands';
import { listBestOptionIndexes } from '@forum/core/features/polls/poll-rules';
import type { DatePoll, PollAnswer, PollOption } from '@forum/core/features/polls/tables';
import { formatTimeRange } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useTimeZone, useToday } from '@/data/use-now';
import { formatMeetingDate, formatMeetingTime, formatZoneSuffix } from '@/features/meetings/format-meeting-time';
import { Card } from '@/ui/card';
import { Row, Stack } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { ChooseOptionButton } from './choose-option-button';
import { usePollVotes } from './use-poll-votes';
import { ANSWER_OPTIONS, VoteSummary } from './vote-summary';

interface OptionCardProps {
  poll: DatePoll;
  option: PollOption;
  optionIndex: number;
  /** Whether the option can still be answered and chosen. */
  isOpen: boolean;
  canDecide: boolean;
}

export function OptionCard({ poll, option, optionIndex, isOpen, canDecide }: OptionCardProps): ReactElement {
  const { memberId } = useSync();
  const execute = useExecute();
  const today = useToday();
  const viewerTimeZone = useTimeZone();
  const pollVotes = usePollVotes(poll.id);
  const votes = pollVotes.filter((vote) => vote.optionIndex === optionIndex);
  const isBest = isOpen && listBestOptionIndexes(pollVotes).includes(optionIndex);
  const times = { ...option, timeZone: poll.timeZone };
  const zoneSuffix = formatZoneSuffix(times, viewerTimeZone);
  const label = formatMeetingTime(times, poll.timeZone, today) + zoneSuffix;

  function selectAnswer(answer: PollAnswer | null): void {
    if (answer) void execute(answerPoll, { pollId: poll.id, optionIndex, answer });
  }

  return (
    <Card role="group" aria-label={label}>
      <Row gap="sm" align="start">
        <Stack grow gap="xxs">
          <Text variant="heading" headingLevel={2}>
            {formatMeetingDate(times, poll.timeZone, today)}
          </Text>
          <Text variant="small" tone="muted">
            {formatTimeRange(option.startsAt, option.endsAt, poll.timeZone) + zoneSuffix}
            {zoneSuffix !== '' && `\n${formatMeetingTime(times, viewerTimeZone, today)} your time`}
          </Text>
        </Stack>
        {isBest && <Pill label="Best" tone="accent" />}
        {poll.chosenIndex === optionIndex && <Pill label="Chosen" />}
      </Row>
      {isOpen && (
        <SegmentedControl
          label={`Your answer for ${label}`}
          options={ANSWER_OPTIONS}
          value={votes.find((vote) => vote.memberId === memberId)?.answer ?? null}
          onChange={selectAnswer}
        />
      )}
      <VoteSummary votes={votes} />
      {isOpen && canDecide && (
        <Row justify="end">
          <ChooseOptionButton poll={poll} optionIndex={optionIndex} optionLabel={label} isBest={isBest} />
        </Row>
      )}
    </Card>
  );
}
