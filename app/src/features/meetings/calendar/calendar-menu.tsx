import type { Meeting } from '@forum/core/features/meetings/tables';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/icon-button';
import { Menu } from '@/ui/menu';
import { useMeetingCalendar } from './use-meeting-calendar';

export function CalendarMenu({ meeting }: { meeting: Meeting }): ReactElement {
  const { links, saveMeetings, removeMeeting } = useMeetingCalendar();
  const link = links[meeting.id];
  if (!link) return <IconButton label="Add to calendar" icon={CalendarPlus} onPress={() => saveMeetings([meeting])} />;
  return (
    <Menu
      label="Calendar entry"
      icon={CalendarCheck}
      items={[
        {
          label: link.includesTitle ? 'Show only “Forum”' : 'Show the meeting’s name',
          icon: link.includesTitle ? EyeOff : Eye,
          onPress: () => saveMeetings([meeting], { includesTitle: !link.includesTitle }),
        },
        { label: 'Remove from calendar', icon: CalendarX, onPress: () => removeMeeting(meeting) },
      ]}
    />
  );
}
