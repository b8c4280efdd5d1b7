import type { PollAnswer, PollVote } from '@forum/core/features/polls/tables';
import type { ReactElement } from 'react';
import { useMembers } from '@/data/use-members';
import { useShortName } from '@/features/meetings/use-short-name';
import { Row, Stack } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';

export const ANSWER_OPTIONS: readonly (Option<PollAnswer> & { color: ColorName })[] = [
  { value: 'yes', label: 'Yes', color: 'positive' },
  { value: 'if_need_be', label: 'If need be', color: 'accent' },
  { value: 'no', label: 'No', color: 'negative' },
];

/** One option's votes: a bar with a segment per member, then the names by answer. */
export function VoteSummary({ votes }: { votes: readonly PollVote[] }): ReactElement {
  const members = useMembers();
  const getShortName = useShortName();
  const groups = ANSWER_OPTIONS.map((option) => ({
    ...option,
    names: votes.filter(({ answer }) => answer === option.value).map(({ memberId }) => getShortName(memberId)),
  })).filter(({ names }) => names.length > 0);
  const segmentColors = groups.flatMap(({ names, color }) => names.map(() => color));
  return (
    <Stack gap="xs">
      <Row aria-hidden gap="xxs" paddingY="xs">
        {members.map(({ id }, index) => (
          <Stack key={id} grow radius="pill" paddingY="xxs" background={segmentColors[index] ?? 'hairline'} />
        ))}
      </Row>
      {groups.map(({ value, label, color, names }) => (
        <Text key={value} variant="small" tone="muted">
          <Text weight="semibold" tone={color}>
            {names.length} {label.toLowerCase()}
          </Text>
          {` · ${names.join(', ')}`}
        </Text>
      ))}
    </Stack>
  );
}
