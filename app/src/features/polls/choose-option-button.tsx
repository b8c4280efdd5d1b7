import { moveMeetingFromPoll, scheduleMeetingFromPoll } from '@forum/core/features/polls/commands';
import type { DatePoll } from '@forum/core/features/polls/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

interface ChooseOptionButtonProps {
  poll: DatePoll;
  optionIndex: number;
  optionLabel: string;
  isBest: boolean;
}

export function ChooseOptionButton({ poll, optionIndex, optionLabel, isBest }: ChooseOptionButtonProps): ReactElement {
  const { id: pollId, title, location } = poll;
  const sync = useSync();
  const confirm = useConfirm();

  const decision = useAction(async () => {
    const isConfirmed = await confirm({
      title: poll.meetingId ? 'Move the meeting?' : 'Schedule the meeting?',
      message: `${optionLabel}. The poll closes, and each answer for this time becomes that member’s RSVP.`,
      confirmLabel: poll.meetingId ? 'Move meeting' : 'Schedule it',
    });
    if (!isConfirmed) return;
    const id = poll.meetingId ?? sync.generateId();
    if (poll.meetingId) await sync.execute(moveMeetingFromPoll, { pollId, optionIndex });
    else await sync.execute(scheduleMeetingFromPoll, { pollId, optionIndex, meeting: { id, title, location } });
    router.dismissTo(`/meetings/${id}`);
  });

  return (
    <Button
      variant={isBest ? 'primary' : 'secondary'}
      compact
      label="Choose this time"
      accessibilityLabel={`Choose this time: ${optionLabel}`}
      onPress={decision.run}
    />
  );
}
