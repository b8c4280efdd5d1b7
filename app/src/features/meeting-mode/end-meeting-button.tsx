import { endMeeting } from '@forum/core/features/meeting-mode/commands';
import { LEAD_MEETING } from '@forum/core/features/meeting-mode/permissions';
import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useRolePermission } from '@/features/meetings/roles/use-role-permission';
import { Button, type ButtonProps } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

interface EndMeetingButtonProps extends Pick<ButtonProps, 'variant'> {
  meeting: Meeting;
}

export function EndMeetingButton({ meeting, variant }: EndMeetingButtonProps): ReactElement | null {
  const sync = useSync();
  const execute = useExecute();
  const confirm = useConfirm();
  const canLead = useRolePermission(meeting.id, LEAD_MEETING);

  async function confirmEnd(): Promise<void> {
    const issuedAt = new Date(sync.getServerTime()).toISOString();
    const isConfirmed = await confirm({
      title: 'End the meeting?',
      message:
        issuedAt < meeting.startsAt
          ? 'It is not due to begin yet, so it goes back to Scheduled and any attendance marks are cleared.'
          : 'Meeting mode closes on every device. The minutes stay open until the Moderator locks them.',
      confirmLabel: 'End for everyone',
    });
    if (isConfirmed) await execute(endMeeting, { meetingId: meeting.id, issuedAt });
  }

  return canLead ? <Button variant={variant} label="End meeting" onPress={confirmEnd} /> : null;
}
