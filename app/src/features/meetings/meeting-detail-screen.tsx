import { isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Pill } from '@/ui/pill';
import { Screen } from '@/ui/screen';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MeetingFacts } from './meeting-facts';
import { SECTIONS_BY_STATUS } from './meeting-sections';
import { MeetingToolbar } from './meeting-toolbar';

const STATUS_PILLS: Record<Meeting['status'], ReactElement> = {
  scheduled: <Pill label="Scheduled" />,
  in_progress: <Pill label="In progress" />,
  minutes_locked: <Pill label="Locked" tone="muted" icon={Lock} />,
  cancelled: <Pill label="Cancelled" tone="negative" />,
};

export function MeetingDetailScreen({ meeting }: { meeting: Meeting }): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Screen
      // Remounting scrolls to the top, where the summary appears when the minutes are locked.
      key={isEditable(meeting) ? 'editable' : 'final'}
      title={meeting.title}
      documentTitle="Meeting"
      subtitle={<MeetingFacts meeting={meeting} />}
      status={STATUS_PILLS[meeting.status]}
      back={{ label: 'Meetings', href: '/meetings' }}
      actions={<MeetingToolbar meeting={meeting} />}
      gap={isLaptop ? 'xxxl' : 'xxl'}
    >
      {SECTIONS_BY_STATUS[meeting.status].map((MeetingSection, index) => (
        <MeetingSection key={index} meeting={meeting} />
      ))}
    </Screen>
  );
}
