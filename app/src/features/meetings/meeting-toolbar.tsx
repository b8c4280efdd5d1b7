import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { canEditMeeting, isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';
import { Menu } from '@/ui/menu';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { CalendarMenu } from './calendar/calendar-menu';
import { useViewer } from './use-viewer';

export function MeetingToolbar({ meeting }: { meeting: Meeting }): ReactElement {
  const execute = useExecute();
  const confirm = useConfirm();
  const isLaptop = useIsLaptop();
  const canEdit = canEditMeeting(useViewer(), meeting);
  const editHref = `/meetings/${meeting.id}/edit` as const;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this meeting?',
      message: 'Everyone will see it as cancelled, and its roles go back into the rotation. This cannot be undone.',
      confirmLabel: 'Cancel meeting',
      cancelLabel: 'Keep meeting',
      destructive: true,
    });
    if (isConfirmed) await execute(cancelMeeting, { id: meeting.id });
  }

  return (
    <>
      {canEdit && isLaptop && (
        <Button
          variant="secondary"
          compact
          icon={Pencil}
          label="Edit"
          accessibilityLabel="Edit meeting"
          href={editHref}
        />
      )}
      {isEditable(meeting) && (
        <IconButton label="Open minutes" icon={FileText} href={`/meetings/${meeting.id}/minutes`} />
      )}
      {isEditable(meeting) && <CalendarMenu meeting={meeting} />}
      <Menu
        label="Meeting options"
        items={[
          canEdit && { label: 'Edit meeting', icon: Pencil, href: editHref },
          meeting.status === 'scheduled' && {
            label: 'Poll for a new date',
            icon: Vote,
            href: `/meetings/polls/new?meetingId=${meeting.id}`,
          },
          canEdit && { label: 'Cancel meeting', icon: CalendarX, destructive: true, onPress: confirmCancellation },
        ]}
      />
    </>
  );
}
