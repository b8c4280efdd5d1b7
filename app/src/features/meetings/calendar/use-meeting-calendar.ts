import { createCalendarEntry } from '@forum/core/features/meetings/calendar/calendar-entry';
import {
  listOutdatedEntries,
  type CalendarLinks,
  type CalendarRequest,
} from '@forum/core/features/meetings/calendar/calendar-links';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { useDevice } from '@/device/device-context';
import { useToast } from '@/ui/toast';
import { applyCalendarRequests, useCalendarLinks } from './calendar-links';

/** Its writes never reject: a denied permission or a failure is shown in a toast. */
interface MeetingCalendar {
  links: CalendarLinks;
  getStatus: (meeting: Meeting) => 'absent' | 'current' | 'outdated';
  /** Adds or updates entries. Without `options`, each entry keeps its own setting. */
  saveMeetings: (meetings: readonly Meeting[], options?: { includesTitle: boolean }) => Promise<void>;
  removeMeeting: (meeting: Meeting) => Promise<void>;
}

export function useMeetingCalendar(): MeetingCalendar {
  const { calendar, logError } = useDevice();
  const showToast = useToast();
  const [links, updateLinks] = useCalendarLinks();

  const saveMeetings: MeetingCalendar['saveMeetings'] = async (meetings, options) => {
    const requests = meetings.map((meeting): CalendarRequest => {
      const includesTitle = (options ?? links[meeting.id])?.includesTitle ?? false;
      return { entry: createCalendarEntry(meeting, { includesTitle }), includesTitle };
    });
    const title = 'Your calendar was not updated';
    try {
      if (await calendar.requestAccess()) {
        await updateLinks((storedLinks) => applyCalendarRequests(calendar, storedLinks, requests));
      } else {
        showToast({ title, message: 'The meeting is saved. To add it, allow calendar access in Settings.' });
      }
    } catch (error) {
      logError('Writing calendar entries failed', error);
      showToast({ title, message: 'The meeting is saved. Check that this device has a calendar, then try again.' });
    }
  };

  return {
    links,
    getStatus(meeting) {
      if (!links[meeting.id]) return 'absent';
      return listOutdatedEntries(links, [meeting]).length > 0 ? 'outdated' : 'current';
    },
    saveMeetings,
    removeMeeting: (meeting) => saveMeetings([{ ...meeting, status: 'cancelled' }]),
  };
}
