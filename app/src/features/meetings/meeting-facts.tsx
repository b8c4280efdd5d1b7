import type { Meeting } from '@forum/core/features/meetings/tables';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement, ReactNode } from 'react';
import { useTimeZone, useToday } from '@/data/use-now';
import { LinkedText } from '@/features/chat/message/linked-text';
import { IconText } from '@/ui/icon-text';
import { Row } from '@/ui/layout';
import { spacing } from '@/ui/tokens';
import { useMeetingCalendar } from './calendar/use-meeting-calendar';
import { formatMeetingTime, formatZoneSuffix } from './format-meeting-time';

export function MeetingFacts({ meeting, status }: { meeting: Meeting; status: ReactNode }): ReactElement {
  const today = useToday();
  const viewerTimeZone = useTimeZone();
  const calendarStatus = useMeetingCalendar().getStatus(meeting);
  const zoneSuffix = formatZoneSuffix(meeting, viewerTimeZone);
  return (
    <Row wrap style={{ columnGap: spacing.xxl, rowGap: spacing.xs }}>
      {status}
      <IconText icon={Clock}>{formatMeetingTime(meeting, meeting.timeZone, today) + zoneSuffix}</IconText>
      {zoneSuffix !== '' && (
        <IconText icon={Globe}>{formatMeetingTime(meeting, viewerTimeZone, today)} your time</IconText>
      )}
      {meeting.location !== '' && (
        <IconText icon={MapPin} selectable>
          <LinkedText text={meeting.location} />
        </IconText>
      )}
      {calendarStatus === 'current' && <IconText icon={CalendarCheck}>In your calendar</IconText>}
    </Row>
  );
}
