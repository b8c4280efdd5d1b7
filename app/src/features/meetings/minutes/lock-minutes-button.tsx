import { getMinutesId } from '@forum/core/features/meetings/minutes/commands';
import { findActions } from '@forum/core/features/meetings/minutes/find-actions';
import { meetingMinutes } from '@forum/core/features/meetings/minutes/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { ConnectionRequiredError, refuseUnless } from '@forum/core/sync/errors';
import { getPlainDate } from '@forum/core/time/plain-date';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { Button } from '@/ui/button';
import { LockMinutesSheet, type LockProposal } from './lock-minutes-sheet';
import { useNamedMembers } from './use-named-members';

interface LockMinutesButtonProps {
  meeting: Meeting;
  disabled?: boolean;
  /** Saves an open editor's text first. */
  flush?: () => Promise<void>;
}

export function LockMinutesButton({ meeting, disabled, flush }: LockMinutesButtonProps): ReactElement | null {
  const sync = useSync();
  const members = useNamedMembers();
  const isModerator = useIsModerator();
  const [proposal, setProposal] = useState<LockProposal | null>(null);

  const review = useAction(async () => {
    await flush?.();
    if (sync.status.getState().connection === 'offline') throw new ConnectionRequiredError();
    const minutes = await sync.getRow(meetingMinutes, getMinutesId(meeting.id));
    refuseUnless(minutes, 'Write the minutes first.');
    const { findDueDate } = await import('@forum/core/features/meetings/minutes/due-date');
    const meetingDate = getPlainDate(meeting.startsAt, meeting.timeZone);
    const actions = findActions(minutes.body, members).map((action) => ({
      ...action,
      id: sync.generateId(),
      dueDate: findDueDate(action.text, meetingDate),
    }));
    setProposal({ meetingId: meeting.id, revisionId: minutes.revisionId, actions });
  });

  if (!isModerator) return null;
  return (
    <>
      <Button icon={Lock} label="Lock minutes" disabled={disabled} busy={review.isBusy} onPress={review.run} />
      {proposal && <LockMinutesSheet proposal={proposal} onClose={() => setProposal(null)} />}
    </>
  );
}
