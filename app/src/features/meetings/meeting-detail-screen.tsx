import { getEffectiveStatus, isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useMeetingModeAction } from '@/features/meeting-mode/use-meeting-mode-action';
import { Button } from '@/ui/button';
import { Pill } from '@/ui/pill';
import { Screen } from '@/ui/screen';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MeetingFacts } from './meeting-facts';
import { SECTIONS_BY_STATUS } from './meeting-sections';
import { MeetingToolbar } from './meeting-toolbar';
import { useCurrentInstant } from './use-current-instant';

const STATUS_PILLS: Record<Meeting['status'], ReactElement> = {
  scheduled: <Pill label="Scheduled" />,
  in_progress: <Pill label="In progress" />,
  ended: <Pill label="Ended" tone="muted" />,
  minutes_locked: <Pill label="Locked" tone="muted" icon={Lock} />,
  cancelled: <Pill label="Cancelled" tone="negative" />,
};

/** On a phone, a longer title needs the whole width, so the status moves below it. */
const MAX_TITLE_LENGTH_BESIDE_STATUS = 20;

export function MeetingDetailScreen({ meeting }: { meeting: Meeting }): ReactElement {
  const isLaptop = useIsLaptop();
  const now = useCurrentInstant();
  const mainAction = useMeetingModeAction(meeting);
  const status = STATUS_PILLS[getEffectiveStatus(meeting, now)];
  const isStatusBelowTitle = !isLaptop && meeting.title.length > MAX_TITLE_LENGTH_BESIDE_STATUS;
  return (
    <Screen
      // Remounting scrolls to the top, where the summary appears when the minutes are locked.
      key={isEditable(meeting) ? 'editable' : 'final'}
      title={meeting.title}
      documentTitle="Meeting"
      subtitle={<MeetingFacts meeting={meeting} status={isStatusBelowTitle && status} />}
      status={!isStatusBelowTitle && status}
      back={{ label: 'Meetings', href: '/meetings' }}
      actions={
        <>
          <MeetingToolbar meeting={meeting} />
          {isLaptop && mainAction && <Button compact {...mainAction} />}
        </>
      }
      footer={!isLaptop && mainAction && <Button {...mainAction} />}
      gap={isLaptop ? 'xxxl' : 'xxl'}
    >
      {SECTIONS_BY_STATUS[meeting.status].map((MeetingSection, index) => (
        <MeetingSection key={index} meeting={meeting} />
      ))}
    </Screen>
  );
}
