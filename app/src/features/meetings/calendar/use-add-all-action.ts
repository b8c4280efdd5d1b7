import type { Meeting } from '@forum/core/features/meetings/tables';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ButtonProps } from '@/ui/button';
import { useMeetingCalendar } from './use-meeting-calendar';

/** Returns a button that writes `meetings` to the calendar, or `undefined` unless several are missing or outdated. */
export function useAddAllAction(meetings: readonly Meeting[]): ButtonProps | undefined {
  const { getStatus, saveMeetings } = useMeetingCalendar();
  const unsavedMeetings = meetings.filter(
    (meeting) => meeting.status !== 'cancelled' && getStatus(meeting) !== 'current',
  );
  if (unsavedMeetings.length < 2) return undefined;
  return { label: 'Add all to calendar', icon: CalendarPlus, onPress: () => saveMeetings(unsavedMeetings) };
}
